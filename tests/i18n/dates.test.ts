import {
  formatClockTime,
  formatDayAndMonth,
  formatMonthAndYear,
  formatMonthName,
  formatRelativeTime,
  formatWeekday,
} from '@/i18n/dates';

test.each([
  ['2027-08-10T11:59:30Z', 'just now'],
  ['2027-08-10T12:05:00Z', 'just now'],
  ['2027-08-10T11:59:00Z', '1 minute ago'],
  ['2027-08-10T08:10:00Z', '3 hours ago'],
  ['2027-08-07T06:00:00Z', '3 days ago'],
])('at noon UTC on 10 August, %s is "%s"', (instant, expected) => {
  expect(formatRelativeTime(instant, '2027-08-10T12:00:00Z')).toBe(expected);
});

// The two extreme offsets fall on another day in any time zone that the test process can have.
test.each([
  ['2027-08-10T18:30:00-04:00', '18:30'],
  ['2027-08-10T23:30:00-12:00', '23:30'],
  ['2027-08-10T00:30:00+14:00', '00:30'],
])('%s is shown in its own offset', (isoTime, expectedTime) => {
  expect([formatWeekday(isoTime), formatDayAndMonth(isoTime), formatClockTime(isoTime)]).toEqual([
    'Tue',
    '10 August',
    expectedTime,
  ]);
});

test.each(['2027-02-01', '2027-02-28', '2027-02'])(
  'the calendar date %s is in February',
  (isoDate) => {
    expect(formatMonthAndYear(isoDate)).toBe('February 2027');
  },
);

test('month numbers start at 1', () => {
  expect(formatMonthName(1)).toBe('January');
});
