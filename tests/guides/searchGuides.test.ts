import { searchGuides } from '@/guides/searchGuides';

import { guides } from '../../dev/memory-server/routes/guides';

test.each([
  ['turkiye', ['TR']],
  ['mallorca', ['ES']],
  ['Saint Vincent and the', ['VC']],
  ['St. Vin', ['VC']],
  ['sain', ['VC']],
  ['norway', []],
])('%s matches %j', (query, expectedCodes) => {
  expect(searchGuides(guides, query).map(({ countryCode }) => countryCode)).toEqual(expectedCodes);
});
