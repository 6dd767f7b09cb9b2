import { millisecondsInHour } from 'date-fns/constants';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clearSession } from '@/api/session';

import { MEMBER } from '../../dev/memory-server/accounts';
import { favourites } from '../../dev/memory-server/routes/favourites';
import { goOffline, goOnline } from '../support/network';
import { advanceTime, renderApp } from '../support/render';
import { countBundleRequests, listStoredPlaceIds } from './support';

async function renderFavourites(placeIds: string[]) {
  favourites.push(...placeIds.map((placeId) => ({ userId: MEMBER.id, placeId })));
  await renderApp('/favourites', { user: MEMBER });
  await advanceTime(100);
}

async function reconnectAfter(hourCount: number) {
  await act(async () => goOffline());
  jest.setSystemTime(Date.now() + hourCount * millisecondsInHour);
  await act(async () => goOnline());
  await advanceTime(100);
}

async function removeFavourite() {
  fireEvent.press(screen.getByRole('button', { name: 'Remove from favourites' }));
  await advanceTime(100);
}

test('favourites are stored with one request', async () => {
  await renderFavourites(['1', '4']);

  expect(await listStoredPlaceIds()).toEqual(['1', '4']);
  expect(countBundleRequests()).toBe(1);
});

test.each([
  [2, 1],
  [4, 2],
])('after %d h, a reconnect brings the request count to %d', async (hourCount, requestCount) => {
  await renderFavourites(['1', '4']);

  await reconnectAfter(hourCount);

  expect(countBundleRequests()).toBe(requestCount);
});

test('removing a favourite deletes its bundle', async () => {
  await renderFavourites(['1']);

  await removeFavourite();

  expect(await listStoredPlaceIds()).toEqual([]);
});

test('a removal that is not sent yet keeps the bundle', async () => {
  await renderFavourites(['1']);
  await act(async () => goOffline());

  await removeFavourite();

  expect(await listStoredPlaceIds()).toEqual(['1']);
});

test('signing out offline deletes the bundles', async () => {
  await renderFavourites(['1']);
  await act(async () => goOffline());

  await act(clearSession);
  await advanceTime(100);

  expect(await listStoredPlaceIds()).toEqual([]);
});
