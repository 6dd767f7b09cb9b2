import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { getQueryView } from '@/api/queryView';
import { formatDeviceTime } from '@/i18n/dates';
import { useCurrentTime } from '@/platform/useCurrentTime';
import {
  Button,
  Card,
  ErrorState,
  OfflineState,
  radii,
  Skeleton,
  SkeletonGroup,
  spacing,
  Tag,
  Text,
} from '@/ui';
import { ForecastContent } from '@/weather/components/ForecastContent';
import { FORECAST_STALE_TIME_MS, getForecastQueryOptions } from '@/weather/queries';

function FetchTime({
  fetchedAt,
  now,
  isStale,
}: {
  fetchedAt: number;
  now: number;
  isStale: boolean;
}) {
  const { t } = useTranslation('weather');
  const day = isSameDay(fetchedAt, now) ? '' : format(fetchedAt, 'd MMM ');
  const time = day + formatDeviceTime(fetchedAt);
  return isStale ? (
    <Tag tone="caution" icon="clock-outline" label={t('panel.stale', { time })} />
  ) : (
    <Text variant="caption" color="textSecondary" isTabular>
      {t('panel.fetched', { time })}
    </Text>
  );
}

export function WeatherPanel({ placeId }: { placeId: string }) {
  const { t } = useTranslation('weather');
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const query = useQuery(getForecastQueryOptions(placeId));
  const view = getQueryView(query);
  const refetch = () => void query.refetch();
  const hasData = view.status === 'data';
  const isStale = hasData && now - view.fetchedAt >= FORECAST_STALE_TIME_MS;

  return (
    <Card
      title={t('panel.title')}
      aria-label={t('panel.title')}
      trailing={hasData && <FetchTime fetchedAt={view.fetchedAt} now={now} isStale={isStale} />}
    >
      {view.status === 'loading' && (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton height={52} radius={radii.tag} />
          <Skeleton height={190} radius={radii.tag} />
          <Skeleton width="60%" height={13} />
        </SkeletonGroup>
      )}
      {view.status === 'offline' && (
        <OfflineState
          title={t('panel.offlineTitle')}
          message={t('panel.offlineMessage')}
          onRetry={refetch}
          isCompact
        />
      )}
      {view.status === 'error' && (
        <ErrorState title={t('panel.errorTitle')} onRetry={refetch} isCompact />
      )}
      {hasData && <ForecastContent forecast={view.data} now={now} />}
      {isStale && isOnline && (
        <Button
          label={t('panel.refresh')}
          icon="refresh"
          variant="tint"
          size="small"
          isLoading={query.isFetching}
          onPress={refetch}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
