import { ApiError } from '@/api/errors';
import { sessionState, updateSessionUser } from '@/api/session';
import { flushPersistedStates } from '@/storage/persistedState';
import { getDefinition, sharesOrderingKey, type WriteDefinition } from '@/sync/definitions';
import {
  getOwnEntries,
  removeEntry,
  resolveEntry,
  sendingState,
  updateEntry,
  type QueueEntry,
} from '@/sync/entries';

export type AttemptOutcome =
  | { status: 'sent'; result: unknown }
  | { status: 'rejected'; error: ApiError }
  | { status: 'postponed'; retryDelayMs: number; isUnauthorized: boolean };

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const TEMPORARY_STATUSES = [408, 429];

/** Sends `entry` once, and records the outcome in the queue. */
export async function attemptEntry(entry: QueueEntry): Promise<AttemptOutcome> {
  const definition = getDefinition(entry.kind);
  const reportProgress = (progress: number): void => {
    sendingState.progressByEntryId[entry.id] = progress;
  };
  reportProgress(0);
  try {
    updateEntry(entry.id, { mayBeCommitted: true });
    await flushPersistedStates();
    if (sessionState.user?.id !== entry.ownerId) throw new Error('The session changed owner.');
    const payload = definition.payloadSchema.parse(entry.payload);
    const { idempotencyKey } = entry;
    const result = await definition.send(payload, { idempotencyKey, reportProgress });
    await completeEntry(entry, definition, result);
    return { status: 'sent', result };
  } catch (error) {
    return recordFailure(entry, definition, error);
  } finally {
    delete sendingState.progressByEntryId[entry.id];
  }
}

async function completeEntry(
  entry: QueueEntry,
  definition: WriteDefinition,
  result: unknown,
): Promise<void> {
  // The server has the write, so a failure to refresh cached reads must not resend it.
  await Promise.allSettled([definition.onSent?.(result, entry.payload)]);
  if (definition.getCreatedId) resolveEntry(entry.id, definition.getCreatedId(result));
  else removeEntry(entry.id);
  for (const later of getOwnEntries()) {
    if (definition.rebase && sharesOrderingKey(entry, later)) {
      updateEntry(later.id, { payload: definition.rebase(later.payload, result) });
    }
  }
  await flushPersistedStates();
  await Promise.allSettled([definition.onRemoved?.(entry.payload)]);
}

function isRejection({ status, isFromApi }: ApiError): boolean {
  return isFromApi && status < 500 && !TEMPORARY_STATUSES.includes(status);
}

function recordFailure(
  entry: QueueEntry,
  definition: WriteDefinition,
  error: unknown,
): AttemptOutcome {
  const apiError = error instanceof ApiError ? error : undefined;
  const isUnauthorized = apiError?.status === 401;

  if (isUnauthorized || apiError?.code === 'email_unverified') {
    // The queue is paused until the session changes. This attempt was not committed.
    if (!isUnauthorized && sessionState.user) {
      updateSessionUser({ ...sessionState.user, isEmailVerified: false });
    }
    updateEntry(entry.id, { mayBeCommitted: entry.mayBeCommitted });
    return { status: 'postponed', retryDelayMs: FIRST_RETRY_DELAY_MS, isUnauthorized };
  }

  if (apiError && isRejection(apiError)) {
    const { code, fieldErrors, details } = apiError;
    updateEntry(entry.id, { mayBeCommitted: false, failure: { code, fieldErrors, details } });
    return { status: 'rejected', error: apiError };
  }

  const failedAttemptCount = entry.failedAttemptCount + 1;
  const hasRetriesLeft = failedAttemptCount <= (definition.maxRetries ?? Infinity);
  updateEntry(entry.id, {
    failedAttemptCount,
    failure: hasRetriesLeft ? null : { code: 'retries_exhausted', fieldErrors: [], details: null },
  });
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** entry.failedAttemptCount,
    MAX_RETRY_DELAY_MS,
  );
  const retryDelayMs = Math.max(backoffMs, (apiError?.retryAfterSeconds ?? 0) * 1000);
  return { status: 'postponed', retryDelayMs, isUnauthorized };
}
