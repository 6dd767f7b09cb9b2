import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/i18n/format';
import { UnsentPhoto } from '@/media/components/UnsentPhoto';
import type { MediaList } from '@/media/hooks/useMediaList';
import { EntryStatus } from '@/sync/components/EntryStatus';
import { Card, radii, spacing, Text } from '@/ui';

/** The member's photos of a place that are uploading, waiting or failed. */
export function UnsentPhotosCard({ entries }: { entries: MediaList['unsentEntries'] }) {
  const { t } = useTranslation('media');
  if (entries.length === 0) return null;
  return (
    <Card aria-label={t('photos.uploads')}>
      {entries.map((entry) => (
        <View key={entry.id} style={styles.row}>
          <UnsentPhoto photoPath={entry.payload.photoPath ?? ''} style={styles.photo} />
          <View style={styles.status}>
            <Text variant="label" numberOfLines={2}>
              {joinDetails([t('photos.own'), entry.payload.caption])}
            </Text>
            <EntryStatus entry={entry} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 56, height: 56, borderRadius: radii.tag },
  status: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
