import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getCalendarDate } from '@/i18n/dates';
import type { Forecast, ForecastStep } from '@/weather/types';

export const STEP_DURATION_MS = 3 * millisecondsInHour;

export interface ForecastDay {
  date: string;
  firstStepIndex: number;
  maxWindKn: number | null;
}

/** The step in force at `now`, and those after it. */
export function getUpcomingSteps(forecast: Forecast, now: number): ForecastStep[] {
  return forecast.steps.filter((step) => Date.parse(step.time) + STEP_DURATION_MS > now);
}

/** The run that provides the wind of `step`. */
export function getStepRun(forecast: Forecast, step: ForecastStep): Forecast['runs'][number] {
  const started = forecast.runs.filter((run) => Date.parse(run.startTime) <= Date.parse(step.time));
  return started[started.length - 1];
}

export function isRunOld(issuedAt: string, now: number): boolean {
  return now - Date.parse(issuedAt) >= millisecondsInDay;
}

/** Null when no step has the variable. */
export function getMaximum(steps: readonly ForecastStep[], key: 'windKn' | 'gustKn') {
  const values = steps.map((step) => step[key]).filter((value) => value !== null);
  return values.length > 0 ? Math.max(...values) : null;
}

/** Groups `steps` by local date. A step that began before midnight counts towards `today`. */
export function groupStepsByDay(steps: readonly ForecastStep[], today: string): ForecastDay[] {
  const dates = steps.map(({ time }) =>
    getCalendarDate(time) < today ? today : getCalendarDate(time),
  );
  return [...new Set(dates)].map((date) => ({
    date,
    firstStepIndex: dates.indexOf(date),
    maxWindKn: getMaximum(steps.slice(dates.indexOf(date), dates.lastIndexOf(date) + 1), 'windKn'),
  }));
}
