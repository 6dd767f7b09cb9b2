import * as Location from 'expo-location';

import type { BoatPosition, LocationProvider } from '@/platform/types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2_000,
  distanceInterval: 5,
  // Android's dialog asks for network location, which GPS does not need. It also pauses the app,
  // so the watch that restarts on each return to the foreground would show it endlessly.
  mayShowUserSettingsDialog: false,
};

function toBoatPosition({ coords }: Location.LocationObject): BoatPosition {
  // For an unknown heading iOS reports -1, and Android reports 0 with a speed of 0.
  const hasHeading = coords.heading !== null && coords.heading >= 0 && coords.speed !== 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    headingDeg: hasHeading ? coords.heading : null,
  };
}

export const location: LocationProvider = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async watchPosition(onPosition) {
    // With location services off, a watch starts without an error and never reports.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off.');
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (fix) =>
      onPosition(toBoatPosition(fix)),
    );
    return () => subscription.remove();
  },
};
