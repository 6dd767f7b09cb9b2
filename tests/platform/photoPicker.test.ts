import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '@/platform/native/photoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const IMAGE = { uri: 'file:///cache/a.heic', width: 4000, height: 3000 };
const PICKER_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ ...IMAGE, fileSize: 1234, mimeType: 'image/heic' }],
};
const PICKED_PHOTO = { ...IMAGE, sizeBytes: 1234, mimeType: 'image/heic' };

function mockDecodedImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/a.jpg' }));
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync };
}

test('a denied permission does not open the camera', async () => {
  expect(await photoPicker.pick('camera')).toEqual({ status: 'denied', canAskAgain: false });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a picked photo has its size and type', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);

  expect(await photoPicker.pick('gallery')).toEqual({ status: 'picked', photo: PICKED_PHOTO });
});

test('closing the picker is a cancellation', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pick('gallery')).toEqual({ status: 'cancelled' });
});

test.each([
  ['a photo', PICKER_RESULT, PICKED_PHOTO],
  ['an error', { code: 'E_FAILED', message: 'failed' }, null],
  ['nothing', null, null],
])('Android kept %s while the activity was destroyed', async (_, pendingResult, expected) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(pendingResult);

  expect(await photoPicker.getPendingPhoto()).toEqual(expected);
});

test('a photo that decodes as portrait is limited by its height', async () => {
  const { resize } = mockDecodedImage(3000, 4000);

  await photoPicker.downscaleToJpeg(IMAGE, 2048);

  expect(resize).toHaveBeenCalledWith({ height: 2048 });
});

test('a small HEIC is re-encoded as JPEG and not enlarged', async () => {
  const { resize, saveAsync } = mockDecodedImage(800, 600);

  await photoPicker.downscaleToJpeg(IMAGE, 2048);

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});
