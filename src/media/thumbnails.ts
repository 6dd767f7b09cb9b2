import { backgroundApi, unwrapResponse } from '@/api/client';
import { getServerUrl } from '@/api/serverUrl';
import { getAdapters } from '@/platform/adapters';

const THUMBNAIL_DIRECTORY = 'thumbnails';

export function getPhotoUrl(storageKey: string): string {
  return getServerUrl(`/media/${storageKey}`);
}

export function getThumbnailUrl(storageKey: string): string {
  return `${getPhotoUrl(storageKey)}/thumbnail`;
}

export function getThumbnailPath(storageKey: string): string {
  return `${THUMBNAIL_DIRECTORY}/${storageKey}.jpg`;
}

/** Stores a thumbnail for offline use unless it is stored already, and returns its byte count. */
export async function storeThumbnail(storageKey: string, signal?: AbortSignal): Promise<number> {
  const { fileStore } = getAdapters();
  const path = getThumbnailPath(storageKey);
  const storedByteCount = await fileStore.getSize(path);
  if (storedByteCount !== null) return storedByteCount;

  const content = await unwrapResponse(
    backgroundApi.GET('/media/{reference}/thumbnail', {
      params: { path: { reference: storageKey } },
      parseAs: 'arrayBuffer',
      signal,
    }),
  );
  await fileStore.write(path, new Uint8Array(content));
  return content.byteLength;
}

export async function removeThumbnailsExcept(storageKeys: Iterable<string>): Promise<void> {
  const { fileStore } = getAdapters();
  const keptPaths = new Set(Array.from(storageKeys, getThumbnailPath));
  const files = await fileStore.list(THUMBNAIL_DIRECTORY);
  await Promise.all(
    files.filter(({ path }) => !keptPaths.has(path)).map(({ path }) => fileStore.remove(path)),
  );
}
