import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { getQueryView } from '@/api/queryView';
import { formatDeviceTime } from '@/i18n/dates';
import { PanelPlaceholder } from '@/places/components/PanelPlaceholder';
import { useCurrentTime } from '@/platform/useCurrentTime';
import { Button, Card, Tag, Text } from '@/ui';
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
      {!hasData && (
        <PanelPlaceholder
          status={view.status}
          skeletonHeights={[52, 190]}
          offline={{ title: t('panel.offlineTitle'), message: t('panel.offlineMessage') }}
          errorTitle={t('panel.errorTitle')}
          onRetry={refetch}
        />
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
