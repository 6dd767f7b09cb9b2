import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.roadstead.app';
const LIGHT_BACKGROUND = '#F2F5F7';
const DARK_BACKGROUND = '#0A141B';
const ICON_BACKGROUND = '#0B6E7A';

/** Returns API_URL, the server address that a release needs. Development builds leave it unset. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  // Expo sets NODE_ENV to "production" when it bundles a release, also inside Xcode and Gradle.
  if (!apiUrl && process.env.NODE_ENV === 'production') {
    throw new Error('API_URL must be set to build a release. See docs/releasing.md.');
  }
  if (apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but is "${apiUrl}".`);
  }
  return apiUrl || undefined;
}

const apiUrl = readApiUrl();

const config: ExpoConfig = {
  name: 'Roadstead',
  slug: 'roadstead',
  scheme: 'roadstead',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The screens and the photo viewer do not avoid the notch of a phone in landscape.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !apiUrl },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Merged in by expo-secure-store's biometric library, which the app does not call.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roadstead shows your boat on the chart and finds anchorages and marinas near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Roadstead opens your photos so you can share one with other sailors.',
        cameraPermission: 'Roadstead uses the camera so you can share a photo with other sailors.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  extra: { apiUrl, apiPort: process.env.API_PORT ?? '8000' },
};

export default config;
