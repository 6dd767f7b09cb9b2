import type { FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { getContentStatus } from '@/api/queryView';
import type { Page } from '@/community/types';
import { ContentState, PagedList, SkeletonCards, spacing, StoredDataNotice } from '@/ui';

export type Row = { key: string; element: ReactElement };

interface CursorListProps<Item> {
  ref?: Ref<FlashListRef<Row>>;
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item) => ReactElement;
  /** The member's unsent items, oldest first. */
  pendingRows: Row[];
  isNewestFirst?: boolean;
  header?: ReactNode;
  empty: ReactNode;
  offlineMessage?: string;
  onRefresh?: () => Promise<unknown>;
}

/** The pages of `query` with the unsent items at the newest end, or the query's state. */
export function CursorList<Item extends { id: string }>({
  ref,
  query,
  renderItem,
  pendingRows,
  isNewestFirst = true,
  header,
  empty,
  offlineMessage,
  onRefresh = query.refetch,
}: CursorListProps<Item>) {
  const isOnline = useIsOnline();
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  // A sent item can be cached twice: by its own response and by a concurrent refetch.
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const itemRows = [...itemsById].map(([key, item]) => ({ key, element: renderItem(item) }));
  const rows = isNewestFirst
    ? [...[...pendingRows].reverse(), ...itemRows]
    : [...itemRows, ...pendingRows];

  const status = getContentStatus(query, rows.length === 0);
  const stateElement = (
    <ContentState
      status={status}
      skeleton={<SkeletonCards />}
      empty={empty}
      offlineMessage={offlineMessage}
      onRetry={onRefresh}
    />
  );
  // Unsent rows show even when the pages could not be loaded, with the reason below them.
  if (status !== 'content' && rows.length > 0) rows.push({ key: 'status', element: stateElement });
  const isStoredData = !isOnline && query.data !== undefined;

  return (
    <PagedList
      ref={ref}
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => item.element}
      gap={spacing.sm}
      ListHeaderComponent={
        header || isStoredData ? (
          <View style={styles.header}>
            {isStoredData && <StoredDataNotice updatedAt={query.dataUpdatedAt} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={stateElement}
      hasNextPage={query.hasNextPage}
      isFetchingNextPage={query.isFetchingNextPage}
      isFetchNextPageError={query.isFetchNextPageError}
      onLoadMore={query.fetchNextPage}
      onRefresh={onRefresh}
      // FlashList would scroll past a prepended row, and so hide the newest item from a reader.
      maintainVisibleContentPosition={{ disabled: isNewestFirst }}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, marginBottom: spacing.sm } });
