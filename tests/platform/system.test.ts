import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Alert, Linking } from 'react-native';

import { callOrCopyNumber } from '@/platform/calling';
import { getApiUrl } from '@/platform/native/apiUrl';
import { location } from '@/platform/native/location';
import { confirm, openDialer } from '@/platform/native/system';
import { tokenStore } from '@/platform/native/tokenStore';

import { fakeAdapters } from '../support/fakeAdapters';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));

describe('calling', () => {
  beforeEach(() => fakeAdapters.openDialer.mockImplementation(openDialer));

  test('opens the dialer without asking canOpenURL', async () => {
    expect(await callOrCopyNumber('+33 4 12 34 56 78')).toBe('dialed');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+33412345678');
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  test('copies the number on a device that cannot call', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

    expect(await callOrCopyNumber('+33412345678')).toBe('copied');
    expect(setStringAsync).toHaveBeenCalledWith('+33412345678');
  });
});

describe('confirmation', () => {
  function openConfirmation() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
    const labels = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Keep' };
    const result = confirm({ ...labels, isDestructive: true });
    const [, , buttons, options] = alert.mock.lastCall!;
    return { result, buttons: buttons!, options: options! };
  }

  test('is true after the destructive button', async () => {
    const { result, buttons } = openConfirmation();

    buttons.find(({ style }) => style === 'destructive')!.onPress!();

    expect(await result).toBe(true);
  });

  test("is false after Android's back button", async () => {
    const { result, options } = openConfirmation();

    options.onDismiss!();

    expect(await result).toBe(false);
  });
});

test.each([
  { heading: 90, speed: 3, expected: 90 },
  { heading: 0, speed: 3, expected: 0 },
  { heading: -1, speed: -1, expected: null },
  { heading: 0, speed: 0, expected: null },
  { heading: null, speed: null, expected: null },
])('heading $heading at speed $speed gives $expected', async ({ heading, speed, expected }) => {
  const onPosition = jest.fn();
  await location.watchPosition(onPosition);

  const coords = { latitude: 39.5, longitude: 2.6, accuracy: 8, heading, speed };
  jest.mocked(Location.watchPositionAsync).mock.lastCall![1]({ coords } as Location.LocationObject);

  expect(onPosition).toHaveBeenCalledWith({
    lat: 39.5,
    lon: 2.6,
    accuracyM: 8,
    headingDeg: expected,
  });
});

test("a position watch never opens Android's location settings dialog", async () => {
  await location.watchPosition(jest.fn());

  const [options] = jest.mocked(Location.watchPositionAsync).mock.lastCall!;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});

test('a position watch rejects while location services are off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);

  await expect(location.watchPosition(jest.fn())).rejects.toThrow('Location services are off');
});

test('the token is stored under a key that SecureStore accepts', async () => {
  await tokenStore.write('secret');

  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall![0]).toMatch(/^[\w.-]+$/);
});

describe('API address', () => {
  const setConfig = (expoConfig: object) => Object.assign(Constants, { expoConfig });

  test("is the build's API_URL", () => {
    setConfig({ extra: { apiUrl: 'https://api.example.com' }, hostUri: '192.168.1.4:8081' });

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  test("is otherwise on Metro's host", () => {
    setConfig({ extra: { apiPort: '8000' }, hostUri: '192.168.1.4:8081' });

    expect(getApiUrl()).toBe('http://192.168.1.4:8000');
  });

  test('is an error in a release built without API_URL', () => {
    setConfig({ extra: { apiPort: '8000' } });

    expect(getApiUrl).toThrow('API_URL');
  });
});
