import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type WebViewHandle = {
  /** Delivers a `message` event: on `window` on iOS, on `document` on Android. */
  postMessage(message: string): void;
};

export type WebViewHostProps = {
  ref?: Ref<WebViewHandle>;
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export type PhotoViewerProps = {
  photos: { uri: string; headers?: Record<string, string> }[];
  initialIndex: number;
  isVisible: boolean;
  onClose(): void;
  renderHeader(index: number): ReactElement;
  renderFooter?(index: number): ReactElement;
};

/** Mounted while open. Dates are calendar dates, `YYYY-MM-DD`, with no time zone. */
export type DatePickerProps = {
  value: string | null;
  maximumDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
  accessibilityLabel: string;
  colorScheme?: 'light' | 'dark';
  accentColor?: string;
};

export type TokenStore = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
};

export type StoredFile = { path: string; sizeBytes: number };

/**
 * Paths are relative to the documents directory, whose absolute path changes with app updates.
 * Reading a missing file returns null.
 */
export type FileStore = {
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array | null>;
  readBase64(path: string): Promise<string | null>;
  /** Creates parent directories. A reader never sees partial content. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Copies a file, such as a picked photo, out of the operating system's cache. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Lists the files under `directory`, recursively. */
  list(directory: string): Promise<StoredFile[]>;
  getSize(path: string): Promise<number | null>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI for an image source. It is valid for this launch only: never store it. */
  getDisplayUri(path: string): Promise<string | null>;
};

export type UploadRequest = {
  url: string;
  method: 'POST' | 'PUT';
  /** A file store path, sent as the multipart field `file`. */
  filePath: string;
  mimeType: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
};

export type UploadResponse = { status: number; body: string; headers: Record<string, string> };

export type PhotoSource = 'gallery' | 'camera';

export type ImageFile = { uri: string; width: number; height: number };

export type PickedPhoto = ImageFile & { sizeBytes: number; mimeType: string | null };

export type PhotoPickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean };

export type PhotoPicker = {
  pick(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the photo picked while Android had destroyed the app's activity, if any. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
  /** Always re-encodes, since iOS returns HEIC. Never enlarges. */
  downscaleToJpeg(image: ImageFile, maxEdgePx: number): Promise<ImageFile>;
};

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export type BoatPosition = {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** Course over ground in degrees true, or null when unknown. */
  headingDeg: number | null;
};

export type LocationProvider = {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to the function that stops watching. Rejects when location services are off. */
  watchPosition(onPosition: (position: BoatPosition) => void): Promise<() => void>;
};

export type SharedFile = { fileName: string; mimeType: string; content: string };

export type ColorSchemePreference = 'light' | 'dark' | 'system';

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

/** What the app needs from a phone. The entry point passes an implementation to `App`. */
export type Adapters = {
  /** The server's address, with no trailing slash. */
  apiUrl: string;
  WebViewHost: ComponentType<WebViewHostProps>;
  PhotoViewer: ComponentType<PhotoViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  tokenStore: TokenStore;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  location: LocationProvider;
  /** Resolves for any HTTP status. Rejects on a network failure or an abort. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Rejects on a device that cannot call. */
  openDialer(phoneNumber: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Sets the theme of the system's own dialogs, pickers and keyboard. */
  setColorScheme(scheme: ColorSchemePreference): void;
  /** Resolves to true when the user confirms. */
  confirm(confirmation: Confirmation): Promise<boolean>;
};
