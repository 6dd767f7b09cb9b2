import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { MEMBER, MODERATOR } from '../../dev/memory-server/accounts';
import { goOffline, sentRequests } from '../support/network';
import { renderApp } from '../support/render';

async function editText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Text'), text);
}

const pressPublish = () => fireEvent.press(screen.getByRole('button', { name: 'Publish' }));

test('a guide opens offline once the list has loaded', async () => {
  await renderApp('/guides');
  const row = await screen.findByText('Spain');
  goOffline();

  fireEvent.press(row);

  expect(await screen.findByText('900 202 202')).toBeOnTheScreen();
});

test('a guide without a verified number says so and still gives VHF 16', async () => {
  await renderApp('/guides/gr');

  expect(await screen.findByText('VHF 16')).toBeOnTheScreen();
  expect(screen.getByText(/No rescue telephone number/)).toBeOnTheScreen();
});

test('a member cannot open the editor', async () => {
  await renderApp('/guides/ES/edit?section=fees', { user: MEMBER });

  expect(await screen.findByText('Only moderators edit guides')).toBeOnTheScreen();
});

test('an edit changes only its own section', async () => {
  await renderApp('/guides/ES/edit?section=fees', { user: MODERATOR });
  await editText('A new fee.');

  pressPublish();

  await waitFor(() => expect(screen).toHavePathname('/guides/ES'));
  expect(sentRequests.find(({ method }) => method === 'PUT')?.body).toMatchObject({
    version: 1,
    sections: ['Sample entry rules.', '', 'A new fee.', 'Sample weather.', 'Call on VHF 16.'].map(
      (body) => ({ body }),
    ),
    rescueNumbers: [{ phone: '900 202 202' }],
  });
});

test('text without a source is refused', async () => {
  await renderApp('/guides/ES/edit?section=permits', { user: MODERATOR });
  await editText('A permit is needed.');

  pressPublish();

  expect(await screen.findByText('Add a source for this text.')).toBeOnTheScreen();
});

test('a rescue number with one unofficial source is refused', async () => {
  await renderApp('/guides/ES/edit?section=emergency', { user: MODERATOR });
  const checkboxes = await screen.findAllByRole('checkbox', { name: /responsible authority/ });
  fireEvent.press(checkboxes[1]);

  pressPublish();

  expect(await screen.findByText(/Add an official source/)).toBeOnTheScreen();
});

test('publishing offline keeps the text', async () => {
  await renderApp('/guides/ES/edit?section=fees', { user: MODERATOR });
  await editText('A new fee.');
  goOffline();

  pressPublish();

  expect(await screen.findByText(/Publishing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('A new fee.');
});
