import { randomUUID } from 'expo-crypto';
import { deepClone } from 'valtio/utils';

import type { ApiError } from '@/api/errors';
import { handleUnauthorized, sessionState } from '@/api/session';
import { flushPersistedStates } from '@/storage/persistedState';
import { getDefinition, sharesOrderingKey, type WriteDefinition } from '@/sync/definitions';
import {
  dependsOn,
  findEntry,
  getOwnEntries,
  getOwnerId,
  queueState,
  removeEntry,
  resolveEntry,
  resolveReferences,
  updateEntry,
  type QueueEntry,
  type WritePayload,
} from '@/sync/entries';
import type { Draft } from '@/sync/hooks/useDraft';
import {
  isSendable,
  resumeEntry,
  sendNextEntries,
  sendWithoutDelay,
  suspendEntry,
  waitForAttempt,
} from '@/sync/sender';

/** Longer than the request timeout, so that one slow attempt still reports to the form. */
const FIRST_ATTEMPT_TIMEOUT_MS = 12_000;

type WriteOptions = {
  /** The entry that the form edits. The write takes its position and its dependents. */
  replacedEntryId?: string;
  /** Cleared once the entry is stored, and saved again if a rejection returns to the form. */
  draft?: Draft;
};

export type WriteOutcome<Result> =
  | { status: 'sent'; result: Result }
  | { status: 'queued'; entryId: string }
  | { status: 'rejected'; error: ApiError }
  | { status: 'unsaved'; error: unknown };

type StoredWrite = { entryId: string; revertEntry(): void };

/** Stores a write, then sends it in the background. Rejects if it could not be stored. */
export async function enqueueWrite<Payload extends WritePayload, Result>(
  definition: WriteDefinition<Payload, Result>,
  payload: Payload,
  options: WriteOptions = {},
): Promise<string> {
  const { entryId } = await storeWrite(definition, payload, options);
  resumeEntry(entryId);
  return entryId;
}

/** Stores a write and, if it can be sent now, waits for its first attempt. */
export async function submitWrite<Payload extends WritePayload, Result>(
  definition: WriteDefinition<Payload, Result>,
  payload: Payload,
  options: WriteOptions = {},
): Promise<WriteOutcome<Result>> {
  let storedWrite: StoredWrite;
  try {
    storedWrite = await storeWrite(definition, payload, options);
  } catch (error) {
    return { status: 'unsaved', error };
  }
  const { entryId } = storedWrite;
  resumeEntry(entryId);
  const entries = getOwnEntries();
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry || !isSendable(entry, entries)) return { status: 'queued', entryId };

  const outcome = await waitForAttempt(entryId, FIRST_ATTEMPT_TIMEOUT_MS);
  if (outcome?.status === 'sent') return { status: 'sent', result: outcome.result as Result };
  if (outcome?.status === 'rejected') {
    // An open form takes its text back. Otherwise the entry stays, for the pending screen.
    const isFormOpen = options.draft?.isFormOpen() ?? true;
    if (isFormOpen && entryId !== options.replacedEntryId) {
      options.draft?.save();
      storedWrite.revertEntry();
    }
    return outcome;
  }
  // Deferred, so that the form closes before Sign-in opens.
  if (outcome?.isUnauthorized) setTimeout(() => handleUnauthorized(null, true));
  return { status: 'queued', entryId };
}

async function storeWrite(
  definition: WriteDefinition,
  newPayload: WritePayload,
  { replacedEntryId, draft }: WriteOptions,
): Promise<StoredWrite> {
  const ownerId = getOwnerId(sessionState);
  if (!ownerId) throw new Error(`A write of kind "${definition.kind}" needs a signed-in member.`);
  const { kind } = definition;
  const payload = resolveReferences(definition.payloadSchema.parse(newPayload));
  const replacedEntry = replacedEntryId ? findEntry(replacedEntryId) : undefined;
  const previousEntry = replacedEntry ?? findFoldableEntry(definition, payload);
  const idempotencyKey = randomUUID();
  const entry: QueueEntry = {
    id: previousEntry?.id ?? idempotencyKey,
    idempotencyKey,
    kind,
    ownerId,
    payload:
      previousEntry && !replacedEntry && definition.fold
        ? definition.fold(previousEntry.payload, payload)
        : payload,
    createdAt: new Date().toISOString(),
    mayBeCommitted: false,
    failedAttemptCount: 0,
    failure: null,
  };
  if (previousEntry) updateEntry(entry.id, entry);
  else queueState.entries.push(entry);

  function revertEntry(): void {
    if (previousEntry) updateEntry(entry.id, deepClone(previousEntry));
    else removeEntry(entry.id);
    sendNextEntries();
  }

  const resume = suspendEntry(entry.id);
  try {
    await flushPersistedStates();
  } catch (error) {
    revertEntry();
    resume();
    throw error;
  }
  draft?.clear();
  return { entryId: entry.id, revertEntry };
}

function findFoldableEntry(
  { kind, fold }: WriteDefinition,
  payload: WritePayload,
): QueueEntry | undefined {
  if (!fold) return undefined;
  const lastEntry = getOwnEntries()
    .filter((entry) => !entry.failure && sharesOrderingKey(entry, { kind, payload }))
    .pop();
  return lastEntry?.mayBeCommitted ? undefined : lastEntry;
}

export function retryEntry(entryId: string): void {
  updateEntry(entryId, { failure: null, failedAttemptCount: 0 });
  sendWithoutDelay(entryId);
}

/** Returns the entries that cannot be sent without `parent`. */
export function getDependentEntries(parent: QueueEntry): QueueEntry[] {
  return getOwnEntries()
    .filter((entry) => dependsOn(entry, parent))
    .flatMap((entry) => [entry, ...getDependentEntries(entry)]);
}

async function discardEntries(entries: QueueEntry[]): Promise<void> {
  entries.forEach(({ id }) => removeEntry(id));
  await flushPersistedStates();
  await Promise.allSettled(
    entries.map(({ kind, payload }) => getDefinition(kind).onRemoved?.(payload)),
  );
  sendNextEntries();
}

/** Discards an entry together with its dependents. */
export function discardEntry(entry: QueueEntry): Promise<void> {
  return discardEntries([entry, ...getDependentEntries(entry)]);
}

export function discardOwnEntries(): Promise<void> {
  return discardEntries(getOwnEntries());
}

/** Drops an unsent entry, and sends its dependents to an existing resource instead. */
export async function redirectEntry(entryId: string, serverId: string): Promise<void> {
  resolveEntry(entryId, serverId);
  await flushPersistedStates();
  sendNextEntries();
}
