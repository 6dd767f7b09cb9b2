import { METERS_PER_NAUTICAL_MILE } from '@/geo/distance';
import type { Camera } from '@/map-page/protocol';
import { TILE_SIZE } from '@/map-page/tileGrid';

const EQUATOR_LENGTH_M = 40_075_017;

/** Returns the longest bar of 1, 2 or 5 times a power of ten nautical miles within `maxWidth`. */
export function getScaleBar(
  { lat, zoom }: Camera,
  maxWidth: number,
): { nauticalMiles: number; width: number } {
  const parallelLength = EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180);
  const milesPerPixel = parallelLength / METERS_PER_NAUTICAL_MILE / (TILE_SIZE * 2 ** zoom);
  const maxMiles = milesPerPixel * maxWidth;
  const exponent = Math.floor(Math.log10(maxMiles));
  const digit = [5, 2].find((candidate) => candidate * 10 ** exponent <= maxMiles) ?? 1;
  const nauticalMiles = Number(`${digit}e${exponent}`);
  return { nauticalMiles, width: Math.round(nauticalMiles / milesPerPixel) };
}
