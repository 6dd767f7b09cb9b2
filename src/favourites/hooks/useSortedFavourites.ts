import { useMemo } from 'react';

import { type Favourite, useFavourites } from '@/favourites/hooks/useFavourites';
import { usePlaces } from '@/places/hooks/usePlaces';
import { compareByName } from '@/places/sorting';

/** Sorts by name. A place's index row, which has the member's queued edits, replaces its copy. */
export function useSortedFavourites(): Favourite[] {
  const { byPlaceId } = useFavourites();
  const indexedPlaces = usePlaces();
  return useMemo(() => {
    const favourites = new Map(byPlaceId);
    for (const place of indexedPlaces) {
      const favourite = favourites.get(place.id);
      if (favourite) favourites.set(place.id, { ...favourite, place });
    }
    return [...favourites.values()].sort((first, second) =>
      compareByName(first.place, second.place),
    );
  }, [byPlaceId, indexedPlaces]);
}
