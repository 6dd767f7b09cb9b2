import { randomUUID } from 'expo-crypto';

import { getAdapters } from '@/platform/adapters';
import type { PhotoSource, PickedPhoto } from '@/platform/types';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_PHOTO_EDGE_PX = 2048;
const ACCEPTED_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];
const UPLOAD_DIRECTORY = 'uploads';

export type PickFailure = `${PhotoSource}Denied` | 'tooLarge' | 'unsupportedFormat' | 'unreadable';

export type PickOutcome =
  | { status: 'stored'; photoPath: string }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: PickFailure };

async function storePhoto(photo: PickedPhoto): Promise<PickOutcome> {
  if (photo.sizeBytes > MAX_PHOTO_BYTES) return { status: 'failed', failure: 'tooLarge' };
  // Some Android providers report no type. The decoder then decides.
  if (photo.mimeType && !ACCEPTED_MIME_TYPES.includes(photo.mimeType)) {
    return { status: 'failed', failure: 'unsupportedFormat' };
  }
  const { photoPicker, fileStore } = getAdapters();
  const jpeg = await photoPicker.downscaleToJpeg(photo, MAX_PHOTO_EDGE_PX);
  // The system can empty its cache, and an app update moves the documents directory, so the photo
  // is copied and known only by a relative path.
  const photoPath = `${UPLOAD_DIRECTORY}/${randomUUID()}.jpg`;
  await fileStore.importFile(jpeg.uri, photoPath);
  return { status: 'stored', photoPath };
}

/** Lets the user pick a photo, and stores it as a downscaled JPEG. The caller removes the file. */
export async function pickPhoto(source: PhotoSource): Promise<PickOutcome> {
  try {
    const result = await getAdapters().photoPicker.pick(source);
    if (result.status === 'denied') return { status: 'failed', failure: `${source}Denied` };
    return result.status === 'picked' ? await storePhoto(result.photo) : result;
  } catch {
    return { status: 'failed', failure: 'unreadable' };
  }
}

/** Stores the photo that was picked while Android had destroyed the app's activity, if any. */
export async function recoverPendingPhoto(): Promise<PickOutcome> {
  try {
    const photo = await getAdapters().photoPicker.getPendingPhoto();
    return photo ? await storePhoto(photo) : { status: 'cancelled' };
  } catch {
    return { status: 'failed', failure: 'unreadable' };
  }
}
