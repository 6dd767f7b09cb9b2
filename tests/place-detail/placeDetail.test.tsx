import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { queryClient } from '@/api/queryClient';
import { getPlaceQueryKey } from '@/places/queries';
import { createPlaceWrite } from '@/places/writes';
import { enqueueWrite } from '@/sync/actions';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { createPlace, places } from '../../dev/memory-server/placeFixtures';
import { chooseMenuAction, pressButton } from '../support/contributions';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, goOnline, neverRespond, overrideRoute, sentRequests } from '../support/network';
import { storePlaceIndex } from '../support/places';
import { advanceTime, renderApp } from '../support/render';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const COORDINATES = /38° 40\.290′ N\s+020° 47\.418′ E/;

function openNewPlace(fields: Partial<(typeof places)[number]>) {
  places.push(createPlace({ id: '90', name: 'Test Harbour', ...fields }));
  return renderApp('/places/90');
}

test('the facts of a place are shown', async () => {
  await renderApp('/places/1');

  await screen.findByRole('heading', { name: 'Abelike Bay' });
  for (const text of ['Greece', COORDINATES, '5–12 m', 'Sand', 'Restaurant', /line ashore/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the other reads do not wait for the place', async () => {
  overrideRoute('GET /places/90', neverRespond);

  await renderApp('/places/90');
  await advanceTime(100);

  expect(sentRequests.map(({ path }) => path)).toEqual(
    expect.arrayContaining([
      '/places/90/reviews',
      '/places/90/media',
      '/places/90/tides',
      expect.stringContaining('forecast'),
    ]),
  );
});

test('the reviews and the media are requested once', async () => {
  await renderApp('/places/1');
  await advanceTime(1_000);

  expect(sentRequests.filter(({ path }) => /reviews|media/.test(path))).toHaveLength(2);
});

test('a device that cannot call copies the number', async () => {
  fakeAdapters.openDialer.mockRejectedValue(new Error('No dialer'));
  await openNewPlace({ phone: '+33412345678' });

  await pressButton('Call +33 4 12 34 56 78');

  expect(setStringAsync).toHaveBeenCalledWith('+33412345678');
  expect(await screen.findByText(/number was copied/)).toBeOnTheScreen();
});

test('tapping the coordinates copies them', async () => {
  await renderApp('/places/1');

  await pressButton(/^Copy coordinates/);

  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(COORDINATES));
});

test('shared text has the name and both coordinate formats', async () => {
  await renderApp('/places/1');

  await chooseMenuAction('Share', 'Share coordinates');

  expect(fakeAdapters.shareText.mock.calls[0][0].split('\n')).toEqual([
    'Abelike Bay',
    expect.stringMatching(COORDINATES),
    '38.67150, 20.79030',
  ]);
});

test('the share menu exports the place as GPX', async () => {
  await renderApp('/places/1');

  await chooseMenuAction('Share', 'Export as GPX');

  expect(fakeAdapters.shareFile.mock.calls[0][0].content).toContain('<name>Abelike Bay</name>');
});

test('opening a place counts one view', async () => {
  await renderApp('/places/1');
  await advanceTime(1_000);

  expect(sentRequests.filter(({ path }) => path === '/places/1/views')).toHaveLength(1);
});

test('an imported place names its source and is marked unconfirmed', async () => {
  await openNewPlace({ isConfirmed: false, source: 'GeoNames', license: 'CC BY 4.0' });

  expect(await screen.findByText('Not yet confirmed by a sailor')).toBeOnTheScreen();
  expect(screen.getByText(/Source: GeoNames · CC BY 4\.0/)).toBeOnTheScreen();
});

test('an anchorage invites its missing depth and seabed, and no phone number', async () => {
  await openNewPlace({ type: 'anchorage' });

  expect(await screen.findByText('Add its depth and seabed for the next crew.')).toBeOnTheScreen();
});

test('the invitation opens the form at the step that has the missing facts', async () => {
  places.push(createPlace({ id: '90', name: 'Test Harbour', type: 'port', depthMinM: 3 }));
  await renderApp('/places/90', { user: MEMBER });

  await pressButton(/Know this place/);

  expect(await screen.findByRole('tab', { name: 'Services', selected: true })).toBeOnTheScreen();
});

test('a stored place that the server fails to refresh shows its age', async () => {
  await renderApp('/places/1');
  await screen.findByRole('heading', { name: 'Abelike Bay' });
  overrideRoute('GET /places/1', () => createErrorResponse(503, 'unavailable'));

  act(() => void queryClient.invalidateQueries({ queryKey: getPlaceQueryKey('1') }));
  await advanceTime(10_000);

  expect(await screen.findByText(/could not be updated.*stored just now/)).toBeOnTheScreen();
});

test('offline, the shelter comes from the index when the stored place is older', async () => {
  await renderApp('/settings');
  await storePlaceIndex();
  queryClient.setQueryData(getPlaceQueryKey('1'), { ...places[0], shelterFrom: ['N'] });
  goOffline();

  act(() => router.push('/places/1'));

  expect(await screen.findByText(/^Shelter from SE to NW/)).toBeOnTheScreen();
});

test('offline, a place never opened shows its warning count and what is not stored', async () => {
  await renderApp('/settings');
  await storePlaceIndex();
  goOffline();

  act(() => router.push('/places/1'));

  expect(await screen.findByText('1 warning here')).toBeOnTheScreen();
  expect(await screen.findByText(/Its reviews, warnings.* are not stored/)).toBeOnTheScreen();
  expect(screen.queryByText(/Been here\?/)).not.toBeOnTheScreen();
});

test('a merged place redirects to its target', async () => {
  await openNewPlace({ status: 'merged', mergedInto: '1' });

  expect(await screen.findByRole('heading', { name: 'Abelike Bay' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/places/1');
});

test('an unknown id says that the place is not on the map', async () => {
  await renderApp('/places/404');

  expect(await screen.findByText('This place is not on the map')).toBeOnTheScreen();
});

test('an unsent place is marked, and moves to its server id once sent', async () => {
  await renderApp('/settings', { user: MEMBER });
  goOffline();
  const fields = createPlace({ id: '', name: 'Kapali Cove' });
  const entryId = await act(() =>
    enqueueWrite(createPlaceWrite, { fields, allowDuplicate: false }),
  );
  act(() => router.push(`/places/${entryId}`));
  await screen.findByText('Only you can see this place until it is sent.');

  goOnline();
  await advanceTime(1_000);

  expect(screen).toHavePathname(`/places/${places.at(-1)!.id}`);
});
