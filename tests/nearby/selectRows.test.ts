import { MAX_ROW_COUNT, selectRows } from '@/nearby/selectRows';

import { createPlace } from '../../dev/memory-server/placeFixtures';

const PORTS = Array.from({ length: 50 }, (_, index) =>
  createPlace({ id: String(index), name: `Port ${index}`, type: 'port' }),
);

test('Tonight includes a sheltered place that is behind many ports', () => {
  const anchorage = createPlace({ id: '99', name: 'Far Cove', estimatedShelterFrom: ['N'] });

  const rows = selectRows([...PORTS, anchorage], 'tonight');

  expect(rows).toHaveLength(MAX_ROW_COUNT);
  expect(rows).toEqual(expect.arrayContaining([anchorage, PORTS[0]]));
});

test('Popular chooses from every place in the radius', () => {
  const popularPlace = createPlace({ id: '99', name: 'Famous Bay', popularityBucket: 5 });

  expect(selectRows([...PORTS, popularPlace], 'popular')[0]).toBe(popularPlace);
});
