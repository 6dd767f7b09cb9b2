import * as Location from 'expo-location';

import type { BoatPosition, LocationProvider } from '@/platform/types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2_000,
  distanceInterval: 5,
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
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (fix) =>
      onPosition(toBoatPosition(fix)),
    );
    return () => subscription.remove();
  },
};
