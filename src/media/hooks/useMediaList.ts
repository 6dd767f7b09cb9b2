import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getQueryView } from '@/api/queryView';
import { getOlderMediaQuery, getPlaceMediaQuery } from '@/media/queries';
import type { MediaKind } from '@/media/types';
import { deleteMediaWrite, photoMediaWrite, textMediaWrite } from '@/media/writes';
import { isServerId } from '@/places/queries';
import { useQueuedWrites } from '@/sync/hooks/useQueue';

/** Returns the place's media of one kind, the newest first, and the member's unsent items. */
export function useMediaList(placeId: string, kind: MediaKind) {
  // The place screen refreshes this query once, for all of its sections.
  const query = useQuery({
    ...getPlaceMediaQuery(placeId),
    enabled: isServerId(placeId),
    refetchOnMount: false,
  });
  const firstPage = query.data?.[`${kind}s`];
  const firstCursor = firstPage?.nextCursor ?? null;
  const [hasRequestedMore, setHasRequestedMore] = useState(false);
  const olderQuery = useInfiniteQuery({
    ...getOlderMediaQuery(placeId, kind, firstCursor),
    enabled: hasRequestedMore && firstCursor !== null,
  });
  const olderPages = olderQuery.data?.pages;

  const deletions = useQueuedWrites(deleteMediaWrite);
  const items = useMemo(
    () =>
      [firstPage, ...(olderPages ?? [])]
        .flatMap((page) => page?.items ?? [])
        .filter(
          ({ id }) => !deletions.some(({ payload, failure }) => payload.mediaId === id && !failure),
        ),
    [firstPage, olderPages, deletions],
  );
  const unsentEntries = [...useQueuedWrites(textMediaWrite), ...useQueuedWrites(photoMediaWrite)]
    .filter(({ payload }) => payload.placeId === placeId && payload.kind === kind)
    .reverse();
  const hasNextPage = olderPages ? olderQuery.hasNextPage : firstCursor !== null;

  function loadMore(): void {
    if (!hasNextPage || olderQuery.isFetching) return;
    if (hasRequestedMore) void olderQuery.fetchNextPage();
    else setHasRequestedMore(true);
  }

  return {
    status: isServerId(placeId) ? getQueryView(query).status : ('data' as const),
    fetchedAt: query.dataUpdatedAt,
    /** True when the list is a stored copy that could not be refreshed. */
    isStale: query.isRefetchError || query.isPaused,
    items,
    unsentEntries,
    categoriesUnderReview: query.data?.categoriesUnderReview ?? [],
    hasNextPage,
    isFetchingNextPage: olderQuery.isFetching,
    isFetchNextPageError: olderQuery.isError,
    loadMore,
    refetch: query.refetch,
  };
}

export type MediaList = ReturnType<typeof useMediaList>;
