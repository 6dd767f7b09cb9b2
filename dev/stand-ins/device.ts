import { proxy } from 'valtio';

import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceLog,
  type DeviceSettings,
} from './deviceSettings';

export const deviceSettings = proxy<DeviceSettings>({
  ...DEFAULT_DEVICE_SETTINGS,
  ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'),
});

export const deviceLog: DeviceLog = { dialedNumbers: [], sharedTexts: [], settingsOpenCount: 0 };

export function updateDevice(changes: Partial<DeviceSettings>): void {
  Object.assign(deviceSettings, changes);
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(deviceSettings));
}

/** Applies `?boat=LAT,LON[,HEADING]` and `?location=granted|denied|undetermined`. */
function applyQueryParameters(parameters: URLSearchParams): void {
  const [lat, lon, headingDeg = null] = parameters.get('boat')?.split(',').map(Number) ?? [];
  if (Number.isFinite(lat) && Number.isFinite(lon)) {
    updateDevice({ boat: { lat, lon, headingDeg, accuracyM: 12 } });
  }
  const permission = parameters.get('location');
  if (permission === 'granted' || permission === 'denied' || permission === 'undetermined') {
    updateDevice({ locationPermission: permission });
  }
}

applyQueryParameters(new URLSearchParams(window.location.search));
window.device = { update: updateDevice, log: deviceLog };
