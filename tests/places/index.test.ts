import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { type Bounds, COMPASS_POINTS } from '@/geo';
import { setPlaceViewport, startPlaceIndex, syncPlaceIndex } from '@/places/index/actions';
import { getCellKey } from '@/places/index/grid';
import { isAreaStored, placeIndexState } from '@/places/index/state';
import { decodePlaces } from '@/places/index/table';
import { AMENITIES, PLACE_TYPES, SEABEDS, SERVICES } from '@/places/types';

import { memoryServer } from '../../dev/memory-server/app';
import { encodeCells, encodeManifest } from '../../dev/memory-server/encodePlaceIndex';
import { createPlace, places } from '../../dev/memory-server/placeFixtures';
import openApi from '../../server/openapi.json';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, goOnline, neverRespond, overrideRoute, sentRequests } from '../support/network';

const GRENADINES = { west: -61.6, south: 12.4, east: -61.2, north: 12.8 };
const IONIAN = { west: 20.5, south: 38.4, east: 21, north: 38.9 };
const ALL_NAMES = ['Abelike Bay', 'Clifton Harbour', 'Port Atheni', 'Vathi Marina'];

let stopPlaceIndex: () => void;

function restartIndex(initialBounds?: Bounds): void {
  stopPlaceIndex();
  sentRequests.length = 0;
  stopPlaceIndex = startPlaceIndex(initialBounds);
}

const getNames = () => placeIndexState.content.places.map(({ name }) => name).sort();

function getRequestedCellKeys(): number[] {
  return sentRequests.flatMap(
    ({ url }) => url.searchParams.get('keys')?.split(',').map(Number) ?? [],
  );
}

beforeEach(() => {
  stopPlaceIndex = startPlaceIndex();
});

afterEach(() => {
  stopPlaceIndex();
  jest.restoreAllMocks();
});

test('a cold start with no signal has every place', async () => {
  await syncPlaceIndex();
  goOffline();

  restartIndex();

  await waitFor(() => expect(getNames()).toEqual(ALL_NAMES));
  expect(isAreaStored(placeIndexState.content)).toBe(true);
});

test('a start publishes the initial area first, and reports the rest as missing', async () => {
  await syncPlaceIndex();

  restartIndex(GRENADINES);

  await waitFor(() => expect(getNames()).toEqual(['Clifton Harbour']));
  expect(isAreaStored(placeIndexState.content, GRENADINES)).toBe(true);
  expect(isAreaStored(placeIndexState.content)).toBe(false);
  expect(placeIndexState.content.isLoaded).toBe(false);
});

test('the first viewport loads the other stored areas and downloads no cell', async () => {
  await syncPlaceIndex();
  restartIndex(GRENADINES);

  setPlaceViewport(IONIAN);
  await syncPlaceIndex();

  expect(getNames()).toEqual(ALL_NAMES);
  expect(sentRequests.map(({ path }) => path)).toEqual(['/place-index/manifest']);
});

test('a changed place downloads only its cell', async () => {
  await syncPlaceIndex();
  places[0].name = 'Ambelakia';
  restartIndex();

  await syncPlaceIndex();

  expect(getRequestedCellKeys()).toEqual([getCellKey(places[0])]);
  expect(getNames()).toEqual(['Ambelakia', ...ALL_NAMES.slice(1)]);
});

test('a sync with no change keeps the same array of places', async () => {
  await syncPlaceIndex();
  const earlierPlaces = placeIndexState.content.places;

  await syncPlaceIndex();

  expect(placeIndexState.content.places).toBe(earlierPlaces);
});

test('a hidden place leaves the index', async () => {
  await syncPlaceIndex();
  places[3].status = 'hidden';

  await syncPlaceIndex();

  expect(getNames()).not.toContain('Clifton Harbour');
});

test('the bbox query comes first, then the cells in view', async () => {
  setPlaceViewport(GRENADINES);

  await syncPlaceIndex();

  expect(sentRequests[0].path).toBe('/places');
  expect(getRequestedCellKeys()[0]).toBe(getCellKey(places[3]));
});

