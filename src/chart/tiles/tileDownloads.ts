/** The queue of tile requests, shared by every map and thumbnail. */
import { fromByteArray } from 'base64-js';

import { backgroundApi, unwrapResponse } from '@/api/client';
import { getKnownSetVersion } from '@/chart/tiles/manifest';
import { cacheTile } from '@/chart/tiles/tileCache';
import { formatTileKey, type TileId } from '@/map-page/tileGrid';

/** On a slow link, more would take the bandwidth that the pins need. */
export const MAX_CONCURRENT_DOWNLOADS = 2;

type Download = { signals: AbortSignal[]; result: Promise<string | null> };

const downloadsByKey = new Map<string, Download>();
const waitingStarts: (() => void)[] = [];
let activeCount = 0;

async function runWithinLimit<Result>(task: () => Promise<Result>): Promise<Result> {
  if (activeCount < MAX_CONCURRENT_DOWNLOADS) activeCount++;
  else await new Promise<void>((resolve) => waitingStarts.push(resolve));
  try {
    return await task();
  } finally {
    const startNext = waitingStarts.shift();
    if (startNext) startNext();
    else activeCount--;
  }
}

async function fetchAndCacheTile(id: TileId): Promise<string | null> {
  const { setId, zoom, x, y } = id;
  const call = backgroundApi.GET('/tiles/{tile_set_id}/{zoom}/{x}/{y}', {
    params: {
      path: { tile_set_id: setId, zoom, x, y },
      query: { version: getKnownSetVersion(setId) },
    },
    parseAs: 'arrayBuffer',
  });
  const buffer = await unwrapResponse(call);
  if ((await call).response.status === 204) return null;
  const bytes = new Uint8Array(buffer ?? new ArrayBuffer(0));
  // With a full disk the tile is still displayed.
  await cacheTile(formatTileKey(id), bytes).catch((error) =>
    console.warn('Caching a tile failed.', error),
  );
  return fromByteArray(bytes);
}

/**
 * Resolves to the tile in base64, or to null when the server has no such tile. A request that
 * has not started is dropped, and rejects, once the `signal` of every caller has aborted.
 */
export function downloadTile(id: TileId, signal: AbortSignal): Promise<string | null> {
  const key = formatTileKey(id);
  const existing = downloadsByKey.get(key);
  if (existing) {
    existing.signals.push(signal);
    return existing.result;
  }
  const signals = [signal];
  const result = runWithinLimit(async () => {
    if (signals.every(({ aborted }) => aborted)) throw new Error('The tile request was aborted.');
    return fetchAndCacheTile(id);
  }).finally(() => downloadsByKey.delete(key));
  downloadsByKey.set(key, { signals, result });
  return result;
}
