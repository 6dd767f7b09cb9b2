import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type {
  Adapters,
  BoatPosition,
  DatePickerProps,
  PhotoViewerProps,
  TokenStore,
  UploadRequest,
  WebViewHostProps,
} from '@/platform/types';

import { DEFAULT_DEVICE_SETTINGS } from '../../dev/stand-ins/deviceSettings';
import { createFakeFileStore } from './fakeFileStore';

export const API_URL = 'https://api.roadstead.test';

const PICKED_PHOTO = {
  uri: 'file:///cache/picked.heic',
  width: 4000,
  height: 3000,
  sizeBytes: 2_000_000,
  mimeType: 'image/heic',
};

function FakeDatePicker({ accessibilityLabel, onSelect }: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      onChangeText={onSelect}
    />
  );
}

function FakePhotoViewer({
  isVisible,
  initialIndex,
  renderHeader,
  renderFooter,
}: PhotoViewerProps) {
  if (!isVisible) return null;
  return (
    <View testID="photo-viewer">
      {renderHeader(initialIndex)}
      {renderFooter?.(initialIndex)}
    </View>
  );
}

function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    read: async () => storedToken,
    write: async (token) => void (storedToken = token),
    remove: async () => void (storedToken = null),
  };
}

function createFakeWebView() {
  const webView = {
    /** What the app has posted to the page, oldest first. */
    postedMessages: [] as string[],
    /** Sends `message` as the page of the WebView that rendered last. */
    sendMessage: (_message: string) => {},
  };
  function FakeWebViewHost({ ref, onMessage, accessibilityLabel, testID }: WebViewHostProps) {
    useImperativeHandle(
      ref,
      () => ({ postMessage: (message) => void webView.postedMessages.push(message) }),
      [],
    );
    useEffect(() => {
      webView.sendMessage = onMessage;
    });
    return <View accessibilityLabel={accessibilityLabel} testID={testID} />;
  }
  return { webView, WebViewHost: FakeWebViewHost };
}

function createFakeLocation() {
  const listeners = new Set<(position: BoatPosition) => void>();
  let boat = DEFAULT_DEVICE_SETTINGS.boat;
  const location: Adapters['location'] = {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(() => location.getPermission()),
    watchPosition: jest.fn(async (onPosition) => {
      listeners.add(onPosition);
      if (boat) onPosition(boat);
      return () => void listeners.delete(onPosition);
    }),
  };
  function setBoat(position: BoatPosition | null): void {
    boat = position;
    if (position) listeners.forEach((listener) => listener(position));
  }
  return { location: jest.mocked(location), setBoat };
}

async function uploadThroughFetch({ url, method, headers, fields, ...request }: UploadRequest) {
  const body = new URLSearchParams({ ...fields, file: request.filePath }).toString();
  const response = await fetch(url, {
    method,
    headers: { ...headers, 'Content-Type': 'application/x-www-form-urlencoded' },
    body,
  });
  request.onProgress(1);
  return { status: response.status, body: await response.text(), headers: {} };
}

export function createFakeAdapters() {
  const { webView, WebViewHost } = createFakeWebView();
  const { location, setBoat } = createFakeLocation();
  const adapters: Adapters = {
    apiUrl: API_URL,
    WebViewHost,
    PhotoViewer: FakePhotoViewer,
    DatePicker: FakeDatePicker,
    tokenStore: createFakeTokenStore(),
    fileStore: createFakeFileStore(),
    location,
    photoPicker: {
      pick: jest.fn(async () => ({ status: 'picked' as const, photo: PICKED_PHOTO })),
      getPendingPhoto: jest.fn(async () => null),
      downscaleToJpeg: jest.fn(async () => ({
        uri: 'file:///cache/downscaled.jpg',
        width: 2048,
        height: 1536,
      })),
    },
    uploadFile: jest.fn(uploadThroughFetch),
    openDialer: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
    confirm: jest.fn(async () => true),
  };
  return { ...jest.mocked(adapters), webView, setBoat };
}

/** The adapters of the running test. Their members are replaced before each test. */
export const fakeAdapters = createFakeAdapters();
