import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { api, unwrapResponse } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { usePlaces } from '@/places/hooks/usePlaces';
import { useIsAreaStored } from '@/places/index/state';
import { searchPlaces } from '@/places/search/searchPlaces';
import type { PlaceSummary } from '@/places/types';
import { useDebouncedValue } from '@/ui/useDebouncedValue';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 200;

export type PlaceSearch = {
  places: PlaceSummary[];
  /** True while the server may still add results. */
  isSearching: boolean;
  /** False when the server did not answer and the phone lacks part of the index. */
  isComplete: boolean;
};

/** Returns the stored matches at once, then the server's, which also forgive a typo. */
export function usePlaceSearch(text: string): PlaceSearch {
  const q = text.trim().slice(0, MAX_QUERY_LENGTH);
  const isOnline = useIsOnline();
  const isIndexComplete = useIsAreaStored();
  const allPlaces = usePlaces();
  const deferredText = useDeferredValue(q);
  const storedMatches = useMemo(
    () => searchPlaces(allPlaces, deferredText),
    [allPlaces, deferredText],
  );

  const isTypingPaused = useDebouncedValue(q, DEBOUNCE_MS) === q;
  const { data, isError } = useQuery({
    queryKey: ['placeSearch', q],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/places', { params: { query: { q } }, signal })),
    enabled: q !== '' && isTypingPaused && isOnline,
    meta: { isPersisted: false },
  });

  const places = useMemo(() => {
    // The server's rows go last, so that the rows already shown keep their positions.
    const storedIds = new Set(storedMatches.map((place) => place.id));
    return [...storedMatches, ...(data?.items.filter(({ id }) => !storedIds.has(id)) ?? [])];
  }, [storedMatches, data]);

  return {
    places,
    isSearching: q !== deferredText || (q !== '' && isOnline && !data && !isError),
    isComplete: isIndexComplete || data !== undefined,
  };
}
