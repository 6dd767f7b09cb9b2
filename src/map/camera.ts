import type { Camera, Viewport } from '@/chart';
import type { Bounds, Position } from '@/geo';

export const WESTERN_MEDITERRANEAN: Camera = { lat: 39.5, lon: 6.5, zoom: 5 };

/** About 12 NM across on a phone. */
export const BOAT_ZOOM = 11;

/** The page rounds its centre to a pixel, which is 0.04° at the default zoom. */
const CAMERA_TOLERANCE_DEGREES = 0.2;
const TILE_SIZE = 256;

export type VerticalInsets = { top: number; bottom: number };

/** True while the map has never been moved. */
export function isDefaultCamera({ lat, lon, zoom }: Camera): boolean {
  return (
    zoom === WESTERN_MEDITERRANEAN.zoom &&
    Math.abs(lat - WESTERN_MEDITERRANEAN.lat) < CAMERA_TOLERANCE_DEGREES &&
    Math.abs(lon - WESTERN_MEDITERRANEAN.lon) < CAMERA_TOLERANCE_DEGREES
  );
}

/** Returns the position halfway between the two insets, in the Web Mercator projection. */
export function getUncoveredCenter(
  { lat, lon, zoom }: Viewport,
  { top, bottom }: VerticalInsets,
): Position {
  const radiansPerPixel = (2 * Math.PI) / (TILE_SIZE * 2 ** zoom);
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180));
  const shiftedNorthing = northing + ((bottom - top) / 2) * radiansPerPixel;
  return { lat: (Math.atan(Math.sinh(shiftedNorthing)) * 180) / Math.PI, lon };
}

/** Parses "west,south,east,north". Returns null unless it is a box on the globe. */
export function parseBounds(text: string): Bounds | null {
  const [west, south, east, north] = text.split(',').map(Number.parseFloat);
  const hasLongitudes = -180 <= west && west < east && east <= 180;
  const hasLatitudes = -90 <= south && south < north && north <= 90;
  return hasLongitudes && hasLatitudes ? { west, south, east, north } : null;
}
