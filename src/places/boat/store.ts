import { AppState } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

import { getAdapters } from '@/platform/adapters';
import type { BoatPosition, LocationPermission } from '@/platform/types';
import { createSerialQueue } from '@/storage/serialQueue';

/** `checking` lasts until the first answer. `unavailable` means that location services are off. */
export type LocationStatus = LocationPermission | 'checking' | 'unavailable';

/** Not persisted: yesterday's fix would be shown as today's position. */
export const boatState = proxy<{ status: LocationStatus; position: BoatPosition | null }>({
  status: 'checking',
  position: null,
});

const enqueue = createSerialQueue();
let stopWatching: (() => void) | undefined;

export function useBoatPosition(): BoatPosition | null {
  return useSnapshot(boatState).position;
}

export function useLocationStatus(): LocationStatus {
  return useSnapshot(boatState).status;
}

function stopWithStatus(status: LocationStatus): void {
  stopWatching?.();
  stopWatching = undefined;
  boatState.status = status;
  boatState.position = null;
}

function applyPermission(readPermission: () => Promise<LocationPermission>): Promise<void> {
  return enqueue(async () => {
    try {
      const permission = await readPermission();
      if (permission !== 'granted') return stopWithStatus(permission);
      stopWatching ??= await getAdapters().location.watchPosition((position) => {
        boatState.position = position;
      });
      boatState.status = 'granted';
    } catch {
      stopWithStatus('unavailable');
    }
  });
}

/** Shows the system's prompt, if it may still be shown, and starts tracking when granted. */
export async function requestLocationPermission(): Promise<LocationStatus> {
  await applyPermission(() => getAdapters().location.requestPermission());
  return boatState.status;
}

/** Tracks the boat whenever permission is granted. Never prompts. Returns the stop function. */
export function startBoatTracking(): () => void {
  const checkPermission = () => applyPermission(() => getAdapters().location.getPermission());
  void checkPermission();
  // The user may have changed the permission in the system settings.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void checkPermission();
    // No fix arrives in the background, and an old one must not be shown as the current position.
    if (appState === 'background') void enqueue(async () => stopWithStatus(boatState.status));
  });
  return () => {
    subscription.remove();
    void enqueue(async () => stopWithStatus('checking'));
  };
}
