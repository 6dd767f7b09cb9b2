import { hashKey, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { queryClient } from '@/api/queryClient';
import {
  createFileName,
  getRetainedPath,
  QUERY_FORMAT_VERSION,
  RETAINED_DIRECTORY,
} from '@/api/queryStorage';
import { getAdapters } from '@/platform/adapters';
import { createSerialQueue } from '@/storage/serialQueue';
import { parseValue, serializeValue } from '@/storage/storedValue';

/** For an infinite query, `data` is `{ pages, pageParams }`. `fetchedAt` defaults to now. */
export type RetainedEntry = { queryKey: QueryKey; data: unknown; fetchedAt?: number };

// Each owner has a manifest: the paths of the data files that it keeps.
const MANIFEST_DIRECTORY = `${RETAINED_DIRECTORY}/owners`;
const MANIFEST_FORMAT = { version: 1, schema: z.array(z.string()) };

const enqueue = createSerialQueue();

async function getManifestPath(ownerId: string): Promise<string> {
  return `${MANIFEST_DIRECTORY}/${await createFileName(ownerId)}`;
}

async function readManifest(manifestPath: string): Promise<string[]> {
  const text = await getAdapters().fileStore.readText(manifestPath);
  return text === null ? [] : (parseValue(MANIFEST_FORMAT, text) ?? []);
}

async function writeEntry(path: string, entry: RetainedEntry): Promise<void> {
  const { queryKey, data, fetchedAt = Date.now() } = entry;
  const persistedQuery = {
    buster: QUERY_FORMAT_VERSION,
    queryKey,
    queryHash: hashKey(queryKey),
    state: { data, dataUpdatedAt: fetchedAt, errorUpdatedAt: 0 },
  };
  await getAdapters().fileStore.write(path, JSON.stringify(persistedQuery));

  const loadedState = queryClient.getQueryState(queryKey);
  if (loadedState && loadedState.dataUpdatedAt < fetchedAt) {
    queryClient.setQueryData(queryKey, data, { updatedAt: fetchedAt });
  }
}

/**
 * Keeps `entries` in files until every owner has released them, adding to what `ownerId` already
 * keeps. A query with one of these keys reads its file, and updates it after each fetch.
 */
export function retainQueryData(ownerId: string, entries: RetainedEntry[]): Promise<void> {
  return enqueue(async () => {
    const manifestPath = await getManifestPath(ownerId);
    const paths = await Promise.all(
      entries.map(({ queryKey }) => getRetainedPath(hashKey(queryKey))),
    );
    // The manifest goes first, so that an interruption leaves no file without an owner.
    const allPaths = [...new Set([...(await readManifest(manifestPath)), ...paths])];
    await getAdapters().fileStore.write(manifestPath, serializeValue(MANIFEST_FORMAT, allPaths));
    await Promise.all(entries.map((entry, index) => writeEntry(paths[index], entry)));
  });
}

/** Deletes the files that only `ownerId` keeps. */
export function releaseQueryData(ownerId: string): Promise<void> {
  return enqueue(async () => {
    const { fileStore } = getAdapters();
    const manifestPath = await getManifestPath(ownerId);
    const otherManifests = (await fileStore.list(MANIFEST_DIRECTORY))
      .filter(({ path }) => path !== manifestPath)
      .map(({ path }) => readManifest(path));
    const sharedPaths = new Set((await Promise.all(otherManifests)).flat());
    const unusedPaths = (await readManifest(manifestPath)).filter((path) => !sharedPaths.has(path));
    await Promise.all(unusedPaths.map((path) => fileStore.remove(path)));
    await fileStore.remove(manifestPath);
  });
}
