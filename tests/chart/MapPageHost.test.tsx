import { act, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { type ChartPin, MapPageHost, type MapPageHostHandle } from '@/chart';

import { tileSets } from '../../dev/memory-server/routes/tiles';
import {
  getLastMapMessage,
  getMapPinNames,
  listMapMessages,
  loadMapPage,
  sendFromMapPage,
} from '../support/chart';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, goOnline } from '../support/network';
import { advanceTime, renderWithProviders } from '../support/render';

const CAMERA = { lat: 38.67, lon: 20.79, zoom: 12 };
const PIN: ChartPin = { id: '1', name: 'Abelike Bay', type: 'anchorage', lat: 38.67, lon: 20.79 };
const PINS = [PIN];
const TILE_REQUEST = { key: 'chart/10/571/392', availableZoom: -1 };
const NOT_STORED_NOTICE = 'Chart detail for this area is not stored on your phone';
const NO_IMAGERY_NOTICE = 'No detailed imagery here';

test('the map returns with its viewport, pins and selection after the WebView reloads', async () => {
  await renderWithProviders(<MapPageHost initialCamera={CAMERA} pins={PINS} selectedPin={PIN} />);
  const pannedCamera = { lat: 38.5, lon: 20.6, zoom: 9 };
  await loadMapPage({ ...pannedCamera, bounds: { west: 20, south: 38, east: 21, north: 39 } });
  fakeAdapters.webView.postedMessages.length = 0;

  await sendFromMapPage({ type: 'ready' });

  expect(getLastMapMessage('init')?.camera).toEqual(pannedCamera);
  expect(getMapPinNames()).toEqual(['Abelike Bay']);
  expect(getLastMapMessage('selection')?.pin).toEqual(PIN);
});

test('a camera move waits for the page, and is not repeated after a reload', async () => {
  const ref = createRef<MapPageHostHandle>();
  await renderWithProviders(<MapPageHost ref={ref} initialCamera={CAMERA} />);
  act(() => ref.current?.moveTo({ lat: 17, lon: -61.76 }, 14));
  expect(fakeAdapters.webView.postedMessages).toEqual([]);

  await loadMapPage();
  await loadMapPage();

  expect(listMapMessages('camera').map(({ target }) => target)).toEqual([
    { kind: 'position', position: { lat: 17, lon: -61.76 }, zoom: 14 },
  ]);
});

test('a new boat position does not resend the pins', async () => {
  await renderWithProviders(<MapPageHost initialCamera={CAMERA} pins={PINS} />);
  await loadMapPage();
  const boat = { lat: 38.7, lon: 20.7, accuracyM: 5, headingDeg: 90 };

  screen.rerender(<MapPageHost initialCamera={CAMERA} pins={PINS} boat={boat} />);

  expect(getLastMapMessage('boat')?.boat).toEqual(boat);
  expect(listMapMessages('pins')).toHaveLength(1);
});

test('a press on a pin reports its id', async () => {
  const onPinPress = jest.fn();
  await renderWithProviders(<MapPageHost initialCamera={CAMERA} onPinPress={onPinPress} />);

  await sendFromMapPage({ type: 'pinPress', id: '1' });

  expect(onPinPress).toHaveBeenCalledWith('1');
});

test('the legend has the scale and the attribution', async () => {
  await renderWithProviders(<MapPageHost initialCamera={CAMERA} />);

  await loadMapPage();

  expect(screen.getByText('1 NM')).toBeOnTheScreen();
  expect(screen.getByText(/OpenStreetMap.*Not for navigation/)).toBeOnTheScreen();
});

test('a requested tile is sent to the page', async () => {
  await renderWithProviders(<MapPageHost initialCamera={CAMERA} />);
  await loadMapPage();

  await sendFromMapPage({ type: 'tileRequests', requests: [TILE_REQUEST] });

  await waitFor(() => expect(getLastMapMessage('tile')?.key).toBe(TILE_REQUEST.key));
});

test('offline, the map says that detail is not stored until it can be loaded', async () => {
  jest.useFakeTimers();
  goOffline();
  await renderWithProviders(<MapPageHost initialCamera={CAMERA} />);
  await loadMapPage();
  await sendFromMapPage({ type: 'tileRequests', requests: [TILE_REQUEST] });
  expect(await screen.findByText(NOT_STORED_NOTICE)).toBeOnTheScreen();

  await act(async () => goOnline());
  await advanceTime(5_000);

  expect(getLastMapMessage('tile')?.key).toBe(TILE_REQUEST.key);
  expect(screen.queryByText(/Chart detail/)).toBeNull();
});

test('satellite says when it has no detailed imagery', async () => {
  await renderWithProviders(<MapPageHost initialCamera={CAMERA} mapStyle="satellite" />);

  await loadMapPage();

  expect(screen.getByText(NO_IMAGERY_NOTICE)).toBeOnTheScreen();
});

test('inside fine imagery, its credit replaces the notice', async () => {
  tileSets.push({
    id: 'imagery-1',
    kind: 'imagery',
    version: '1',
    bounds: [20.5, 38.5, 21, 39],
    minZoom: 8,
    maxZoom: 14,
    attribution: 'Copernicus',
  });
  await renderWithProviders(<MapPageHost initialCamera={CAMERA} mapStyle="satellite" />);

  await loadMapPage();

  expect(await screen.findByText(/Copernicus/)).toBeOnTheScreen();
  expect(screen.queryByText(NO_IMAGERY_NOTICE)).toBeNull();
});
