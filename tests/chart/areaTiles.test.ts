import {
  downloadAreaTiles,
  estimateAreaTiles,
  InsufficientStorageError,
  releaseAreaTiles,
} from '@/chart/tiles/areaTiles';
import { cacheTile, MAX_CACHE_BYTES } from '@/chart/tiles/tileCache';
import { readStoredTile } from '@/chart/tiles/tileFiles';

import { tileInventory, tileSets } from '../../dev/memory-server/routes/tiles';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOnline, sentRequests, setLinkState } from '../support/network';

const AREA = { bounds: { west: 20, south: 38, east: 21, north: 39 }, includesImagery: false };
const [FIRST_KEY, SECOND_KEY] = ['chart/0/0/0', 'chart/1/1/0'];

function listBatchBodies(): unknown[] {
  return sentRequests.filter(({ path }) => path === '/tiles/batch').map(({ body }) => body);
}

/** Makes each tile large enough for a batch of its own. */
function enlargeTiles(): void {
  tileInventory.forEach((item) => (item.byteCount = 150_000));
}

test('the estimate separates the size of the imagery', async () => {
  tileInventory.push({ key: 'imagery-1/12/0/0', byteCount: 500 });

  expect(await estimateAreaTiles(AREA)).toEqual({
    tileCount: 3,
    byteCount: 540,
    imageryByteCount: 500,
  });
});

test('progress runs from zero to the total', async () => {
  enlargeTiles();
  const progress: number[] = [];

  await downloadAreaTiles('a', AREA, {
    onProgress: ({ downloadedBytes, totalBytes }) => progress.push(downloadedBytes / totalBytes),
  });

  expect(progress).toEqual([0, 0.5, 1]);
});

test('an interrupted download resumes with the remaining tiles', async () => {
  enlargeTiles();
  const interrupted = downloadAreaTiles('a', AREA, {
    onProgress: ({ downloadedBytes }) => downloadedBytes > 0 && setLinkState('down'),
  });
  await expect(interrupted).rejects.toThrow();
  goOnline();
  sentRequests.length = 0;

  await downloadAreaTiles('a', AREA);

  expect(listBatchBodies()).toEqual([{ keys: [SECOND_KEY] }]);
});

test('a refresh downloads the tiles again only for a new version', async () => {
  await downloadAreaTiles('a', AREA);
  await downloadAreaTiles('a', AREA);
  expect(listBatchBodies()).toHaveLength(1);

  tileSets[0].version = 'next';
  await downloadAreaTiles('a', AREA);

  expect(listBatchBodies()).toHaveLength(2);
});

test('cache eviction leaves the tiles of an area', async () => {
  await downloadAreaTiles('a', AREA);

  await cacheTile('chart/2/0/0', new Uint8Array(MAX_CACHE_BYTES));
  await cacheTile('chart/2/0/1', Uint8Array.of(1));

  expect(await readStoredTile(FIRST_KEY)).not.toBeNull();
});

test('releasing an area keeps the tiles that another area lists', async () => {
  await downloadAreaTiles('a', AREA);
  tileInventory.pop();
  await downloadAreaTiles('b', AREA);

  await releaseAreaTiles('a');

  expect(await readStoredTile(FIRST_KEY)).not.toBeNull();
  expect(await readStoredTile(SECOND_KEY)).toBeNull();
});

test('a full disk is reported before any tile is written', async () => {
  jest.spyOn(fakeAdapters.fileStore, 'getFreeBytes').mockResolvedValue(100);

  await expect(downloadAreaTiles('a', AREA)).rejects.toThrow(InsufficientStorageError);

  expect(await fakeAdapters.fileStore.list('tiles/saved')).toEqual([]);
});
