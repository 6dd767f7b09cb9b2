import type { Schemas } from '@/api/types';

import type { Account } from '../accounts';
import { defineRoute, type Route } from '../defineRoute';
import { getRow } from '../errors';
import { createId, defineFixture, removeRows } from '../fixtures';

type Review = Schemas['ReviewResponse'];

const PAGE_SIZE = 20;

export const reviews = defineFixture<Review>(() => []);

export function createReview(author: Account, placeId: string, fields?: Partial<Review>): Review {
  const { id, displayName, boatName, avatarUrl } = author;
  const now = new Date().toISOString();
  return {
    id: createId(),
    placeId,
    userId: id,
    author: { id, displayName, boatName, avatarUrl },
    stars: 4,
    text: 'Good holding in sand.',
    visitDate: null,
    visitMonth: null,
    createdAt: now,
    updatedAt: now,
    status: 'visible',
    ...fields,
  };
}

export function getReviewPage(
  placeId: string,
  viewer: Account | null,
  page = 1,
): Schemas['ReviewPage'] {
  const rows = reviews.filter((review) => review.placeId === placeId);
  return {
    items: rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    nextPage: rows.length > page * PAGE_SIZE ? page + 1 : null,
    viewerReview: rows.find((review) => review.userId === viewer?.id) ?? null,
    isViewerReviewHidden: false,
  };
}

export const routes: Route[] = [
  defineRoute('get', '/places/{place_id}/reviews', ({ params, query, viewer }) =>
    getReviewPage(params.place_id, viewer, Number(query.page ?? 1)),
  ),
  defineRoute('post', '/places/{place_id}/reviews', ({ params, body, requireMember }) => {
    const visitMonth = body.visitDate?.slice(0, 7) ?? null;
    const review = createReview(requireMember(), params.place_id, { ...body, visitMonth });
    removeRows(reviews, (row) => row.placeId === review.placeId && row.userId === review.userId);
    reviews.unshift(review);
    return review;
  }),
  defineRoute('delete', '/reviews/{review_id}', ({ params, requireMember }) => {
    requireMember();
    const review = getRow(reviews, params.review_id, 'review_not_found');
    removeRows(reviews, (row) => row === review);
  }),
];
