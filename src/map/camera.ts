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

/** Returns the position `x` pixels east and `y` pixels north of the camera, in Web Mercator. */
function getOffsetPosition({ lat, lon, zoom }: Camera, x: number, y: number): Position {
  const radiansPerPixel = (2 * Math.PI) / (TILE_SIZE * 2 ** zoom);
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180)) + y * radiansPerPixel;
  return {
    lat: (Math.atan(Math.sinh(northing)) * 180) / Math.PI,
    lon: lon + (x * radiansPerPixel * 180) / Math.PI,
  };
}

/** Returns the position halfway between the two insets. */
export function getUncoveredCenter(viewport: Viewport, { top, bottom }: VerticalInsets): Position {
  return getOffsetPosition(viewport, 0, (bottom - top) / 2);
}

/** Returns the area that a map of `size` pixels shows. */
export function getCameraBounds(camera: Camera, size: { width: number; height: number }): Bounds {
  const { lat: south, lon: west } = getOffsetPosition(camera, -size.width / 2, -size.height / 2);
  const { lat: north, lon: east } = getOffsetPosition(camera, size.width / 2, size.height / 2);
  return { west, south, east, north };
}

/** Parses "west,south,east,north". Returns null unless it is a box on the globe. */
export function parseBounds(text: string): Bounds | null {
  const [west, south, east, north] = text.split(',').map(Number.parseFloat);
  const hasLongitudes = -180 <= west && west < east && east <= 180;
  const hasLatitudes = -90 <= south && south < north && north <= 90;
  return hasLongitudes && hasLatitudes ? { west, south, east, north } : null;
}
