import { act, fireEvent, screen } from 'expo-router/testing-library';

import { clearSession } from '@/api/session';
import { RESUME_INTERVAL_MS } from '@/saved-areas/actions';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { createPlace, places } from '../../dev/memory-server/placeFixtures';
import { favourites } from '../../dev/memory-server/routes/favourites';
import { createMedia, media } from '../../dev/memory-server/routes/media';
import { createReview, reviews } from '../../dev/memory-server/routes/reviews';
import { fakeAdapters } from '../support/fakeAdapters';
import { neverRespond, overrideRoute, sentRequests } from '../support/network';
import { advanceTime, renderApp } from '../support/render';
import {
  countBundleRequests,
  listStoredPlaceIds,
  PORT_ATHENI,
  readBundleFiles,
  saveTestArea,
} from './support';

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

const listFiles = (directory: string) => fakeAdapters.fileStore.list(directory);

test('a saved area stores five queries for each of its places, and counts no view', async () => {
  await renderApp('/saved-areas');

  await saveTestArea();

  expect(screen.getByText('Updated just now')).toBeOnTheScreen();
  expect(await listStoredPlaceIds()).toEqual(['1', '2', '3']);
  expect(await readBundleFiles('1')).toHaveLength(5);
  expect(sentRequests.filter(({ path }) => path.endsWith('/views'))).toEqual([]);
});

test('places are requested 50 at a time', async () => {
  for (let id = 100; id < 160; id++) {
    places.push(createPlace({ id: String(id), name: `Bay ${id}`, lat: 38.65 }));
  }
  await renderApp('/saved-areas');

  await saveTestArea();

  expect(countBundleRequests()).toBe(2);
});

test('an interrupted download resumes without repeating stored bundles', async () => {
  const restoreRoute = overrideRoute('POST /tiles/batch', neverRespond);
  await renderApp('/saved-areas');
  await saveTestArea();
  await advanceTime(11_000);
  expect(screen.getByText('Not complete')).toBeOnTheScreen();

  restoreRoute();
  await advanceTime(RESUME_INTERVAL_MS);

  expect(screen.getByText('Updated just now')).toBeOnTheScreen();
  expect(countBundleRequests()).toBe(1);
});

test('deleting the only area leaves no file of it', async () => {
  media.push(createMedia(MEMBER, '1', { kind: 'photo' }));
  await renderApp('/saved-areas');
  await saveTestArea();
  expect(await listFiles('thumbnails')).toHaveLength(1);

  await pressButton('Delete Meganisi');

  expect(screen.getByText('Take the guide offline')).toBeOnTheScreen();
  expect(await listStoredPlaceIds()).toEqual([]);
  expect(await listFiles('thumbnails')).toEqual([]);
  expect(await listFiles('place-bundles')).toEqual([]);
});

test('deleting an area during its download stops the download', async () => {
  overrideRoute('POST /tiles/batch', neverRespond);
  await renderApp('/saved-areas');
  await saveTestArea();

  await pressButton('Delete Meganisi');

  expect(screen.getByText('Take the guide offline')).toBeOnTheScreen();
  expect(await listStoredPlaceIds()).toEqual([]);
});

test('deleting an area keeps what a favourite and another area need', async () => {
  favourites.push({ userId: MEMBER.id, placeId: '1' });
  await renderApp('/saved-areas', { user: MEMBER });
  await saveTestArea();
  await saveTestArea('Port Atheni', PORT_ATHENI);

  await pressButton('Delete Meganisi');

  expect(await listStoredPlaceIds()).toEqual(['1', '3']);
});

test('a refresh drops a hidden place, even if another area lists it', async () => {
  await renderApp('/saved-areas');
  await saveTestArea();
  await saveTestArea('Port Atheni', PORT_ATHENI);
  places[2].status = 'hidden';

  fireEvent.press(screen.getAllByRole('button', { name: 'Refresh' })[1]);
  await advanceTime(100);

  expect(await listStoredPlaceIds()).toEqual(['1', '2']);
  expect(screen.getByText(/^2 places/)).toBeOnTheScreen();
});

test('a refresh on a full disk says so and keeps what is stored', async () => {
  await renderApp('/saved-areas');
  await saveTestArea();
  const storedFiles = await readBundleFiles('1');
  jest.spyOn(fakeAdapters.fileStore, 'write').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Refresh');

  expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  expect(await readBundleFiles('1')).toEqual(storedFiles);
});

test('a download that the server failed can be retried', async () => {
  const restoreRoute = overrideRoute('POST /areas/bundles', () =>
    createErrorResponse(503, 'unavailable'),
  );
  await renderApp('/saved-areas');
  await saveTestArea();
  restoreRoute();

  await pressButton('Try again');

  expect(screen.getByText('Updated just now')).toBeOnTheScreen();
});

test("signing out keeps the area and removes the member's own fields", async () => {
  const warning = createMedia(MEMBER, '1', { kind: 'warning' });
  media.push({ ...warning, answers: { ...warning.answers!, viewerIsStillThere: true } });
  reviews.push(createReview(MEMBER, '1', { visitDate: '2026-07-14' }));
  await renderApp('/saved-areas', { user: MEMBER });
  await saveTestArea();
  const memberFields = /2026-07-14"|"viewerReview":\{|"viewerIsStillThere":true/;
  expect((await readBundleFiles('1')).join()).toMatch(memberFields);

  await act(clearSession);
  await advanceTime(100);

  const storedText = (await readBundleFiles('1')).join();
  expect(storedText).toContain('Good holding in sand.');
  expect(storedText).not.toMatch(memberFields);
});
