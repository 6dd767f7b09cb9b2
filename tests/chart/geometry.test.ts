import { getScaleBar } from '@/chart/scale';
import { buildLandPath, createFrame, listFrameTiles } from '@/chart/thumbnailGeometry';
import { formatTileKey } from '@/map-page/tileGrid';

const SIZE = { width: 64, height: 64 };
const CENTER = { x: 32, y: 32 };

test.each([
  { lat: 0, zoom: 10, expected: { nauticalMiles: 5, width: 61 } },
  { lat: 60, zoom: 10, expected: { nauticalMiles: 2, width: 48 } },
  { lat: 38, zoom: 16, expected: { nauticalMiles: 0.05, width: 49 } },
])('the scale bar at latitude $lat and zoom $zoom', ({ lat, zoom, expected }) => {
  expect(getScaleBar({ lat, lon: 0, zoom }, 90)).toEqual(expected);
});

test('a thumbnail uses the deepest tile that contains its position', () => {
  const frame = createFrame({ lat: 38.67, lon: 20.85 }, 14, SIZE, CENTER);

  expect(listFrameTiles(frame).map(formatTileKey)).toEqual(['chart/10/571/392']);
});

test('a thumbnail at the corner of a tile uses all four neighbours', () => {
  expect(listFrameTiles(createFrame({ lat: 0, lon: 0 }, 12, SIZE, CENTER))).toHaveLength(4);
});

test('land is traced in the pixels of the thumbnail', () => {
  const frame = createFrame({ lat: 0, lon: 0 }, 11, SIZE, CENTER);
  const points = [
    { x: 0, y: 0 },
    { x: 160, y: 0 },
    { x: 0, y: 320 },
    { x: 0, y: 0 },
  ];
  const land = [{ points, box: { left: 0, top: 0, right: 160, bottom: 320 } }];
  const id = { setId: 'chart', zoom: 10, x: 512, y: 512 };

  expect(buildLandPath(id, { land, borders: [], depthBands: [], labels: [] }, frame)).toBe(
    'M32.0 32.0L42.0 32.0L32.0 52.0L32.0 32.0Z',
  );
});
