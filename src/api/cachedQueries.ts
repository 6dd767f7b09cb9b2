import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '@/storage/serialQueue';

/** AsyncStorage on Android holds 6 MB in all, and the write queue must always fit. */
export const MAX_CACHE_BYTES = 2_000_000;
const MAX_ENTRY_BYTES = 250_000;

const CACHE_PREFIX = 'query:';
const PUBLIC_PREFIX = `${CACHE_PREFIX}public:`;
const MEMBER_PREFIX = `${CACHE_PREFIX}member:`;

const enqueue = createSerialQueue();

/** The size of each entry, least recently written first. Loaded at the first write. */
let entrySizes: Map<string, number> | undefined;

function measureEntry(key: string, value: string): number {
  return new TextEncoder().encode(key + value).length;
}

function getStorageKeys(queryHash: string): string[] {
  return [PUBLIC_PREFIX + queryHash, MEMBER_PREFIX + queryHash];
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

// An entry is its write time, a space and its text, so ordering entries parses no JSON.
async function loadEntrySizes(): Promise<Map<string, number>> {
  const keys = await listKeys(CACHE_PREFIX);
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return new Map(
    entries
      .map(([key, value]) => ({ key, value: value ?? '' }))
      .sort((first, second) => parseInt(first.value, 10) - parseInt(second.value, 10))
      .map(({ key, value }) => [key, measureEntry(key, value)]),
  );
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await AsyncStorage.multiRemove(keys);
  keys.forEach((key) => entrySizes?.delete(key));
}

function selectKeysToEvict(sizes: Map<string, number>, addedBytes: number): string[] {
  let totalBytes = [...sizes.values()].reduce((total, size) => total + size, addedBytes);
  const keys: string[] = [];
  for (const [key, size] of sizes) {
    if (totalBytes <= MAX_CACHE_BYTES) break;
    keys.push(key);
    totalBytes -= size;
  }
  return keys;
}

export async function readCachedQuery(queryHash: string): Promise<string | null> {
  const entries = await AsyncStorage.multiGet(getStorageKeys(queryHash));
  const value = entries.find(([, entryValue]) => entryValue)?.[1];
  return value ? value.slice(value.indexOf(' ') + 1) : null;
}

export function writeCachedQuery(
  queryHash: string,
  text: string,
  isPublic: boolean,
): Promise<void> {
  return enqueue(async () => {
    const key = (isPublic ? PUBLIC_PREFIX : MEMBER_PREFIX) + queryHash;
    const value = `${Date.now()} ${text}`;
    const size = measureEntry(key, value);
    if (size > MAX_ENTRY_BYTES) return;

    entrySizes ??= await loadEntrySizes();
    entrySizes.delete(key);
    await removeKeys(selectKeysToEvict(entrySizes, size));
    await AsyncStorage.setItem(key, value);
    entrySizes.set(key, size);
  });
}

export function removeCachedQuery(queryHash: string): Promise<void> {
  return enqueue(() => removeKeys(getStorageKeys(queryHash)));
}

export function removeCachedMemberQueries(): Promise<void> {
  return enqueue(async () => removeKeys(await listKeys(MEMBER_PREFIX)));
}
