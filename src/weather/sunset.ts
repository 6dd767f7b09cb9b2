import { getTimes } from 'suncalc';

import type { Position } from '@/geo';
import { formatClockTime, formatDeviceTime } from '@/i18n/dates';
import { getLocalDateTime } from '@/weather/localTime';
import type { UtcOffset } from '@/weather/types';

/** "20:34" in local time, or in the phone's time without `utcOffsets`. Null in a polar day. */
export function formatSunsetTime(
  { lat, lon }: Position,
  now: number,
  utcOffsets?: readonly UtcOffset[],
): string | null {
  const { sunset } = getTimes(new Date(now), lat, lon);
  if (!sunset) return null;
  return utcOffsets
    ? formatClockTime(getLocalDateTime(sunset.getTime(), utcOffsets))
    : formatDeviceTime(sunset);
}
