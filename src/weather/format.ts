import { millisecondsInHour } from 'date-fns/constants';

import {
  COMPASS_POINTS,
  type CompassPoint,
  getCompassDegrees,
  getCompassPoint,
  sortCompassPoints,
} from '@/geo';
import { i18n } from '@/i18n';
import { formatClockTime } from '@/i18n/dates';
import { formatList } from '@/i18n/format';
import type { IconName, Tone } from '@/ui';
import type { OvernightShelter, OvernightWind } from '@/weather/overnightShelter';

const t = i18n.getFixedT(null, 'weather');

const MIN_RANGE_POINT_COUNT = 4;

export const MISSING_VALUE = '–';

export function formatValue(value: number | null, decimalCount = 0): string {
  return value === null ? MISSING_VALUE : value.toFixed(decimalCount);
}

export function formatDirection(degrees: number | null): string {
  return degrees === null ? MISSING_VALUE : getCompassPoint(degrees);
}

/** "NW 14 kn". */
export function formatWind({ windKn, windDeg }: OvernightWind): string {
  return t('tonight.wind', { direction: formatDirection(windDeg), speed: formatValue(windKn) });
}

/** "NW 14 kn, gusts 21". */
export function formatWindAndGusts(wind: OvernightWind): string {
  if (wind.gustKn === null) return formatWind(wind);
  return t('tonight.gusts', { wind: formatWind(wind), gust: formatValue(wind.gustKn) });
}

/** Returns `points` clockwise from the start of their arc, or null unless they form one arc. */
function findArc(points: readonly CompassPoint[]): CompassPoint[] | null {
  const getNeighbour = (point: CompassPoint, step: number) =>
    getCompassPoint(getCompassDegrees(point) + (step * 360) / COMPASS_POINTS.length);
  const arcStarts = points.filter((point) => !points.includes(getNeighbour(point, -1)));
  return arcStarts.length === 1 ? points.map((_, step) => getNeighbour(arcStarts[0], step)) : null;
}

/** "NW, N and NE". */
export function formatCompassList(points: readonly CompassPoint[]): string {
  return formatList(findArc(points) ?? sortCompassPoints(points));
}

/** "SE to NW", clockwise, for one arc of four points or more. Otherwise a list. */
export function formatCompassPoints(points: readonly CompassPoint[]): string {
  const arc = findArc(points);
  return arc && arc.length >= MIN_RANGE_POINT_COUNT
    ? t('shelter.range', { first: arc[0], last: arc[arc.length - 1] })
    : formatCompassList(points);
}

/** "No gust or wave forecast". Null when every variable was considered. */
export function formatMissingVariables({ missingVariables }: OvernightWind): string | null {
  const [first, second] = missingVariables.map((variable) => t(`tonight.variables.${variable}`));
  if (!first) return null;
  return second ? t('tonight.missingTwo', { first, second }) : t('tonight.missingOne', { first });
}

/** "Until 08:00: NW 14 kn, gusts 21. GFS, 5 h old." */
export function formatOvernightWind(wind: OvernightWind, now: number): string {
  const hours = Math.max(0, Math.floor((now - Date.parse(wind.issuedAt)) / millisecondsInHour));
  const missingVariables = formatMissingVariables(wind);
  return [
    t('tonight.summary', { wind: formatWindAndGusts(wind) }),
    wind.isSample ? t('tonight.sampleRun') : t('tonight.runAge', { source: wind.source, hours }),
    missingVariables && `${missingVariables}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** `isLong` adds "tonight" where no heading says it. */
export function formatVerdict(shelter: OvernightShelter, isLong: boolean): string {
  const length = isLong ? 'long' : 'short';
  switch (shelter.result) {
    case 'open': {
      const { direction, startTime } = shelter;
      return startTime === null
        ? t('tonight.openNow', { direction })
        : t('tonight.openFrom', { direction, time: formatClockTime(startTime) });
    }
    case 'unknown':
      return shelter.reason === 'noShelterDirections'
        ? t('tonight.shelterUnknown')
        : t('tonight.forecastUnknown');
    case 'sheltered':
      return t(`tonight.${length}.${shelter.isEstimated ? 'likelySheltered' : 'sheltered'}`);
    default:
      return t(`tonight.${length}.${shelter.result}`);
  }
}

export const VERDICT_STYLES: Record<OvernightShelter['result'], { tone: Tone; icon?: IconName }> = {
  gale: { tone: 'danger', icon: 'weather-windy' },
  unknown: { tone: 'neutral' },
  open: { tone: 'caution', icon: 'shield-half-full' },
  strongWind: { tone: 'caution', icon: 'weather-windy' },
  lightWinds: { tone: 'success', icon: 'feather' },
  sheltered: { tone: 'success', icon: 'shield-check' },
};
