import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/i18n/format';
import { TypeBadge } from '@/places/components/TypeBadge';
import type { PlaceType } from '@/places/types';
import type { PlaceFields } from '@/places/writes';
import { ViewChart } from '@/statistics/components/ViewChart';
import type { PlaceStatistics } from '@/statistics/hooks/usePlaceStatistics';
import { EntryStatus } from '@/sync/components/EntryStatus';
import type { QueueEntry } from '@/sync/entries';
import {
  Card,
  Icon,
  layoutStyles,
  RatingSummary,
  sizes,
  spacing,
  StatRow,
  Text,
  Touchable,
} from '@/ui';

interface PlaceLinkProps {
  placeId: string;
  name: string;
  type: PlaceType;
  children: ReactNode;
}

function PlaceLink({ placeId, name, type, children }: PlaceLinkProps) {
  return (
    <Touchable onPress={() => router.push(`/places/${placeId}`)} style={styles.link}>
      <TypeBadge type={type} />
      <View style={layoutStyles.fill}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="detail" color="textSecondary">
          {children}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </Touchable>
  );
}

export function StatisticsCard({ statistics }: { statistics: PlaceStatistics }) {
  const { t } = useTranslation('statistics');
  const { placeId, name, type, countryName, averageRating, reviewCount } = statistics;
  const counts = [
    { label: t('views7Days'), count: statistics.views7Days },
    { label: t('views30Days'), count: statistics.views30Days },
    { label: t('favourites'), count: statistics.favouriteCount },
    { label: t('reviews'), count: reviewCount },
  ];
  return (
    <Card aria-label={name}>
      <PlaceLink placeId={placeId} name={name} type={type}>
        {countryName} · <RatingSummary average={averageRating} reviewCount={reviewCount} />
      </PlaceLink>
      <ViewChart dailyViews={statistics.dailyViews} />
      <StatRow stats={counts.map(({ label, count }) => ({ label, value: formatCount(count) }))} />
    </Card>
  );
}

export function UnsentPlaceCard({ entry }: { entry: QueueEntry<{ fields: PlaceFields }> }) {
  const { t } = useTranslation('statistics');
  const { name, type } = entry.payload.fields;
  return (
    <Card aria-label={name}>
      <PlaceLink placeId={entry.id} name={name} type={type}>
        {t('unsent')}
      </PlaceLink>
      <EntryStatus entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
