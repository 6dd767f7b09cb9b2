import type { Position } from '@/geo/position';
import {
  type Box,
  type ChartTile,
  type PathWriter,
  TILE_EXTENT,
  traceRing,
  transformShapes,
} from '@/map-page/chartTile';
import {
  CHART_SET_ID,
  CHART_TILE_MAX_ZOOM,
  getBundledTileZoom,
  type Point,
  projectToTileGrid,
  TILE_SIZE,
  type TileId,
} from '@/map-page/tileGrid';

const STROKE_MARGIN = 10;

/** `left` and `top` are in world pixels at `zoom`. */
export type Frame = { zoom: number; left: number; top: number; width: number; height: number };

/** Returns the frame that shows `position` at the pixel `anchor`. */
export function createFrame(
  position: Position,
  zoom: number,
  size: { width: number; height: number },
  anchor: Point,
): Frame {
  const { x, y } = projectToTileGrid(position, zoom);
  const left = Math.round(x * TILE_SIZE - anchor.x);
  return { zoom, left, top: Math.round(y * TILE_SIZE - anchor.y), ...size };
}

export function listFrameTiles({ zoom, left, top, width, height }: Frame): TileId[] {
  const tileZoom = getBundledTileZoom(zoom, CHART_TILE_MAX_ZOOM);
  const tileWidth = TILE_SIZE * 2 ** (zoom - tileZoom);
  const tiles: TileId[] = [];
  for (let y = Math.floor(top / tileWidth); y * tileWidth < top + height; y++) {
    for (let x = Math.floor(left / tileWidth); x * tileWidth < left + width; x++) {
      tiles.push({ setId: CHART_SET_ID, zoom: tileZoom, x, y });
    }
  }
  return tiles;
}

/** Returns the part of the frame that the tile covers, overlapping its neighbours by one pixel. */
export function getTileBox(id: TileId, frame: Frame): Box {
  const tileWidth = TILE_SIZE * 2 ** (frame.zoom - id.zoom);
  const left = id.x * tileWidth - frame.left;
  const top = id.y * tileWidth - frame.top;
  return {
    left: Math.max(0, left - 1),
    top: Math.max(0, top - 1),
    right: Math.min(frame.width, left + tileWidth + 1),
    bottom: Math.min(frame.height, top + tileWidth + 1),
  };
}

/** Returns the SVG path data of the tile's land, in the pixels of the frame. */
export function buildLandPath(id: TileId, tile: ChartTile, frame: Frame): string {
  const tileWidth = TILE_SIZE * 2 ** (frame.zoom - id.zoom);
  const transform = {
    scale: tileWidth / TILE_EXTENT,
    offsetX: id.x * tileWidth - frame.left,
    offsetY: id.y * tileWidth - frame.top,
  };
  const box = {
    left: -STROKE_MARGIN,
    top: -STROKE_MARGIN,
    right: frame.width + STROKE_MARGIN,
    bottom: frame.height + STROKE_MARGIN,
  };
  const commands: string[] = [];
  const createCommand =
    (letter: string) =>
    (...values: number[]) =>
      void commands.push(letter + values.map((value) => value.toFixed(1)).join(' '));
  const writer: PathWriter = {
    moveTo: createCommand('M'),
    lineTo: createCommand('L'),
    quadraticCurveTo: createCommand('Q'),
    closePath: createCommand('Z'),
  };
  for (const ring of transformShapes(tile.land, transform, box)) {
    traceRing(writer, ring, transform.scale);
  }
  return commands.join('');
}
