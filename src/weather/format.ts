import { millisecondsInHour } from 'date-fns/constants';

import { getCompassPoint } from '@/geo';
import { i18n } from '@/i18n';
import { formatClockTime } from '@/i18n/dates';
import type { IconName, Tone } from '@/ui';
import type { OvernightShelter, OvernightWind } from '@/weather/overnightShelter';

const t = i18n.getFixedT(null, 'weather');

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

/** "No gust or wave forecast." Null when every variable was considered. */
export function formatMissingVariables({ missingVariables }: OvernightWind): string | null {
  const [first, second] = missingVariables.map((variable) => t(`tonight.variables.${variable}`));
  if (!first) return null;
  return second ? t('tonight.missingTwo', { first, second }) : t('tonight.missingOne', { first });
}

/** "Until 08:00: NW 14 kn, gusts 21. GFS, 5 h old." */
export function formatOvernightWind(wind: OvernightWind, now: number): string {
  const hours = Math.max(0, Math.floor((now - Date.parse(wind.issuedAt)) / millisecondsInHour));
  return [
    wind.gustKn === null
      ? t('tonight.summary', { wind: formatWind(wind) })
      : t('tonight.summaryWithGusts', { wind: formatWind(wind), gust: formatValue(wind.gustKn) }),
    wind.isSample ? t('tonight.sampleRun') : t('tonight.runAge', { source: wind.source, hours }),
    formatMissingVariables(wind),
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
      return t('tonight.unknown');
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
