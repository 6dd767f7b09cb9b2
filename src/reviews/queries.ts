import { type InfiniteData, infiniteQueryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { queryClient, refetchChangedQueries } from '@/api/queryClient';
import type { RetainedEntry } from '@/api/retainedQueries';
import type { Schemas } from '@/api/types';

export type Review = Schemas['ReviewResponse'];
export type ReviewPage = Schemas['ReviewPage'];
export type ReviewPages = InfiniteData<ReviewPage>;

const FIRST_PAGE = 1;

export function getReviewsQuery(placeId: string) {
  return infiniteQueryOptions({
    queryKey: ['reviews', placeId],
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        api.GET('/places/{place_id}/reviews', {
          params: { path: { place_id: placeId }, query: { page: pageParam } },
          signal,
        }),
      ),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (page) => page.nextPage,
  });
}

/** Returns the entry that makes `page` the stored first page, for `retainQueryData`. */
export function createReviewsEntry(placeId: string, page: ReviewPage): RetainedEntry {
  const data: ReviewPages = { pages: [page], pageParams: [FIRST_PAGE] };
  return { queryKey: getReviewsQuery(placeId).queryKey, data };
}

/** Applies `update` to each cached page at once, then refetches in the background. */
export function updateCachedReviews(
  placeId: string,
  update: (page: ReviewPage) => ReviewPage,
): void {
  const { queryKey } = getReviewsQuery(placeId);
  queryClient.setQueryData(queryKey, (data) => data && { ...data, pages: data.pages.map(update) });
  void refetchChangedQueries(queryKey);
}
