import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaMenu } from '@/media/components/MediaMenu';
import { PhotoThumbnail } from '@/media/components/PhotoThumbnail';
import { UnsentPhoto } from '@/media/components/UnsentPhoto';
import { usePhotoViewer } from '@/media/hooks/usePhotoViewer';
import { hasPhoto, type Media } from '@/media/types';
import type { MediaPayload } from '@/media/writes';
import { Byline } from '@/auth/components/Byline';
import { EntryStatus } from '@/sync/components/EntryStatus';
import type { QueueEntry } from '@/sync/entries';
import { radii, spacing, Text, Touchable } from '@/ui';

/** The author, text and optional photo of a note or warning. */
export function MediaBody({ media, placeName }: { media: Media; placeName: string }) {
  const { t } = useTranslation('media');
  const { openViewer, viewer } = usePhotoViewer([media].filter(hasPhoto), placeName);
  return (
    <View style={styles.body}>
      <Byline
        author={media.author}
        time={media.createdAt}
        menu={<MediaMenu media={media} placeName={placeName} />}
      />
      <Text selectable>{media.caption}</Text>
      {hasPhoto(media) && (
        <Touchable aria-label={t('photos.openAttached')} onPress={() => openViewer(0)}>
          <PhotoThumbnail storageKey={media.storageKey} style={styles.photo} />
        </Touchable>
      )}
      {viewer}
    </View>
  );
}

export function UnsentMediaBody({ entry }: { entry: QueueEntry<MediaPayload> }) {
  const { caption, photoPath } = entry.payload;
  return (
    <View style={styles.body}>
      <Byline time={entry.createdAt} />
      <Text selectable>{caption}</Text>
      {photoPath ? <UnsentPhoto photoPath={photoPath} style={styles.photo} /> : null}
      <EntryStatus entry={entry} hasActions />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm },
  photo: { aspectRatio: 16 / 9, borderRadius: radii.tag },
});
