import { waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { boatState, requestLocationPermission, startBoatTracking } from '@/places/boat/store';

import { fakeAdapters } from '../support/fakeAdapters';

const FIX = { lat: 38.7, lon: 20.7, accuracyM: 5, headingDeg: null };

let stopTracking: () => void;

function changeAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

beforeEach(() => {
  fakeAdapters.setBoat(FIX);
  stopTracking = startBoatTracking();
});

afterEach(() => stopTracking());

test('tracking starts without a prompt when permission is granted', async () => {
  await waitFor(() => expect(boatState).toEqual({ status: 'granted', position: FIX }));
  expect(fakeAdapters.location.requestPermission).not.toHaveBeenCalled();
});

test('a refusal hides the boat', async () => {
  jest.mocked(fakeAdapters.location.requestPermission).mockResolvedValue('denied');

  await requestLocationPermission();

  expect(boatState).toEqual({ status: 'denied', position: null });
});

test('the last fix is dropped in the background', async () => {
  await waitFor(() => expect(boatState.position).toEqual(FIX));

  changeAppState('background');

  await waitFor(() => expect(boatState.position).toBeNull());
});
