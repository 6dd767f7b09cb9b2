/** @jest-environment jsdom */
import fc from 'fast-check';
import { bounds, CRS, latLng } from 'leaflet';

import { type ClusteredView, PinClusterer } from '@/map-page/page/PinClusterer';
import { encodePins, PIN_TYPES } from '@/map-page/pinColumns';

const pins = fc
  .sample(fc.noBias(fc.tuple(fc.nat(1e5), fc.nat(1e5), fc.nat(20))), { seed: 1, numRuns: 5000 })
  .map(([x, y, popularity], index) => ({
    id: String(index),
    name: `Place ${index}`,
    type: PIN_TYPES[index % 3],
    lat: 35 + y / 1e4,
    lon: 15 + x / 1e4,
    popularity,
  }));
const columns = encodePins(pins);

function getPhoneView(zoom: number, panX = 0) {
  const center = CRS.EPSG3857.latLngToPoint(latLng(40, 20), zoom).add([panX, 0]);
  return bounds(center.subtract([195, 422]), center.add([195, 422]));
}

function describeView({ pins: singlePins, clusters }: ClusteredView): string[] {
  return [
    ...singlePins.map(({ id }) => id),
    ...clusters.map(({ lat, lon, count }) => `${lat.toFixed(5)},${lon.toFixed(5)}:${count}`),
  ].sort();
}

function countPins({ pins: singlePins, clusters }: ClusteredView): number {
  return clusters.reduce((sum, { count }) => sum + count, singlePins.length);
}

test('a view of every pin counts each one once', () => {
  const view = new PinClusterer(columns, undefined).getView(getPhoneView(4), 4);

  expect(countPins(view)).toBe(pins.length);
});

test('the selected pin is left out', () => {
  const view = new PinClusterer(columns, '7').getView(getPhoneView(4), 4);

  expect(countPins(view)).toBe(pins.length - 1);
});

test('a cluster counts the types of its pins', () => {
  const [cluster] = new PinClusterer(columns, undefined).getView(getPhoneView(6), 6).clusters;

  const types = cluster.listPins().map(({ type }) => type);
  expect(cluster.typeCounts).toEqual(
    PIN_TYPES.map((type) => types.filter((other) => other === type).length),
  );
});

test.each([8, 9, 10])('clusters do not depend on where a pan started, at zoom %d', (zoom) => {
  const pannedClusterer = new PinClusterer(columns, undefined);
  pannedClusterer.getView(getPhoneView(zoom, -290), zoom);

  const pannedView = pannedClusterer.getView(getPhoneView(zoom), zoom);

  const directView = new PinClusterer(columns, undefined).getView(getPhoneView(zoom), zoom);
  expect(directView.clusters.length).toBeGreaterThan(0);
  expect(describeView(pannedView)).toEqual(describeView(directView));
});
