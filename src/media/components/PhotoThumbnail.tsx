import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useFileUri } from '@/media/hooks/useFileUri';
import { getThumbnailPath, getThumbnailUrl } from '@/media/thumbnails';
import { createThemedStyles, Icon } from '@/ui';

const FADE_DURATION_MS = 150;

interface PhotoThumbnailProps {
  storageKey: string;
  style?: StyleProp<ViewStyle>;
  /** Shown when the photo cannot be loaded. Defaults to an icon. */
  fallback?: ReactNode;
}

/** A photo at thumbnail resolution, from its stored file when there is one. */
export function PhotoThumbnail({ storageKey, style, fallback }: PhotoThumbnailProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const storedUri = useFileUri(getThumbnailPath(storageKey));
  const uri = storedUri === null ? getThumbnailUrl(storageKey) : storedUri;
  // A change of connectivity starts a new attempt.
  const attemptKey = `${uri}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  if (attemptKey === failedAttemptKey) {
    return (
      <View style={[styles.frame, style]}>
        {fallback ?? (
          <View role="img" aria-label={t('photos.unavailable')} style={styles.unavailable}>
            <Icon name="image-off-outline" size={28} color="textSecondary" />
          </View>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        testID="photo-thumbnail"
        source={uri}
        recyclingKey={storageKey}
        accessibilityLabel=""
        transition={FADE_DURATION_MS}
        onError={() => setFailedAttemptKey(attemptKey)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.fill },
  unavailable: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
