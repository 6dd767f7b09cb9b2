import type { Schemas } from '@/api/types';

export type TideExtreme = Schemas['TideExtreme'];

const UPCOMING_EXTREME_COUNT = 4;

/** Returns the last extreme at or before `now`, if it is stored, and the next four. */
export function selectExtremes(tides: Schemas['Tides'], now: number) {
  const isUpcoming = (extreme: TideExtreme) => Date.parse(extreme.time) > now;
  return {
    previous:
      tides.extremes.filter((extreme) => !isUpcoming(extreme)).pop() ?? tides.previousExtreme,
    upcoming: tides.extremes.filter(isUpcoming).slice(0, UPCOMING_EXTREME_COUNT),
  };
}

/** Approximates the level with a half cosine between two extremes, as tide tables do. */
export function interpolateHeight(extremes: readonly TideExtreme[], time: number): number {
  const nextIndex = extremes.findIndex((extreme) => Date.parse(extreme.time) > time);
  if (nextIndex === 0) return extremes[0].heightM;
  if (nextIndex === -1) return extremes[extremes.length - 1].heightM;
  const [start, end] = [extremes[nextIndex - 1], extremes[nextIndex]];
  const startTime = Date.parse(start.time);
  const fraction = (time - startTime) / (Date.parse(end.time) - startTime);
  return start.heightM + ((end.heightM - start.heightM) * (1 - Math.cos(Math.PI * fraction))) / 2;
}

/** "0.31" or "−0.04". */
export function formatHeight(heightM: number): string {
  return (Math.round(heightM * 100) / 100).toFixed(2).replace('-', '−');
}
