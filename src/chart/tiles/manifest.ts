import { queryOptions } from '@tanstack/react-query';

import { backgroundApi, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { removeOutdatedTiles } from '@/chart/tiles/tileCache';
import type { ImagerySet } from '@/map-page/protocol';

const MANIFEST_STALE_TIME_MS = 10 * 60_000;

export type TileManifest = Schemas['TileManifest'];
export type AttributedImagerySet = ImagerySet & { attribution: string };

export function getSetVersions({ items }: TileManifest): Record<string, string> {
  return Object.fromEntries(items.map(({ id, version }) => [id, version]));
}

export async function fetchTileManifest(signal?: AbortSignal): Promise<TileManifest> {
  const manifest = await unwrapResponse(backgroundApi.GET('/tiles', { signal }));
  await removeOutdatedTiles(getSetVersions(manifest)).catch((error) =>
    console.warn('Removing outdated tiles failed.', error),
  );
  return manifest;
}

export const tileManifestQuery = queryOptions({
  queryKey: ['tile-manifest'],
  queryFn: () => fetchTileManifest(),
  staleTime: MANIFEST_STALE_TIME_MS,
  meta: { isPublic: true },
});

/** Returns undefined until the manifest has loaded. */
export function getKnownSetVersion(setId: string): string | undefined {
  const manifest = queryClient.getQueryData(tileManifestQuery.queryKey);
  return manifest && getSetVersions(manifest)[setId];
}

export function listImagerySets({ items }: TileManifest): AttributedImagerySet[] {
  return items
    .filter(({ kind }) => kind === 'imagery')
    .map(({ id, bounds: [west, south, east, north], minZoom, maxZoom, attribution }) => ({
      id,
      bounds: { west, south, east, north },
      minZoom,
      maxZoom,
      attribution,
    }));
}
