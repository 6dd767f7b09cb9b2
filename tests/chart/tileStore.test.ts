import { waitFor } from '@testing-library/react-native';

import { loadTile } from '@/chart/tiles/loadTile';
import { fetchTileManifest } from '@/chart/tiles/manifest';
import { cacheTile, MAX_CACHE_BYTES } from '@/chart/tiles/tileCache';
import { MAX_CONCURRENT_DOWNLOADS } from '@/chart/tiles/tileDownloads';
import { readStoredTile } from '@/chart/tiles/tileFiles';
import { formatTileKey, parseTileKey } from '@/map-page/tileGrid';

import { tileSets } from '../../dev/memory-server/routes/tiles';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, overrideRoute, sentRequests } from '../support/network';

const KEY = 'chart/10/571/392';
const PARENT_KEY = 'chart/9/285/196';

/** Resolves to the keys that were delivered, in order. */
async function loadKeys(key: string, signal = new AbortController().signal): Promise<string[]> {
  const keys: string[] = [];
  const onTile = (id: ReturnType<typeof parseTileKey>) => keys.push(formatTileKey(id));
  await loadTile(parseTileKey(key), { minZoom: 0, signal, onTile });
  return keys;
}

/** Holds the responses for `keys` until the returned function is called. */
function holdResponses(keys: string[]): () => void {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  keys.forEach((key) =>
    overrideRoute(`GET /tiles/${key}`, () => released.then(() => new Response())),
  );
  return release;
}

test('a downloaded tile is stored byte for byte', async () => {
  overrideRoute(`GET /tiles/${KEY}`, () => new Response(Uint8Array.of(0, 255, 128)));

  await loadKeys(KEY);

  expect(await readStoredTile(KEY)).toBe('AP+A');
});

test('a tile that was loaded once needs no connection', async () => {
  await loadKeys(KEY);
  goOffline();

  expect(await loadKeys(KEY)).toEqual([KEY]);
});

test('a stored ancestor is delivered before the download', async () => {
  await cacheTile(PARENT_KEY, Uint8Array.of(1));

  expect(await loadKeys(KEY)).toEqual([PARENT_KEY, KEY]);
});

test('the nearest ancestor replaces a tile that the server lacks', async () => {
  overrideRoute(`GET /tiles/${KEY}`, () => new Response(null, { status: 204 }));

  expect(await loadKeys(KEY)).toEqual([PARENT_KEY]);
});

test('a tile is delivered when the disk is full', async () => {
  jest.spyOn(fakeAdapters.fileStore, 'write').mockRejectedValue(new Error('No space left'));
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  expect(await loadKeys(KEY)).toEqual([KEY]);
  warn.mockRestore();
});

test('simultaneous loads of one tile share a request', async () => {
  await Promise.all([loadKeys(KEY), loadKeys(KEY)]);

  expect(sentRequests).toHaveLength(1);
});

test('a queued request is dropped when its tile is no longer needed', async () => {
  const keys = Array.from({ length: MAX_CONCURRENT_DOWNLOADS }, (_, x) => `chart/5/${x}/0`);
  const releaseResponses = holdResponses(keys);
  const loads = keys.map((key) => loadKeys(key));
  await waitFor(() => expect(sentRequests).toHaveLength(keys.length));
  const controller = new AbortController();
  const queuedLoad = loadKeys(KEY, controller.signal);
  await new Promise((resolve) => setTimeout(resolve));

  controller.abort();
  releaseResponses();
  await Promise.allSettled([...loads, queuedLoad]);

  expect(sentRequests.map(({ path }) => path)).toEqual(keys.map((key) => `/tiles/${key}`));
});

test('the oldest tile is evicted when the cache is full', async () => {
  const keys = ['chart/1/0/0', 'chart/1/0/1', 'chart/1/1/0'];

  for (const key of keys) await cacheTile(key, new Uint8Array(MAX_CACHE_BYTES / 2));

  const files = await fakeAdapters.fileStore.list('tiles/cache');
  expect(files.map(({ path }) => path.slice(-5))).toEqual(['1_0_1', '1_1_0']);
});

test('cached tiles are removed only when the version of their set changes', async () => {
  await fetchTileManifest();
  await cacheTile(KEY, Uint8Array.of(1));
  await fetchTileManifest();
  expect(await readStoredTile(KEY)).not.toBeNull();

  tileSets[0].version = 'next';
  await fetchTileManifest();

  expect(await readStoredTile(KEY)).toBeNull();
});
