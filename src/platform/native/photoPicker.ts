import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '@/platform/types';

const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function toPickedPhoto(asset: ImagePicker.ImagePickerAsset): PickedPhoto {
  return {
    uri: asset.uri,
    width: asset.width,
    height: asset.height,
    sizeBytes: asset.fileSize ?? new File(asset.uri).size,
    mimeType: asset.mimeType ?? null,
  };
}

export const photoPicker: PhotoPicker = {
  async pick(source) {
    const [requestPermission, launchPicker] =
      source === 'camera'
        ? [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync]
        : [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync];
    const { granted, canAskAgain } = await requestPermission();
    if (!granted) return { status: 'denied', canAskAgain };

    const result = await launchPicker(PICKER_OPTIONS);
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', photo: toPickedPhoto(result.assets[0]) };
  },

  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result && result.assets ? toPickedPhoto(result.assets[0]) : null;
  },

  async downscaleToJpeg({ uri }, maxEdgePx) {
    // The picker can report dimensions before EXIF rotation, so measure the decoded image.
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxEdgePx) {
      const size = image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx };
      image = await context.resize(size).renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  },
};
