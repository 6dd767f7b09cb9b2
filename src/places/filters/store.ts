import { useSyncExternalStore } from 'react';
import { snapshot, subscribe } from 'valtio';
import { deepClone } from 'valtio/utils';
import { z } from 'zod';

import { COMPASS_POINTS } from '@/geo';
import { NO_FILTERS, type PlaceFilters } from '@/places/filters/filters';
import { AMENITIES, PLACE_TYPES, SERVICES } from '@/places/types';
import { createPersistedState } from '@/storage/persistedState';

export const MAX_RATING = 5;

export const filterState = createPersistedState<PlaceFilters>({
  key: 'filters',
  version: 1,
  schema: z.object({
    types: z.array(z.enum(PLACE_TYPES)),
    services: z.array(z.enum(SERVICES)),
    amenities: z.array(z.enum(AMENITIES)),
    shelterFrom: z.array(z.enum(COMPASS_POINTS)),
    minRating: z.number().min(0).max(MAX_RATING),
  }),
  initialState: NO_FILTERS,
});

const subscribeToFilters = (onChange: () => void) => subscribe(filterState, onChange);
const getFilters = () => snapshot(filterState);

/** Not `useSnapshot`: its tracking proxy would slow the loop over every place. */
export function useFilters(): PlaceFilters {
  return useSyncExternalStore(subscribeToFilters, getFilters);
}

export function applyFilters(filters: PlaceFilters): void {
  Object.assign(filterState, deepClone(filters));
}

export function resetFilters(): void {
  applyFilters(NO_FILTERS);
}
