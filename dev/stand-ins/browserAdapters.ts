import { subscribeKey } from 'valtio/utils';

import { photoPicker } from '@/platform/native/photoPicker';
import type { Adapters, LocationProvider, SharedFile } from '@/platform/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPhotoViewer } from './BrowserPhotoViewer';
import { confirm } from './confirm';
import { deviceLog, deviceSettings, updateDevice } from './device';
import { TOKEN_KEY } from './deviceSettings';
import { fileStore, uploadFile } from './files';
import { IframeHost } from './IframeHost';

const location: LocationProvider = {
  getPermission: async () => deviceSettings.locationPermission,

  async requestPermission() {
    if (deviceSettings.locationPermission === 'undetermined') {
      updateDevice({ locationPermission: 'granted' });
    }
    return deviceSettings.locationPermission;
  },

  async watchPosition(onPosition) {
    const reportPosition = () => deviceSettings.boat && onPosition({ ...deviceSettings.boat });
    reportPosition();
    return subscribeKey(deviceSettings, 'boat', reportPosition);
  },
};

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export const browserAdapters: Adapters = {
  apiUrl:
    deviceSettings.apiUrl ??
    `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`,
  WebViewHost: IframeHost,
  PhotoViewer: BrowserPhotoViewer,
  DatePicker: BrowserDatePicker,
  tokenStore: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    remove: async () => localStorage.removeItem(TOKEN_KEY),
  },
  fileStore,
  // Expo's picker and manipulator run in a browser, which only lacks the permission prompt.
  photoPicker: {
    ...photoPicker,
    pick: async (source) =>
      deviceSettings.isPhotoAccessAllowed
        ? photoPicker.pick(source)
        : { status: 'denied', canAskAgain: false },
  },
  location,
  uploadFile,
  confirm,
  shareFile: downloadFile,

  async openDialer(phoneNumber) {
    if (!deviceSettings.canCall) throw new Error('The simulated device has canCall set to false.');
    deviceLog.dialedNumbers.push(phoneNumber);
    console.info(`Dialer opened with ${phoneNumber}`);
  },

  setColorScheme(scheme) {
    document.body.style.setProperty('--color-scheme', scheme === 'system' ? null : scheme);
  },

  async openSettings() {
    deviceLog.settingsOpenCount += 1;
    console.info('Settings opened. Add ?location=granted to the URL to allow location.');
  },

  async shareText(text) {
    deviceLog.sharedTexts.push(text);
    console.info(`Shared: ${text}`);
  },
};
