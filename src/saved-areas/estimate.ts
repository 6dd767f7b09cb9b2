import { backgroundApi, unwrapResponse } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { estimateAreaTiles, type TileArea } from '@/chart';
import { RESERVED_DISK_BYTES } from '@/saved-areas/bundles/download';

export type AreaEstimate = Schemas['AreaInventory'] & {
  tileByteCount: number;
  totalByteCount: number;
};

/** A bundle is five uncompressed files, and vector tiles are stored uncompressed too. */
const DISK_BYTES_PER_PLACE = 40_000;
const DISK_BYTES_PER_TILE_BYTE = 2;

export function isAreaTooLarge(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'area_too_large';
}

/** Lists the area's places and download sizes. Rejects with `area_too_large` over either limit. */
export async function estimateArea(area: TileArea, signal: AbortSignal): Promise<AreaEstimate> {
  const { west, south, east, north } = area.bounds;
  const params = { query: { bbox: [west, south, east, north].join(',') } };
  const [inventory, { byteCount: tileByteCount }] = await Promise.all([
    unwrapResponse(backgroundApi.GET('/areas/inventory', { params, signal })),
    estimateAreaTiles(area, signal),
  ]);
  const totalByteCount = tileByteCount + inventory.placeByteCount + inventory.thumbnailByteCount;
  return { ...inventory, tileByteCount, totalByteCount };
}

export function getRequiredDiskBytes(estimate: AreaEstimate): number {
  return (
    estimate.placeIds.length * DISK_BYTES_PER_PLACE +
    estimate.tileByteCount * DISK_BYTES_PER_TILE_BYTE +
    estimate.thumbnailByteCount +
    RESERVED_DISK_BYTES
  );
}
