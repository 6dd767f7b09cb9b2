import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAuthorizationHeaders } from '@/api/session';
import { getPhotoUrl } from '@/media/thumbnails';
import { Button, createThemedStyles, radii } from '@/ui';

/** The whole photo, uncropped. A hidden one needs the moderator's token and is never cached. */
export function ReportedPhoto({ storageKey }: { storageKey: string }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({ uri: getPhotoUrl(storageKey), headers: getAuthorizationHeaders() }),
    [storageKey],
  );
  return (
    <View style={styles.frame}>
      {hasFailed ? (
        <Button
          variant="plain"
          size="small"
          icon="refresh"
          label={t('queue.reloadPhoto')}
          onPress={() => setHasFailed(false)}
        />
      ) : (
        <Image
          source={source}
          accessibilityLabel={t('queue.photo')}
          cachePolicy="none"
          contentFit="contain"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
}));
