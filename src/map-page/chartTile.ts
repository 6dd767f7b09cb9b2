/** Decodes a chart vector tile and traces its rings, for the page's canvas and for SVG. */
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import type { Point } from '@/map-page/tileGrid';

export const TILE_EXTENT = 8192;

/** About 40 m in the deepest tiles, which is within the shoreline's accuracy. */
const CORNER_RADIUS = 10;

export type Box = { left: number; top: number; right: number; bottom: number };

/** A closed ring or a line, in tile units. */
export type Shape = { points: Point[]; box: Box };

export type LabelKind = 'sea' | 'country' | 'island' | 'town';

export type TileLabel = Point & {
  name: string;
  kind: LabelKind;
  minZoom: number;
  maxZoom: number;
  /** Unique in the tile set. A lower rank wins a collision. */
  rank: number;
};

export type ChartTile = {
  land: Shape[];
  borders: Shape[];
  /** Shallowest first. */
  depthBands: { depth: number; rings: Shape[] }[];
  labels: TileLabel[];
};

/** Maps tile units to pixels: `pixel = unit * scale + offset`. */
export type Transform = { scale: number; offsetX: number; offsetY: number };

export type PathWriter = {
  moveTo(x: number, y: number): void;
  lineTo(x: number, y: number): void;
  quadraticCurveTo(controlX: number, controlY: number, x: number, y: number): void;
  closePath(): void;
};

function createShape(points: Point[]): Shape {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return { points, box };
}

function readShapes(feature: VectorTileFeature): Shape[] {
  return feature.loadGeometry().map(createShape);
}

function readLabel(feature: VectorTileFeature): TileLabel {
  const [[{ x, y }]] = feature.loadGeometry();
  return { ...(feature.properties as Omit<TileLabel, 'x' | 'y'>), x, y };
}

export function decodeChartTile(bytes: Uint8Array): ChartTile {
  const { layers } = new VectorTile(new PbfReader(bytes));
  const readFeatures = (name: string) =>
    Array.from({ length: layers[name]?.length ?? 0 }, (_, index) => layers[name].feature(index));
  return {
    land: readFeatures('land').flatMap(readShapes),
    borders: readFeatures('borders').flatMap(readShapes),
    depthBands: readFeatures('depth').map((feature) => ({
      depth: Number(feature.properties.depth),
      rings: readShapes(feature),
    })),
    labels: readFeatures('labels').map(readLabel),
  };
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    first.right > second.left &&
    first.top < second.bottom &&
    first.bottom > second.top
  );
}

/** Returns one bit for each side of `box` that `point` lies beyond. */
function getOutcode({ x, y }: Point, box: Box): number {
  return (
    (x < box.left ? 1 : 0) |
    (x > box.right ? 2 : 0) |
    (y < box.top ? 4 : 0) |
    (y > box.bottom ? 8 : 0)
  );
}

/** Drops each point that lies beyond the same side of `box` as both of its neighbours. */
function dropHiddenPoints(points: Point[], box: Box): Point[] {
  const retainedPoints = [points[0]];
  for (let index = 1; index < points.length - 1; index++) {
    const sharedSides =
      getOutcode(retainedPoints[retainedPoints.length - 1], box) &
      getOutcode(points[index], box) &
      getOutcode(points[index + 1], box);
    if (!sharedSides) retainedPoints.push(points[index]);
  }
  return [...retainedPoints, points[points.length - 1]];
}

/** Returns the pixel coordinates of the parts of `shapes` that affect `pixelBox`. */
export function transformShapes(shapes: Shape[], transform: Transform, pixelBox: Box): Point[][] {
  const { scale, offsetX, offsetY } = transform;
  const unitBox = {
    left: (pixelBox.left - offsetX) / scale - CORNER_RADIUS,
    top: (pixelBox.top - offsetY) / scale - CORNER_RADIUS,
    right: (pixelBox.right - offsetX) / scale + CORNER_RADIUS,
    bottom: (pixelBox.bottom - offsetY) / scale + CORNER_RADIUS,
  };
  return shapes
    .filter(({ box }) => intersectsBox(box, unitBox))
    .map(({ points }) =>
      dropHiddenPoints(points, unitBox).map(({ x, y }) => ({
        x: x * scale + offsetX,
        y: y * scale + offsetY,
      })),
    );
}

export function traceLine(path: PathWriter, points: Point[]): void {
  points.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
}

function stepTowards(start: Point, end: Point, maxDistance: number): Point {
  const fraction = Math.min(0.5, maxDistance / Math.hypot(end.x - start.x, end.y - start.y));
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Traces a ring whose last point repeats its first. Corners are rounded where that is visible. */
export function traceRing(path: PathWriter, ring: Point[], scale: number): void {
  const radius = CORNER_RADIUS * scale;
  if (radius < 1) {
    traceLine(path, ring);
  } else {
    const cornerCount = ring.length - 1;
    for (let index = 0; index < cornerCount; index++) {
      const corner = ring[index];
      const entry = stepTowards(corner, ring[(index || cornerCount) - 1], radius);
      const exit = stepTowards(corner, ring[index + 1], radius);
      if (index === 0) path.moveTo(entry.x, entry.y);
      else path.lineTo(entry.x, entry.y);
      path.quadraticCurveTo(corner.x, corner.y, exit.x, exit.y);
    }
  }
  path.closePath();
}
