/** The tiles of saved areas. A tile file stays for as long as the record of any area lists it. */
import { toByteArray } from 'base64-js';
import { z } from 'zod';

import { backgroundApi, unwrapResponse } from '@/api/client';
import { releaseQueryData, retainQueryData } from '@/api/retainedQueries';
import type { Schemas } from '@/api/types';
import { fetchTileManifest, getSetVersions, tileManifestQuery } from '@/chart/tiles/manifest';
import { getTilePath, readRecordFile, TILE_DIRECTORY } from '@/chart/tiles/tileFiles';
import type { Bounds } from '@/geo/position';
import { parseTileKey } from '@/map-page/tileGrid';
import { getAdapters } from '@/platform/adapters';
import { createSerialQueue } from '@/storage/serialQueue';
import { serializeValue } from '@/storage/storedValue';

/** An interruption loses at most one batch: about 15 s of a 100 kbit/s link. */
const MAX_BATCH_BYTES = 200_000;
const MAX_BATCH_TILE_COUNT = 200;
/** Vector tiles are stored without gzip, and every file takes a whole block. */
const DISK_BYTES_PER_DOWNLOADED_BYTE = 2;
const DISK_BYTES_PER_FILE = 4096;

const RECORD_DIRECTORY = `${TILE_DIRECTORY}/areas`;

/** Tile key -> version of the stored file, or null until it is downloaded. */
const RECORD_FORMAT = { version: 1, schema: z.record(z.string(), z.string().nullable()) };

type AreaRecord = z.infer<typeof RECORD_FORMAT.schema>;
type InventoryItem = Schemas['TileInventoryItem'];

export type TileArea = { bounds: Bounds; includesImagery: boolean };
export type TileProgress = { downloadedBytes: number; totalBytes: number };
type DownloadOptions = { signal?: AbortSignal; onProgress?(progress: TileProgress): void };

export class InsufficientStorageError extends Error {
  readonly name = 'InsufficientStorageError';
}

const runSerially = createSerialQueue();

function getRecordPath(areaId: string): string {
  return `${RECORD_DIRECTORY}/${encodeURIComponent(areaId)}.json`;
}

function getQueryOwnerId(areaId: string): string {
  return `tiles-${areaId}`;
}

async function readRecord(path: string): Promise<AreaRecord> {
  return (await readRecordFile(path, RECORD_FORMAT)) ?? {};
}

async function readAllRecords(): Promise<AreaRecord[]> {
  const files = await getAdapters().fileStore.list(RECORD_DIRECTORY);
  return Promise.all(files.map(({ path }) => readRecord(path)));
}

function writeRecord(areaId: string, record: AreaRecord): Promise<void> {
  const text = serializeValue(RECORD_FORMAT, record);
  return getAdapters().fileStore.write(getRecordPath(areaId), text);
}

async function removeUnlistedTiles(keys: string[]): Promise<void> {
  const records = await readAllRecords();
  for (const key of keys) {
    const isListed = records.some((record) => key in record);
    if (!isListed) await getAdapters().fileStore.remove(getTilePath('saved', key));
  }
}

function sumBytes(items: InventoryItem[]): number {
  return items.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

function splitIntoBatches(items: InventoryItem[]): InventoryItem[][] {
  const batches: InventoryItem[][] = [];
  for (const item of items) {
    const batch = batches.at(-1);
    const hasRoom =
      batch && batch.length < MAX_BATCH_TILE_COUNT && sumBytes([...batch, item]) <= MAX_BATCH_BYTES;
    if (hasRoom) batch.push(item);
    else batches.push([item]);
  }
  return batches;
}

function fetchInventory({ bounds, includesImagery }: TileArea, signal?: AbortSignal) {
  const bbox = [bounds.west, bounds.south, bounds.east, bounds.north].join(',');
  const query = { bbox, includeImagery: includesImagery };
  return unwrapResponse(backgroundApi.GET('/tiles/inventory', { params: { query }, signal }));
}

async function requireFreeSpace(items: InventoryItem[]): Promise<void> {
  const requiredBytes =
    sumBytes(items) * DISK_BYTES_PER_DOWNLOADED_BYTE + items.length * DISK_BYTES_PER_FILE;
  const freeBytes = await getAdapters().fileStore.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new InsufficientStorageError(`${requiredBytes} bytes are needed and ${freeBytes} free.`);
  }
}

