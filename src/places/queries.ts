import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { updateIndexedPlace } from '@/places/index/actions';
import type { PlaceDetail } from '@/places/types';

export const getPlaceQueryKey = (placeId: string) => ['place', placeId];
export const getPlaceEditsQueryKey = (placeId: string) => ['placeEdits', placeId];

/** An unsent place has its queue entry's UUID instead. */
export function isServerId(placeId: string): boolean {
  return /^[1-9]\d{0,17}$/.test(placeId);
}

export function getPlaceQueryOptions(placeId: string) {
  return queryOptions({
    queryKey: getPlaceQueryKey(placeId),
    queryFn: ({ signal }): Promise<PlaceDetail> =>
      unwrapResponse(
        api.GET('/places/{place_id}', { params: { path: { place_id: placeId } }, signal }),
      ),
    meta: { isPublic: true },
  });
}

/** Shows the place that a write has returned on every screen. */
export function storePlace(place: PlaceDetail): void {
  queryClient.setQueryData(getPlaceQueryKey(place.id), place);
  updateIndexedPlace(place.id, place.status === 'active' ? place : null);
  void queryClient.invalidateQueries({ queryKey: getPlaceEditsQueryKey(place.id) });
}
