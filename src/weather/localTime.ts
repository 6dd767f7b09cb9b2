import { millisecondsInMinute } from 'date-fns/constants';

import type { UtcOffset } from '@/weather/types';

const NIGHT_END_HOUR = 8;
const NIGHT_ROLLOVER_HOUR = 5;

// Hermes has no reliable time zone data, so local time comes from the offsets in the forecast.
function getOffsetMs(time: number, utcOffsets: readonly UtcOffset[]): number {
  const started = utcOffsets.filter(({ startTime }) => Date.parse(startTime) <= time);
  return (started[started.length - 1] ?? utcOffsets[0]).offsetMinutes * millisecondsInMinute;
}

/** "2027-08-10T18:30": the place's wall clock at `time`, for the functions of `@/i18n/dates`. */
export function getLocalDateTime(time: number, utcOffsets: readonly UtcOffset[]): string {
  return new Date(time + getOffsetMs(time, utcOffsets)).toISOString().slice(0, 16);
}

/** Returns 08:00 local time, in epoch milliseconds: today's before 05:00, otherwise tomorrow's. */
export function getNightEndTime(now: number, utcOffsets: readonly UtcOffset[]): number {
  const currentOffsetMs = getOffsetMs(now, utcOffsets);
  const wallClock = new Date(now + currentOffsetMs);
  const dayCount = wallClock.getUTCHours() < NIGHT_ROLLOVER_HOUR ? 0 : 1;
  const wallClockEnd = wallClock.setUTCHours(24 * dayCount + NIGHT_END_HOUR, 0, 0, 0);
  return wallClockEnd - getOffsetMs(wallClockEnd - currentOffsetMs, utcOffsets);
}
