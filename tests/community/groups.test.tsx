import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { MEMBER, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { publishEvent } from '../../dev/memory-server/events';
import { createPost, posts } from '../../dev/memory-server/routes/community';
import { goOffline, goOnline, overrideRoute, sentRequests } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

async function sendPost(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Share local news'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  await advanceTime(100);
}

function getWriteRequests(): string[] {
  return sentRequests
    .filter(({ method }) => method !== 'GET')
    .map(({ method, path }) => `${method} ${path}`);
}

test('joining a group raises its member count', async () => {
  await renderApp('/community', { user: MEMBER });

  fireEvent.press(await screen.findByRole('button', { name: 'Join Windward Islands' }));

  expect(await screen.findByText('1 member')).toBeOnTheScreen();
  await waitFor(() => expect(getWriteRequests()).toEqual(['PUT /groups/2/membership']));
});

test('a guest reads the feed and is asked to sign in to post', async () => {
  await renderApp('/groups/1');

  expect(await screen.findByText('Sample news.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in to post' })).toBeOnTheScreen();
});

test('a sent post appears once and empties the composer', async () => {
  await renderApp('/groups/1', { user: MEMBER });

  await sendPost('  Fuel dock is open ');

  expect(screen.getAllByText('Fuel dock is open')).toHaveLength(1);
  expect(screen.getByLabelText('Share local news')).toHaveDisplayValue('');
});

test('a stream event brings a new post', async () => {
  await renderApp('/groups/1');
  await screen.findByText('Live');

  posts.push(createPost(OTHER_MEMBER, { groupId: '1', text: 'Fresh news' }));
  publishEvent('group:1', 'feed');

  expect(await screen.findByText('Fresh news')).toBeOnTheScreen();
});

test('the feed is polled every 10 s while the stream is down', async () => {
  overrideRoute('GET /groups/1/stream', () => createErrorResponse(503, 'unavailable'));
  await renderApp('/groups/1');
  await screen.findByText('Sample news.');

  posts.push(createPost(OTHER_MEMBER, { groupId: '1', text: 'Fresh news' }));
  await advanceTime(10_100);

  expect(screen.getByText('Fresh news')).toBeOnTheScreen();
});

test('a post written offline waits for the join that preceded it', async () => {
  await renderApp('/groups/2', { user: MEMBER });
  const joinButton = await screen.findByRole('button', { name: 'Join to post' });
  goOffline();
  fireEvent.press(joinButton);
  await sendPost('Hello');
  const restoreRoute = overrideRoute('PUT /groups/2/membership', () =>
    createErrorResponse(503, 'unavailable'),
  );

  goOnline();
  await advanceTime(500);
  restoreRoute();
  await advanceTime(3_000);

  expect(getWriteRequests()).toEqual([
    'PUT /groups/2/membership',
    'PUT /groups/2/membership',
    'POST /groups/2/posts',
  ]);
});

test('a rejected post can be edited and sent again', async () => {
  const restoreRoute = overrideRoute('POST /groups/1/posts', () =>
    createErrorResponse(403, 'not_group_member'),
  );
  await renderApp('/groups/1', { user: MEMBER });
  await sendPost('First wording');
  restoreRoute();

  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  fireEvent.changeText(await screen.findByDisplayValue('First wording'), 'Second wording');
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));

  await waitFor(() => expect(screen).toHavePathname('/groups/1'));
  expect(await screen.findByText('Second wording')).toBeOnTheScreen();
  expect(screen.queryByText('First wording')).toBeNull();
});

test('a link to an unknown group says so', async () => {
  await renderApp('/groups/99');

  expect(await screen.findByText('This group does not exist')).toBeOnTheScreen();
});
