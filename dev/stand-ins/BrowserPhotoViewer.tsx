import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhotoViewerProps } from '@/platform/types';

function PhotoPager(props: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(props.initialIndex);
  return (
    <View style={styles.pager}>
      <FlatList
        tabIndex={0}
        horizontal
        pagingEnabled
        data={props.photos}
        initialScrollIndex={props.initialIndex}
        getItemLayout={(_, itemIndex) => ({
          length: width,
          offset: width * itemIndex,
          index: itemIndex,
        })}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item }) => (
          <Image
            source={item}
            accessibilityLabel=""
            contentFit="contain"
            style={{ width, height }}
          />
        )}
      />
      <View style={styles.header}>{props.renderHeader(index)}</View>
      <View style={styles.footer}>{props.renderFooter?.(index)}</View>
    </View>
  );
}

export function BrowserPhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <Modal aria-label="Photos" visible={props.isVisible} onRequestClose={props.onClose}>
      <PhotoPager {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, backgroundColor: 'black' },
  header: { position: 'absolute', top: 0, width: '100%' },
  footer: { position: 'absolute', bottom: 0, width: '100%' },
});
