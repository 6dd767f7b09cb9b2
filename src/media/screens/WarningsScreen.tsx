import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { openAsMember } from '@/auth/guard';
import { UnderReviewNotices } from '@/media/components/UnderReviewNotices';
import { UnsentWarningCard, WarningCard } from '@/media/components/WarningCard';
import { useMediaList } from '@/media/hooks/useMediaList';
import { usePlace } from '@/places/hooks/usePlace';
import {
  BottomBar,
  Button,
  ContentState,
  EmptyState,
  PagedList,
  SkeletonCards,
  spacing,
  StackScreen,
  StoredDataNotice,
  Text,
} from '@/ui';

export function WarningsScreen() {
  const { t } = useTranslation('media');
  const params = useLocalSearchParams<{ placeId: string }>();
  const { place } = usePlace(params.placeId);
  const placeId = place?.id ?? params.placeId;
  const list = useMediaList(placeId, 'warning');
  const isOnline = useIsOnline();
  const hasOtherContent = list.unsentEntries.length + list.categoriesUnderReview.length > 0;
  const loadedStatus = hasOtherContent ? 'content' : 'empty';

  const header = (
    <View style={styles.header}>
      {!isOnline && list.fetchedAt > 0 && <StoredDataNotice updatedAt={list.fetchedAt} />}
      {list.items.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('warnings.explanation')}
        </Text>
      )}
      <UnderReviewNotices categories={list.categoriesUnderReview} />
      {list.unsentEntries.map((entry) => (
        <UnsentWarningCard key={entry.id} entry={entry} />
      ))}
    </View>
  );

  return (
    <StackScreen
      title={t('warnings.title')}
      subtitle={place?.name}
      fallbackHref={`/places/${placeId}`}
      isScrollable={false}
      footer={
        <BottomBar>
          <Button
            icon="plus"
            label={t('warnings.add')}
            onPress={() => openAsMember(`/places/${placeId}/add-warning`)}
          />
        </BottomBar>
      }
    >
      <PagedList
        data={list.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WarningCard warning={item} placeName={place?.name ?? ''} />}
        gap={spacing.md}
        hasNextPage={list.hasNextPage}
        isFetchingNextPage={list.isFetchingNextPage}
        isFetchNextPageError={list.isFetchNextPageError}
        onLoadMore={list.loadMore}
        onRefresh={place?.isPending ? undefined : list.refetch}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ContentState
            status={list.status === 'data' ? loadedStatus : list.status}
            skeleton={<SkeletonCards count={2} />}
            offlineMessage={t('warnings.missing.offline')}
            errorMessage={t('warnings.missing.error')}
            onRetry={list.refetch}
            empty={
              <EmptyState
                icon="alert-outline"
                title={t('warnings.emptyTitle')}
                message={t('warnings.emptyMessage')}
              />
            }
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
