import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { connectivityState } from '@/api/connectivity';
import { NetworkError } from '@/api/errors';
import { useFavourites } from '@/favourites/hooks/useFavourites';
import { isServerId } from '@/places/queries';
import { startAreaDownloads } from '@/saved-areas/actions';
import { downloadBundles, downloadThumbnails } from '@/saved-areas/bundles/download';
import { releasePlacesExcept } from '@/saved-areas/bundles/removal';
import { setBundleViewer } from '@/saved-areas/bundles/viewer';
import { useOwnerId } from '@/sync/hooks/useQueue';
import { FORECAST_STALE_TIME_MS } from '@/weather/queries';

const FAVOURITES_COLLECTION_ID = 'favourites';
const AGE_CHECK_INTERVAL_MS = 15 * millisecondsInMinute;

async function syncFavouriteBundles(placeIds: string[], signal: AbortSignal): Promise<null> {
  await releasePlacesExcept(FAVOURITES_COLLECTION_ID, placeIds);
  if (placeIds.length === 0) return null;
  if (!connectivityState.isOnline) throw new NetworkError('The server is unreachable.');
  const minFetchedAt = Date.now() - FORECAST_STALE_TIME_MS;
  await downloadBundles(FAVOURITES_COLLECTION_ID, placeIds, { minFetchedAt, signal });
  await downloadThumbnails(FAVOURITES_COLLECTION_ID, { signal });
  return null;
}

/** The query runs on launch, foreground and reconnect, and whenever the favourites change. */
function useFavouriteBundles(): void {
  // A favourite whose removal is unsent keeps its bundle, so that an undo works offline.
  const { byPlaceId, confirmedPlaces } = useFavourites();
  const allIds = new Set([...byPlaceId.keys(), ...confirmedPlaces.map(({ id }) => id)]);
  const placeIds = [...allIds].filter(isServerId).sort();
  useQuery({
    queryKey: ['favouriteBundles', placeIds],
    queryFn: ({ signal }) => syncFavouriteBundles(placeIds, signal),
    refetchInterval: AGE_CHECK_INTERVAL_MS,
    retry: 3,
    gcTime: 0,
    notifyOnChangeProps: [],
    meta: { isPersisted: false },
  });
}

/** Keeps saved areas and favourites stored, whichever screen is open. */
export function useOfflineDownloads(): void {
  const ownerId = useOwnerId();
  useEffect(() => {
    setBundleViewer(ownerId).catch((error) => console.warn('Anonymizing bundles failed.', error));
  }, [ownerId]);
  useEffect(startAreaDownloads, []);
  useFavouriteBundles();
}
