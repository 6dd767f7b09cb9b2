import { useSnapshot } from 'valtio';
import { z } from 'zod';

import { createPersistedState } from '@/storage/persistedState';

export const NEARBY_ORDERS = ['tonight', 'popular', 'nearest'] as const;
export type NearbyOrder = (typeof NEARBY_ORDERS)[number];

const nearbyState = createPersistedState<{ order: NearbyOrder }>({
  key: 'nearby',
  version: 1,
  schema: z.object({ order: z.enum(NEARBY_ORDERS) }),
  initialState: { order: 'tonight' },
});

export function useNearbyOrder(): NearbyOrder {
  return useSnapshot(nearbyState).order;
}

export function setNearbyOrder(order: NearbyOrder): void {
  nearbyState.order = order;
}
