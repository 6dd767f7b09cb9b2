import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDistance } from '@/geo';
import { formatCount } from '@/i18n/format';
import { NEARBY_RADIUS_METERS } from '@/nearby/findNearbyPlaces';
import { useForecastPlace } from '@/nearby/hooks/useForecastPlace';
import type { Nearby } from '@/nearby/hooks/useNearby';
import type { NearbyOrder } from '@/nearby/store';
import { spacing, Text } from '@/ui';
import { TonightSummary } from '@/weather/components/TonightSummary';

interface NearbySummaryProps {
  /** Must hold at least one place. */
  nearby: Nearby;
  order: NearbyOrder;
  isFiltered: boolean;
}

function NearbyWind({ places }: Pick<Nearby, 'places'>) {
  return <TonightSummary place={useForecastPlace(places)} />;
}

/** Says what the list is based on, and what it leaves out. */
export function NearbySummary({ nearby, order, isFiltered }: NearbySummaryProps) {
  const { t } = useTranslation('nearby');
  const { places, isBeyondRadius, status } = nearby;
  const radius = formatDistance(NEARBY_RADIUS_METERS);
  const count = places.length;

  function describeSelection(): string | null {
    if (isBeyondRadius) return t(isFiltered ? 'noMatchInRadius' : 'beyondRadius', { radius });
    if (order === 'popular') return t('popularSummary', { radius });
    if (order === 'tonight') return null;
    return t('nearestSummary', { count, countText: formatCount(count), radius });
  }

  const sentences = [
    describeSelection(),
    isFiltered && !isBeyondRadius && t('filtered'),
    status !== 'stored' && t('incomplete'),
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      {order === 'tonight' && !isBeyondRadius && <NearbyWind places={places} />}
      {sentences.length > 0 && (
        <Text variant="detail" color="textSecondary">
          {sentences.join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
