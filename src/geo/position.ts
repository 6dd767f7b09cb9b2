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

/** A map that is zoomed far out reports bounds beyond the world. */
export function clampBounds({ west, south, east, north }: Bounds): Bounds {
  const clamp = (degrees: number, limit: number) => Math.max(-limit, Math.min(limit, degrees));
  return {
    west: clamp(west, 180),
    south: clamp(south, 90),
    east: clamp(east, 180),
    north: clamp(north, 90),
  };
}
