import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/api/queryClient';
import { CursorList } from '@/community/components/CursorList';
import { PendingThreadCard, ThreadCard } from '@/community/components/ThreadCard';
import { openThreadForm } from '@/community/openThreadForm';
import { categoriesQuery, createThreadListQuery } from '@/community/queries';
import { threadWrite } from '@/community/writes';
import { useQueuedWrites } from '@/sync/hooks/useQueue';
import { EmptyState } from '@/ui';
import { useDebouncedValue } from '@/ui/useDebouncedValue';

const SEARCH_DELAY_MS = 300;

interface ThreadListProps {
  /** Null lists the threads of every category. */
  category: string | null;
  searchText: string;
  /** Hidden during a search. */
  header?: ReactNode;
}

export function ThreadList({ category, searchText, header }: ThreadListProps) {
  const { t } = useTranslation('community', { keyPrefix: 'forum' });
  const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const isSearching = debouncedText !== '';
  const query = useInfiniteQuery(createThreadListQuery(category, debouncedText));
  const pendingRows = useQueuedWrites(threadWrite)
    .filter(({ payload }) => !isSearching && (category === null || payload.category === category))
    .map((entry) => ({ key: entry.id, element: <PendingThreadCard entry={entry} /> }));

  return (
    <CursorList
      // Remounting returns to the top, where the new results start.
      key={debouncedText}
      query={query}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      pendingRows={pendingRows}
      header={!isSearching && header}
      offlineMessage={isSearching ? t('searchOffline') : undefined}
      onRefresh={() => Promise.all([query.refetch(), queryClient.refetchQueries(categoriesQuery)])}
      empty={
        <EmptyState
          icon={isSearching ? 'magnify' : 'forum-outline'}
          title={t(isSearching ? 'noMatchTitle' : 'emptyTitle')}
          message={t(isSearching ? 'noMatchMessage' : 'emptyMessage')}
          action={{ label: t('startThread'), onPress: () => openThreadForm(category) }}
        />
      }
    />
  );
}
