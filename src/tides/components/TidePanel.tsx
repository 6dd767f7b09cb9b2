import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { getQueryView } from '@/api/queryView';
import type { Schemas } from '@/api/types';
import { formatDistance } from '@/geo';
import { formatRelativeTime } from '@/i18n/dates';
import { PanelPlaceholder } from '@/places/components/PanelPlaceholder';
import { useCurrentTime } from '@/platform/useCurrentTime';
import { TideCurve } from '@/tides/components/TideCurve';
import { TideTable } from '@/tides/components/TideTable';
import { getTidesQueryOptions, TIDES_STALE_TIME_MS } from '@/tides/queries';
import { formatHeight, interpolateHeight, selectExtremes } from '@/tides/tideLevel';
import { Card, EmptyState, Icon, spacing, Tag, Text } from '@/ui';

interface TideContentProps {
  tides: Schemas['Tides'];
  now: number;
}

function CurrentLevel({ tides, now }: TideContentProps) {
  const { t } = useTranslation('tides');
  const { previous, upcoming } = selectExtremes(tides, now);
  if (!previous || upcoming.length === 0) return null;
  const isRising = upcoming[0].type === 'high';
  const height = formatHeight(interpolateHeight([previous, ...upcoming], now));
  return (
    <View style={styles.level}>
      <Icon
        name={isRising ? 'arrow-top-right' : 'arrow-bottom-right'}
        size={16}
        color="textSecondary"
      />
      <Text variant="detail" color="textSecondary" isTabular>
        {t(isRising ? 'rising' : 'falling', { height })}
      </Text>
    </View>
  );
}

function TideContent({ tides, now }: TideContentProps) {
  const { t } = useTranslation('tides');
  const { station } = tides;
  const { previous, upcoming } = selectExtremes(tides, now);
  if (!station || upcoming.length === 0) {
    const state = station ? 'expired' : 'noData';
    return (
      <EmptyState
        icon="waves"
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
        isCompact
      />
    );
  }
  return (
    <>
      {previous && <TideCurve extremes={[previous, ...upcoming]} now={now} />}
      <TideTable extremes={upcoming} />
      <View style={styles.notes}>
        <Text variant="caption">
          {t('station', { name: station.name, distance: formatDistance(station.distanceM) })}
          {station.referenceName && ` ${t('subordinate', { name: station.referenceName })}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('notes', { datum: t(`datums.${station.datum}`), source: station.source })}
        </Text>
      </View>
    </>
  );
}

export function TidePanel({ placeId }: { placeId: string }) {
  const { t } = useTranslation('tides');
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const query = useQuery(getTidesQueryOptions(placeId));
  const view = getQueryView(query);
  const refetch = () => void query.refetch();
  const hasData = view.status === 'data';

  return (
    <Card
      title={t('title')}
      aria-label={t('title')}
      trailing={hasData && <CurrentLevel tides={view.data} now={now} />}
    >
      {!hasData && (
        <PanelPlaceholder
          status={view.status}
          skeletonHeights={[104, 60]}
          offline={{ title: t('offline.title'), message: t('offline.message') }}
          errorTitle={t('errorTitle')}
          onRetry={refetch}
        />
      )}
      {hasData && <TideContent tides={view.data} now={now} />}
      {hasData &&
        view.data.station &&
        (!isOnline || now - view.fetchedAt >= TIDES_STALE_TIME_MS) && (
          <Tag
            icon="clock-outline"
            label={t('fetched', { age: formatRelativeTime(view.fetchedAt, now) })}
          />
        )}
    </Card>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  notes: { gap: spacing.xs },
});
