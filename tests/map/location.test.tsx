import { act, screen } from 'expo-router/testing-library';

import { WESTERN_MEDITERRANEAN } from '@/map/camera';
import { getLastCamera, saveCamera } from '@/map/store';

import { getLastMapMessage, listMapMessages, loadMapPage } from '../support/chart';
import { fakeAdapters } from '../support/fakeAdapters';
import { BOAT, panMapTo, pressButton, renderMap } from '../support/map';
import { advanceTime, renderApp } from '../support/render';

const BOAT_TARGET = { kind: 'position', position: { lat: BOAT.lat, lon: BOAT.lon }, zoom: 11 };
const BEQUIA = { lat: 13, lon: -61.25, zoom: 13 };

async function receiveFix(boat = BOAT): Promise<void> {
  await act(async () => fakeAdapters.setBoat(boat));
}

async function renderWithoutFix(): Promise<void> {
  fakeAdapters.setBoat(null);
  await renderApp();
  await loadMapPage();
}

test('a fresh install centres on the first fix and not on later ones', async () => {
  await renderMap();

  await receiveFix({ ...BOAT, lat: 38.71 });

  expect(listMapMessages('camera').map(({ target }) => target)).toEqual([BOAT_TARGET]);
  expect(getLastMapMessage('boat')?.boat?.lat).toBe(38.71);
});

test('opening Nearby before the first move is reported still goes to the boat', async () => {
  await renderMap();

  await pressButton(/^Nearby/);

  expect(getLastMapMessage('camera')?.target).toEqual(BOAT_TARGET);
});

test('a late first fix does not move a map that the user has panned', async () => {
  await renderWithoutFix();
  await panMapTo(BEQUIA);

  await receiveFix();

  expect(listMapMessages('camera')).toEqual([]);
});

test('the last viewport is restored instead of the boat', async () => {
  saveCamera(BEQUIA);

  await renderMap();

  expect(getLastMapMessage('init')?.camera).toEqual(BEQUIA);
  expect(listMapMessages('camera')).toEqual([]);
});

test('the viewport is saved when the map comes to rest', async () => {
  await renderMap();

  await panMapTo(BEQUIA, BEQUIA.zoom);

  expect(getLastCamera()).toEqual(BEQUIA);
});

test('Locate me waits for a fix, and then centres on it', async () => {
  saveCamera({ ...BEQUIA, zoom: 6 });
  await renderWithoutFix();

  await pressButton('Locate me');
  expect(screen.getByText('Waiting for a GPS fix…')).toBeOnTheScreen();
  await receiveFix();

  expect(getLastMapMessage('camera')?.target).toEqual(BOAT_TARGET);
  expect(screen.queryByText('Waiting for a GPS fix…')).toBeNull();
});

test('the permission is requested only after the first-run notice', async () => {
  fakeAdapters.location.getPermission.mockResolvedValue('undetermined');
  await renderApp('/', { isFirstRun: true });
  await advanceTime(1000);
  expect(fakeAdapters.location.requestPermission).not.toHaveBeenCalled();

  await pressButton('I understand');

  expect(fakeAdapters.location.requestPermission).toHaveBeenCalledTimes(1);
});

describe('with location denied', () => {
  beforeEach(async () => {
    fakeAdapters.location.getPermission.mockResolvedValue('denied');
    await renderMap();
  });

  test('the map shows the western Mediterranean and no boat', () => {
    expect(getLastMapMessage('init')?.camera).toEqual(WESTERN_MEDITERRANEAN);
    expect(getLastMapMessage('boat')?.boat).toBeNull();
  });

  test('the banner opens the settings', async () => {
    await pressButton('Open settings');

    expect(fakeAdapters.openSettings).toHaveBeenCalledTimes(1);
  });

  test('Locate me shows a dismissed banner again', async () => {
    await pressButton('Dismiss');
    expect(screen.queryByText('Location is off')).toBeNull();

    await pressButton('Locate me');

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });
});
