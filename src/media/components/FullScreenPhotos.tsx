import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { subscribe } from 'valtio';

import { useIsOnline } from '@/api/connectivity';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { MediaMenu } from '@/media/components/MediaMenu';
import { useFileUris } from '@/media/hooks/useFileUri';
import { getPhotoUrl, getThumbnailPath, getThumbnailUrl } from '@/media/thumbnails';
import type { MediaWithPhoto } from '@/media/types';
import { PhotoViewer } from '@/platform/components';
import { createThemedStyles, IconButton, layoutStyles, spacing, Text } from '@/ui';
import { toastState } from '@/ui/overlays/toast';

interface FullScreenPhotosProps {
  photos: MediaWithPhoto[];
  initialIndex: number;
  placeName: string;
  onClose: () => void;
}

/** Mounted while open. Memoized, since on Android each render of the viewer resets its zoom. */
export const FullScreenPhotos = memo(function FullScreenPhotos({
  photos,
  initialIndex,
  placeName,
  onClose,
}: FullScreenPhotosProps) {
  const { t } = useTranslation(['media', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const storedUris = useFileUris(photos.map(({ storageKey }) => getThumbnailPath(storageKey)));
  const sources = photos.map(({ storageKey }, index) => ({
    uri: isOnline ? getPhotoUrl(storageKey) : (storedUris[index] ?? getThumbnailUrl(storageKey)),
  }));

  // The viewer is a modal, which would cover both Sign-in and the result of a menu action.
  const isFocused = useIsFocused();
  useEffect(() => subscribe(toastState, () => toastState.toast && onClose()), [onClose]);

  const renderHeader = (index: number) => (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <IconButton
        icon="close"
        color="onMarker"
        label={t('common:actions.close')}
        onPress={onClose}
      />
      <Text variant="label" color="onMarker" align="center" isTabular style={layoutStyles.fill}>
        {t('photos.position', { position: index + 1, total: photos.length })}
      </Text>
      <MediaMenu media={photos[index]} placeName={placeName} color="onMarker" />
    </View>
  );

  function renderFooter(index: number) {
    const { caption, author, createdAt } = photos[index];
    return (
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        {caption ? <Text color="onMarker">{caption}</Text> : null}
        <Text variant="caption" color="onMarker">
          {joinDetails([author.displayName, author.boatName, formatRelativeTime(createdAt)])}
        </Text>
      </View>
    );
  }

  return (
    <PhotoViewer
      isVisible={isFocused}
      photos={sources}
      initialIndex={initialIndex}
      onClose={onClose}
      renderHeader={renderHeader}
      renderFooter={renderFooter}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.scrim,
  },
  footer: { gap: spacing.xs, padding: spacing.lg, backgroundColor: colors.scrim },
}));
