import { type CompassPoint, getCompassPoint } from '@/geo';
import {
  getMaximum,
  getStepRun,
  getUpcomingSteps,
  isRunOld,
  STEP_DURATION_MS,
} from '@/weather/forecastSteps';
import { getNightEndTime } from '@/weather/localTime';
import type { Forecast, ForecastStep, ShelterPlace } from '@/weather/types';
import { BREEZE, GALE, isAtLeast, STRONG_WIND, type WindThreshold } from '@/weather/windScale';

const MIN_DISTURBING_WAVE_M = 1;

export type UnknownReason = 'notLoaded' | 'noForecast' | 'oldForecast' | 'noShelterDirections';
export type MissingVariable = 'gust' | 'wave' | 'waveDirection';

interface Exposure {
  direction: CompassPoint;
  cause: 'wind' | 'waves';
  /** Null when the exposure has already begun. */
  startTime: string | null;
}

export type ShelterAssessment =
  | { result: 'gale' | 'strongWind' | 'lightWinds' | 'sheltered' }
  | { result: 'unknown'; reason: UnknownReason }
  | ({ result: 'open' } & Exposure);

/** The forecast from now to 08:00, independent of shelter. */
export interface OvernightWind {
  /** The speed and direction of the strongest step. */
  windKn: number;
  windDeg: number;
  gustKn: number | null;
  /** The oldest run that the period uses. */
  source: string;
  issuedAt: string;
  isSample: boolean;
  missingVariables: MissingVariable[];
}

export type OvernightShelter = ShelterAssessment & {
  isEstimated: boolean;
  wind: OvernightWind | null;
};

/** Sailors' directions replace the estimate. Empty `points` means not known. */
export function getShelterDirections({ shelterFrom, estimatedShelterFrom }: ShelterPlace) {
  const isEstimated = shelterFrom.length === 0 && estimatedShelterFrom.length > 0;
  return { points: isEstimated ? estimatedShelterFrom : shelterFrom, isEstimated };
}

/** Assesses the period from `now` to 08:00 local time. docs/weather.md has the table of rules. */
export function assessOvernightShelter(
  place: ShelterPlace,
  forecast: Forecast | undefined,
  now: number,
): OvernightShelter {
  const { points, isEstimated } = getShelterDirections(place);
  if (!forecast) return { result: 'unknown', reason: 'notLoaded', isEstimated, wind: null };

  const endTime = getNightEndTime(now, forecast.utcOffsets);
  const steps = getUpcomingSteps(forecast, now).filter(({ time }) => Date.parse(time) <= endTime);
  const wind = summarizeWind(forecast, steps);
  const isCovered = hasContinuousWind(forecast, now, endTime);

  function selectAssessment(): ShelterAssessment {
    if (steps.some((step) => reachesThreshold(step, GALE))) return { result: 'gale' };
    if (!wind || !isCovered) return { result: 'unknown', reason: 'noForecast' };
    if (isRunOld(wind.issuedAt, now)) return { result: 'unknown', reason: 'oldForecast' };
    if (points.length === 0) return { result: 'unknown', reason: 'noShelterDirections' };
    const exposure = findExposure(steps, points, now);
    if (exposure) return { result: 'open', ...exposure };
    if (steps.some((step) => reachesThreshold(step, STRONG_WIND))) return { result: 'strongWind' };
    if (!steps.some((step) => reachesThreshold(step, BREEZE))) return { result: 'lightWinds' };
    return { result: 'sheltered' };
  }

  const assessment = selectAssessment();
  const isWindReliable =
    assessment.result !== 'unknown' || assessment.reason === 'noShelterDirections';
  return { ...assessment, isEstimated, wind: isWindReliable ? wind : null };
}

function reachesThreshold(step: ForecastStep, threshold: WindThreshold): boolean {
  return isAtLeast(step.windKn, threshold.windKn) || isAtLeast(step.gustKn, threshold.gustKn);
}

/** True when steps with wind run without a gap from `startTime` or before to `endTime` or after. */
function hasContinuousWind(forecast: Forecast, startTime: number, endTime: number): boolean {
  const times = getUpcomingSteps(forecast, startTime)
    .filter((step) => step.windKn !== null)
    .map((step) => Date.parse(step.time));
  const lastIndex = times.findIndex((time) => time >= endTime);
  return (
    lastIndex >= 0 &&
    times[0] <= startTime &&
    times[lastIndex] - times[0] === lastIndex * STEP_DURATION_MS
  );
}

function findExposure(
  steps: readonly ForecastStep[],
  shelteredPoints: readonly CompassPoint[],
  now: number,
): Exposure | null {
  for (const step of steps) {
    const hasWaves = step.waveM !== null && step.waveM >= MIN_DISTURBING_WAVE_M;
    const sources = [
      { cause: 'wind', degrees: reachesThreshold(step, BREEZE) ? step.windDeg : null },
      { cause: 'waves', degrees: hasWaves ? step.waveDeg : null },
    ] as const;
    for (const { cause, degrees } of sources) {
      const direction = degrees === null ? null : getCompassPoint(degrees);
      if (direction !== null && !shelteredPoints.includes(direction)) {
        return { direction, cause, startTime: Date.parse(step.time) > now ? step.time : null };
      }
    }
  }
  return null;
}

function summarizeWind(forecast: Forecast, steps: readonly ForecastStep[]): OvernightWind | null {
  const windKn = getMaximum(steps, 'windKn');
  const windDeg = steps.find((step) => step.windKn === windKn)?.windDeg ?? null;
  if (windKn === null || windDeg === null) return null;
  const [{ source, issuedAt }] = steps
    .map((step) => getStepRun(forecast, step))
    .sort((first, second) => Date.parse(first.issuedAt) - Date.parse(second.issuedAt));
  return {
    windKn,
    windDeg,
    gustKn: getMaximum(steps, 'gustKn'),
    source,
    issuedAt,
    isSample: forecast.isSample,
    missingVariables: listMissingVariables(steps),
  };
}

function listMissingVariables(steps: readonly ForecastStep[]): MissingVariable[] {
  const missing: MissingVariable[] = [];
  if (steps.some((step) => step.gustKn === null)) missing.push('gust');
  if (steps.some((step) => step.waveM === null)) missing.push('wave');
  else if (steps.some((step) => step.waveDeg === null)) missing.push('waveDirection');
  return missing;
}
