import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { CreditsScreen } from '@/credits/screens/CreditsScreen';
import { acceptNotice } from '@/notice/store';
import { SettingsScreen } from '@/settings/screens/SettingsScreen';
import { settingsState } from '@/settings/store';
import { RootLayout } from '@/shell/layouts/RootLayout';
import { CrashScreen } from '@/shell/screens/CrashScreen';
import { NotFoundScreen } from '@/shell/screens/NotFoundScreen';
import { loadPersistedStates } from '@/storage/persistedState';
import { showToast, Text } from '@/ui';
import { colorsByScheme } from '@/ui/theme/tokens';

import { fakeAdapters } from '../support/fakeAdapters';

function BrokenScreen(): never {
  throw new Error('Rendering failed.');
}

function renderShell(initialUrl: string) {
  return renderRouter(
    {
      _layout: { default: RootLayout, ErrorBoundary: CrashScreen },
      '+not-found': NotFoundScreen,
      index: () => <Text>Home</Text>,
      broken: BrokenScreen,
      credits: CreditsScreen,
      settings: SettingsScreen,
    },
    { initialUrl },
  );
}

describe('on first launch', () => {
  test('the notice is shown instead of the app', async () => {
    renderShell('/');

    expect(await screen.findByText('Not for navigation')).toBeOnTheScreen();
    expect(screen.queryByText('Home')).toBeNull();
  });

  test('a deep link opens after the notice is accepted', async () => {
    renderShell('/settings');

    fireEvent.press(await screen.findByRole('button', { name: 'I understand' }));

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('after the notice', () => {
  beforeEach(async () => {
    acceptNotice();
    await loadPersistedStates();
  });

  test('the depth unit survives a reload from storage', async () => {
    renderShell('/settings');

    fireEvent.press(await screen.findByRole('tab', { name: 'Feet' }));
    await act(loadPersistedStates);

    expect(settingsState.depthUnit).toBe('ft');
  });

  test('the dark setting overrides a light system theme', async () => {
    renderShell('/settings');

    fireEvent.press(await screen.findByRole('tab', { name: 'Dark' }));

    await screen.findByRole('tab', { name: 'Dark', selected: true });
    expect(screen.getByText('Settings')).toHaveStyle({ color: colorsByScheme.dark.textPrimary });
    expect(fakeAdapters.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('a credit opens the licence page of its source', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderShell('/credits');

    fireEvent.press(await screen.findByText('© OpenStreetMap contributors'));

    expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });

  test('an unknown link offers a way to the map', async () => {
    renderShell('/unknown');

    fireEvent.press(await screen.findByRole('button', { name: 'Go to the map' }));

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });

  test('a rendering error shows the crash screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    renderShell('/broken');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  test('a toast disappears after its timeout', async () => {
    renderShell('/');
    await act(async () => showToast('Copied'));
    expect(screen.getByText('Copied')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(4000));

    expect(screen.queryByText('Copied')).toBeNull();
  });
});
