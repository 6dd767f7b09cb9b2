/** A collection is a saved area or the favourites. Its record lists the places that it keeps. */
import { z } from 'zod';

import { getAdapters } from '@/platform/adapters';
import { createSerialQueue } from '@/storage/serialQueue';
import { parseValue, serializeValue } from '@/storage/storedValue';

const RECORD_DIRECTORY = 'place-bundles';

const recordSchema = z.object({
  collectionId: z.string(),
  places: z.record(
    z.string(),
    z.object({ fetchedAt: z.number(), thumbnailKeys: z.array(z.string()) }),
  ),
});
const RECORD_FORMAT = { version: 1, schema: recordSchema };

export type CollectionRecord = z.infer<typeof recordSchema>;

/** Every change to records and their files runs here, since collections share files. */
export const runSerially = createSerialQueue();

function getRecordPath(collectionId: string): string {
  return `${RECORD_DIRECTORY}/${collectionId}.json`;
}

async function readRecordFile(path: string): Promise<CollectionRecord | undefined> {
  const text = await getAdapters().fileStore.readText(path);
  return text === null ? undefined : parseValue(RECORD_FORMAT, text);
}

export async function readRecord(collectionId: string): Promise<CollectionRecord> {
  return (await readRecordFile(getRecordPath(collectionId))) ?? { collectionId, places: {} };
}

export async function readAllRecords(): Promise<CollectionRecord[]> {
  const files = await getAdapters().fileStore.list(RECORD_DIRECTORY);
  const records = await Promise.all(files.map(({ path }) => readRecordFile(path)));
  return records.filter((record) => record !== undefined);
}

/** An empty record is deleted instead, which also succeeds on a full disk. */
export function writeRecord(record: CollectionRecord): Promise<void> {
  const { fileStore } = getAdapters();
  const path = getRecordPath(record.collectionId);
  return Object.keys(record.places).length === 0
    ? fileStore.remove(path)
    : fileStore.write(path, serializeValue(RECORD_FORMAT, record));
}

export function listThumbnailKeys({ places }: CollectionRecord): string[] {
  return Object.values(places).flatMap(({ thumbnailKeys }) => thumbnailKeys);
}
