// The place index on disk. A block's rows and versions share one file, so they change together.
import { z } from 'zod';

import { type PlaceTable, placeTableSchema } from '@/places/index/table';
import { getAdapters } from '@/platform/adapters';
import { parseValue, serializeValue, type StoredFormat } from '@/storage/storedValue';

/** `cellTags` maps a cell key to the server's generation and the cell's version. */
export type Block = { cellTags: Record<string, string>; table: PlaceTable };

const BLOCK_DIRECTORY = 'place-index/blocks';
const CELL_KEYS_PATH = 'place-index/cell-keys.json';

const BLOCK_FORMAT: StoredFormat<Block> = {
  version: 1,
  schema: z.object({ cellTags: z.record(z.string(), z.string()), table: placeTableSchema }),
};
const CELL_KEYS_FORMAT = { version: 1, schema: z.array(z.number()) };

/** Returns undefined for a missing or unreadable file, whose content is then downloaded again. */
async function readFile<Value>(format: StoredFormat<Value>, path: string) {
  const text = await getAdapters()
    .fileStore.readText(path)
    .catch(() => null);
  return text === null ? undefined : parseValue(format, text);
}

/** A full disk must not stop the download: the places stay usable in memory. */
async function writeFile<Value>(format: StoredFormat<Value>, path: string, value: Value) {
  await getAdapters()
    .fileStore.write(path, serializeValue(format, value))
    .catch((error) => console.warn(`Saving "${path}" failed.`, error));
}

export async function listBlockNames(): Promise<string[]> {
  const files = await getAdapters().fileStore.list(BLOCK_DIRECTORY);
  return files.flatMap(({ path }) => /(\d+_\d+)\.json$/.exec(path)?.[1] ?? []);
}

export function readBlock(name: string): Promise<Block | undefined> {
  return readFile(BLOCK_FORMAT, `${BLOCK_DIRECTORY}/${name}.json`);
}

export function writeBlock(name: string, block: Block): Promise<void> {
  return writeFile(BLOCK_FORMAT, `${BLOCK_DIRECTORY}/${name}.json`, block);
}

/** Returns the cell keys of the last manifest, which tell an empty area from a missing one. */
export function readKnownCellKeys(): Promise<number[] | undefined> {
  return readFile(CELL_KEYS_FORMAT, CELL_KEYS_PATH);
}

export function writeKnownCellKeys(cellKeys: number[]): Promise<void> {
  return writeFile(CELL_KEYS_FORMAT, CELL_KEYS_PATH, cellKeys);
}
