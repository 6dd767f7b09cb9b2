import { getNightEndTime } from '@/weather/localTime';
import { formatSunsetTime } from '@/weather/sunset';

const ATHENS_OFFSETS = [
  { startTime: '2027-03-20T02:00:00+02:00', offsetMinutes: 120 },
  { startTime: '2027-03-28T04:00:00+03:00', offsetMinutes: 180 },
  { startTime: '2027-10-31T03:00:00+02:00', offsetMinutes: 120 },
];

test.each([
  ['before 05:00', '2027-06-10T04:59+03:00', '2027-06-10T08:00+03:00'],
  ['from 05:00', '2027-06-10T05:00+03:00', '2027-06-11T08:00+03:00'],
  ['when the clocks go forward', '2027-03-27T18:00+02:00', '2027-03-28T08:00+03:00'],
  ['when the clocks go back', '2027-10-30T18:00+03:00', '2027-10-31T08:00+02:00'],
])('the night ends at 08:00 local time %s', (_, now, expectedEnd) => {
  expect(getNightEndTime(Date.parse(now), ATHENS_OFFSETS)).toBe(Date.parse(expectedEnd));
});

test('sunset is in the local time of the place', () => {
  const athens = { lat: 37.98, lon: 23.73 };
  const now = Date.parse('2027-06-21T12:00+03:00');

  expect(formatSunsetTime(athens, now, ATHENS_OFFSETS)).toMatch(/^20:5[012]$/);
});
