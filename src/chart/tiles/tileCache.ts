/** The bounded store of tiles that were downloaded for display. */
import { z } from 'zod';

import { getTilePath, readRecordFile, TILE_DIRECTORY } from '@/chart/tiles/tileFiles';
import { parseTileKey } from '@/map-page/tileGrid';
import { getAdapters } from '@/platform/adapters';
import { createSerialQueue } from '@/storage/serialQueue';
import { serializeValue } from '@/storage/storedValue';

export const MAX_CACHE_BYTES = 50 * 1024 * 1024;
const MAX_CACHE_TILE_COUNT = 2000;

const INDEX_PATH = `${TILE_DIRECTORY}/cache-index.json`;

const indexSchema = z.object({
  versionsBySetId: z.record(z.string(), z.string()),
  /** Oldest first. */
  entries: z.array(z.object({ key: z.string(), byteCount: z.number() })),
});
const INDEX_FORMAT = { version: 1, schema: indexSchema };

type CacheIndex = z.infer<typeof indexSchema>;

const runSerially = createSerialQueue();

async function readIndex(): Promise<CacheIndex> {
  const index = await readRecordFile(INDEX_PATH, INDEX_FORMAT);
  // Files that no index lists would never be evicted.
  if (!index) await getAdapters().fileStore.remove(`${TILE_DIRECTORY}/cache`);
  return index ?? { versionsBySetId: {}, entries: [] };
}

async function writeIndex(index: CacheIndex, removedEntries: CacheIndex['entries']): Promise<void> {
  const { fileStore } = getAdapters();
  for (const { key } of removedEntries) await fileStore.remove(getTilePath('cache', key));
  await fileStore.write(INDEX_PATH, serializeValue(INDEX_FORMAT, index));
}

/** Stores a tile, evicting the oldest ones beyond MAX_CACHE_BYTES or MAX_CACHE_TILE_COUNT. */
export function cacheTile(key: string, bytes: Uint8Array): Promise<void> {
  return runSerially(async () => {
    const index = await readIndex();
    const entries = index.entries.filter((entry) => entry.key !== key);
    entries.push({ key, byteCount: bytes.length });

    let totalBytes = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
    let evictedCount = 0;
    while (totalBytes > MAX_CACHE_BYTES || entries.length - evictedCount > MAX_CACHE_TILE_COUNT) {
      totalBytes -= entries[evictedCount++].byteCount;
    }
    // The index goes first: an entry with no file is harmless.
    await writeIndex(
      { ...index, entries: entries.slice(evictedCount) },
      entries.slice(0, evictedCount),
    );
    await getAdapters().fileStore.write(getTilePath('cache', key), bytes);
  });
}

/** Removes the cached tiles of each set that the server has replaced or withdrawn. */
export function removeOutdatedTiles(versionsBySetId: Record<string, string>): Promise<void> {
  return runSerially(async () => {
    const index = await readIndex();
    const isOutdated = ({ key }: { key: string }) => {
      const { setId } = parseTileKey(key);
      const cachedVersion = index.versionsBySetId[setId];
      return cachedVersion !== undefined && cachedVersion !== versionsBySetId[setId];
    };
    const entries = index.entries.filter((entry) => !isOutdated(entry));
    await writeIndex({ versionsBySetId, entries }, index.entries.filter(isOutdated));
  });
}
