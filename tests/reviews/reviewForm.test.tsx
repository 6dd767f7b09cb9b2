import { fireEvent, screen } from 'expo-router/testing-library';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { createReview, reviews } from '../../dev/memory-server/routes/reviews';
import { pressButton } from '../support/contributions';
import { goOffline, goOnline, overrideRoute, sentRequests } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

const TEXT = 'Quiet night on sand.';

const openForm = () => renderApp('/places/1/review', { user: MEMBER });
const listPosts = () =>
  sentRequests.filter(({ method, path }) => method === 'POST' && path === '/places/1/reviews');

async function fillForm(text = TEXT): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Your review'), text);
}

test('a review with a visit date is posted and shown on the place', async () => {
  await openForm();
  await fillForm();
  await pressButton(/Visit date/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2026-02-01');

  await pressButton('Post review');

  expect(await screen.findByText('Visited 1 February 2026')).toBeOnTheScreen();
  expect(listPosts()[0].body).toEqual({ stars: 4, text: TEXT, visitDate: '2026-02-01' });
});

test("Today sets the visit date to the phone's date", async () => {
  await openForm();
  jest.setSystemTime(new Date(2027, 1, 3, 23, 30));
  await fillForm();

  await pressButton('Today');

  expect(screen.getByText('3 February 2027')).toBeOnTheScreen();
});

test('missing stars and a short text are named, and nothing is sent', async () => {
  await openForm();
  fireEvent.changeText(await screen.findByLabelText('Your review'), '   Nice      ');

  await pressButton('Post review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  expect(listPosts()).toHaveLength(0);
});

test('the form opens with the earlier review of the member', async () => {
  reviews.push(createReview(MEMBER, '1', { text: TEXT }));

  await openForm();

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Edit review')).toBeOnTheScreen();
});

test('a rejection returns to the open form with its text', async () => {
  overrideRoute('POST /places/1/reviews', () => createErrorResponse(404, 'place_not_found'));
  await openForm();
  await fillForm();

  await pressButton('Post review');

  expect(await screen.findByText('This place is no longer on the map.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('a failed attempt is retried with the same idempotency key', async () => {
  const restoreRoute = overrideRoute('POST /places/1/reviews', () =>
    createErrorResponse(503, 'unavailable'),
  );
  await openForm();
  await fillForm();
  await pressButton('Post review');
  restoreRoute();

  await advanceTime(5_000);

  const [firstKey, secondKey] = listPosts().map(({ headers }) => headers.get('Idempotency-Key'));
  expect(secondKey).toBe(firstKey);
  expect(reviews).toHaveLength(1);
});

test('editing an unsent review replaces it, so one review is sent', async () => {
  await openForm();
  await fillForm();
  goOffline();
  await pressButton('Post review');
  await pressButton('Edit your review');
  fireEvent.changeText(await screen.findByDisplayValue(TEXT), 'Rolly after midnight.');
  await pressButton('Save review');

  goOnline();
  await advanceTime(1_000);

  expect(listPosts().map(({ body }) => body)).toMatchObject([{ text: 'Rolly after midnight.' }]);
});
