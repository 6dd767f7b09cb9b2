import { useMemo } from 'react';

import { getDistanceMeters } from '@/geo';
import type { Nearby } from '@/nearby/hooks/useNearby';
import type { NearbyOrder } from '@/nearby/store';
import { compareByPopularity } from '@/places/sorting';
import type { PlaceSummary } from '@/places/types';
import { useOvernightShelters } from '@/weather/hooks/useOvernightShelter';
import { compareForTonight } from '@/weather/tonightOrder';

/** The forecasts of this many places are one request of about 30 kB. */
const MAX_ROW_COUNT = 30;

/** Returns the rows of the list, and loads their forecasts in one request. */
export function useOrderedPlaces({ places, origin }: Nearby, order: NearbyOrder): PlaceSummary[] {
  const listedPlaces = useMemo(
    // The sort is stable, so equally popular places stay nearest first.
    () =>
      (order === 'popular' ? [...places].sort(compareByPopularity) : places).slice(
        0,
        MAX_ROW_COUNT,
      ),
    [places, order],
  );
  const shelters = useOvernightShelters(listedPlaces);
  if (order === 'popular') return listedPlaces;

  const candidates = listedPlaces.map((place, index) => ({
    place,
    shelter: shelters[index],
    hasProhibition: place.hasProhibition,
    distanceMeters: getDistanceMeters(origin.position, place),
  }));
  candidates.sort(
    order === 'tonight'
      ? compareForTonight
      : (first, second) => first.distanceMeters - second.distanceMeters,
  );
  return candidates.map(({ place }) => place);
}
