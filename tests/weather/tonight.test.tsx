import { fireEvent, screen } from '@testing-library/react-native';

import { ShelterCard } from '@/weather/components/ShelterCard';
import { TonightTag } from '@/weather/components/TonightTag';
import { useOvernightShelters } from '@/weather/hooks/useOvernightShelter';
import { loadForecast } from '@/weather/loadForecast';
import type { ShelterPlace } from '@/weather/types';

import { createErrorResponse } from '../../dev/memory-server/errors';
import { createForecast } from '../../dev/memory-server/weatherFixtures';
import { goOffline, overrideRoute, sentRequests } from '../support/network';
import { renderWithProviders } from '../support/render';

const PLACES: ShelterPlace[] = [
  { id: '1', shelterFrom: ['NW'], estimatedShelterFrom: [] },
  { id: '2', shelterFrom: [], estimatedShelterFrom: ['W', 'NW'] },
  { id: '3', shelterFrom: [], estimatedShelterFrom: [] },
];

const listForecastRequests = () =>
  sentRequests.filter(({ path }) => path.includes('forecast')).map(({ url }) => url);

function PlaceList({ places }: { places: ShelterPlace[] }) {
  useOvernightShelters(places);
  return places.map((place) => <TonightTag key={place.id} place={place} variant="row" />);
}

test('a list loads its forecasts in one request, without unsent places', async () => {
  const unsentPlace = { ...PLACES[2], id: '6f1c2a9e-3b7d-4c55-9a10-2f6e8d4b7c01' };

  await renderWithProviders(<PlaceList places={[...PLACES, unsentPlace]} />);

  expect(await screen.findByText('Likely sheltered · sample')).toBeOnTheScreen();
  expect(listForecastRequests().map((url) => url.searchParams.get('placeIds'))).toEqual(['1,2,3']);
});

test('the card uses the forecast that the list loaded', async () => {
  await renderWithProviders(<PlaceList places={PLACES} />);
  await screen.findByText('Sheltered · sample');

  screen.rerender(<TonightTag place={PLACES[0]} variant="card" />);

  expect(screen.getByText('Sheltered tonight · NW 14 kn · sample')).toBeOnTheScreen();
  expect(listForecastRequests()).toHaveLength(1);
});

test('the card gives the wind at a place whose shelter is not known', async () => {
  await renderWithProviders(<TonightTag place={PLACES[2]} variant="card" />);

  expect(await screen.findByText('Shelter not known · NW 14 kn · sample')).toBeOnTheScreen();
});

test.each([
  [['NW'], /Shelter from NW\.\sOpen to all other directions\./],
  [['E', 'SE', 'S', 'SW'], /Shelter from E to SW\.\sOpen to W, NW, N and NE\./],
] as const)('the shelter card describes shelter from %j', async (points, expectedText) => {
  const place = { ...PLACES[0], shelterFrom: [...points] };

  await renderWithProviders(<ShelterCard place={place} onEditShelter={jest.fn()} />);

  await screen.findByText(/^Until 08:00/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('over 100 places are split between requests', async () => {
  await Promise.all(Array.from({ length: 150 }, (_, index) => loadForecast(String(index + 1))));

  expect(listForecastRequests()).toHaveLength(2);
});

test('a place that the batch omits gets the error of its own route', async () => {
  const items = [{ placeId: '1', ...createForecast() }];
  overrideRoute('GET /forecasts', () => Response.json({ items }));
  overrideRoute('GET /places/2/forecast', () => createErrorResponse(404, 'place_not_found'));

  const results = await Promise.allSettled([loadForecast('1'), loadForecast('2')]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { status: 404 } }]);
});

test('the shelter card labels an estimate and states its limit', async () => {
  await renderWithProviders(<ShelterCard place={PLACES[1]} onEditShelter={jest.fn()} />);

  expect(await screen.findByText(/Likely sheltered tonight/)).toBeOnTheScreen();
  expect(screen.getByText('Estimated from the coastline')).toBeOnTheScreen();
  expect(screen.getByText(/swell that wraps/)).toBeOnTheScreen();
});

test('the shelter card invites the missing directions', async () => {
  const onEditShelter = jest.fn();
  await renderWithProviders(<ShelterCard place={PLACES[2]} onEditShelter={onEditShelter} />);
  await screen.findByText('Shelter not known');

  fireEvent.press(screen.getByRole('button', { name: 'Add shelter' }));

  expect(onEditShelter).toHaveBeenCalled();
});

test('offline with no stored forecast, the shelter card gives the reason', async () => {
  goOffline();

  await renderWithProviders(<ShelterCard place={PLACES[0]} onEditShelter={jest.fn()} />);

  expect(await screen.findByText('Tonight’s forecast is not on your phone yet.')).toBeOnTheScreen();
});
