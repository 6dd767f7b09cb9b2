import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { sessionState } from '@/api/session';
import type { PlaceSummary } from '@/places/types';
import { createPersistedState } from '@/storage/persistedState';
import { getOwnerId } from '@/sync/entries';

const requiredPlaceFields = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
});

export const storedPlaceSchema = z.custom<PlaceSummary>(
  (place) => requiredPlaceFields.safeParse(place).success,
);

/** The favourites that the server has confirmed. Unlike a cached query, this is never evicted. */
export const favouriteState = createPersistedState({
  key: 'favourites',
  version: 1,
  schema: z.object({
    ownerId: z.string().nullable(),
    places: z.array(storedPlaceSchema),
    /** Null until the whole list has been fetched once. */
    fetchedAt: z.number().nullable(),
  }),
  initialState: { ownerId: null, places: [], fetchedAt: null },
});

/** Empties the stored list unless it belongs to the current member. */
export function discardForeignFavourites(): void {
  const ownerId = getOwnerId(sessionState);
  if (favouriteState.ownerId === ownerId) return;
  Object.assign(favouriteState, { ownerId, places: [], fetchedAt: null });
}

const FAVOURITES_QUERY_KEY = ['favourites'];

/** Fetches the list into `favouriteState`. Its data is the time of the fetch. */
export function getFavouritesQueryOptions(ownerId: string | null) {
  return queryOptions({
    queryKey: [...FAVOURITES_QUERY_KEY, ownerId],
    async queryFn({ signal }) {
      const { items } = await unwrapResponse(api.GET('/favourites', { signal }));
      const fetchedAt = Date.now();
      if (!signal.aborted && ownerId === getOwnerId(sessionState)) {
        const places = items.map(({ place }) => place);
        Object.assign(favouriteState, { ownerId, places, fetchedAt });
      }
      return fetchedAt;
    },
    meta: { isPersisted: false },
  });
}

/** Applies a write that the server has accepted. `place` is null for a removal. */
export async function storeFavourite(placeId: string, place: PlaceSummary | null): Promise<void> {
  // A response that was already in flight predates the write.
  await queryClient.cancelQueries({ queryKey: FAVOURITES_QUERY_KEY });
  discardForeignFavourites();
  const otherPlaces = favouriteState.places.filter(({ id }) => id !== placeId && id !== place?.id);
  favouriteState.places = place ? [...otherPlaces, place] : otherPlaces;
  void queryClient.invalidateQueries({ queryKey: FAVOURITES_QUERY_KEY });
}
