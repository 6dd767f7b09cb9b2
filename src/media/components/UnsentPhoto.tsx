import { Image, type ImageProps } from 'expo-image';

import { useFileUri } from '@/media/hooks/useFileUri';

/** A photo that exists only in the file store. */
export function UnsentPhoto({ photoPath, ...imageProps }: ImageProps & { photoPath: string }) {
  return <Image accessibilityLabel="" {...imageProps} source={useFileUri(photoPath)} />;
}
