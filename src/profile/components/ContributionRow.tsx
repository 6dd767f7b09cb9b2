import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { PhotoThumbnail } from '@/media/components/PhotoThumbnail';
import type { Contribution } from '@/profile/queries';
import { CONTENT_KIND_ICONS, getParentHref } from '@/reports/contentKinds';
import { IconDisc, ListRow, radii, spacing, Stars, Text, toneColors } from '@/ui';

const LEADING_SIZE = 44;

export function ContributionRow({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation('profile');
  const { kind, parentType, parentId, parentName, excerpt, stars, storageKey } = contribution;
  const { foreground, background } = toneColors[kind === 'warning' ? 'danger' : 'accent'];
  const labelKey = kind === 'post' && parentType === 'thread' ? 'reply' : kind;
  const icon = (
    <IconDisc
      icon={CONTENT_KIND_ICONS[kind]}
      size={LEADING_SIZE}
      color={foreground}
      backgroundColor={background}
    />
  );
  return (
    <ListRow
      title={parentName}
      subtitle={joinDetails([
        t(`contributions.labels.${labelKey}`),
        formatRelativeTime(contribution.createdAt),
      ])}
      leading={
        <View style={styles.leading}>
          {kind === 'photo' && storageKey ? (
            <PhotoThumbnail storageKey={storageKey} style={styles.thumbnail} />
          ) : (
            icon
          )}
        </View>
      }
      onPress={() => router.push(getParentHref(parentType, parentId))}
    >
      {stars !== null && <Stars value={stars} />}
      {excerpt ? (
        <Text variant="detail" numberOfLines={2} style={styles.excerpt}>
          {excerpt.replace(/\s+/g, ' ')}
        </Text>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  leading: { alignSelf: 'flex-start' },
  thumbnail: { width: LEADING_SIZE, height: LEADING_SIZE, borderRadius: radii.card },
  excerpt: { marginTop: spacing.xs },
});
