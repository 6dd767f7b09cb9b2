import fc from 'fast-check';

import {
  formatCoordinates,
  formatLatitude,
  formatLongitude,
  isCoordinateLike,
  parseCoordinates,
} from '@/geo';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

describe('coordinate formatting', () => {
  test('carries rounded minutes into the degrees', () => {
    expect(formatLatitude(38.999999)).toBe('39° 00.000′ N');
  });

  test('pads a longitude to three digits', () => {
    expect(formatLongitude(-61.356667)).toBe('061° 21.400′ W');
  });

  test('gives an angle that rounds to zero the positive hemisphere', () => {
    expect(formatLongitude(-0.000001)).toBe('000° 00.000′ E');
  });
});

describe('parseCoordinates', () => {
  test.each([
    [`N 12° 38.000' W 061° 21.400'`, 12.63333, -61.35667],
    ['37º 35’ 00’’ N 00º 59’ 00’’ W', 37.58333, -0.98333],
    [`12°00,25'N 61°45,11'W`, 12.00417, -61.75183],
    [`38°40'.29N 20°47'.42E`, 38.6715, 20.79033],
    [`38°40'17.4"N, 20°47'25.2"E`, 38.6715, 20.79033],
    ['12-38.0n 061-21.4w', 12.63333, -61.35667],
    ['061 21.4 W 12 38 N', 12.63333, -61.35667],
    ['12.5° S, 61.25° E', -12.5, 61.25],
    ['12.63333, -61.35667', 12.63333, -61.35667],
    [' (12.63333,−61.35667)\n', 12.63333, -61.35667],
    ['38,6715; 20,7903', 38.6715, 20.7903],
    ['38,6715 20,7903', 38.6715, 20.7903],
  ])('reads %j', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    });
  });

  test.each([
    ['a name', 'Cala Mesquida'],
    ['empty text', ''],
    ['one number', '38,20'],
    ['commas as both decimal mark and separator', '12,5,61,3'],
    ['minutes without hemispheres', `12°38.0' 61°21.4'`],
    ['one hemisphere', `12°38.0'N 61°21.4'`],
    ['two latitudes', '12.5 N 61.3 S'],
    ['a sign with a hemisphere', '12.5 N -61.3 W'],
    ['60 minutes', `12°60.0'N 61°21.4'W`],
    ['fractional degrees with minutes', `12.5°30'N 61°21'W`],
    ['a latitude above 90', '91.0, 20.0'],
    ['a longitude above 180', '38.0, 181.0'],
  ])('refuses %s', (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  test('reads any formatted position back to within half a thousandth of a minute', () => {
    const createAngle = (limit: number) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);
    fc.assert(
      fc.property(createAngle(90), createAngle(180), (lat, lon) => {
        const position = parseCoordinates(formatCoordinates({ lat, lon }));
        expect(Math.abs(position!.lat - lat)).toBeLessThan(0.00051 / 60);
        expect(Math.abs(position!.lon - lon)).toBeLessThan(0.00051 / 60);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [`12°38.0' 61°21.4'`, true],
  ['Port 2000', false],
  ['100%', false],
])('isCoordinateLike(%j) is %s', (text, expected) => {
  expect(isCoordinateLike(text)).toBe(expected);
});
