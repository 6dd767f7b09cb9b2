import type { PlaceDetail } from '@/places/types';

export type MissingFact = 'depth' | 'seabed' | 'services' | 'amenities' | 'phone' | 'vhf';

/** Lists the facts that a place of this type usually has and this one lacks. */
export function listMissingFacts(place: PlaceDetail): MissingFact[] {
  const isAnchorage = place.type === 'anchorage';
  const checks: [MissingFact, boolean][] = [
    ['depth', place.depthMinM === null && place.depthMaxM === null],
    ['seabed', isAnchorage && place.seabed === null],
    ['services', !isAnchorage && place.services.length === 0],
    ['amenities', !isAnchorage && place.amenities.length === 0],
    ['phone', !isAnchorage && place.phone === null],
    ['vhf', !isAnchorage && place.vhfChannel === null],
  ];
  return checks.filter(([, isMissing]) => isMissing).map(([fact]) => fact);
}
