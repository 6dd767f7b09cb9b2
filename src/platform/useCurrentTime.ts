import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

// Shorter than a minute, so that labels also catch up soon after the app returns to the foreground.
const POLL_INTERVAL_MS = 2000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let currentTime = 0;

const getMinuteIndex = (time: number) => Math.floor(time / millisecondsInMinute);

function getSnapshot(): number {
  if (getMinuteIndex(Date.now()) !== getMinuteIndex(currentTime)) currentTime = Date.now();
  return currentTime;
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), POLL_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Epoch milliseconds. Changes once a minute, and is the same in every component. */
export function useCurrentTime(): number {
  return useSyncExternalStore(subscribe, getSnapshot);
}
