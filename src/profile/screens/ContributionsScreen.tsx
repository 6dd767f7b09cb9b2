import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { getContentStatus } from '@/api/queryView';
import { MemberGate } from '@/auth/components/MemberGate';
import { ContributionRow } from '@/profile/components/ContributionRow';
import { useContributionsRefresh } from '@/profile/hooks/useContributionsRefresh';
import { type ContributionKind, getContributionsQueryOptions } from '@/profile/queries';
import {
  ChoiceChips,
  ContentState,
  EmptyState,
  ListGroupItem,
  PagedList,
  spacing,
  StackScreen,
  StoredDataNotice,
} from '@/ui';

const FILTERS = ['all', 'place', 'review', 'photo', 'note', 'warning', 'post', 'thread'] as const;

export function ContributionsScreen() {
  const { t } = useTranslation('profile');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const filterChips = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.filters}
      contentContainerStyle={styles.filterContent}
    >
      <ChoiceChips
        label={t('contributions.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`contributions.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ScrollView>
  );
  return (
    <MemberGate title={t('links.contributions')}>
      <StackScreen
        title={t('links.contributions')}
        fallbackHref="/profile"
        isScrollable={false}
        header={filterChips}
      >
        <ContributionList key={filter} kind={filter === 'all' ? undefined : filter} />
      </StackScreen>
    </MemberGate>
  );
}

function ContributionList({ kind }: { kind: ContributionKind | undefined }) {
  const isOnline = useIsOnline();
  const query = useInfiniteQuery(getContributionsQueryOptions(kind));
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  useContributionsRefresh();
  return (
    <PagedList
      data={items}
      keyExtractor={(item) => `${item.kind}:${item.id}`}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <ContributionRow contribution={item} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        !isOnline && query.data ? (
          <View style={styles.notice}>
            <StoredDataNotice updatedAt={query.dataUpdatedAt} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <ContentState
          status={getContentStatus(query, true)}
          empty={<NoContributions kind={kind} />}
          onRetry={query.refetch}
        />
      }
      hasNextPage={query.hasNextPage}
      isFetchingNextPage={query.isFetchingNextPage}
      isFetchNextPageError={query.isFetchNextPageError}
      onLoadMore={query.fetchNextPage}
      onRefresh={isOnline ? query.refetch : undefined}
    />
  );
}

function NoContributions({ kind }: { kind: ContributionKind | undefined }) {
  const { t } = useTranslation('profile');
  const target = kind === 'post' || kind === 'thread' ? 'community' : 'map';
  return (
    <EmptyState
      icon="pencil-box-multiple-outline"
      title={t(`contributions.emptyTitles.${kind ?? 'all'}`)}
      message={t(`contributions.empty.${target}.message`)}
      action={{
        label: t(`contributions.empty.${target}.action`),
        onPress: () => router.dismissTo(target === 'map' ? '/' : '/community'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -spacing.lg },
  filterContent: { paddingHorizontal: spacing.lg },
  notice: { marginBottom: spacing.md },
});
