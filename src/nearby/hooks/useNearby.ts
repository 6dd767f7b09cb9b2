import { useMemo } from 'react';

import { findNearbyPlaces } from '@/nearby/findNearbyPlaces';
import { type AreaStatus, useAreaStatus } from '@/nearby/hooks/useAreaStatus';
import { getNearbyOrigin, type MapArea, type NearbyOrigin } from '@/nearby/origin';
import { useBoatPosition } from '@/places/boat/store';
import type { PlaceSummary } from '@/places/types';

/** The scan repeats only when the origin has moved by about 0.1 NM, not on each GPS fix. */
const ORIGIN_STEP_DEGREES = 0.002;
const NO_PLACES: PlaceSummary[] = [];

export type Nearby = {
  origin: NearbyOrigin;
  /** Nearest first. */
  places: PlaceSummary[];
  isBeyondRadius: boolean;
  status: AreaStatus;
};

function roundToStep(degrees: number): number {
  return Math.round(degrees / ORIGIN_STEP_DEGREES) * ORIGIN_STEP_DEGREES;
}

export function useNearby(filteredPlaces: readonly PlaceSummary[], area: MapArea): Nearby {
  const origin = getNearbyOrigin(useBoatPosition(), area);
  const lat = roundToStep(origin.position.lat);
  const lon = roundToStep(origin.position.lon);
  const { places, isBeyondRadius, bounds } = useMemo(
    () => findNearbyPlaces(filteredPlaces, { lat, lon }),
    [filteredPlaces, lat, lon],
  );
  const status = useAreaStatus(bounds);
  // A distant place is the closest only if every cell in between is stored.
  const isUnknown = isBeyondRadius && status !== 'stored';
  return { origin, places: isUnknown ? NO_PLACES : places, isBeyondRadius, status };
}
