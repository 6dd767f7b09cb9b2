import type { Schemas } from '@/api/types';

const HOUR_MS = 3_600_000;
const STEP_MS = 3 * HOUR_MS;
const OFFSET_HOURS = 2;

type StepValues = Partial<Schemas['ForecastStep']>;

export interface ForecastOptions {
  now?: number;
  runAgeHours?: number;
  stepCount?: number;
  /** Overrides the default NW 14 kn, for all steps or by step index. */
  values?: StepValues | ((index: number) => StepValues);
}

function formatLocalTime(time: number): string {
  const wallClock = new Date(time + OFFSET_HOURS * HOUR_MS).toISOString().slice(0, 19);
  return `${wallClock}+0${OFFSET_HOURS}:00`;
}

/** A forecast for a place at UTC+2, whose first step is the one in force at `now`. */
export function createForecast({
  now = Date.now(),
  runAgeHours = 5,
  stepCount = 41,
  values = {},
}: ForecastOptions = {}): Schemas['Forecast'] {
  const firstStepTime = now - (now % STEP_MS);
  const startTime = formatLocalTime(firstStepTime);
  const run = {
    source: 'GFS',
    issuedAt: formatLocalTime(now - (now % HOUR_MS) - runAgeHours * HOUR_MS),
  };
  return {
    ...run,
    isSample: false,
    runs: [{ ...run, startTime }],
    utcOffsets: [{ startTime, offsetMinutes: OFFSET_HOURS * 60 }],
    climatology: null,
    steps: Array.from({ length: stepCount }, (_, index) => ({
      time: formatLocalTime(firstStepTime + index * STEP_MS),
      windKn: 14,
      windDeg: 315,
      gustKn: 21,
      waveM: 0.5,
      waveDeg: 310,
      wavePeriodS: 4,
      pressureHpa: 1013,
      ...(typeof values === 'function' ? values(index) : values),
    })),
  };
}

export function createClimatologyForecast(windDeg: number | null = 77): Schemas['Forecast'] {
  const climatology = { month: 1, windKn: 13.5, windDeg, pressureHpa: 1015.6 };
  const forecast = createForecast({ stepCount: 0 });
  return { ...forecast, source: null, issuedAt: null, runs: [], climatology };
}

/** Extremes every six hours: low water two hours before `now`, then high water. */
export function createTides(now = Date.now()): Schemas['Tides'] {
  const [previousExtreme, ...extremes] = Array.from({ length: 57 }, (_, index) => ({
    time: formatLocalTime(now + (index * 6 - 2) * HOUR_MS),
    heightM: index % 2 === 0 ? 0.1 : 0.5,
    type: index % 2 === 0 ? ('low' as const) : ('high' as const),
  }));
  const station = {
    id: 'sample',
    name: 'Sample Harbour',
    distanceM: 11_112,
    datum: 'LAT' as const,
    source: 'TICON-4',
    referenceName: null,
  };
  return { station, previousExtreme, extremes };
}

export const NO_TIDES: Schemas['Tides'] = { station: null, previousExtreme: null, extremes: [] };
