import { toByteArray } from 'base64-js';
import { useEffect, useMemo, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { buildLandPath, type Frame } from '@/chart/thumbnailGeometry';
import { loadTile } from '@/chart/tiles/loadTile';
import { type ChartTile, decodeChartTile } from '@/map-page/chartTile';
import { parseTileKey, type TileId } from '@/map-page/tileGrid';

/** A thumbnail has no room for a notice, so it does not show a much coarser coast. */
const MAX_ANCESTOR_DISTANCE = 2;

type LoadedTile = { requestedKey: string; id: TileId; tile: ChartTile };

/** Returns the SVG path data of the land in the tile `key`, or null while there is no tile. */
export function useLandPath(key: string, frame: Frame): string | null {
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<LoadedTile | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const requestedId = parseTileKey(key);
    loadTile(requestedId, {
      minZoom: Math.max(0, requestedId.zoom - MAX_ANCESTOR_DISTANCE),
      signal: controller.signal,
      onTile: (id, base64) =>
        setLoaded({ requestedKey: key, id, tile: decodeChartTile(toByteArray(base64)) }),
      // A failure leaves the thumbnail blank, and a change of `isOnline` retries.
    }).catch(() => {});
    return () => controller.abort();
  }, [key, isOnline]);

  return useMemo(
    () => (loaded?.requestedKey === key ? buildLandPath(loaded.id, loaded.tile, frame) : null),
    [loaded, key, frame],
  );
}
