import { useEffect } from 'react';

import { sortCompassPoints } from '@/geo';
import { usePlaceSummary } from '@/places/hooks/usePlaceSummary';
import { syncPlaceIndex } from '@/places/index/actions';
import { getShelterDirections } from '@/weather/overnightShelter';
import type { ShelterPlace } from '@/weather/types';

function serializeDirections(place: ShelterPlace): string {
  return sortCompassPoints(getShelterDirections(place).points).join();
}

/**
 * Returns the place's index row, which the card and Nearby also read, so that Tonight agrees on
 * all three. If `place` has other directions, one of the two is outdated, and the index is synced.
 */
export function useShelterPlace(place: ShelterPlace): ShelterPlace {
  const indexedPlace = usePlaceSummary(place.id) ?? place;
  const hasMismatch = serializeDirections(indexedPlace) !== serializeDirections(place);
  useEffect(() => {
    if (hasMismatch) void syncPlaceIndex();
  }, [hasMismatch]);
  return indexedPlace;
}
