import { addEventListener, getLinkingURL } from 'expo-linking';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { threads } from '../../dev/memory-server/routes/community';
import { places } from '../../dev/memory-server/placeFixtures';
import { advanceTime, renderApp } from '../support/render';

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `roadstead://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const LINKS = [
  { path: '/places/1', getText: () => places[0].name, parentPath: '/' },
  { path: '/groups/1', getText: () => 'Sample news.', parentPath: '/community' },
  { path: '/threads/1', getText: () => threads[0].title, parentPath: '/forum/anchoring' },
];

/** Delivers `url` as the operating system does at a cold start. */
function launchWithUrl(url: string, options?: { isFirstRun: boolean }) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  // Without an initial path, the router asks iOS through expo-linking and Android through Linking.
  return renderApp(null as never, options);
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

describe.each(LINKS)('a link to $path', ({ path, getText, parentPath }) => {
  const url = `roadstead:/${path}`;

  test('opens its screen, and Back leads to the parent screen', async () => {
    await launchWithUrl(url);
    await screen.findByText(getText());

    await pressButton('Back');

    expect(screen).toHavePathname(parentPath);
  });

  test('opens after the notice on the first launch', async () => {
    await launchWithUrl(url, { isFirstRun: true });

    await pressButton('I understand');

    expect(await screen.findByText(getText())).toBeOnTheScreen();
  });
});

test('a link that arrives while the notice is shown opens after it', async () => {
  await launchWithUrl('roadstead:///', { isFirstRun: true });
  const [, onUrl] = jest.mocked(addEventListener).mock.lastCall!;

  await act(async () => onUrl({ url: 'roadstead://groups/1' }));
  await pressButton('I understand');

  expect(await screen.findByText('Sample news.')).toBeOnTheScreen();
});
