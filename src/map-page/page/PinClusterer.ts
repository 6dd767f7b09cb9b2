import { type Bounds as PixelBounds, bounds as pixelBounds, CRS } from 'leaflet';
import Supercluster, { type PointFeature } from 'supercluster';

import type { Position } from '@/geo/position';
import { decodePin, getPinType, PIN_TYPES, UNITS_PER_DEGREE } from '@/map-page/pinColumns';
import { type ChartPin, type PinType, CHART_MAX_ZOOM, type PinColumns } from '@/map-page/protocol';
import { TILE_SIZE } from '@/map-page/tileGrid';

/**
 * Clustering is greedy in a fixed order, so a pin only affects clusters within a few radii. With
 * this margin around the view, the edge of the clustered window does not change what is visible.
 */
const STABLE_MARGIN_PX = 300;
/** The window is larger still, so that a short pan reuses it. */
const WINDOW_MARGIN_PX = STABLE_MARGIN_PX + 300;

type TypeCounts = Record<PinType, number>;
/** A point has its own counts, which saves supercluster an allocation for each merge. */
type PointProperties = TypeCounts & { index: number };

export type PinCluster = Position & {
  count: number;
  /** In the order of PIN_TYPES. */
  typeCounts: number[];
  listPins(): ChartPin[];
};

export type ClusteredView = { pins: ChartPin[]; clusters: PinCluster[] };

type ClusteredWindow = {
  zoom: number;
  bounds: PixelBounds;
  tree: Supercluster<PointProperties, TypeCounts>;
};

export function padPixelBounds(bounds: PixelBounds, margin: number): PixelBounds {
  return pixelBounds(
    bounds.getTopLeft().subtract([margin, margin]),
    bounds.getBottomRight().add([margin, margin]),
  );
}

function unprojectBounds(bounds: PixelBounds, zoom: number): [number, number, number, number] {
  const southWest = CRS.EPSG3857.pointToLatLng(bounds.getBottomLeft(), zoom);
  const northEast = CRS.EPSG3857.pointToLatLng(bounds.getTopRight(), zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

function createPointProperties(type: PinType, index: number): PointProperties {
  const properties = { index, anchorage: 0, marina: 0, port: 0 };
  properties[type] = 1;
  return properties;
}

function getClusterRadius(zoom: number): number {
  if (zoom >= CHART_MAX_ZOOM) return 22;
  return zoom >= 11 ? 32 : 48;
}

/** Clusters one zoom of the pins around the view, instead of every zoom of every pin. */
export class PinClusterer {
  private window: ClusteredWindow | null = null;

  constructor(
    private readonly columns: PinColumns,
    private readonly excludedId: string | undefined,
  ) {}

  getView(view: PixelBounds, zoom: number): ClusteredView {
    const stableBounds = padPixelBounds(view, STABLE_MARGIN_PX);
    if (this.window?.zoom !== zoom || !this.window.bounds.contains(stableBounds)) {
      this.window = this.clusterWindow(padPixelBounds(view, WINDOW_MARGIN_PX), zoom);
    }
    const { tree } = this.window;
    const result: ClusteredView = { pins: [], clusters: [] };
    for (const { geometry, properties } of tree.getClusters(unprojectBounds(view, zoom), zoom)) {
      if (!('cluster' in properties)) {
        result.pins.push(decodePin(this.columns, properties.index));
        continue;
      }
      const [lon, lat] = geometry.coordinates;
      const { point_count: count, cluster_id: clusterId } = properties;
      const typeCounts = PIN_TYPES.map((type) => properties[type]);
      const listPins = () =>
        tree
          .getLeaves(clusterId, Infinity)
          .map((leaf) => decodePin(this.columns, leaf.properties.index));
      result.clusters.push({ lat, lon, count, typeCounts, listPins });
    }
    return result;
  }

  /** Lists the pins inside `bounds`, most popular first. */
  private listPoints(bounds: PixelBounds, zoom: number): PointFeature<PointProperties>[] {
    const { ids, lats, lons, popularities } = this.columns;
    const [west, south, east, north] = unprojectBounds(bounds, zoom).map(
      (degrees) => degrees * UNITS_PER_DEGREE,
    );
    const indexes: number[] = [];
    for (let index = 0; index < ids.length; index++) {
      const isInside =
        lons[index] >= west && lons[index] <= east && lats[index] >= south && lats[index] <= north;
      if (isInside && ids[index] !== this.excludedId) indexes.push(index);
    }
    indexes.sort((first, second) => popularities[second] - popularities[first]);
    return indexes.map((index) => ({
      type: 'Feature',
      properties: createPointProperties(getPinType(this.columns, index), index),
      geometry: {
        type: 'Point',
        coordinates: [lons[index] / UNITS_PER_DEGREE, lats[index] / UNITS_PER_DEGREE],
      },
    }));
  }

  private clusterWindow(bounds: PixelBounds, zoom: number): ClusteredWindow {
    const tree = new Supercluster<PointProperties, TypeCounts>({
      // Merging the clusters of the next zoom spaces the result more evenly than a single pass.
      minZoom: zoom,
      maxZoom: zoom + 1,
      extent: TILE_SIZE,
      radius: getClusterRadius(zoom),
      reduce: (total, counts) => {
        total.anchorage += counts.anchorage;
        total.marina += counts.marina;
        total.port += counts.port;
      },
    });
    return { zoom, bounds, tree: tree.load(this.listPoints(bounds, zoom)) };
  }
}
