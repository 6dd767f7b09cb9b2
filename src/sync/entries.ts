import { proxy, snapshot } from 'valtio';
import { z } from 'zod';

import { sessionState } from '@/api/session';
import { createPersistedState } from '@/storage/persistedState';

const failureSchema = z.object({
  code: z.string(),
  fieldErrors: z.array(z.object({ field: z.string(), code: z.string(), message: z.string() })),
  details: z.record(z.string(), z.unknown()).nullable(),
});

const entrySchema = z.object({
  /** Also stands for the created resource in other payloads, until the server assigns an id. */
  id: z.string(),
  idempotencyKey: z.string(),
  kind: z.string(),
  ownerId: z.string(),
  payload: z.record(z.string(), z.unknown()),
  createdAt: z.string(),
  /** The server may have committed an attempt, so the payload and key must stay as they are. */
  mayBeCommitted: z.boolean(),
  failedAttemptCount: z.number(),
  /** Set when the server rejected the entry or its retries ran out. It then waits for the owner. */
  failure: failureSchema.nullable(),
});

export type WriteFailure = z.infer<typeof failureSchema>;
export type WritePayload = Record<string, unknown>;
export type QueueEntry<Payload = WritePayload> = Omit<z.infer<typeof entrySchema>, 'payload'> & {
  payload: Payload;
};

export const queueState = createPersistedState({
  key: 'write-queue',
  version: 1,
  schema: z.object({
    entries: z.array(entrySchema),
    /** The server's id for each recently sent entry that created a resource. */
    serverIds: z.record(z.string(), z.string()),
  }),
  initialState: { entries: [], serverIds: {} },
});

/** The progress, from 0 to 1, of each entry that is being sent. */
export const sendingState = proxy<{ progressByEntryId: Record<string, number> }>({
  progressByEntryId: {},
});

const MAX_SERVER_ID_COUNT = 200;

/** A member whose token expired still owns their entries and drafts. */
export function getOwnerId(session: {
  user: { id: string } | null;
  expiredUserId: string | null;
}): string | null {
  return session.user?.id ?? session.expiredUserId;
}

/** Returns an immutable copy of the current member's entries, oldest first. */
export function getOwnEntries(): QueueEntry[] {
  const ownerId = getOwnerId(sessionState);
  const entries = snapshot(queueState).entries as QueueEntry[];
  return entries.filter((entry) => entry.ownerId === ownerId);
}

export function findEntry(entryId: string): QueueEntry | undefined {
  return (snapshot(queueState).entries as QueueEntry[]).find((entry) => entry.id === entryId);
}

export function updateEntry(entryId: string, changes: Partial<QueueEntry>): void {
  const entry = queueState.entries.find(({ id }) => id === entryId);
  if (entry) Object.assign(entry, changes);
}

export function removeEntry(entryId: string): void {
  queueState.entries = queueState.entries.filter(({ id }) => id !== entryId);
}

export function dependsOn(entry: QueueEntry, parent: QueueEntry): boolean {
  return Object.values(entry.payload).includes(parent.id);
}

/** Returns `payload` with each reference to a sent entry replaced by the server's id. */
export function resolveReferences<Payload extends WritePayload>(payload: Payload): Payload {
  const serverIds = new Map<unknown, string>(Object.entries(queueState.serverIds));
  return Object.fromEntries(
    Object.entries(payload).map(([key, value]) => [key, serverIds.get(value) ?? value]),
  ) as Payload;
}

/** Removes the entry and points its dependents at `serverId`, all within one save. */
export function resolveEntry(entryId: string, serverId: string): void {
  const serverIds = [...Object.entries(queueState.serverIds), [entryId, serverId]];
  queueState.serverIds = Object.fromEntries(serverIds.slice(-MAX_SERVER_ID_COUNT));
  removeEntry(entryId);
  for (const entry of queueState.entries) {
    if (Object.values(entry.payload).includes(entryId)) {
      entry.payload = resolveReferences(entry.payload);
    }
  }
}
