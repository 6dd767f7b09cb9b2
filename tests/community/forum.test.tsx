import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { MEMBER } from '../../dev/memory-server/accounts';
import { posts, threads } from '../../dev/memory-server/routes/community';
import { goOffline, goOnline } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

async function openThreadForm() {
  await renderApp('/threads/new?category=crew', { user: MEMBER });
  await screen.findByLabelText(/^Category/);
}

function submitThread(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Two berths are free.');
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
}

test('a published thread opens', async () => {
  await openThreadForm();

  submitThread('Crew for June');

  expect(await screen.findByRole('heading', { name: 'Crew for June' })).toBeOnTheScreen();
  expect(screen).toHavePathname(`/threads/${threads[0].id}`);
});

test('a short title is refused beside its field', async () => {
  await openThreadForm();

  submitThread(' Crew ');

  expect(await screen.findByText('Use at least 5 characters.')).toBeOnTheScreen();
});

test('a reply to an unsent thread is sent to the thread once it exists', async () => {
  await openThreadForm();
  goOffline();
  submitThread('Crew for June');
  fireEvent.changeText(await screen.findByLabelText('Write a reply'), 'One is taken.');
  fireEvent.press(screen.getByRole('button', { name: 'Send reply' }));
  await screen.findByText('One is taken.');

  goOnline();

  expect(await screen.findByText('1 reply')).toBeOnTheScreen();
  expect(posts.at(-1)).toMatchObject({ threadId: threads[0].id, text: 'One is taken.' });
});

test('a search without matches says so', async () => {
  await renderApp('/forum/anchoring');
  await screen.findByText('Which anchor for weed?');

  fireEvent.changeText(screen.getByLabelText('Search thread titles'), 'iceberg');

  expect(await screen.findByText('No thread matches')).toBeOnTheScreen();
});

test('a search offline does not claim that nothing matches', async () => {
  await renderApp('/forum/anchoring');
  await screen.findByText('Which anchor for weed?');
  goOffline();

  fireEvent.changeText(screen.getByLabelText('Search thread titles'), 'anchor');

  expect(await screen.findByText(/Searching needs a connection/)).toBeOnTheScreen();
});

test('the author deletes a reply', async () => {
  await renderApp('/threads/1', { user: MEMBER });
  await screen.findByText('Sample reply.');

  fireEvent.press(screen.getAllByRole('button', { name: 'More options' })[1]);
  fireEvent.press(await screen.findByText('Delete'));
  await advanceTime(1_000);

  await waitFor(() => expect(screen.queryByText('Sample reply.')).toBeNull());
  expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
});

test.each(['99', 'not-an-id'])('a link to thread %s says that it is unavailable', async (id) => {
  await renderApp(`/threads/${id}`);

  expect(await screen.findByText('This thread is not available')).toBeOnTheScreen();
});
