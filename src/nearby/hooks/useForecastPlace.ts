import { useMemo } from 'react';

import { selectRows } from '@/nearby/selectRows';
import type { PlaceSummary } from '@/places/types';
import { useOvernightShelters } from '@/weather/hooks/useOvernightShelter';

/**
 * Returns the nearest listed place that has tonight's wind, or else the nearest place. Offline,
 * only some of the forecasts may be stored. `places` must be sorted nearest first and not empty.
 */
export function useForecastPlace(places: PlaceSummary[]): PlaceSummary {
  const rows = useMemo(() => selectRows(places, 'tonight'), [places]);
  const shelters = useOvernightShelters(rows);
  return rows.find((_, index) => shelters[index].wind !== null) ?? rows[0];
}