/** Lists `items` in the area's record before they are written, and returns those to download. */
async function reserveTiles(
  areaId: string,
  items: InventoryItem[],
  getVersion: (key: string) => string,
): Promise<InventoryItem[]> {
  const records = await readAllRecords();
  const isCurrent = (key: string) => records.some((record) => record[key] === getVersion(key));
  const missingItems = items.filter(({ key }) => !isCurrent(key));
  await requireFreeSpace(missingItems);
  const previousKeys = Object.keys(await readRecord(getRecordPath(areaId)));
  const entries = items.map(({ key }) => [key, isCurrent(key) ? getVersion(key) : null]);
  await writeRecord(areaId, Object.fromEntries(entries));
  await removeUnlistedTiles(previousKeys);
  return missingItems;
}

async function storeBatch(
  areaId: string,
  { items }: Schemas['TileBatch'],
  getVersion: (key: string) => string,
): Promise<void> {
  const { fileStore } = getAdapters();
  const record = await readRecordFile(getRecordPath(areaId), RECORD_FORMAT);
  if (!record) throw new Error(`The area "${areaId}" was released during its download.`);
  for (const { key, data } of items) {
    if (data !== null) await fileStore.write(getTilePath('saved', key), toByteArray(data));
    record[key] = getVersion(key);
  }
  await writeRecord(areaId, record);
}

/** Rejects with the ApiError `area_too_large` beyond the server's limit. */
export async function estimateAreaTiles(
  area: TileArea,
  signal?: AbortSignal,
): Promise<{ tileCount: number; byteCount: number; imageryByteCount: number }> {
  const { items, byteCount } = await fetchInventory(area, signal);
  const imageryItems = items.filter(({ key }) => key.startsWith('imagery-'));
  return { tileCount: items.length, byteCount, imageryByteCount: sumBytes(imageryItems) };
}

/**
 * Stores the tiles of `area` until `releaseAreaTiles(areaId)`, and resolves to their byte count.
 * A repeated call downloads only missing and outdated tiles, so it both resumes and refreshes.
 */
export async function downloadAreaTiles(
  areaId: string,
  area: TileArea,
  { signal, onProgress }: DownloadOptions = {},
): Promise<number> {
  const [manifest, { items, byteCount: totalBytes }] = await Promise.all([
    fetchTileManifest(signal),
    fetchInventory(area, signal),
  ]);
  const versionsBySetId = getSetVersions(manifest);
  const getVersion = (key: string) => versionsBySetId[parseTileKey(key).setId];

  const missingItems = await runSerially(() => reserveTiles(areaId, items, getVersion));
  // The map needs the manifest to know where stored imagery is.
  const manifestEntry = { queryKey: tileManifestQuery.queryKey, data: manifest };
  await retainQueryData(getQueryOwnerId(areaId), [manifestEntry]);

  let downloadedBytes = totalBytes - sumBytes(missingItems);
  onProgress?.({ downloadedBytes, totalBytes });
  for (const batchItems of splitIntoBatches(missingItems)) {
    const body = { keys: batchItems.map(({ key }) => key) };
    const batch = await unwrapResponse(backgroundApi.POST('/tiles/batch', { body, signal }));
    await runSerially(() => storeBatch(areaId, batch, getVersion));
    downloadedBytes += sumBytes(batchItems);
    onProgress?.({ downloadedBytes, totalBytes });
  }
  return totalBytes;
}

/** Deletes the area's tiles, except those that another area lists. */
export function releaseAreaTiles(areaId: string): Promise<void> {
  return runSerially(async () => {
    const keys = Object.keys(await readRecord(getRecordPath(areaId)));
    await getAdapters().fileStore.remove(getRecordPath(areaId));
    await removeUnlistedTiles(keys);
    await releaseQueryData(getQueryOwnerId(areaId));
  });
}
