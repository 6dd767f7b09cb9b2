import { useIsOnline } from '@/api/connectivity';
import type { Bounds } from '@/geo';
import { isAreaStored, useHasIndexSyncFailed, useIndexContent } from '@/places/index/state';

export type AreaStatus = 'stored' | 'loading' | 'offline' | 'error';

/** Returns `stored` if the index holds every place in `bounds`, and otherwise why it does not. */
export function useAreaStatus(bounds?: Bounds): AreaStatus {
  const content = useIndexContent();
  const isOnline = useIsOnline();
  const hasSyncFailed = useHasIndexSyncFailed();
  if (isAreaStored(content, bounds)) return 'stored';
  if (!content.isLoaded) return 'loading';
  if (!isOnline) return 'offline';
  return hasSyncFailed ? 'error' : 'loading';
}
