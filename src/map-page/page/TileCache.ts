import { toByteArray } from 'base64-js';

import { type ChartTile, decodeChartTile } from '@/map-page/chartTile';
import {
  CHART_SET_ID,
  formatTileKey,
  listLineage,
  parseTileKey,
  type TileId,
} from '@/map-page/tileGrid';

const MAX_TILE_COUNT = 200;

export type Loaded<Content> = { id: TileId; content: Content };

async function decodeImage(base64: string): Promise<HTMLImageElement> {
  const image = new Image();
  // Browsers detect the actual image format from the bytes.
  image.src = `data:image/png;base64,${base64}`;
  await image.decode();
  return image;
}

function findNearest<Content>(tiles: Map<string, Content>, id: TileId): Loaded<Content> | null {
  for (const candidate of listLineage(id)) {
    const key = formatTileKey(candidate);
    const content = tiles.get(key);
    if (content) {
      // Reinsertion keeps the map in order of last use.
      tiles.delete(key);
      tiles.set(key, content);
      return { id: candidate, content };
    }
  }
  return null;
}

function insertTile<Content>(tiles: Map<string, Content>, key: string, content: Content): void {
  tiles.set(key, content);
  const [leastRecentKey] = tiles.keys();
  if (tiles.size > MAX_TILE_COUNT) tiles.delete(leastRecentKey);
}

/** Decoded tiles. A lookup returns the tile, or else its nearest ancestor. */
export class TileCache {
  private readonly charts = new Map<string, ChartTile>();
  private readonly images = new Map<string, HTMLImageElement>();

  async add(key: string, base64: string): Promise<void> {
    if (this.charts.has(key) || this.images.has(key)) return;
    if (parseTileKey(key).setId === CHART_SET_ID) {
      insertTile(this.charts, key, decodeChartTile(toByteArray(base64)));
    } else {
      insertTile(this.images, key, await decodeImage(base64));
    }
  }

  findChart(id: TileId): Loaded<ChartTile> | null {
    return findNearest(this.charts, id);
  }

  findImage(id: TileId): Loaded<HTMLImageElement> | null {
    return findNearest(this.images, id);
  }

  /** Returns -1 when neither the tile nor an ancestor is cached. */
  getAvailableZoom(id: TileId): number {
    const tile = id.setId === CHART_SET_ID ? this.findChart(id) : this.findImage(id);
    return tile?.id.zoom ?? -1;
  }
}
