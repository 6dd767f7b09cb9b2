import { getCameraBounds } from '@/map/camera';

test('a map of one tile at zoom 0 shows the whole Web Mercator world', () => {
  const bounds = getCameraBounds({ lat: 0, lon: 0, zoom: 0 }, { width: 256, height: 256 });

  expect(bounds).toEqual({
    west: expect.closeTo(-180),
    south: expect.closeTo(-85.05),
    east: expect.closeTo(180),
    north: expect.closeTo(85.05),
  });
});
