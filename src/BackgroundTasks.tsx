import '@/writeDefinitions';

import { useEffect } from 'react';

import { setUnauthorizedHandler } from '@/api/session';
import { openSignIn } from '@/auth/guard';
import { useAccountRefresh } from '@/auth/hooks/useAccountRefresh';
import { useFavouritesQuery } from '@/favourites/hooks/useFavourites';
import { useGuideDownload } from '@/guides/queries';
import { startBoatTracking } from '@/places/boat/store';
import { startPlaceIndex } from '@/places/index/actions';
import { useOfflineDownloads } from '@/saved-areas/hooks/useOfflineDownloads';
import { startWriteQueue } from '@/sync/sender';

/** Runs the tasks that last as long as the app, whichever screen is open. */
export function BackgroundTasks(): null {
  useEffect(() => setUnauthorizedHandler(openSignIn), []);
  useEffect(startWriteQueue, []);
  useEffect(startPlaceIndex, []);
  useEffect(startBoatTracking, []);
  useGuideDownload();
  useAccountRefresh();
  useFavouritesQuery();
  useOfflineDownloads();
  return null;
}
