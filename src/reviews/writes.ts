import { z } from 'zod';

import { backgroundApi, unwrapResponse, withIdempotencyKey } from '@/api/client';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { type Review, type ReviewPage, updateCachedReviews } from '@/reviews/queries';
import { refreshPlace } from '@/reviews/refreshPlace';
import { defineWrite } from '@/sync/definitions';

const placeFields = { placeId: z.string(), placeName: z.string() };

const payloadSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('upsert'),
    ...placeFields,
    stars: z.number(),
    text: z.string(),
    visitDate: z.string().nullable(),
  }),
  z.object({ action: z.literal('delete'), ...placeFields, reviewId: z.string() }),
]);

export type ReviewPayload = z.infer<typeof payloadSchema>;

async function sendReview(payload: ReviewPayload, idempotencyKey: string): Promise<Review | null> {
  const headers = withIdempotencyKey(idempotencyKey);
  if (payload.action === 'upsert') {
    const { placeId, stars, text, visitDate } = payload;
    return unwrapResponse(
      backgroundApi.POST('/places/{place_id}/reviews', {
        params: { path: { place_id: placeId } },
        body: { stars, text, visitDate },
        headers,
      }),
    );
  }
  const call = backgroundApi.DELETE('/reviews/{review_id}', {
    params: { path: { review_id: payload.reviewId } },
    headers,
  });
  const isAlreadyDeleted = (await call).response.status === 404;
  if (!isAlreadyDeleted) await unwrapResponse(call);
  return null;
}

function removeFromPage(page: ReviewPage, reviewId: string): ReviewPage {
  return {
    ...page,
    items: page.items.filter(({ id }) => id !== reviewId),
    viewerReview: page.viewerReview?.id === reviewId ? null : page.viewerReview,
  };
}

function setViewerReview(page: ReviewPage, review: Review): ReviewPage {
  const isHidden = review.status === 'hidden';
  return {
    ...removeFromPage(page, review.id),
    viewerReview: isHidden ? null : review,
    isViewerReviewHidden: isHidden,
  };
}

/**
 * Upserts and deletions are one kind so that they keep their order: a rewrite keeps the review's
 * id, and a deletion that was sent after it would remove the new text.
 */
export const reviewWrite = defineWrite({
  kind: 'review',
  payloadSchema,
  getOrderingKey: ({ placeId }) => placeId,
  send: (payload, { idempotencyKey }) => sendReview(payload, idempotencyKey),
  onSent(review, payload) {
    const placeId = review?.placeId ?? payload.placeId;
    if (review) updateCachedReviews(placeId, (page) => setViewerReview(page, review));
    if (payload.action === 'delete') {
      updateCachedReviews(placeId, (page) => removeFromPage(page, payload.reviewId));
    }
    refreshPlace(placeId);
  },
  describe: (payload) => ({
    icon: payload.action === 'upsert' ? 'star-outline' : 'trash-can-outline',
    title: joinDetails([i18n.t(`reviews:pending.${payload.action}`), payload.placeName]),
    text: payload.action === 'upsert' ? payload.text : undefined,
  }),
  getEditHref: ({ id, payload }) =>
    payload.action === 'upsert' ? `/places/${payload.placeId}/review?entryId=${id}` : '',
});
