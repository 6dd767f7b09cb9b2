import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { getContentStatus } from '@/api/queryView';
import { MemberGate } from '@/auth/components/MemberGate';
import { createPlaceWrite } from '@/places/writes';
import { StatisticsCard, UnsentPlaceCard } from '@/statistics/components/cards';
import { usePlaceStatistics } from '@/statistics/hooks/usePlaceStatistics';
import { useQueuedWrites } from '@/sync/hooks/useQueue';
import {
  ContentState,
  EmptyState,
  LiveTag,
  PagedList,
  SkeletonCards,
  spacing,
  StackScreen,
  StoredDataNotice,
  Text,
} from '@/ui';

export function MyPlacesScreen() {
  const { t } = useTranslation('statistics');
  return (
    <MemberGate title={t('title')}>
      <MyPlaces />
    </MemberGate>
  );
}

function MyPlaces() {
  const { t } = useTranslation('statistics');
  const { query, isLive } = usePlaceStatistics();
  const unsentEntries = useQueuedWrites(createPlaceWrite);
  const isOnline = useIsOnline();
  const items = query.data?.items ?? [];
  const hasItems = items.length > 0;

  return (
    <StackScreen
      title={t('title')}
      fallbackHref="/profile"
      isScrollable={false}
      trailing={isLive && hasItems && <LiveTag />}
    >
      <PagedList
        data={items}
        gap={spacing.md}
        keyExtractor={({ placeId }) => placeId}
        renderItem={({ item }) => <StatisticsCard statistics={item} />}
        onRefresh={async () => isOnline && query.refetch()}
        ListHeaderComponent={
          <>
            {!isOnline && hasItems && (
              <View style={styles.headerItem}>
                <StoredDataNotice updatedAt={query.dataUpdatedAt} />
              </View>
            )}
            {unsentEntries.map((entry) => (
              <View key={entry.id} style={styles.headerItem}>
                <UnsentPlaceCard entry={entry} />
              </View>
            ))}
          </>
        }
        ListEmptyComponent={
          <ContentState
            status={getContentStatus(query, true)}
            skeleton={<SkeletonCards />}
            onRetry={query.refetch}
            empty={unsentEntries.length === 0 && <NoPlacesState />}
          />
        }
        ListFooterComponent={
          hasItems ? (
            <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
              {t('footer')}
            </Text>
          ) : null
        }
      />
    </StackScreen>
  );
}

function NoPlacesState() {
  const { t } = useTranslation('statistics');
  return (
    <EmptyState
      icon="map-marker-plus-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}

const styles = StyleSheet.create({
  headerItem: { marginBottom: spacing.md },
  footer: { padding: spacing.lg },
});
