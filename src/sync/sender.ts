import { AppState } from 'react-native';
import { subscribe } from 'valtio';
import { subscribeKey } from 'valtio/utils';

import { connectivityState } from '@/api/connectivity';
import { sessionState } from '@/api/session';
import { attemptEntry, type AttemptOutcome } from '@/sync/attempt';
import { getDefinition, sharesOrderingKey } from '@/sync/definitions';
import { dependsOn, getOwnEntries, sendingState, type QueueEntry } from '@/sync/entries';

const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
const suspendedEntryIds = new Set<string>();
const attemptListeners = new Map<string, (outcome: AttemptOutcome) => void>();

function isUpload(entry: QueueEntry): boolean {
  return getDefinition(entry.kind).isUpload ?? false;
}

function isSending(entry: QueueEntry): boolean {
  return entry.id in sendingState.progressByEntryId;
}

/** Whether `entry` waits for nothing but its turn. */
export function isSendable(entry: QueueEntry, entries: QueueEntry[]): boolean {
  const { user } = sessionState;
  if (!connectivityState.isOnline || !user) return false;
  if (!user.isEmailVerified && !getDefinition(entry.kind).allowsUnverifiedEmail) return false;
  if (entry.failure || retryTimers.has(entry.id) || suspendedEntryIds.has(entry.id)) return false;
  const earlierEntries = entries.slice(0, entries.indexOf(entry));
  return !earlierEntries.some(
    (earlier) =>
      dependsOn(entry, earlier) || (!earlier.failure && sharesOrderingKey(entry, earlier)),
  );
}

/** Starts the oldest sendable upload and the oldest sendable other write, if none is running. */
export function sendNextEntries(): void {
  const entries = getOwnEntries();
  for (const group of [entries.filter((entry) => !isUpload(entry)), entries.filter(isUpload)]) {
    if (group.some(isSending)) continue;
    const nextEntry = group.find((entry) => isSendable(entry, entries));
    if (nextEntry) void sendEntry(nextEntry);
  }
}

async function sendEntry(entry: QueueEntry): Promise<void> {
  const outcome = await attemptEntry(entry);
  if (outcome.status === 'postponed') {
    retryTimers.set(
      entry.id,
      setTimeout(() => sendWithoutDelay(entry.id), outcome.retryDelayMs),
    );
  }
  attemptListeners.get(entry.id)?.(outcome);
  sendNextEntries();
}

function cancelRetryTimer(entryId: string): void {
  clearTimeout(retryTimers.get(entryId));
  retryTimers.delete(entryId);
}

export function sendWithoutDelay(entryId: string): void {
  cancelRetryTimer(entryId);
  sendNextEntries();
}

export function sendAllWithoutDelay(): void {
  [...retryTimers.keys()].forEach(cancelRetryTimer);
  sendNextEntries();
}

/** Resolves with the outcome of the entry's next attempt, or undefined after `timeoutMs`. */
export function waitForAttempt(
  entryId: string,
  timeoutMs: number,
): Promise<AttemptOutcome | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    function finishWaiting(outcome?: AttemptOutcome): void {
      clearTimeout(timer);
      attemptListeners.delete(entryId);
      resolve(outcome);
    }
    attemptListeners.set(entryId, finishWaiting);
  });
}

/** Keeps an entry from being sent until the returned function is called. */
export function suspendEntry(entryId: string): () => void {
  suspendedEntryIds.add(entryId);
  return () => resumeEntry(entryId);
}

export function resumeEntry(entryId: string): void {
  suspendedEntryIds.delete(entryId);
  sendWithoutDelay(entryId);
}

/** Sends stored entries now, and whenever the link, the session or the app becomes active. */
export function startWriteQueue(): () => void {
  const unsubscribeConnectivity = subscribeKey(connectivityState, 'isOnline', sendAllWithoutDelay);
  const unsubscribeSession = subscribe(sessionState, sendAllWithoutDelay);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') sendAllWithoutDelay();
  });
  sendNextEntries();
  return () => {
    unsubscribeConnectivity();
    unsubscribeSession();
    appStateSubscription.remove();
    [...retryTimers.keys()].forEach(cancelRetryTimer);
  };
}
