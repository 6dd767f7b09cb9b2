import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCurrentTime } from '@/platform/useCurrentTime';
import { assessOvernightShelter } from '@/weather/overnightShelter';
import { getForecastQueryOptions } from '@/weather/queries';
import type { Forecast, ShelterPlace } from '@/weather/types';

export function useOvernightShelter(place: ShelterPlace) {
  const now = useCurrentTime();
  const { data: forecast, isLoading } = useQuery(getForecastQueryOptions(place.id));
  return { shelter: assessOvernightShelter(place, forecast, now), isLoading, now };
}

const selectForecasts = (results: UseQueryResult<Forecast>[]) => results.map(({ data }) => data);

/** Returns one result per place, in order. Missing and stale forecasts load in one request. */
export function useOvernightShelters(places: readonly ShelterPlace[]) {
  const now = useCurrentTime();
  const forecasts = useQueries({
    queries: places.map((place) => getForecastQueryOptions(place.id)),
    combine: selectForecasts,
  });
  return useMemo(
    () => places.map((place, index) => assessOvernightShelter(place, forecasts[index], now)),
    [places, forecasts, now],
  );
}
