import { queryOptions } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { isServerId } from '@/places/queries';
import { loadForecast } from '@/weather/loadForecast';

export const FORECAST_STALE_TIME_MS = 3 * millisecondsInHour;

/** The one cache entry that the preview card, Nearby and the place detail all read. */
export function getForecastQueryOptions(placeId: string) {
  return queryOptions({
    queryKey: ['forecast', placeId],
    queryFn: () => loadForecast(placeId),
    enabled: isServerId(placeId),
    staleTime: FORECAST_STALE_TIME_MS,
    refetchInterval: FORECAST_STALE_TIME_MS,
    meta: { isPublic: true },
  });
}
