import {
  formatBearing,
  formatDistance,
  getBearingDegrees,
  getCompassPoint,
  getDistanceMeters,
  METERS_PER_NAUTICAL_MILE,
} from '@/geo';

test('one minute of latitude is one nautical mile', () => {
  const distanceMeters = getDistanceMeters({ lat: 38, lon: 20 }, { lat: 38 + 1 / 60, lon: 20 });
  expect(distanceMeters / METERS_PER_NAUTICAL_MILE).toBeCloseTo(1, 2);
});

test('a position due west has a bearing of 270°', () => {
  expect(getBearingDegrees({ lat: 12, lon: -61 }, { lat: 12, lon: -61.1 })).toBeCloseTo(270, 1);
});

test.each([
  [90, '0.05 NM'],
  [5000, '2.7 NM'],
  [18_500, '10 NM'],
  [7_408_000, '4,000 NM'],
])('formatDistance(%d) is %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});

test.each([
  [7.2, '007°'],
  [359.7, '000°'],
])('formatBearing(%d) is %s', (bearingDegrees, expected) => {
  expect(formatBearing(bearingDegrees)).toBe(expected);
});

test.each([
  [90, 'E'],
  [22, 'N'],
  [23, 'NE'],
  [350, 'N'],
  [-45, 'NW'],
])('getCompassPoint(%d) is %s', (degrees, expected) => {
  expect(getCompassPoint(degrees)).toBe(expected);
});
