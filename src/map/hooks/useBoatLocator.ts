import { useEffect, useState } from 'react';
import { subscribe } from 'valtio';

import { BOAT_ZOOM, isDefaultCamera } from '@/map/camera';
import type { ShowPosition } from '@/map/hooks/useMapCamera';
import { getLastCamera } from '@/map/store';
import { boatState, requestLocationPermission, useLocationStatus } from '@/places/boat/store';

export type LocationProblem = 'denied' | 'unavailable';

/** Calls `onFix` once, now or at the next GPS fix. Returns the function that cancels it. */
function waitForFix(onFix: (position: NonNullable<typeof boatState.position>) => void) {
  function checkPosition(): void {
    if (!boatState.position) return;
    unsubscribe();
    onFix(boatState.position);
  }
  const unsubscribe = subscribe(boatState, checkPosition);
  checkPosition();
  return unsubscribe;
}

/** Asks for the permission, and centres the boat on request and on a map that was never moved. */
export function useBoatLocator(showPosition: ShowPosition) {
  const status = useLocationStatus();
  const [request, setRequest] = useState<'firstFix' | 'user' | null>(() =>
    isDefaultCamera(getLastCamera()) ? 'firstFix' : null,
  );
  const [isProblemDismissed, setIsProblemDismissed] = useState(false);

  useEffect(() => {
    if (status === 'undetermined') void requestLocationPermission();
  }, [status]);

  useEffect(() => {
    if (request === null) return;
    return waitForFix((position) => {
      if (request === 'user' || isDefaultCamera(getLastCamera())) showPosition(position, BOAT_ZOOM);
      setRequest(null);
    });
  }, [request, showPosition]);

  function locateBoat(): void {
    setIsProblemDismissed(false);
    setRequest('user');
    if (status !== 'granted') void requestLocationPermission();
  }

  const hasProblem = status === 'denied' || status === 'unavailable';
  return {
    locateBoat,
    cancelLocating: () => setRequest(null),
    isAwaitingFix: request !== null && status === 'granted',
    problem: hasProblem && !isProblemDismissed ? status : null,
    dismissProblem: () => setIsProblemDismissed(true),
  };
}
