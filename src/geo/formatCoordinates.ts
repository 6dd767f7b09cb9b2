import type { Position } from '@/geo/position';

const THOUSANDTHS_PER_DEGREE = 60_000;

function formatAngle(
  angle: number,
  degreeDigitCount: number,
  positive: string,
  negative: string,
): string {
  // Rounding before the split carries 59.9996′ into the degrees instead of printing 60.000′.
  const thousandths = Math.round(Math.abs(angle) * THOUSANDTHS_PER_DEGREE);
  const degrees = String(Math.floor(thousandths / THOUSANDTHS_PER_DEGREE));
  const minutes = ((thousandths % THOUSANDTHS_PER_DEGREE) / 1000).toFixed(3);
  const hemisphere = angle < 0 && thousandths > 0 ? negative : positive;
  return `${degrees.padStart(degreeDigitCount, '0')}° ${minutes.padStart(6, '0')}′ ${hemisphere}`;
}

/** "38° 40.290′ N". */
export function formatLatitude(lat: number): string {
  return formatAngle(lat, 2, 'N', 'S');
}

/** "020° 47.420′ E". */
export function formatLongitude(lon: number): string {
  return formatAngle(lon, 3, 'E', 'W');
}

/** "38° 40.290′ N 020° 47.420′ E". */
export function formatCoordinates({ lat, lon }: Position): string {
  return `${formatLatitude(lat)} ${formatLongitude(lon)}`;
}
