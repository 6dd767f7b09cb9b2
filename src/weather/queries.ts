import { queryOptions } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { loadForecast } from '@/weather/loadForecast';

export const FORECAST_STALE_TIME_MS = 3 * millisecondsInHour;

/** A place that is still in the write queue has a UUID, and no forecast yet. */
function hasForecastRoute(placeId: string): boolean {
  return /^\d+$/.test(placeId);
}

/** The one cache entry that the preview card, Nearby and the place detail all read. */
export function getForecastQueryOptions(placeId: string) {
  return queryOptions({
    queryKey: ['forecast', placeId],
    queryFn: () => loadForecast(placeId),
    enabled: hasForecastRoute(placeId),
    staleTime: FORECAST_STALE_TIME_MS,
    refetchInterval: FORECAST_STALE_TIME_MS,
    meta: { isPublic: true },
  });
}
