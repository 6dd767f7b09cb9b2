import { createContext, type ReactElement, use } from 'react';
import ImageViewing from 'react-native-image-viewing';

import type { PhotoViewerProps } from '@/platform/types';

// The library takes its bars as component types. A type created during render would remount the
// header on each render, and close the menu or the report form inside it.
const ViewerPropsContext = createContext<PhotoViewerProps | null>(null);

function ViewerHeader({ imageIndex }: { imageIndex: number }) {
  return use(ViewerPropsContext)?.renderHeader(imageIndex);
}

function ViewerFooter({ imageIndex }: { imageIndex: number }) {
  return use(ViewerPropsContext)?.renderFooter?.(imageIndex);
}

export function NativePhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <ViewerPropsContext value={props}>
      <ImageViewing
        images={props.photos}
        imageIndex={props.initialIndex}
        visible={props.isVisible}
        onRequestClose={props.onClose}
        HeaderComponent={ViewerHeader}
        FooterComponent={ViewerFooter}
      />
    </ViewerPropsContext>
  );
}
