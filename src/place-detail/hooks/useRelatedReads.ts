import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getPlaceMediaQuery } from '@/media/queries';
import { isServerId } from '@/places/queries';
import { getReviewsQuery } from '@/reviews/queries';
import { getTidesQueryOptions } from '@/tides/queries';
import { getForecastQueryOptions } from '@/weather/queries';

/**
 * Requests the reviews, media, forecast and tides in parallel with the place, before the sections
 * that show them have mounted. Returns the function that refetches all four.
 */
export function useRelatedReads(placeId: string): () => Promise<unknown> {
  const options = { enabled: isServerId(placeId), notifyOnChangeProps: [] };
  const queries = [
    useInfiniteQuery({ ...getReviewsQuery(placeId), ...options }),
    useQuery({ ...getPlaceMediaQuery(placeId), ...options }),
    useQuery({ ...getForecastQueryOptions(placeId), ...options }),
    useQuery({ ...getTidesQueryOptions(placeId), ...options }),
  ];
  return async () => options.enabled && Promise.all(queries.map(({ refetch }) => refetch()));
}
