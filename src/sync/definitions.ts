import type { z } from 'zod';

import type { QueueEntry, WritePayload } from '@/sync/entries';
import type { IconName } from '@/ui';

export type WriteDefinition<Payload extends WritePayload = WritePayload, Result = unknown> = {
  /** Stored with each entry, so it must never change. */
  kind: string;
  /** A top-level value that equals another entry's id makes this entry wait for that one. */
  payloadSchema: z.ZodType<Payload>;
  send(
    payload: Payload,
    attempt: { idempotencyKey: string; reportProgress(progress: number): void },
  ): Promise<Result>;
  /** Updates cached reads. The entry stays in the queue until this resolves. */
  onSent?(result: Result, payload: Payload): void | Promise<unknown>;
  /** Runs once the entry has left the queue, whether it was sent or discarded. */
  onRemoved?(payload: Payload): void | Promise<unknown>;
  /** What the pending screen shows. */
  describe(payload: Payload): { icon: IconName; title: string; text?: string };
  getEditHref?(entry: QueueEntry<Payload>): string;
  getCreatedId?(result: Result): string;
  /** Entries of this kind with the same key are sent in the order they were written. */
  getOrderingKey?(payload: Payload): string;
  /** Combines a new payload with the last unsent one that has the same ordering key. */
  fold?(earlier: Payload, later: Payload): Payload;
  /** Updates the later payloads with the same ordering key, after an entry was sent. */
  rebase?(later: Payload, result: Result): Payload;
  /** Uploads are sent beside other writes, so that a slow photo delays no text. */
  isUpload?: boolean;
  /** Without it, network and server failures are retried indefinitely. */
  maxRetries?: number;
  allowsUnverifiedEmail?: boolean;
};

const definitionsByKind = new Map<string, WriteDefinition>();

/** Registers a kind of write. `src/writeDefinitions.ts` imports every module that calls this. */
export function defineWrite<Payload extends WritePayload, Result>(
  definition: WriteDefinition<Payload, Result>,
): WriteDefinition<Payload, Result> {
  definitionsByKind.set(definition.kind, definition);
  return definition;
}

export function getDefinition(kind: string): WriteDefinition {
  const definition = definitionsByKind.get(kind);
  if (!definition) throw new Error(`No write is defined with kind "${kind}".`);
  return definition;
}

export function sharesOrderingKey(
  first: Pick<QueueEntry, 'kind' | 'payload'>,
  second: Pick<QueueEntry, 'kind' | 'payload'>,
): boolean {
  if (first.kind !== second.kind) return false;
  const { getOrderingKey } = getDefinition(first.kind);
  return !!getOrderingKey && getOrderingKey(first.payload) === getOrderingKey(second.payload);
}
