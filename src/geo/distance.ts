import { getDistance, getGreatCircleBearing } from 'geolib';

import { normalizeDegrees } from '@/geo/compass';
import type { Position } from '@/geo/position';

export const METERS_PER_NAUTICAL_MILE = 1852;

/** Great-circle distance. */
export function getDistanceMeters(from: Position, to: Position): number {
  return getDistance(from, to);
}

/** Initial great-circle bearing, in degrees true. */
export function getBearingDegrees(from: Position, to: Position): number {
  return getGreatCircleBearing(from, to);
}

/** "0.05 NM", "2.7 NM" or "96 NM": fewer decimals as the distance grows. */
export function formatDistance(distanceMeters: number): string {
  const nauticalMiles = distanceMeters / METERS_PER_NAUTICAL_MILE;
  if (nauticalMiles < 0.095) {
    return `${nauticalMiles.toFixed(2)} NM`;
  }
  if (nauticalMiles < 9.95) {
    return `${nauticalMiles.toFixed(1)} NM`;
  }
  return `${Math.round(nauticalMiles).toLocaleString('en-GB')} NM`;
}

/** "007°": always three digits, as bearings are written at sea. */
export function formatBearing(bearingDegrees: number): string {
  return `${String(normalizeDegrees(Math.round(bearingDegrees))).padStart(3, '0')}°`;
}
