import { getApiUrl } from '@/platform/native/apiUrl';
import { fileStore, uploadFile } from '@/platform/native/files';
import { location } from '@/platform/native/location';
import { NativeDatePicker } from '@/platform/native/NativeDatePicker';
import { NativePhotoViewer } from '@/platform/native/NativePhotoViewer';
import { NativeWebViewHost } from '@/platform/native/NativeWebViewHost';
import { photoPicker } from '@/platform/native/photoPicker';
import {
  confirm,
  openDialer,
  openSettings,
  setColorScheme,
  shareFile,
  shareText,
} from '@/platform/native/system';
import { tokenStore } from '@/platform/native/tokenStore';
import type { Adapters } from '@/platform/types';

export function createNativeAdapters(): Adapters {
  return {
    apiUrl: getApiUrl(),
    WebViewHost: NativeWebViewHost,
    PhotoViewer: NativePhotoViewer,
    DatePicker: NativeDatePicker,
    tokenStore,
    fileStore,
    photoPicker,
    location,
    uploadFile,
    openDialer,
    openSettings,
    shareText,
    shareFile,
    setColorScheme,
    confirm,
  };
}
