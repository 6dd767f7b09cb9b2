/** Draws one 256 px canvas of the base map. Compositing confines a layer to land or to water. */
import {
  type Box,
  type ChartTile,
  type Shape,
  TILE_EXTENT,
  traceLine,
  traceRing,
  type Transform,
  transformShapes,
} from '@/map-page/chartTile';
import type { Loaded } from '@/map-page/page/TileCache';
import { type ChartPalette, getCoastStrokes } from '@/map-page/palette';
import { TILE_SIZE, type TileAddress } from '@/map-page/tileGrid';

/** The depth grid has 9 km cells, and the borders are off by up to 1 km. */
const DEPTH_MAX_ZOOM = 8;
const BORDER_MAX_ZOOM = 10;

const STROKE_MARGIN = 10;
const CANVAS_BOX = {
  left: -STROKE_MARGIN,
  top: -STROKE_MARGIN,
  right: TILE_SIZE + STROKE_MARGIN,
  bottom: TILE_SIZE + STROKE_MARGIN,
};

type Context = CanvasRenderingContext2D;
type LoadedImage = Loaded<HTMLImageElement>;

export type TileContents = {
  chart: Loaded<ChartTile>;
  sea: LoadedImage | null;
  land: LoadedImage | null;
  imagery: { image: LoadedImage; clipBox: Box }[];
};

/** `source` is `target` or an ancestor, and is `sourceWidth` units wide. */
function getTransform(source: TileAddress, sourceWidth: number, target: TileAddress): Transform {
  const magnification = 2 ** (target.zoom - source.zoom);
  return {
    scale: (magnification * TILE_SIZE) / sourceWidth,
    offsetX: (source.x * magnification - target.x) * TILE_SIZE,
    offsetY: (source.y * magnification - target.y) * TILE_SIZE,
  };
}

function buildRingPath(rings: Shape[], transform: Transform): Path2D {
  const path = new Path2D();
  for (const ring of transformShapes(rings, transform, CANVAS_BOX)) {
    traceRing(path, ring, transform.scale);
  }
  return path;
}

function strokePath(context: Context, path: Path2D, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

function drawImage(context: Context, { id, content }: LoadedImage, address: TileAddress): void {
  const { scale, offsetX, offsetY } = getTransform(id, content.width, address);
  // The crop includes the neighbouring source pixels, so that interpolation leaves no seam.
  const left = Math.max(0, Math.floor(-offsetX / scale) - 2);
  const top = Math.max(0, Math.floor(-offsetY / scale) - 2);
  const size = Math.ceil(TILE_SIZE / scale) + 5;
  const width = Math.min(size, content.width - left);
  const height = Math.min(size, content.height - top);
  const [x, y] = [left * scale + offsetX, top * scale + offsetY];
  context.drawImage(content, left, top, width, height, x, y, width * scale, height * scale);
}

/** Close up, the pixels of the land picture are blotches that could be taken for terrain. */
function getLandImageOpacity(zoom: number): number {
  return Math.max(0.3, Math.min(1, 1 - 0.25 * (zoom - 8)));
}

function drawBorders(context: Context, lines: Shape[], transform: Transform, color: string): void {
  const path = new Path2D();
  transformShapes(lines, transform, CANVAS_BOX).forEach((line) => traceLine(path, line));
  context.setLineDash([4, 2.5]);
  strokePath(context, path, color, 0.8);
  context.setLineDash([]);
}

function drawImagery(context: Context, imagery: TileContents['imagery'], address: TileAddress) {
  for (const { image, clipBox } of imagery) {
    const { left, top, right, bottom } = clipBox;
    context.save();
    context.beginPath();
    context.rect(left, top, right - left, bottom - top);
    context.clip();
    drawImage(context, image, address);
    context.restore();
  }
}

export function drawTile(
  context: Context,
  address: TileAddress,
  { chart, sea, land, imagery }: TileContents,
  palette: ChartPalette,
): void {
  const transform = getTransform(chart.id, TILE_EXTENT, address);
  const landPath = buildRingPath(chart.content.land, transform);
  const strokes = getCoastStrokes(address.zoom);

  context.clearRect(0, 0, TILE_SIZE, TILE_SIZE);
  context.lineJoin = 'round';
  context.fillStyle = palette.land;
  context.fill(landPath, 'evenodd');

  context.globalCompositeOperation = 'source-atop';
  context.globalAlpha = getLandImageOpacity(address.zoom);
  if (land) drawImage(context, land, address);
  context.globalAlpha = 1;
  strokes.shades.forEach((width) => strokePath(context, landPath, palette.coastShade, width));
  if (address.zoom <= BORDER_MAX_ZOOM) {
    drawBorders(context, chart.content.borders, transform, palette.border);
  }

  context.globalCompositeOperation = 'destination-over';
  if (sea) drawImage(context, sea, address);
  const depthBands = address.zoom <= DEPTH_MAX_ZOOM ? chart.content.depthBands : [];
  for (const { depth, rings } of [...depthBands].reverse()) {
    if (!palette.depthBands[depth]) continue;
    context.fillStyle = palette.depthBands[depth];
    context.fill(buildRingPath(rings, transform), 'evenodd');
  }
  context.fillStyle = palette.water;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

  context.globalCompositeOperation = 'source-over';
  strokePath(context, landPath, palette.shoreline, strokes.shoreline);
  drawImagery(context, imagery, address);
}
