import { act, fireEvent, screen } from 'expo-router/testing-library';

import { reviewWrite } from '@/reviews/writes';
import { enqueueWrite } from '@/sync/actions';
import { getOwnEntries } from '@/sync/entries';

import { MEMBER, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { createReview, reviews } from '../../dev/memory-server/routes/reviews';
import { chooseMenuAction, pressButton } from '../support/contributions';
import { goOffline, goOnline, overrideRoute, sentRequests } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

const PLACE = { placeId: '1', placeName: 'Abelike Bay' };
const TEXT = 'Written without signal.';

function enqueueReview() {
  const review = { stars: 5, text: TEXT, visitDate: null };
  return act(() => enqueueWrite(reviewWrite, { action: 'upsert', ...PLACE, ...review }));
}

test('a visit on the first of February shows as February', async () => {
  reviews.push(createReview(OTHER_MEMBER, '1', { visitMonth: '2027-02' }));

  await renderApp('/places/1');

  expect(await screen.findByText('Visited February 2027')).toBeOnTheScreen();
});

test('the end of the list requests the next page', async () => {
  reviews.push(...Array.from({ length: 21 }, () => createReview(OTHER_MEMBER, '1')));
  await renderApp('/places/1');
  await screen.findAllByText('Good holding in sand.');

  fireEvent(screen.getByTestId('place-detail'), 'endReached');
  await advanceTime(0);

  expect(sentRequests.map(({ url }) => String(url))).toContainEqual(
    expect.stringContaining('/places/1/reviews?page=2'),
  );
});

test('the author deletes a review from its menu', async () => {
  reviews.push(createReview(MEMBER, '1', { text: TEXT }));
  await renderApp('/places/1', { user: MEMBER });

  await chooseMenuAction('More options', 'Delete');

  expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();
  expect(reviews).toHaveLength(0);
});

test('a queued review that the server rejects is kept, and a later favourite is sent', async () => {
  overrideRoute('POST /places/1/reviews', () => createErrorResponse(404, 'place_not_found'));
  await renderApp('/places/1', { user: MEMBER });
  goOffline();
  await enqueueReview();
  await pressButton('Save to favourites');

  goOnline();

  expect(await screen.findByText('This place is no longer on the map.')).toBeOnTheScreen();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  await advanceTime(1_000);
  expect(getOwnEntries().map(({ kind }) => kind)).toEqual(['review']);
});

test('a new review waits for the deletion that was queued before it', async () => {
  reviews.push(createReview(MEMBER, '1'));
  const reviewId = reviews[0].id;
  const restoreRoute = overrideRoute(`DELETE /reviews/${reviewId}`, () =>
    createErrorResponse(503, 'unavailable'),
  );
  await renderApp('/places/1', { user: MEMBER });
  await act(() => enqueueWrite(reviewWrite, { action: 'delete', ...PLACE, reviewId }));
  await enqueueReview();
  await advanceTime(0);
  restoreRoute();

  await advanceTime(5_000);

  const writes = sentRequests.filter(
    ({ method, path }) => method !== 'GET' && path.includes('reviews'),
  );
  expect(writes.map(({ method }) => method)).toEqual(['DELETE', 'DELETE', 'POST']);
});
