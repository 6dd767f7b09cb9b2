import { formatDepthRange, formatDepthValue, parseDepth } from '@/geo';

describe('parseDepth', () => {
  test.each([
    ['2,5', 'm', 2.5],
    ['2.5', 'm', 2.5],
    [' 0 ', 'm', 0],
    ['10', 'ft', 3.05],
    ['10 ft', 'm', 3.05],
    ['4m', 'ft', 4],
  ] as const)('reads %j with the unit %s as %d m', (text, unit, depthMeters) => {
    expect(parseDepth(text, unit)).toEqual({ isValid: true, depthMeters });
  });

  test('reads blank text as null, not 0', () => {
    expect(parseDepth('  ', 'm')).toEqual({ isValid: true, depthMeters: null });
  });

  test.each(['deep', '-3', '3-8', '1,000', '2.5.1', '1e2', ','])('refuses %j', (text) => {
    expect(parseDepth(text, 'm')).toEqual({ isValid: false });
  });

  test('every whole number of feet survives storage in metres', () => {
    for (let feet = 0; feet <= 328; feet++) {
      const parsedDepth = parseDepth(String(feet), 'ft');
      expect(parsedDepth.isValid && formatDepthValue(parsedDepth.depthMeters!, 'ft')).toBe(
        String(feet),
      );
    }
  });
});

test.each([
  [5, 12, 'm', '5–12 m'],
  [2.5, 12, 'ft', '8.2–39 ft'],
  [0, 3, 'm', '0–3 m'],
  [4, 4, 'm', '4 m'],
  [5, null, 'm', 'From 5 m'],
  [null, 12, 'm', 'Up to 12 m'],
  [null, null, 'm', null],
] as const)('formatDepthRange(%s, %s, %s) is %s', (minMeters, maxMeters, unit, expected) => {
  expect(formatDepthRange(minMeters, maxMeters, unit)).toBe(expected);
});
