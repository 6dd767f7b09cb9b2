/** Tile files. Saved areas have their own directory, so cache eviction cannot reach them. */
import { getAdapters } from '@/platform/adapters';
import { parseValue, type StoredFormat } from '@/storage/storedValue';

export const TILE_DIRECTORY = 'tiles';

export function getTilePath(store: 'cache' | 'saved', key: string): string {
  return `${TILE_DIRECTORY}/${store}/${key.replaceAll('/', '_')}`;
}

/** Returns the tile in base64, or null. A tile of open sea is the empty string. */
export async function readStoredTile(key: string): Promise<string | null> {
  const { fileStore } = getAdapters();
  return (
    (await fileStore.readBase64(getTilePath('cache', key))) ??
    fileStore.readBase64(getTilePath('saved', key))
  );
}

/** Returns undefined for a missing or invalid file. */
export async function readRecordFile<Value>(
  path: string,
  format: StoredFormat<Value>,
): Promise<Value | undefined> {
  const text = await getAdapters().fileStore.readText(path);
  return text === null ? undefined : parseValue(format, text);
}
