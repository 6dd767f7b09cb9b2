import type { BoatPosition, LocationPermission } from '@/platform/types';

/** The state of the simulated phone. */
export type DeviceSettings = {
  apiUrl: string | null;
  /** Null simulates a phone with no GPS fix. */
  boat: BoatPosition | null;
  locationPermission: LocationPermission;
  isPhotoAccessAllowed: boolean;
  canCall: boolean;
  freeBytes: number;
  /** The system text size, where 1.5 is 150%. It is read when the page loads. */
  fontScale: number;
};

/** What the app asked the simulated phone to do since the page loaded. */
export type DeviceLog = {
  dialedNumbers: string[];
  sharedTexts: string[];
  settingsOpenCount: number;
};

declare global {
  interface Window {
    /** Controls the simulated phone from the browser console and from Playwright. */
    device: { update(changes: Partial<DeviceSettings>): void; log: DeviceLog };
  }
}

export const DEVICE_SETTINGS_KEY = 'preview.device';
export const TOKEN_KEY = 'preview.token';

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  apiUrl: null,
  // Off Meganisi, among the sample places.
  boat: { lat: 38.7, lon: 20.755, accuracyM: 12, headingDeg: 140 },
  locationPermission: 'granted',
  isPhotoAccessAllowed: true,
  canCall: true,
  freeBytes: 8 * 1024 ** 3,
  fontScale: 1,
};
