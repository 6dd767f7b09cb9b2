import type { Schemas } from '@/api/types';

import { defineRoute, type Route } from '../defineRoute';
import { defineFixture } from '../fixtures';

const TILE_BYTE_COUNT = 20;

export const tileSets = defineFixture<Schemas['TileSetDescription']>(() => [
  {
    id: 'chart',
    kind: 'chart',
    version: 'sample',
    bounds: [-180, -85, 180, 85],
    minZoom: 0,
    maxZoom: 10,
    attribution: 'Sample',
  },
]);

/** The tiles of every area. */
export const tileInventory = defineFixture<Schemas['TileInventoryItem']>(() =>
  ['chart/0/0/0', 'chart/1/1/0'].map((key) => ({ key, byteCount: TILE_BYTE_COUNT })),
);

/** Every chart tile is empty, which is open sea. The other sets have no tiles. */
export const routes: Route[] = [
  defineRoute('get', '/tiles', () => ({ items: tileSets })),

  defineRoute('get', '/tiles/inventory', () => ({
    items: tileInventory,
    byteCount: tileInventory.reduce((sum, { byteCount }) => sum + byteCount, 0),
  })),

  defineRoute('post', '/tiles/batch', ({ body }) => ({
    items: body.keys.map((key) => ({ key, data: key.startsWith('chart/') ? '' : null })),
  })),

  defineRoute(
    'get',
    '/tiles/{tile_set_id}/{zoom}/{x}/{y}',
    ({ params }) => new Response(null, { status: params.tile_set_id === 'chart' ? 200 : 204 }),
  ),
];
