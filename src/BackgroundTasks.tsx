import '@/writeDefinitions';

import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { setUnauthorizedHandler } from '@/api/session';
import { openSignIn } from '@/auth/guard';
import { useAccountRefresh } from '@/auth/hooks/useAccountRefresh';
import { useFavouritesQuery } from '@/favourites/hooks/useFavourites';
import { useGuideDownload } from '@/guides/queries';
import { getCameraBounds } from '@/map/camera';
import { getLastCamera } from '@/map/store';
import { startBoatTracking } from '@/places/boat/store';
import { startPlaceIndex } from '@/places/index/actions';
import { useHasIndexSyncStarted } from '@/places/index/state';
import { useOfflineDownloads } from '@/saved-areas/hooks/useOfflineDownloads';
import { startWriteQueue } from '@/sync/sender';

/** Runs the tasks that last as long as the app, whichever screen is open. */
export function BackgroundTasks(): null {
  useEffect(() => setUnauthorizedHandler(openSignIn), []);
  useEffect(startWriteQueue, []);
  useEffect(() => startPlaceIndex(getCameraBounds(getLastCamera(), Dimensions.get('window'))), []);
  useEffect(startBoatTracking, []);
  // On a slow link, the guides would delay the first pins.
  useGuideDownload(useHasIndexSyncStarted());
  useAccountRefresh();
  useFavouritesQuery();
  useOfflineDownloads();
  return null;
}
