import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { openAsMember } from '@/auth/guard';
import { ChartThumbnail } from '@/chart';
import { PhotoCarousel } from '@/media/components/PhotoCarousel';
import { PhotoThumbnail } from '@/media/components/PhotoThumbnail';
import type { MediaList } from '@/media/hooks/useMediaList';
import { useHeaderSize } from '@/place-detail/layout';
import type { PlaceSummary } from '@/places/types';
import {
  createThemedStyles,
  type IconName,
  radii,
  sizes,
  spacing,
  Tag,
  Touchable,
  useIsCompactWidth,
} from '@/ui';

interface TagButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

function TagButton({ icon, label, accessibilityLabel = label, onPress, style }: TagButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.button, style]}>
      <View style={styles.tag}>
        <Tag icon={icon} label={label} />
      </View>
    </Touchable>
  );
}

/** The place's photos, or its chart while it has none. */
export function HeaderPicture({ place, photos }: { place: PlaceSummary; photos: MediaList }) {
  const { t } = useTranslation(['placeDetail', 'media']);
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  const size = useHeaderSize();
  const chart = <ChartThumbnail position={place} pinType={place.type} {...size} />;
  const isFirstPhotoInvited =
    photos.status === 'data' && photos.items.length + photos.unsentEntries.length === 0;

  return (
    <View style={size}>
      {photos.items.length > 0 ? (
        <PhotoCarousel list={photos} placeName={place.name} fallback={chart} {...size} />
      ) : photos.status !== 'data' && place.coverPhotoKey ? (
        <PhotoThumbnail storageKey={place.coverPhotoKey} fallback={chart} style={size} />
      ) : (
        chart
      )}
      <TagButton
        icon="map-outline"
        label={t('map')}
        accessibilityLabel={t('showOnMap')}
        onPress={() => router.dismissTo(`/?placeId=${place.id}`)}
        style={styles.start}
      />
      {isFirstPhotoInvited && (
        <TagButton
          icon="camera-plus-outline"
          label={t(isCompactWidth ? 'actions.photoLabel' : 'media:photos.addFirst')}
          onPress={() => openAsMember(`/places/${place.id}/add-photo`)}
          style={styles.end}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    bottom: 0,
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    paddingBottom: spacing.md,
  },
  tag: { borderRadius: radii.tag, boxShadow: shadows.raised },
  start: { left: spacing.lg },
  end: { right: spacing.lg, maxWidth: '60%' },
}));
