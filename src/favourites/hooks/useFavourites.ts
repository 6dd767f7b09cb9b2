import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useSessionUser } from '@/api/session';
import {
  discardForeignFavourites,
  favouriteState,
  getFavouritesQueryOptions,
} from '@/favourites/store';
import { favouriteWrite } from '@/favourites/writes';
import type { PlaceSummary } from '@/places/types';
import { useUntrackedSnapshot } from '@/storage/useUntrackedSnapshot';
import type { QueueEntry } from '@/sync/entries';
import { useOwnerId, useQueuedWrites } from '@/sync/hooks/useQueue';

export type Favourite = { place: PlaceSummary; unsentEntry?: QueueEntry };

type Favourites = {
  /** With the queued writes applied. */
  byPlaceId: Map<string, Favourite>;
  /** Without the queued writes. */
  confirmedPlaces: PlaceSummary[];
  fetchedAt: number | null;
};

const NO_PLACES: PlaceSummary[] = [];

/** Returns the current member's favourites. It sends no request. */
export function useFavourites(): Favourites {
  const stored = useUntrackedSnapshot(favouriteState);
  const isOwnList = stored.ownerId === useOwnerId();
  const places = isOwnList ? stored.places : NO_PLACES;
  const entries = useQueuedWrites(favouriteWrite);

  const byPlaceId = useMemo(() => {
    const favourites = new Map<string, Favourite>(places.map((place) => [place.id, { place }]));
    for (const entry of entries.filter(({ failure }) => !failure)) {
      const { placeId, place, isFavourite } = entry.payload;
      if (isFavourite) {
        favourites.set(placeId, { place: { ...place, id: placeId }, unsentEntry: entry });
      } else {
        favourites.delete(placeId);
      }
    }
    return favourites;
  }, [places, entries]);

  return { byPlaceId, confirmedPlaces: places, fetchedAt: isOwnList ? stored.fetchedAt : null };
}

/** Fetches the list on mount, foreground and reconnect, and deletes it at sign-out. */
export function useFavouritesQuery() {
  const ownerId = useOwnerId();
  useEffect(discardForeignFavourites, [ownerId]);
  return useQuery({ ...getFavouritesQueryOptions(ownerId), enabled: useSessionUser() !== null });
}
