import { type Bounds, METERS_PER_NAUTICAL_MILE, type Position } from '@/geo';
import type { PlaceSummary } from '@/places/types';

/** About four hours under sail. */
export const NEARBY_RADIUS_METERS = 20 * METERS_PER_NAUTICAL_MILE;

const METERS_PER_DEGREE = 60 * METERS_PER_NAUTICAL_MILE;
const RADIUS_DEGREES = NEARBY_RADIUS_METERS / METERS_PER_DEGREE;

export type NearbyPlaces = {
  /** Nearest first. */
  places: PlaceSummary[];
  /** True when the radius holds no place, so that `places` are the closest ones outside it. */
  isBeyondRadius: boolean;
  /** The area that was searched. Undefined when it is unbounded. */
  bounds?: Bounds;
};

/** Scans every place, so it uses an equirectangular distance, which needs no trigonometry. */
export function findNearbyPlaces(places: readonly PlaceSummary[], origin: Position): NearbyPlaces {
  if (places.length === 0) return { places: [], isBeyondRadius: false };

  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  const squaredDistances = places.map(({ lat, lon }) => {
    const latOffset = lat - origin.lat;
    const lonOffset = (lon - origin.lon) * lonScale;
    return latOffset * latOffset + lonOffset * lonOffset;
  });
  const closestDegrees = Math.sqrt(squaredDistances.reduce((min, value) => Math.min(min, value)));
  const isBeyondRadius = closestDegrees > RADIUS_DEGREES;
  const radiusDegrees = RADIUS_DEGREES + (isBeyondRadius ? closestDegrees : 0);

  const indexes: number[] = [];
  squaredDistances.forEach((squaredDistance, index) => {
    if (squaredDistance <= radiusDegrees * radiusDegrees) indexes.push(index);
  });
  indexes.sort((first, second) => squaredDistances[first] - squaredDistances[second]);

  return {
    places: indexes.map((index) => places[index]),
    isBeyondRadius,
    bounds: {
      west: origin.lon - radiusDegrees / lonScale,
      south: origin.lat - radiusDegrees,
      east: origin.lon + radiusDegrees / lonScale,
      north: origin.lat + radiusDegrees,
    },
  };
}
