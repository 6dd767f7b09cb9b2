/** WGS 84 position in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** Bounding box in degrees. Neither covered sea crosses the antimeridian, so `west <= east`. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function isWithinBounds({ lat, lon }: Position, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
