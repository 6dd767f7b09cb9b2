import { toByteArray } from 'base64-js';

import { backgroundApi, unwrapResponse } from '@/api/client';
import { retainQueryData } from '@/api/retainedQueries';
import { sessionState } from '@/api/session';
import { InsufficientStorageError } from '@/chart';
import { getThumbnailPath } from '@/media/thumbnails';
import { getAdapters } from '@/platform/adapters';
import { anonymizeBundle, createBundleEntries } from '@/saved-areas/bundles/entries';
import {
  listThumbnailKeys,
  readRecord,
  runSerially,
  writeRecord,
} from '@/saved-areas/bundles/records';
import { deletePlaces, removeUnlistedThumbnails } from '@/saved-areas/bundles/removal';
import { getOwnerId } from '@/sync/entries';

/** An interruption loses at most one batch, of about 300 kB. */
const BUNDLE_BATCH_SIZE = 50;
const THUMBNAIL_BATCH_SIZE = 8;
/** Downloads stop short of a full disk, so that the write queue and its photos always fit. */
export const RESERVED_DISK_BYTES = 20_000_000;

export type DownloadOptions = { signal: AbortSignal; onProgress?(fraction: number): void };

export async function requireFreeSpace(): Promise<void> {
  const freeBytes = await getAdapters().fileStore.getFreeBytes();
  if (freeBytes < RESERVED_DISK_BYTES) {
    throw new InsufficientStorageError(`${RESERVED_DISK_BYTES} bytes must stay free.`);
  }
}

/** Downloads `missingItems`, which are a part of `totalCount` items, one batch at a time. */
async function downloadInBatches(
  { missingItems, totalCount }: { missingItems: string[]; totalCount: number },
  batchSize: number,
  downloadBatch: (items: string[]) => Promise<void>,
  onProgress: DownloadOptions['onProgress'],
): Promise<void> {
  for (let offset = 0; offset < missingItems.length; offset += batchSize) {
    onProgress?.(1 - (missingItems.length - offset) / totalCount);
    await requireFreeSpace();
    await downloadBatch(missingItems.slice(offset, offset + batchSize));
  }
  onProgress?.(1);
}

async function downloadBundleBatch(collectionId: string, placeIds: string[], signal: AbortSignal) {
  const viewerId = getOwnerId(sessionState);
  const fetchedAt = Date.now();
  const { items } = await unwrapResponse(
    backgroundApi.POST('/areas/bundles', { body: { placeIds }, signal }),
  );
  await runSerially(async () => {
    const bundles = viewerId === getOwnerId(sessionState) ? items : items.map(anonymizeBundle);
    const entries = bundles.flatMap((bundle) => createBundleEntries(bundle, fetchedAt));
    const record = await readRecord(collectionId);
    // Each place is listed before its files are written, and counts as fetched only afterwards.
    for (const { place } of bundles)
      record.places[place.id] ??= { fetchedAt: 0, thumbnailKeys: [] };
    await writeRecord(record);
    await retainQueryData(collectionId, entries);
    for (const { place, thumbnailKeys } of bundles) {
      record.places[place.id] = { fetchedAt, thumbnailKeys };
    }
    await writeRecord(record);
  });
  const absentIds = placeIds.filter((id) => !items.some(({ place }) => place.id === id));
  if (absentIds.length > 0) await deletePlaces(absentIds);
}

/** Stores the bundle of each place that the collection has not fetched since `minFetchedAt`. */
export async function downloadBundles(
  collectionId: string,
  placeIds: string[],
  { minFetchedAt, signal, onProgress }: DownloadOptions & { minFetchedAt: number },
): Promise<void> {
  const { places } = await readRecord(collectionId);
  const missingItems = placeIds.filter((id) => (places[id]?.fetchedAt ?? 0) < minFetchedAt);
  await downloadInBatches(
    { missingItems, totalCount: placeIds.length },
    BUNDLE_BATCH_SIZE,
    (batchIds) => downloadBundleBatch(collectionId, batchIds, signal),
    onProgress,
  );
  if (missingItems.length > 0) await removeUnlistedThumbnails();
}

async function downloadThumbnailBatch(keys: string[], signal: AbortSignal): Promise<void> {
  const { items } = await unwrapResponse(
    backgroundApi.POST('/areas/thumbnails', { body: { keys }, signal }),
  );
  for (const { key, data } of items) {
    await getAdapters().fileStore.write(getThumbnailPath(key), toByteArray(data));
  }
}

/** Stores the thumbnails that the collection's bundles list and the phone lacks. */
export async function downloadThumbnails(
  collectionId: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { fileStore } = getAdapters();
  const keys = listThumbnailKeys(await readRecord(collectionId));
  const sizes = await Promise.all(keys.map((key) => fileStore.getSize(getThumbnailPath(key))));
  await downloadInBatches(
    { missingItems: keys.filter((_, index) => sizes[index] === null), totalCount: keys.length },
    THUMBNAIL_BATCH_SIZE,
    (batchKeys) => downloadThumbnailBatch(batchKeys, signal),
    onProgress,
  );
}
