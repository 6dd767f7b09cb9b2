import { isPointInPolygon } from 'geolib';

// A copy of server/data/coverage.geojson, so that the form can refuse a position with no signal.
import coverage from '@/assets/coverage.json';
import type { Position } from '@/geo';

export function isCovered(position: Position): boolean {
  const isInRing = (ring: number[][]) => isPointInPolygon(position, ring as [number, number][]);
  return coverage.features.some(({ geometry }) => {
    const [outline, ...holes] = geometry.coordinates;
    return isInRing(outline) && !holes.some(isInRing);
  });
}
