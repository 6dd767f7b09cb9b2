import { NetworkError } from '@/api/errors';
import { downloadAreaTiles } from '@/chart';
import { syncPlaceIndex } from '@/places/index/actions';
import { isAreaStored, placeIndexState } from '@/places/index/state';
import {
  downloadBundles,
  type DownloadOptions,
  downloadThumbnails,
  requireFreeSpace,
} from '@/saved-areas/bundles/download';
import { readRecord } from '@/saved-areas/bundles/records';
import { releasePlacesExcept } from '@/saved-areas/bundles/removal';
import { estimateArea } from '@/saved-areas/estimate';
import type { SavedArea } from '@/saved-areas/store';
import { FORECAST_STALE_TIME_MS } from '@/weather/queries';

/**
 * Downloads what the area lacks, so it also resumes and refreshes. Warnings and forecasts come
 * first, since they matter most if the connection is then lost.
 */
export async function downloadArea(
  area: SavedArea,
  { signal, onProgress }: Required<DownloadOptions>,
): Promise<Pick<SavedArea, 'placeCount' | 'byteCount' | 'updatedAt'>> {
  const estimate = await estimateArea(area, signal);
  const { placeIds, placeByteCount, thumbnailByteCount, totalByteCount } = estimate;
  const reportBytes = (byteCount: number) => onProgress(byteCount / Math.max(totalByteCount, 1));
  const minFetchedAt = Math.max(area.requestedAt ?? 0, Date.now() - FORECAST_STALE_TIME_MS);

  // Requesting the former places too tells a hidden place from one that moved out of the area.
  const formerIds = Object.keys((await readRecord(area.id)).places);
  await downloadBundles(area.id, [...new Set([...placeIds, ...formerIds])], {
    minFetchedAt,
    signal,
    onProgress: (fraction) => reportBytes(fraction * placeByteCount),
  });
  await releasePlacesExcept(area.id, placeIds);

  await requireFreeSpace();
  await downloadAreaTiles(area.id, area, {
    signal,
    onProgress: ({ downloadedBytes }) => reportBytes(placeByteCount + downloadedBytes),
  });
  await downloadThumbnails(area.id, {
    signal,
    onProgress: (fraction) => reportBytes(totalByteCount - (1 - fraction) * thumbnailByteCount),
  });

  await syncPlaceIndex();
  if (!isAreaStored(placeIndexState.content, area.bounds)) {
    throw new NetworkError(`The place index lacks cells of the area "${area.id}".`);
  }
  return { placeCount: placeIds.length, byteCount: totalByteCount, updatedAt: minFetchedAt };
}
