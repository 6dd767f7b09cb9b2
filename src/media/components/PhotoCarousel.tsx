import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/media/components/PhotoThumbnail';
import type { MediaList } from '@/media/hooks/useMediaList';
import { usePhotoViewer } from '@/media/hooks/usePhotoViewer';
import { hasPhoto } from '@/media/types';
import { spacing, Tag, Touchable } from '@/ui';

interface PhotoCarouselProps {
  list: MediaList;
  placeName: string;
  width: number;
  height: number;
  /** Replaces a photo that cannot be loaded. */
  fallback: ReactNode;
}

export function PhotoCarousel({ list, placeName, width, height, fallback }: PhotoCarouselProps) {
  const { t } = useTranslation('media');
  const photos = list.items.filter(hasPhoto);
  const { openViewer, viewer } = usePhotoViewer(photos, placeName);
  const [scrollIndex, setScrollIndex] = useState(0);
  const position = Math.max(1, Math.min(scrollIndex + 1, photos.length));
  const total = list.hasNextPage ? `${photos.length}+` : photos.length;

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        // Only the neighbouring photos load, to spare a slow link.
        initialNumToRender={1}
        windowSize={3}
        data={photos}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onScroll={({ nativeEvent }) =>
          setScrollIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        onEndReached={list.loadMore}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('photos.open', { position: index + 1, total })}
            accessibilityHint={item.caption}
            onPress={() => openViewer(index)}
          >
            <PhotoThumbnail
              storageKey={item.storageKey}
              fallback={fallback}
              style={{ width, height }}
            />
          </Touchable>
        )}
      />
      <View aria-hidden style={styles.position}>
        <Tag icon="image-multiple-outline" label={t('photos.position', { position, total })} />
      </View>
      {viewer}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: spacing.lg, bottom: spacing.md, pointerEvents: 'none' },
});
