import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { formatRelativeTime } from '@/i18n/dates';
import { useCurrentTime } from '@/platform/useCurrentTime';
import { refreshArea } from '@/saved-areas/actions';
import { type SavedArea, useDownloadProgress } from '@/saved-areas/store';
import { Banner, layoutStyles, ProgressBar, spacing, Tag, Text } from '@/ui';

/** The progress, failure or age of an area's download. */
export function AreaStatus({ area }: { area: SavedArea }) {
  const { t } = useTranslation(['savedAreas', 'common']);
  const progress = useDownloadProgress(area.id);
  const isOnline = useIsOnline();

  if (progress !== undefined) {
    return (
      <View style={styles.status}>
        <ProgressBar progress={progress} label={t('status.progressLabel')} />
        <Text variant="caption" color="textSecondary" isTabular>
          {t('status.downloading', { percent: Math.floor(progress * 100) })}
        </Text>
      </View>
    );
  }
  const isWaiting = area.requestedAt !== null && !area.failure;
  return (
    <View style={styles.status}>
      <View style={layoutStyles.wrap}>
        <AgeTags updatedAt={area.updatedAt} />
        {isWaiting && (
          <Tag icon="clock-outline" label={t(isOnline ? 'status.queued' : 'status.offline')} />
        )}
      </View>
      {area.failure && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t(`failures.${area.failure}`)}
          action={{ label: t('common:actions.retry'), onPress: () => refreshArea(area) }}
        />
      )}
    </View>
  );
}

function AgeTags({ updatedAt }: Pick<SavedArea, 'updatedAt'>) {
  const { t } = useTranslation('savedAreas');
  const currentTime = useCurrentTime();
  if (updatedAt === null) {
    return <Tag tone="caution" icon="progress-download" label={t('status.incomplete')} />;
  }
  const isStale = currentTime - updatedAt > millisecondsInDay;
  return (
    <>
      <Tag
        tone={isStale ? 'neutral' : 'success'}
        icon="check"
        label={t('status.updated', { age: formatRelativeTime(updatedAt) })}
      />
      {isStale && <Tag tone="caution" icon="weather-windy" label={t('status.oldForecasts')} />}
    </>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.sm } });
