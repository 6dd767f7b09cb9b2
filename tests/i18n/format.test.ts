import { formatByteSize, formatCount, formatList, joinDetails } from '@/i18n/format';

test.each([
  [[], ''],
  [['N'], 'N'],
  [['N', 'NE', 'E'], 'N, NE and E'],
  [['Cala d’Or', 'Salt & <b>'], 'Cala d’Or and Salt & <b>'],
])('formatList(%j) is %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  [0, '0 kB'],
  [200, '1 kB'],
  [999_900, '1 MB'],
  [2_440_000, '2.4 MB'],
  [48_600_000, '49 MB'],
  [1_240_000_000, '1.2 GB'],
])('formatByteSize(%d) is %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

test('formatCount groups thousands', () => {
  expect(formatCount(12_480)).toBe('12,480');
});

test('joinDetails omits missing parts', () => {
  expect(joinDetails(['Marina', null, '', false, 'Greece'])).toBe('Marina · Greece');
});
