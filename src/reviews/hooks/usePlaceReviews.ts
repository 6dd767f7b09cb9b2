import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getQueryView } from '@/api/queryView';
import { isServerId } from '@/places/queries';
import { getReviewsQuery, type Review, type ReviewPage } from '@/reviews/queries';
import { type ReviewPayload, reviewWrite } from '@/reviews/writes';
import type { QueueEntry } from '@/sync/entries';
import { useQueuedWrites } from '@/sync/hooks/useQueue';

export type UnsentReview = QueueEntry<Extract<ReviewPayload, { action: 'upsert' }>>;

export type ReviewRow = { id: string } & ({ review: Review } | { entry: UnsentReview });

function isUnsentReview(entry: QueueEntry<ReviewPayload>): entry is UnsentReview {
  return entry.payload.action === 'upsert';
}

/** Orders the rows: unsent reviews, the viewer's own review, then the others. */
function combineReviews(pages: ReviewPage[], entries: QueueEntry<ReviewPayload>[]) {
  const deletedIds = entries.flatMap(({ payload, failure }) =>
    payload.action === 'delete' && !failure ? [payload.reviewId] : [],
  );
  const isKept = (review: Review | null): review is Review =>
    review !== null && !deletedIds.includes(review.id);
  const unsentReviews = entries.filter(isUnsentReview);
  const viewerReview = pages.map((page) => page.viewerReview).find(isKept);
  const replacedId = unsentReviews.some(({ failure }) => !failure) ? viewerReview?.id : undefined;

  // A review written between two page requests shifts a row into the next page, so ids can repeat.
  const reviewsById = new Map(
    [viewerReview ?? null, ...pages.flatMap((page) => page.items)]
      .filter(isKept)
      .filter(({ id }) => id !== replacedId)
      .map((review) => [review.id, review]),
  );
  const rows: ReviewRow[] = [
    ...unsentReviews.map((entry) => ({ id: entry.id, entry })),
    ...Array.from(reviewsById, ([id, review]) => ({ id, review })),
  ];
  return { rows, viewerReview, unsentReview: unsentReviews.at(-1) };
}

/** Returns the place's reviews with the member's queued writes applied. */
export function usePlaceReviews(placeId: string) {
  // The place screen refreshes this query when it opens.
  const query = useInfiniteQuery({
    ...getReviewsQuery(placeId),
    enabled: isServerId(placeId),
    refetchOnMount: false,
  });
  const entries = useQueuedWrites(reviewWrite);
  const pages = query.data?.pages;
  const combined = useMemo(
    () =>
      combineReviews(
        pages ?? [],
        entries.filter(({ payload }) => payload.placeId === placeId),
      ),
    [pages, entries, placeId],
  );
  return {
    ...combined,
    query,
    status: isServerId(placeId) ? getQueryView(query).status : ('data' as const),
    isViewerReviewHidden: pages?.[0].isViewerReviewHidden ?? false,
  };
}

export type PlaceReviews = ReturnType<typeof usePlaceReviews>;
