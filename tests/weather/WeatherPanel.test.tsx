import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { WeatherPanel } from '@/weather/components/WeatherPanel';
import type { Forecast } from '@/weather/types';

import { createErrorResponse } from '../../dev/memory-server/errors';
import { createClimatologyForecast, createForecast } from '../../dev/memory-server/weatherFixtures';
import { goOffline, overrideRoute, sentRequests } from '../support/network';
import { advanceTime, renderWithProviders } from '../support/render';

const ROUTE = 'GET /places/1/forecast';
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 13, 10) }));

async function renderPanel(forecast?: Forecast) {
  if (forecast) overrideRoute(ROUTE, () => Response.json(forecast));
  await renderWithProviders(<WeatherPanel placeId="1" />);
  await advanceTime(1000);
}

async function restartAfter(durationMs: number) {
  screen.unmount();
  queryClient.clear();
  jest.setSystemTime(Date.now() + durationMs);
  await renderPanel();
}

test('wind from 90° is labelled E and its arrow points west', async () => {
  await renderPanel(createForecast({ stepCount: 1, values: { windDeg: 90 } }));

  expect(screen.getByText('E')).toBeOnTheScreen();
  expect(screen.getByTestId('wind-arrow', { includeHiddenElements: true })).toHaveStyle({
    transform: [{ rotate: '270deg' }],
  });
});

test('missing variables are dashes', async () => {
  await renderPanel(createForecast({ stepCount: 1, values: { gustKn: null, waveM: null } }));

  expect(screen.getAllByText('–')).toHaveLength(2);
});

test('a sample run is labelled', async () => {
  await renderPanel();

  expect(screen.getByText('Sample data, not a real forecast.')).toBeOnTheScreen();
});

test('a run over 24 h old is marked although it was just fetched', async () => {
  await renderPanel(createForecast({ runAgeHours: 30 }));

  expect(screen.getByText('Old forecast')).toBeOnTheScreen();
  expect(screen.queryByText(/Stale/)).toBeNull();
});

test('climatology says that there is no forecast', async () => {
  await renderPanel(createClimatologyForecast());

  expect(screen.getByText('Typical for January')).toBeOnTheScreen();
  expect(screen.getByText('No forecast is available for this place.')).toBeOnTheScreen();
});

test('a stored forecast under 3 h old needs no request', async () => {
  await renderPanel();

  await restartAfter(2 * HOUR_MS);

  expect(screen.getByText('Fetched 13:10')).toBeOnTheScreen();
  expect(sentRequests.filter(({ path }) => path.endsWith('/forecast'))).toHaveLength(1);
});

test('a stored forecast over 3 h old is refreshed', async () => {
  await renderPanel();

  await restartAfter(4 * HOUR_MS);

  expect(await screen.findByText('Fetched 17:10')).toBeOnTheScreen();
});

test('offline, the stale label appears while the panel is open', async () => {
  await renderPanel();
  goOffline();
  await restartAfter(3 * HOUR_MS - 60_000);
  expect(screen.queryByText(/Stale/)).toBeNull();

  await advanceTime(120_000);

  expect(screen.getByText('Stale · fetched 13:10')).toBeOnTheScreen();
});

test('offline, a stored forecast with no future step says so', async () => {
  await renderPanel();
  goOffline();

  await restartAfter(6 * 24 * HOUR_MS);

  expect(screen.getByText('No current forecast')).toBeOnTheScreen();
});

test('offline with nothing stored, the forecast is unavailable', async () => {
  goOffline();

  await renderPanel();

  expect(screen.getByText('Forecast unavailable offline')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  const restoreRoute = overrideRoute(ROUTE, () => createErrorResponse(503, 'forecast_loading'));
  await renderPanel();
  restoreRoute();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});
