import type { Box } from '@/map-page/chartTile';
import type { Appearance, ImagerySet } from '@/map-page/protocol';
import {
  CHART_SET_ID,
  CHART_TILE_MAX_ZOOM,
  getAncestor,
  getBundledTileZoom,
  projectToTileGrid,
  SATELLITE_TILE_MAX_ZOOM,
  TILE_SIZE,
  type TileAddress,
  type TileId,
} from '@/map-page/tileGrid';

/** The stored tiles from which one 256 px canvas of the map is drawn. */
export type TileSources = {
  chart: TileId;
  satellite: { sea: TileId; land: TileId } | null;
  /** Coarsest first. `clipBox` is the bounds of the set, in the pixels of the canvas. */
  imagery: { id: TileId; clipBox: Box }[];
};

function getBundledSource(setId: string, address: TileAddress, maxZoom: number): TileId {
  return { ...getAncestor(address, getBundledTileZoom(address.zoom, maxZoom)), setId };
}

function getClipBox({ bounds }: ImagerySet, { zoom, x, y }: TileAddress): Box {
  const topLeft = projectToTileGrid({ lat: bounds.north, lon: bounds.west }, zoom);
  const bottomRight = projectToTileGrid({ lat: bounds.south, lon: bounds.east }, zoom);
  return {
    left: Math.max(0, topLeft.x - x) * TILE_SIZE,
    top: Math.max(0, topLeft.y - y) * TILE_SIZE,
    right: Math.min(1, bottomRight.x - x) * TILE_SIZE,
    bottom: Math.min(1, bottomRight.y - y) * TILE_SIZE,
  };
}

export function getTileSources(address: TileAddress, appearance: Appearance): TileSources {
  const chart = getBundledSource(CHART_SET_ID, address, CHART_TILE_MAX_ZOOM);
  if (appearance.mapStyle === 'chart') return { chart, satellite: null, imagery: [] };
  return {
    chart,
    satellite: {
      sea: getBundledSource('satellite-sea', address, SATELLITE_TILE_MAX_ZOOM),
      land: getBundledSource('satellite-land', address, SATELLITE_TILE_MAX_ZOOM),
    },
    imagery: appearance.imagery
      .filter((set) => address.zoom >= set.minZoom)
      .sort((first, second) => first.maxZoom - second.maxZoom)
      .map((set) => ({
        id: { ...getAncestor(address, Math.min(address.zoom, set.maxZoom)), setId: set.id },
        clipBox: getClipBox(set, address),
      }))
      .filter(({ clipBox }) => clipBox.left < clipBox.right && clipBox.top < clipBox.bottom),
  };
}

export function listSourceIds({ chart, satellite, imagery }: TileSources): TileId[] {
  return [chart, ...Object.values(satellite ?? {}), ...imagery.map(({ id }) => id)];
}
