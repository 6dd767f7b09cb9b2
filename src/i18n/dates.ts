import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/i18n';

/** An ISO 8601 string with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date;

const MINUTE_MS = 60_000;

/** "3 days ago". An instant under a minute old, or in the future through clock skew, is "just now". */
export function formatRelativeTime(instant: Instant, now: Instant = Date.now()): string {
  if (new Date(now).getTime() - new Date(instant).getTime() < MINUTE_MS) {
    return i18n.t('justNow');
  }
  return formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** "13:10" in the time zone of the phone, for events on the phone such as a fetch. */
export function formatDeviceTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

// The functions below read the date and time as written in the ISO string, so the time zone of the
// phone never shifts them.

/** "18:30" for "2027-08-10T18:30:00-04:00". */
export function formatClockTime(isoTime: string): string {
  return isoTime.slice(11, 16);
}

/** "2027-08-10" for "2027-08-10T18:30:00-04:00". */
export function getCalendarDate(isoTime: string): string {
  return isoTime.slice(0, 10);
}

function formatCalendarDate(isoDate: string, pattern: string): string {
  return format(parseISO(getCalendarDate(isoDate)), pattern);
}

/** "Tue". */
export function formatWeekday(isoDate: string): string {
  return formatCalendarDate(isoDate, 'EEE');
}

/** "10 August". */
export function formatDayAndMonth(isoDate: string): string {
  return formatCalendarDate(isoDate, 'd MMMM');
}

/** "10 August 2027". */
export function formatDate(isoDate: string): string {
  return formatCalendarDate(isoDate, 'd MMMM yyyy');
}

/** "February 2027" for "2027-02-01" or "2027-02". */
export function formatMonthAndYear(isoDate: string): string {
  return formatCalendarDate(isoDate, 'MMMM yyyy');
}

/** "January" for a `monthNumber` of 1. */
export function formatMonthName(monthNumber: number): string {
  return format(new Date(2000, monthNumber - 1), 'MMMM');
}
