import { screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { TidePanel } from '@/tides/components/TidePanel';

import { createTides, NO_TIDES } from '../../dev/memory-server/weatherFixtures';
import { goOffline, overrideRoute } from '../support/network';
import { advanceTime, renderWithProviders } from '../support/render';

const NOW = Date.parse('2027-08-10T12:00:00+02:00');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function renderPanel(tides?: Schemas['Tides']) {
  if (tides) overrideRoute('GET /places/1/tides', () => Response.json(tides));
  await renderWithProviders(<TidePanel placeId="1" />);
  await advanceTime(1000);
}

async function restartOfflineAt(time: string) {
  screen.unmount();
  queryClient.clear();
  goOffline();
  jest.setSystemTime(Date.parse(time));
  await renderPanel();
}

const listTimes = () => screen.getAllByText(/^\d\d:\d\d$/).map((text) => text.props.children);

test('shows the next four waters and the current level', async () => {
  await renderPanel();

  expect(listTimes()).toEqual(['16:00', '22:00', '04:00', '10:00']);
  expect(screen.getByText('Rising · about 0.20 m')).toBeOnTheScreen();
});

test('names the station, its distance and the datum', async () => {
  await renderPanel();

  expect(screen.getByText(/Sample Harbour station, 6(\.0)? NM away/)).toBeOnTheScreen();
  expect(screen.getByText(/lowest astronomical tide\. Wind and pressure/)).toBeOnTheScreen();
});

test('high water at 22:30 UTC in Bequia is 18:30 on Tuesday 10 August', async () => {
  const highWater = { time: '2027-08-10T18:30:00-04:00', heightM: 0.5, type: 'high' as const };

  await renderPanel({ ...createTides(), extremes: [highWater] });

  expect(screen.getByRole('listitem')).toHaveTextContent('High Tue18:300.50 m');
});

test('offline days later, the next four waters come from storage with their age', async () => {
  await renderPanel();

  await restartOfflineAt('2027-08-15T23:00:00+02:00');

  expect(listTimes()).toEqual(['04:00', '10:00', '16:00', '22:00']);
  expect(screen.getByText('Fetched 5 days ago')).toBeOnTheScreen();
});

test('expired tides are not reported as missing data', async () => {
  await renderPanel();

  await restartOfflineAt('2027-09-01T12:00:00+02:00');

  expect(screen.getByText('The stored tides have run out')).toBeOnTheScreen();
});

test('a place without a station has no tide data', async () => {
  await renderPanel(NO_TIDES);

  expect(screen.getByText('No tide data')).toBeOnTheScreen();
});

test('offline with nothing stored, the tides are unavailable', async () => {
  goOffline();

  await renderPanel();

  expect(screen.getByText('Forecast unavailable offline')).toBeOnTheScreen();
});
