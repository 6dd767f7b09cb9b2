import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { readCachedQuery, removeCachedQuery, writeCachedQuery } from '@/api/cachedQueries';
import { getAdapters } from '@/platform/adapters';

/** Raising it discards every stored read, saved areas included. Prefer adding response fields. */
export const QUERY_FORMAT_VERSION = '1';

export const PERSISTER_PREFIX = 'query';
export const RETAINED_DIRECTORY = 'retained-queries';

export function createFileName(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA1, text);
}

export async function getRetainedPath(queryHash: string): Promise<string> {
  return `${RETAINED_DIRECTORY}/data/${await createFileName(queryHash)}`;
}

export async function removeStoredQuery(queryHash: string): Promise<void> {
  await removeCachedQuery(queryHash);
  await getAdapters().fileStore.remove(await getRetainedPath(queryHash));
}

/** Stores every query in the bounded cache. A retained query also has a file, which is read first. */
export function createQueryStorage(isPublic: (queryHash: string) => boolean): AsyncStorage {
  const getQueryHash = (key: string) => key.slice(`${PERSISTER_PREFIX}-`.length);
  return {
    async getItem(key) {
      const queryHash = getQueryHash(key);
      const retainedText = await getAdapters().fileStore.readText(await getRetainedPath(queryHash));
      return retainedText ?? readCachedQuery(queryHash);
    },

    async setItem(key, text) {
      const { fileStore } = getAdapters();
      const queryHash = getQueryHash(key);
      // Queued before any await, so that a sign-out that follows also removes this entry.
      await writeCachedQuery(queryHash, text, isPublic(queryHash));
      const path = await getRetainedPath(queryHash);
      if ((await fileStore.getSize(path)) !== null) await fileStore.write(path, text);
    },

    removeItem: (key) => removeStoredQuery(getQueryHash(key)),
  };
}
