import { queryOptions } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { api, unwrapResponse } from '@/api/client';

export const TIDES_STALE_TIME_MS = 3 * millisecondsInHour;

function fetchTides(placeId: string) {
  return unwrapResponse(
    api.GET('/places/{place_id}/tides', { params: { path: { place_id: placeId } } }),
  );
}

export function getTidesQueryOptions(placeId: string) {
  return queryOptions({
    queryKey: ['tides', placeId],
    queryFn: () => fetchTides(placeId),
    staleTime: TIDES_STALE_TIME_MS,
    meta: { isPublic: true },
  });
}
