import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Nearby } from '@/nearby/hooks/useNearby';
import { selectRows } from '@/nearby/selectRows';
import { useDebouncedValue } from '@/ui/useDebouncedValue';
import { getForecastQueryOptions } from '@/weather/queries';

/** Leaves a slow link to the pins and the chart first. */
export const PREFETCH_DELAY_MS = 5_000;

/** Keeps the forecasts around the boat stored, so that Tonight works once the signal is lost. */
export function useForecastPrefetch({ origin, places, isBeyondRadius, status }: Nearby): void {
  const isEnabled = origin.kind === 'boat' && status === 'stored' && !isBeyondRadius;
  // A string, so that a new array of the same places does not restart the delay.
  const joinedIds = useMemo(() => {
    const rows = isEnabled ? selectRows(places, 'tonight') : [];
    return rows
      .map(({ id }) => id)
      .sort()
      .join();
  }, [isEnabled, places]);
  const placeIds = useDebouncedValue(joinedIds, PREFETCH_DELAY_MS).split(',').filter(Boolean);
  useQueries({
    queries: placeIds.map((id) => ({ ...getForecastQueryOptions(id), notifyOnChangeProps: [] })),
  });
}
