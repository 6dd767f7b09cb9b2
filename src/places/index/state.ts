import { proxy, ref, useSnapshot } from 'valtio';

import type { Bounds } from '@/geo';
import { isCellInBounds } from '@/places/index/grid';
import type { PlaceSummary } from '@/places/types';

export type IndexContent = {
  /** False until every file has been read. Before that, unread cells count as missing. */
  isLoaded: boolean;
  places: readonly PlaceSummary[];
  /** Cells that hold places and are not in `places`. Null before the first manifest. */
  missingCellKeys: readonly number[] | null;
};

export const EMPTY_INDEX_CONTENT: IndexContent = {
  isLoaded: false,
  places: [],
  missingCellKeys: null,
};

/** `ref` keeps tens of thousands of places out of valtio's proxies. */
export const placeIndexState = proxy({
  content: ref(EMPTY_INDEX_CONTENT),
  hasSyncFailed: false,
});

export function useIndexContent(): IndexContent {
  return useSnapshot(placeIndexState).content;
}

/** Returns whether the phone holds every place in `bounds`, or every place at all. */
export function isAreaStored({ missingCellKeys }: IndexContent, bounds?: Bounds): boolean {
  return missingCellKeys?.every((key) => bounds && !isCellInBounds(key, bounds)) ?? false;
}

/** While this is false, an empty list means "not loaded" and not "none". */
export function useIsAreaStored(bounds?: Bounds): boolean {
  return isAreaStored(useIndexContent(), bounds);
}

/** False on a first start until the pins in view and then the manifest have arrived, or failed. */
export function useHasIndexSyncStarted(): boolean {
  const { content, hasSyncFailed } = useSnapshot(placeIndexState);
  return content.missingCellKeys !== null || hasSyncFailed;
}

export function useHasIndexSyncFailed(): boolean {
  return useSnapshot(placeIndexState).hasSyncFailed;
}
