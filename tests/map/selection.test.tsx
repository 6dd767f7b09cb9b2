import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { createEmptyFields } from '@/place-form/values';
import { NO_FILTERS } from '@/places/filters/filters';
import { applyFilters } from '@/places/filters/store';
import { createPlaceWrite } from '@/places/writes';
import { enqueueWrite } from '@/sync/actions';

import { MEMBER } from '../../dev/memory-server/accounts';
import { getLastMapMessage, getMapPinNames, sendFromMapPage } from '../support/chart';
import { BOAT, panMapTo, pressButton, renderMap } from '../support/map';
import { goOffline, sentRequests } from '../support/network';
import { advanceTime } from '../support/render';

const ABELIKE_BAY = { lat: 38.6715, lon: 20.7903 };

const getCard = () => within(screen.getByTestId('preview-card'));
const pressPin = (id: string) => sendFromMapPage({ type: 'pinPress', id });

afterEach(() => jest.restoreAllMocks());

describe('the preview card', () => {
  test('shows the facts, the course, Tonight and the warnings', async () => {
    await renderMap();

    await pressPin('1');

    for (const text of ['Abelike Bay', '2.4 NM · 136°', '5–12 m', 'Sand', 'Restaurant']) {
      expect(getCard().getByText(text)).toBeOnTheScreen();
    }
    expect(getCard().getByText('1 warning')).toBeOnTheScreen();
    expect(await getCard().findByText(/Sheltered tonight · NW 14 kn/)).toBeOnTheScreen();
    expect(getLastMapMessage('selection')?.pin).toMatchObject({ id: '1', hasWarning: true });
  });

  test('opens the place', async () => {
    await renderMap();
    await pressPin('1');

    await pressButton(/Abelike Bay/);

    expect(screen).toHavePathname('/places/1');
  });

  test('closes on a tap on the map', async () => {
    await renderMap();
    await pressPin('1');

    await sendFromMapPage({ type: 'mapPress', position: BOAT });

    expect(screen.queryByTestId('preview-card')).toBeNull();
    expect(getLastMapMessage('selection')?.pin).toBeNull();
  });

  test('closes on the Android back button', async () => {
    await renderMap();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressPin('1');
    const [, handleBack] = addListener.mock.lastCall!;

    await act(async () => void (handleBack as () => boolean)());

    expect(screen.queryByTestId('preview-card')).toBeNull();
  });

  test('reports its height to the page, which keeps the pin above it', async () => {
    await renderMap();
    await pressPin('1');

    fireEvent(screen.getByTestId('preview-card'), 'layout', {
      nativeEvent: { layout: { height: 260 } },
    });

    expect(getLastMapMessage('insets')?.insets.bottom).toBe(260);
  });
});

describe('a link', () => {
  test('with placeId centres that place and not the boat', async () => {
    await renderMap('/?placeId=4');

    expect(getCard().getByText('Clifton Harbour')).toBeOnTheScreen();
    expect(getLastMapMessage('camera')?.target).toMatchObject({ position: { lat: 12.5955 } });
  });

  test('selects the same place a second time', async () => {
    await renderMap('/?placeId=1');
    await sendFromMapPage({ type: 'mapPress', position: BOAT });

    await act(async () => router.navigate('/?placeId=1'));

    expect(getLastMapMessage('camera')?.target).toMatchObject({ position: ABELIKE_BAY });
    expect(getCard().getByText('Abelike Bay')).toBeOnTheScreen();
  });

  test('to a removed place says so', async () => {
    await renderMap('/?placeId=999');

    expect(await screen.findByText('This place is no longer on the map.')).toBeOnTheScreen();
  });

  test('with bounds fits the map to them', async () => {
    await renderMap();

    await act(async () => router.navigate('/?bounds=-62,12,-61,13'));

    expect(getLastMapMessage('camera')?.target).toMatchObject({
      bounds: { west: -62, south: 12, east: -61, north: 13 },
    });
  });

  test.each(['1,2,3', 'a,b,c,d', '5,5,1,1', '0,0,1,999', ',,,'])(
    'with the malformed bounds %s is ignored',
    async (bounds) => {
      await renderMap(`/?bounds=${bounds}`);

      expect(getLastMapMessage('camera')?.target.kind).toBe('position');
    },
  );
});

describe('adding a place', () => {
  test('a long press opens the form at that position', async () => {
    await renderMap('/', { user: MEMBER });

    await sendFromMapPage({ type: 'longPress', position: { lat: 38.5, lon: 20.5 } });

    expect(screen).toHavePathnameWithParams('/places/new?lat=38.50000&lon=20.50000');
  });

  test('a long press by a guest opens Sign-in', async () => {
    await renderMap();

    await sendFromMapPage({ type: 'longPress', position: BOAT });

    expect(screen).toHavePathname('/sign-in');
  });

  test('the plus button uses the boat while it is in view', async () => {
    await renderMap('/', { user: MEMBER });
    await panMapTo(ABELIKE_BAY);

    await pressButton('Add a place');

    expect(screen).toHavePathnameWithParams('/places/new?lat=38.70000&lon=20.75500');
  });

  test('the plus button uses the map centre while the boat is out of view', async () => {
    await renderMap('/', { user: MEMBER });
    await panMapTo({ lat: 39.5, lon: 2.6 });

    await pressButton('Add a place');

    expect(screen).toHaveSearchParams({ lat: expect.stringMatching(/^39\.5/), lon: '2.60000' });
  });

  test('a place added offline is selected and marked as unsent', async () => {
    await renderMap('/', { user: MEMBER });
    await act(async () => goOffline());
    await advanceTime(1000);
    const fields = { ...createEmptyFields(BOAT), name: 'New Cove', type: 'anchorage' as const };

    await act(() => enqueueWrite(createPlaceWrite, { fields, allowDuplicate: false }));

    expect(getCard().getByText('New Cove')).toBeOnTheScreen();
    expect(getCard().getByText('Waiting to send')).toBeOnTheScreen();
  });
});

test('filters that hide every place in view are explained, with a reset', async () => {
  applyFilters({ ...NO_FILTERS, services: ['fuel'] });
  await renderMap();
  await panMapTo(ABELIKE_BAY);
  expect(screen.getByText('Your filters hide every place here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();

  await pressButton('Reset');

  expect(getMapPinNames()).toHaveLength(4);
});

test('the chosen map style reaches the page', async () => {
  await renderMap();
  await pressButton(/^Map style/);

  fireEvent.press(screen.getByRole('radio', { name: 'Satellite' }));
  await advanceTime(0);

  expect(getLastMapMessage('appearance')?.appearance.mapStyle).toBe('satellite');
});

test('the layers sheet leads to the saved areas', async () => {
  await renderMap();
  await pressButton(/^Map style/);

  await pressButton('Saved areas');

  await waitFor(() => expect(screen).toHavePathname('/saved-areas'));
});

test('the layers sheet offers to save the area in view', async () => {
  await renderMap();
  await panMapTo({ lat: 38.5, lon: 20.5 });
  await pressButton(/^Map style/);

  sentRequests.length = 0;

  await pressButton('Save this area');

  await waitFor(() => {
    const boxes = sentRequests.map(({ url }) => url.searchParams.get('bbox'));
    expect(boxes).toContainEqual(expect.stringMatching(/^20\.4\d*,38\.4\d*,20\.6\d*,38\.6/));
  });
});
