import { useEffect, useMemo } from 'react';

import { usePendingPlaces } from '@/places/hooks/usePendingPlaces';
import { loadPlaceIndex } from '@/places/index/actions';
import { useIndexContent } from '@/places/index/state';
import type { PlaceSummary } from '@/places/types';
import { useResolvedId } from '@/sync/hooks/useQueue';

/** Returns what the index or the write queue holds about a place. It sends no request. */
export function usePlaceSummary(placeId: string | null | undefined): PlaceSummary | undefined {
  const id = useResolvedId(placeId ?? '');
  const { places } = useIndexContent();
  const { unsentPlaces, changesByPlaceId } = usePendingPlaces();
  // A link can open a place at launch, outside the area that is read first.
  useEffect(() => {
    if (id) loadPlaceIndex();
  }, [id]);
  return useMemo(() => {
    const hasId = (place: PlaceSummary) => place.id === id;
    const place = id ? (unsentPlaces.find(hasId) ?? places.find(hasId)) : undefined;
    const changes = changesByPlaceId.get(id);
    return place && changes ? { ...place, ...changes } : place;
  }, [id, places, unsentPlaces, changesByPlaceId]);
}
