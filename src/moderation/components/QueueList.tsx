import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getContentStatus } from '@/api/queryView';
import { QueueCard } from '@/moderation/components/QueueCard';
import type { ModeratedItem } from '@/moderation/items';
import { queueQueryOptions } from '@/moderation/queries';
import { ContentState, EmptyState, PagedList, SectionHeader, SkeletonCards, spacing } from '@/ui';

const getItemKey = ({ targetType, targetId }: ModeratedItem) => `${targetType}:${targetId}`;

export function QueueList() {
  const { t } = useTranslation('moderation');
  const query = useQuery(queueQueryOptions);
  const count = query.data?.totalCount ?? 0;
  return (
    <PagedList
      data={query.data?.items}
      keyExtractor={getItemKey}
      // The key keeps a recycled cell from showing the previous item's spinner.
      renderItem={({ item }) => <QueueCard key={getItemKey(item)} item={item} />}
      gap={spacing.md}
      onRefresh={query.refetch}
      ListHeaderComponent={count > 0 ? <SectionHeader title={t('queue.count', { count })} /> : null}
      ListEmptyComponent={
        <ContentState
          status={getContentStatus(query, true)}
          skeleton={<SkeletonCards />}
          offlineMessage={t('offline')}
          onRetry={query.refetch}
          empty={
            <EmptyState
              icon="shield-check-outline"
              tone="success"
              title={t('queue.emptyTitle')}
              message={t('queue.emptyMessage')}
            />
          }
        />
      }
    />
  );
}
