import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getContentStatus } from '@/api/queryView';
import { LogRow } from '@/moderation/components/LogRow';
import { logQueryOptions } from '@/moderation/queries';
import { ContentState, EmptyState, ListGroupItem, PagedList } from '@/ui';

export function LogList() {
  const { t } = useTranslation('moderation');
  const query = useInfiniteQuery(logQueryOptions);
  const entries = query.data?.pages.flatMap((page) => page.items) ?? [];
  return (
    <PagedList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <LogRow key={item.id} entry={item} />
        </ListGroupItem>
      )}
      // The rows may hold no control, so a keyboard needs the list itself to scroll it.
      tabIndex={0}
      onRefresh={query.refetch}
      hasNextPage={query.hasNextPage}
      isFetchingNextPage={query.isFetchingNextPage}
      isFetchNextPageError={query.isFetchNextPageError}
      onLoadMore={query.fetchNextPage}
      ListEmptyComponent={
        <ContentState
          status={getContentStatus(query, true)}
          offlineMessage={t('offline')}
          onRetry={query.refetch}
          empty={
            <EmptyState
              icon="history"
              title={t('log.emptyTitle')}
              message={t('log.emptyMessage')}
            />
          }
        />
      }
    />
  );
}