test('the bbox query gives pins while the index is still downloading', async () => {
  overrideRoute('GET /place-index/manifest', neverRespond);

  setPlaceViewport(GRENADINES);

  await waitFor(() => expect(getNames()).toEqual(['Clifton Harbour']));
  expect(isAreaStored(placeIndexState.content, GRENADINES)).toBe(false);
});

test('the manifest waits for a bbox query that replaces the first one', async () => {
  overrideRoute('GET /places', neverRespond);
  setPlaceViewport(IONIAN);
  await waitFor(() => expect(sentRequests).toHaveLength(1));

  setPlaceViewport(GRENADINES);

  await waitFor(() => expect(sentRequests.length).toBeGreaterThan(1));
  expect(sentRequests.map(({ path }) => path)).toEqual(['/places', '/places']);
});

test('a stored area needs no bbox query', async () => {
  await syncPlaceIndex();
  restartIndex();

  setPlaceViewport(GRENADINES);
  await syncPlaceIndex();

  expect(sentRequests.map(({ path }) => path)).not.toContain('/places');
});

test('an interrupted download resumes with the missing cells', async () => {
  const restoreRoute = overrideRoute('GET /place-index/cells', (request) =>
    getRequestedCellKeys().length > 1 ? Promise.reject(new Error()) : memoryServer.fetch(request),
  );
  await syncPlaceIndex();
  restoreRoute();
  restartIndex();

  await syncPlaceIndex();

  expect(getRequestedCellKeys()).toEqual([getCellKey(places[0])]);
  expect(getNames()).toEqual(ALL_NAMES);
});

test('a reconnect starts a sync', async () => {
  goOffline();
  await syncPlaceIndex();

  goOnline();

  await waitFor(() => expect(getNames()).toEqual(ALL_NAMES));
});

test('a corrupt file is downloaded again', async () => {
  await syncPlaceIndex();
  const [file] = await fakeAdapters.fileStore.list('place-index/blocks');
  await fakeAdapters.fileStore.write(file.path, '{"version":1,"value":{}}');
  restartIndex();

  await syncPlaceIndex();

  expect(getNames()).toEqual(ALL_NAMES);
});

test('a malformed response leaves the stored places as they were', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await syncPlaceIndex();
  places[0].name = 'Ambelakia';
  const cells = encodeCells(places, [getCellKey(places[0])]);
  cells.columns.name.pop();
  overrideRoute('GET /place-index/cells', () => Response.json(cells));

  await syncPlaceIndex();

  expect(getNames()).toEqual(ALL_NAMES);
  expect(placeIndexState.hasSyncFailed).toBe(true);
});

test('a new generation downloads every cell again', async () => {
  await syncPlaceIndex();
  const manifest = { ...encodeManifest(places), generation: 'restored' };
  overrideRoute('GET /place-index/manifest', () => Response.json(manifest));
  restartIndex();

  await syncPlaceIndex();

  expect(getRequestedCellKeys()).toHaveLength(manifest.cellVersions.length);
});

test('a full disk leaves the places usable', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(fakeAdapters.fileStore, 'write').mockRejectedValue(new Error('No space left.'));

  await syncPlaceIndex();

  expect(getNames()).toEqual(ALL_NAMES);
});

test('decoding returns the encoded fields', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((units) => units / 1e5);
  const fieldsArbitrary = fc.record({
    lat: degrees(8, 46),
    lon: degrees(-89, 37),
    type: fc.constantFrom(...PLACE_TYPES),
    seabed: fc.constantFrom(null, ...SEABEDS),
    shelterFrom: fc.subarray([...COMPASS_POINTS]),
    services: fc.subarray([...SERVICES]),
    amenities: fc.subarray([...AMENITIES]),
  });

  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const place = createPlace({ id: '7', name: 'Bay', ...fields });
      expect(place).toMatchObject(decodePlaces(encodeCells([place], [getCellKey(place)]))[0]);
    }),
    { seed: 1 },
  );
});

test('the app orders enumerations as the server does', () => {
  const { type, seabed, shelterFrom, services, amenities } =
    openApi.components.schemas.PlaceSummary.properties;

  expect([PLACE_TYPES, SEABEDS, COMPASS_POINTS, SERVICES, AMENITIES]).toEqual([
    type.enum,
    seabed.anyOf[0].enum,
    shelterFrom.items.enum,
    services.items.enum,
    amenities.items.enum,
  ]);
});
