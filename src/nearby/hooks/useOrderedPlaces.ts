import { useMemo } from 'react';

import { getDistanceMeters } from '@/geo';
import type { Nearby } from '@/nearby/hooks/useNearby';
import { selectRows } from '@/nearby/selectRows';
import type { NearbyOrder } from '@/nearby/store';
import type { PlaceSummary } from '@/places/types';
import { useOvernightShelters } from '@/weather/hooks/useOvernightShelter';
import { compareForTonight } from '@/weather/tonightOrder';

/** Returns the rows of the list, and loads their forecasts in one request. */
export function useOrderedPlaces({ places, origin }: Nearby, order: NearbyOrder): PlaceSummary[] {
  const listedPlaces = useMemo(() => selectRows(places, order), [places, order]);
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
