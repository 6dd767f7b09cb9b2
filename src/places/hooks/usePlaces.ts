import { useMemo } from 'react';

import { filterPlaces } from '@/places/filters/filters';
import { useFilters } from '@/places/filters/store';
import { usePendingPlaces } from '@/places/hooks/usePendingPlaces';
import { useIndexContent } from '@/places/index/state';
import type { PlaceSummary } from '@/places/types';

/** Every place that the phone knows, with the member's unsent places and edits. Unordered. */
export function usePlaces(): readonly PlaceSummary[] {
  const { places } = useIndexContent();
  const { unsentPlaces, changesByPlaceId } = usePendingPlaces();
  return useMemo(() => {
    if (unsentPlaces.length === 0 && changesByPlaceId.size === 0) return places;
    return places.concat(unsentPlaces).map((place) => {
      const changes = changesByPlaceId.get(place.id);
      return changes ? { ...place, ...changes } : place;
    });
  }, [places, unsentPlaces, changesByPlaceId]);
}

export function useFilteredPlaces(): readonly PlaceSummary[] {
  const places = usePlaces();
  const filters = useFilters();
  return useMemo(() => filterPlaces(places, filters), [places, filters]);
}
