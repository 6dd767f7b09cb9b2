import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clearSession, handleUnauthorized, sessionState } from '@/api/session';
import { favouriteState } from '@/favourites/store';
import { favouriteWrite } from '@/favourites/writes';
import { enqueueWrite } from '@/sync/actions';

import { MEMBER, UNVERIFIED_MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { createPlace, type Place, places } from '../../dev/memory-server/placeFixtures';
import { favourites } from '../../dev/memory-server/routes/favourites';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, goOnline, overrideRoute, sentRequests } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

async function renderFavourites(placeIds: string[], user = MEMBER) {
  favourites.push(...placeIds.map((placeId) => ({ userId: user.id, placeId })));
  await renderApp('/favourites', { user });
  await advanceTime(100);
}

async function enqueueFavourite(place: Place) {
  await act(() => enqueueWrite(favouriteWrite, { placeId: place.id, place, isFavourite: true }));
  await advanceTime(100);
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

test('an empty list says how to save a place', async () => {
  await renderFavourites([]);

  expect(screen.getByText('Tap the heart on any place to save it')).toBeOnTheScreen();
});

test('a list that never loaded is not shown as empty', async () => {
  overrideRoute('GET /favourites', () => createErrorResponse(503, 'unavailable'));

  await renderFavourites([]);

  expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
});

test('the order ignores case and accents', async () => {
  const names = ['Île Rousse', 'Zlarin', 'ibiza'];
  places.push(...names.map((name, index) => createPlace({ id: `1${index}`, name })));

  await renderFavourites(['10', '11', '12']);

  const rows = screen.getAllByText(/Île Rousse|Zlarin|ibiza/);
  expect(rows.map((row) => row.props.children)).toEqual(['ibiza', 'Île Rousse', 'Zlarin']);
});

test('a favourite saved offline is marked, and is sent on reconnect', async () => {
  await renderFavourites([]);
  await act(async () => goOffline());

  await enqueueFavourite(places[0]);
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  await act(async () => goOnline());
  await advanceTime(100);

  expect(favourites).toEqual([{ userId: MEMBER.id, placeId: '1' }]);
  expect(screen.getByText('Abelike Bay')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('a removal and its undo made offline fold into one request', async () => {
  await renderFavourites(['1']);
  await act(async () => goOffline());

  await pressButton('Remove from favourites');
  await pressButton('Undo');
  await act(async () => goOnline());
  await advanceTime(100);

  const writes = sentRequests.filter(
    ({ method, path }) => method !== 'GET' && path === '/favourites',
  );
  expect(writes.map(({ method }) => method)).toEqual(['POST']);
});

test('an unverified member can remove a favourite', async () => {
  await renderFavourites(['1'], UNVERIFIED_MEMBER);

  await pressButton('Remove from favourites');

  expect(favourites).toEqual([]);
});

test('saving a merged place lists its target', async () => {
  await renderFavourites([]);
  Object.assign(places[2], { status: 'merged', mergedInto: '1' });

  await enqueueFavourite(places[2]);

  expect(screen.getByText('Abelike Bay')).toBeOnTheScreen();
  expect(screen.queryByText('Port Atheni')).toBeNull();
});

test('the list survives an expired token', async () => {
  await renderFavourites(['1']);

  await act(async () => handleUnauthorized(sessionState.token, false));

  expect(screen.getByText('Abelike Bay')).toBeOnTheScreen();
});

test('signing out deletes the stored list', async () => {
  await renderFavourites(['1']);

  await act(clearSession);
  await advanceTime(100);

  expect(screen.getByText('Keep your favourite places')).toBeOnTheScreen();
  expect(favouriteState.places).toEqual([]);
});

test('the export holds every favourite', async () => {
  await renderFavourites(['1', '2']);

  await pressButton('Export GPX');

  expect(fakeAdapters.shareFile.mock.calls[0][0].content).toMatch(/Abelike Bay[^]*Vathi Marina/);
});
