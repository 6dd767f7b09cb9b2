import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { PREFETCH_DELAY_MS } from '@/nearby/hooks/useForecastPrefetch';
import { NO_FILTERS } from '@/places/filters/filters';
import { applyFilters } from '@/places/filters/store';

import { createErrorResponse } from '../../dev/memory-server/errors';
import { createPlace, places } from '../../dev/memory-server/placeFixtures';
import { createForecast } from '../../dev/memory-server/weatherFixtures';
import { fakeAdapters } from '../support/fakeAdapters';
import { BOAT, panMapTo, pressButton, renderMap } from '../support/map';
import { goOffline, overrideRoute, sentRequests } from '../support/network';
import { advanceTime } from '../support/render';

const CLIFTON = { lat: 12.6, lon: -61.42 };

const getHeader = () => screen.getByRole('button', { name: /^Nearby/ });
const expandSheet = () => pressButton(/^Nearby/);
const listForecastRequests = () => sentRequests.filter(({ path }) => path.includes('forecast'));

function listRowNames(): string[] {
  const namePattern = new RegExp(`^(${places.map(({ name }) => name).join('|')})$`);
  return within(screen.getByTestId('nearby-list'))
    .getAllByText(namePattern)
    .map((text) => text.props.children);
}

async function selectOrder(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(500);
}

test('collapsed, it gives the closest distance', async () => {
  await renderMap();
  await panMapTo(BOAT);
  await advanceTime(1000);

  expect(getHeader()).toHaveTextContent(/From your boat.*Closest 2\.4 NM/);
});

test('collapsed, it requests no forecast before the prefetch delay', async () => {
  await renderMap();
  await panMapTo(BOAT);
  await advanceTime(1000);

  expect(listForecastRequests()).toEqual([]);
});

test('Tonight works offline although the sheet was never opened online', async () => {
  await renderMap();
  await panMapTo(BOAT);
  await advanceTime(PREFETCH_DELAY_MS);
  await advanceTime(1000);
  goOffline();

  await expandSheet();

  expect(screen.getByText(/^Until 08:00: NW 14 kn/)).toBeOnTheScreen();
  expect(screen.queryByText('Tonight not known')).toBeNull();
});

test('the summary uses a farther place when the nearest has no forecast', async () => {
  const items = [{ placeId: '3', ...createForecast() }];
  overrideRoute('GET /forecasts', () => Response.json({ items }));
  for (const id of ['1', '2']) {
    overrideRoute(`GET /places/${id}/forecast`, () => createErrorResponse(404, 'place_not_found'));
  }
  await renderMap();
  await panMapTo(BOAT);

  await expandSheet();

  expect(screen.getByText(/^Until 08:00: NW 14 kn/)).toBeOnTheScreen();
});

test('expanding it loads every forecast in one request', async () => {
  await renderMap();
  await panMapTo(BOAT);

  await expandSheet();

  expect(listForecastRequests()).toHaveLength(1);
  expect(screen.getByText(/^Until 08:00: NW 14 kn/)).toBeOnTheScreen();
});

test.each([
  ['Tonight', ['Abelike Bay', 'Open Roads', 'Vathi Marina', 'Port Atheni']],
  ['Popular', ['Abelike Bay', 'Vathi Marina', 'Open Roads', 'Port Atheni']],
  ['Nearest', ['Open Roads', 'Abelike Bay', 'Vathi Marina', 'Port Atheni']],
])('the %s order', async (order, expectedNames) => {
  places.push(createPlace({ id: '5', name: 'Open Roads', lat: 38.7, shelterFrom: ['S'] }));
  await renderMap();
  await panMapTo(BOAT);
  await expandSheet();

  await selectOrder(order);

  expect(listRowNames()).toEqual(expectedNames);
});

test('a row opens its place', async () => {
  await renderMap();
  await panMapTo(BOAT);
  await expandSheet();

  await pressButton(/Vathi Marina/);

  expect(screen).toHavePathname('/places/2');
});

test('after a pan far from the boat, it lists the places around the map centre', async () => {
  await renderMap();
  await panMapTo(CLIFTON);

  await expandSheet();

  expect(getHeader()).toHaveTextContent(/From the map centre/);
  expect(listRowNames()).toEqual(['Clifton Harbour']);
});

test('the filters apply to the list', async () => {
  applyFilters({ ...NO_FILTERS, types: ['marina'] });
  await renderMap();
  await panMapTo(BOAT);

  await expandSheet();

  expect(listRowNames()).toEqual(['Vathi Marina']);
  expect(screen.getByText('Your filters apply.')).toBeOnTheScreen();
});

test('with no match in range, it names the filters as the cause', async () => {
  places.push(createPlace({ id: '5', name: 'Far Marina', lat: 39.6, services: ['pump-out'] }));
  applyFilters({ ...NO_FILTERS, services: ['pump-out'] });
  await renderMap();
  await panMapTo(BOAT);

  await expandSheet();

  expect(screen.getByText(/^No place within 20 NM is known to match/)).toBeOnTheScreen();
});

test('far from every place, it lists the closest and invites adding one', async () => {
  const openSea = { ...BOAT, lat: 12.6, lon: -63 };
  await renderMap();
  await act(async () => fakeAdapters.setBoat(openSea));
  await panMapTo(openSea);

  await expandSheet();

  expect(screen.getByText(/Nothing within 20 NM/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a place here' })).toBeOnTheScreen();
});

test('offline with no index, it says that the places are not stored', async () => {
  goOffline();
  await renderMap();

  await expandSheet();

  expect(screen.getByText(/not stored on your phone yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Know a good spot here?')).toBeNull();
});

test('a failed index download offers a retry', async () => {
  overrideRoute('GET /places', () => createErrorResponse(500, 'internal_error'));
  overrideRoute('GET /place-index/manifest', () => createErrorResponse(500, 'internal_error'));
  await renderMap();

  await expandSheet();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
