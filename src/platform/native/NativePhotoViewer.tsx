import type { ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';

import type { PhotoViewerProps } from '@/platform/types';

export function NativePhotoViewer(props: PhotoViewerProps): ReactElement {
  const { photos, initialIndex, isVisible, onClose, renderHeader, renderFooter } = props;
  return (
    <ImageViewing
      images={photos}
      imageIndex={initialIndex}
      visible={isVisible}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => renderHeader(imageIndex)}
      FooterComponent={({ imageIndex }) => renderFooter?.(imageIndex)}
    />
  );
}
