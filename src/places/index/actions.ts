import { AppState } from 'react-native';
import { ref, snapshot, subscribe } from 'valtio';

import { connectivityState } from '@/api/connectivity';
import type { Bounds } from '@/geo';
import { filterState } from '@/places/filters/store';
import { PlaceIndexSync } from '@/places/index/PlaceIndexSync';
import { EMPTY_INDEX_CONTENT, placeIndexState } from '@/places/index/state';
import type { PlaceSummary } from '@/places/types';

/** How long the first sync waits for the map's viewport, so that it can start there. */
const VIEWPORT_TIMEOUT_MS = 3_000;

let indexSync: PlaceIndexSync | undefined;
let firstSyncTimer: ReturnType<typeof setTimeout> | undefined;
let viewport: Bounds | undefined;

/**
 * Loads the index, and syncs it now, on foreground and on reconnect. Returns the stop function.
 * With `initialBounds`, the files of other areas are read only once the map reports its viewport.
 */
export function startPlaceIndex(initialBounds?: Bounds): () => void {
  indexSync = new PlaceIndexSync(initialBounds);
  if (!initialBounds) loadPlaceIndex();
  firstSyncTimer = setTimeout(syncPlaceIndex, VIEWPORT_TIMEOUT_MS);
  if (viewport) setPlaceViewport(viewport);

  const unsubscribeFilters = subscribe(filterState, () => viewport && setPlaceViewport(viewport));
  const unsubscribeConnectivity = subscribe(connectivityState, () => {
    if (!connectivityState.isOnline) return;
    if (viewport) setPlaceViewport(viewport);
    void syncPlaceIndex();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void syncPlaceIndex();
  });

  return () => {
    unsubscribeFilters();
    unsubscribeConnectivity();
    appStateSubscription.remove();
    clearTimeout(firstSyncTimer);
    indexSync?.stop();
    indexSync = firstSyncTimer = viewport = undefined;
    placeIndexState.content = ref(EMPTY_INDEX_CONTENT);
    placeIndexState.hasSyncFailed = false;
  };
}

/** Reads the whole stored index without waiting for the map. */
export function loadPlaceIndex(): void {
  void indexSync?.load();
}

/** Call after a write that changes a place's rating, warnings, cover photo or visibility. */
export async function syncPlaceIndex(): Promise<void> {
  clearTimeout(firstSyncTimer);
  firstSyncTimer = undefined;
  await indexSync?.sync();
}

/** The map calls this whenever it comes to rest. */
export function setPlaceViewport(bounds: Bounds): void {
  viewport = bounds;
  indexSync?.setViewport(bounds, snapshot(filterState));
  if (firstSyncTimer !== undefined) void syncPlaceIndex();
}

/** Shows a place that the server has just returned, or removes it, ahead of the next sync. */
export function updateIndexedPlace(id: string, place: PlaceSummary | null): void {
  void indexSync?.overridePlace(id, place);
  void syncPlaceIndex();
}
