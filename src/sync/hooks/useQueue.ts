import { useEffect, useMemo, useState } from 'react';
import { useSnapshot } from 'valtio';

import { sessionState } from '@/api/session';
import { useUntrackedSnapshot } from '@/storage/useUntrackedSnapshot';
import type { WriteDefinition } from '@/sync/definitions';
import {
  getOwnEntries,
  getOwnerId,
  queueState,
  sendingState,
  type QueueEntry,
  type WritePayload,
} from '@/sync/entries';
import { suspendEntry } from '@/sync/sender';

export function useOwnerId(): string | null {
  return getOwnerId(useSnapshot(sessionState));
}

/** Returns the current member's unsent entries, oldest first. */
export function useOwnEntries(): QueueEntry[] {
  const ownerId = useOwnerId();
  const { entries } = useUntrackedSnapshot(queueState);
  return useMemo(() => entries.filter((entry) => entry.ownerId === ownerId), [entries, ownerId]);
}

function filterByKind<Payload extends WritePayload, Result>(
  entries: QueueEntry[],
  { kind }: WriteDefinition<Payload, Result>,
): QueueEntry<Payload>[] {
  return entries.filter((entry) => entry.kind === kind) as QueueEntry<Payload>[];
}

export function getQueuedWrites<Payload extends WritePayload, Result>(
  definition: WriteDefinition<Payload, Result>,
): QueueEntry<Payload>[] {
  return filterByKind(getOwnEntries(), definition);
}

/** Returns the current member's unsent entries of one kind, including the rejected ones. */
export function useQueuedWrites<Payload extends WritePayload, Result>(
  definition: WriteDefinition<Payload, Result>,
): QueueEntry<Payload>[] {
  const entries = useOwnEntries();
  return useMemo(() => filterByKind(entries, definition), [entries, definition]);
}

/** Returns the server's id once the entry `id` has been sent, and `id` itself otherwise. */
export function useResolvedId(id: string): string {
  return useSnapshot(queueState).serverIds[id] ?? id;
}

/** Returns a progress from 0 to 1 while the entry is being sent. */
export function useSendProgress(entryId: string): number | undefined {
  return useSnapshot(sendingState).progressByEntryId[entryId];
}

/** Returns the entry that a form edits, as it was on opening. It is not sent meanwhile. */
export function useEditedEntry<Payload extends WritePayload, Result>(
  definition: WriteDefinition<Payload, Result>,
  entryId: string | undefined,
): QueueEntry<Payload> | undefined {
  const [entry] = useState(() =>
    getQueuedWrites(definition).find(({ id, mayBeCommitted }) => id === entryId && !mayBeCommitted),
  );
  useEffect(() => entry && suspendEntry(entry.id), [entry]);
  return entry;
}
