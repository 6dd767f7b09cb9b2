/** Tile addresses in the XYZ scheme, shared by the page and the tile store. */
import { isWithinBounds, type Position } from '@/geo/position';
import type { ImagerySet } from '@/map-page/protocol';

export const CHART_SET_ID = 'chart';
export const CHART_TILE_MAX_ZOOM = 10;
export const SATELLITE_TILE_MAX_ZOOM = 6;
/** The width of the world at map zoom 0, in CSS pixels. */
export const TILE_SIZE = 256;

export type Point = { x: number; y: number };
export type TileAddress = Point & { zoom: number };
export type TileId = TileAddress & { setId: string };

export function formatTileKey({ setId, zoom, x, y }: TileId): string {
  return `${setId}/${zoom}/${x}/${y}`;
}

export function parseTileKey(key: string): TileId {
  const [setId, zoom, x, y] = key.split('/');
  return { setId, zoom: Number(zoom), x: Number(x), y: Number(y) };
}

export function getAncestor<Tile extends TileAddress>(tile: Tile, zoom: number): Tile {
  const shift = tile.zoom - zoom;
  return { ...tile, zoom, x: tile.x >> shift, y: tile.y >> shift };
}

/** Lists the tile and its ancestors down to `minZoom`, deepest first. */
export function listLineage(tile: TileId, minZoom = 0): TileId[] {
  const length = Math.max(0, tile.zoom - minZoom + 1);
  return Array.from({ length }, (_, index) => getAncestor(tile, tile.zoom - index));
}

/** Returns Web Mercator coordinates in tile widths at `zoom`. */
export function projectToTileGrid({ lat, lon }: Position, zoom: number): Point {
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: (lon / 360 + 0.5) * 2 ** zoom, y: (0.5 - northing) * 2 ** zoom };
}

/** Bundled tiles are 512 px wide, so each serves the map zoom after its own. */
export function getBundledTileZoom(mapZoom: number, maxZoom: number): number {
  return Math.min(mapZoom - 1, maxZoom);
}

export function findImageryAt<Imagery extends ImagerySet>(
  imagery: readonly Imagery[],
  position: Position,
): Imagery[] {
  return imagery.filter((set) => isWithinBounds(position, set.bounds));
}
