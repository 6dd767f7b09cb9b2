import type { OvernightShelter } from '@/weather/overnightShelter';

export interface TonightCandidate {
  shelter: OvernightShelter;
  hasProhibition: boolean;
  distanceMeters: number;
}

const RESULT_RANKS: Record<OvernightShelter['result'], number> = {
  sheltered: 0,
  lightWinds: 0,
  strongWind: 1,
  unknown: 2,
  open: 2,
  gale: 2,
};

/** Sorts places without a prohibition first, then sheltered places first, then by distance. */
export function compareForTonight(first: TonightCandidate, second: TonightCandidate): number {
  return (
    Number(first.hasProhibition) - Number(second.hasProhibition) ||
    RESULT_RANKS[first.shelter.result] - RESULT_RANKS[second.shelter.result] ||
    first.distanceMeters - second.distanceMeters
  );
}
