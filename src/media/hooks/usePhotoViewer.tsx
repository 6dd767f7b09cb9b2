import { useCallback, useState } from 'react';

import { FullScreenPhotos } from '@/media/components/FullScreenPhotos';
import type { MediaWithPhoto } from '@/media/types';

/** Render `viewer`. It keeps the photos it opened with, and closes when one of them is removed. */
export function usePhotoViewer(photos: MediaWithPhoto[], placeName: string) {
  const [opened, setOpened] = useState<{ photos: MediaWithPhoto[]; initialIndex: number }>();
  const closeViewer = useCallback(() => setOpened(undefined), []);
  const isAnyRemoved = opened?.photos.some(({ id }) => !photos.some((photo) => photo.id === id));
  if (isAnyRemoved) closeViewer();
  return {
    openViewer: (initialIndex: number) => setOpened({ photos, initialIndex }),
    viewer: opened && <FullScreenPhotos {...opened} placeName={placeName} onClose={closeViewer} />,
  };
}
