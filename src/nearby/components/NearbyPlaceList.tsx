import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import type { Position } from '@/geo';
import { NearbySummary } from '@/nearby/components/NearbySummary';
import type { Nearby } from '@/nearby/hooks/useNearby';
import { useOrderedPlaces } from '@/nearby/hooks/useOrderedPlaces';
import { NEARBY_ORDERS, setNearbyOrder, useNearbyOrder } from '@/nearby/store';
import { PlaceRow } from '@/places/components/PlaceRow';
import { countActiveFilters } from '@/places/filters/filters';
import { resetFilters, useFilters } from '@/places/filters/store';
import { syncPlaceIndex } from '@/places/index/actions';
import {
  ContentState,
  EmptyState,
  layoutStyles,
  SegmentedControl,
  Separator,
  SkeletonRows,
  spacing,
} from '@/ui';
import { TonightTag } from '@/weather/components/TonightTag';

/** A list with fewer rows ends with an invitation to add a place. */
const SPARSE_ROW_COUNT = 5;

interface NearbyPlaceListProps {
  nearby: Nearby;
  onAddPlace(position: Position): void;
}

function RowSeparator() {
  return <Separator style={styles.separator} />;
}

export function NearbyPlaceList({ nearby, onAddPlace }: NearbyPlaceListProps) {
  const { t } = useTranslation('nearby');
  const order = useNearbyOrder();
  const places = useOrderedPlaces(nearby, order);
  const isFiltered = countActiveFilters(useFilters()) > 0;
  const { origin, status, isBeyondRadius } = nearby;
  const isSparse = status === 'stored' && (isBeyondRadius || places.length < SPARSE_ROW_COUNT);

  const sparseState = isFiltered ? (
    <EmptyState
      isCompact
      icon="filter-variant-remove"
      title={t(places.length === 0 ? 'noMatchTitle' : 'fewMatchesTitle')}
      action={{ label: t('resetFilters'), onPress: resetFilters }}
    />
  ) : (
    <EmptyState
      isCompact
      icon="anchor"
      title={t('inviteTitle')}
      message={t('inviteMessage')}
      action={{
        label: t('inviteAction'),
        icon: 'plus',
        onPress: () => onAddPlace(origin.position),
      }}
    />
  );

  if (places.length === 0) {
    return (
      <ScrollView>
        <ContentState
          isCompact
          status={status === 'stored' ? 'empty' : status}
          skeleton={<SkeletonRows count={4} />}
          empty={sparseState}
          offlineMessage={t('offline')}
          onRetry={syncPlaceIndex}
        />
      </ScrollView>
    );
  }
  return (
    <View style={layoutStyles.fill}>
      <View style={styles.orderControl}>
        <SegmentedControl
          label={t('order.label')}
          options={NEARBY_ORDERS.map((value) => ({ value, label: t(`order.${value}`) }))}
          value={order}
          onChange={setNearbyOrder}
        />
      </View>
      <FlatList
        key={order}
        testID="nearby-list"
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item: place }) => (
          <PlaceRow
            place={place}
            origin={origin.position}
            tags={<TonightTag place={place} variant="row" />}
            onPress={() => router.push(`/places/${place.id}`)}
          />
        )}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <>
            <NearbySummary nearby={nearby} order={order} isFiltered={isFiltered} />
            <RowSeparator />
          </>
        }
        ListFooterComponent={
          isSparse ? (
            <>
              <RowSeparator />
              <View style={styles.state}>{sparseState}</View>
            </>
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  orderControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  separator: { marginHorizontal: spacing.lg },
  state: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
