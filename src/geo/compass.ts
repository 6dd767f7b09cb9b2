/** Clockwise from north. */
export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

const SECTOR_DEGREES = 360 / COMPASS_POINTS.length;

/** Maps any angle into the range [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the compass point whose 45° sector contains `degrees`. */
export function getCompassPoint(degrees: number): CompassPoint {
  const index = Math.round(normalizeDegrees(degrees) / SECTOR_DEGREES) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] as CompassPoint;
}

export function getCompassDegrees(point: CompassPoint): number {
  return COMPASS_POINTS.indexOf(point) * SECTOR_DEGREES;
}

export function sortCompassPoints(points: readonly CompassPoint[]): CompassPoint[] {
  return COMPASS_POINTS.filter((point) => points.includes(point));
}
