import { act, fireEvent, screen } from 'expo-router/testing-library';

import { queryClient } from '@/api/queryClient';
import { formatAnswerLines } from '@/media/warningText';

import { MEMBER, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import { createMedia, getPlaceMedia, media } from '../../dev/memory-server/routes/media';
import { pressButton } from '../support/contributions';
import { goOffline, goOnline, overrideRoute, sentRequests } from '../support/network';
import { storePlaceIndex } from '../support/places';
import { advanceTime, renderApp } from '../support/render';

const DAY_MS = 86_400_000;

const getPastTime = (dayCount: number) => new Date(Date.now() - dayCount * DAY_MS).toISOString();
const createNote = (caption: string) => createMedia(OTHER_MEMBER, '1', { kind: 'note', caption });

function addWarning() {
  const fields = { caption: 'Old chain', createdAt: getPastTime(3.5) };
  media.push(createMedia(OTHER_MEMBER, '1', { kind: 'warning', ...fields }));
}

test('a note is posted and shown on the place', async () => {
  await renderApp('/places/1/add-note', { user: MEMBER });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Fuel & water: 100% fine');

  await pressButton('Post note');

  expect(await screen.findByText('Fuel & water: 100% fine')).toBeOnTheScreen();
  expect(media).toMatchObject([{ kind: 'note', caption: 'Fuel & water: 100% fine' }]);
});

test('"Show more notes" expands the first page, then loads the next', async () => {
  const notes = { items: ['First', 'Second', 'Third'].map(createNote), nextCursor: '1_1' };
  overrideRoute('GET /places/1/media', () => Response.json({ ...getPlaceMedia('1'), notes }));
  media.push(createNote('Fourth'));
  await renderApp('/places/1');

  await pressButton('Show more notes');
  await pressButton('Show more notes');

  expect(await screen.findByText('Fourth')).toBeOnTheScreen();
  expect(screen.getByText('Third')).toBeOnTheScreen();
});

test('a warning needs a category and a text', async () => {
  await renderApp('/places/1/add-warning', { user: MEMBER });

  await pressButton('Post warning');

  expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  expect(screen.getByText('Write a few words.')).toBeOnTheScreen();
});

test('the banner shows the category and age of a warning', async () => {
  addWarning();

  await renderApp('/places/1');

  expect(await screen.findByText('Hazard · reported 3 days ago')).toBeOnTheScreen();
});

test('a warning under review is announced by category', async () => {
  const body = { ...getPlaceMedia('1'), categoriesUnderReview: ['prohibition'] };
  overrideRoute('GET /places/1/media', () => Response.json(body));

  await renderApp('/places/1');

  expect(await screen.findByText(/prohibition warning here is under review/)).toBeOnTheScreen();
});

test('a stored list with fewer warnings than the index says that it is incomplete', async () => {
  await renderApp('/places/1');
  await screen.findByText(/Share a tip/);
  await storePlaceIndex();
  goOffline();

  await act(async () => void queryClient.invalidateQueries());

  expect(await screen.findByText(/does not include every warning/)).toBeOnTheScreen();
});

test('of two answers given offline, only the later is sent', async () => {
  addWarning();
  await renderApp('/places/1/warnings', { user: MEMBER });
  await screen.findByText('Old chain');
  goOffline();
  for (const name of ['Still there', 'No longer there']) {
    fireEvent.press(screen.getByRole('radio', { name }));
    await advanceTime(0);
  }

  goOnline();

  expect(await screen.findByText('No longer there: 1 sailor, just now')).toBeOnTheScreen();
  expect(sentRequests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
});

test('the more recent answer is listed first', () => {
  const lines = formatAnswerLines({
    stillThereCount: 2,
    lastStillThereAt: getPastTime(9.5),
    noLongerThereCount: 1,
    lastNoLongerThereAt: getPastTime(2.5),
    viewerIsStillThere: null,
  });

  expect(lines).toEqual([
    'No longer there: 1 sailor, 2 days ago',
    'Still there: 2 sailors, latest 9 days ago',
  ]);
});
