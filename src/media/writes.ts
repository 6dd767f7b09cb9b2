import { z } from 'zod';

import { backgroundApi, unwrapResponse, withIdempotencyKey } from '@/api/client';
import { uploadPhoto } from '@/api/upload';
import { i18n } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { mediaValuesSchema } from '@/media/mediaForm';
import { updateCachedMedia } from '@/media/queries';
import { type Media, MEDIA_KINDS, type MediaKind } from '@/media/types';
import { getAdapters } from '@/platform/adapters';
import { refreshPlace } from '@/reviews/refreshPlace';
import { defineWrite, type WriteDefinition } from '@/sync/definitions';
import { getQueuedWrites } from '@/sync/hooks/useQueue';
import type { IconName } from '@/ui';

const MAX_UPLOAD_RETRIES = 3;
const KIND_ICONS: Record<MediaKind, IconName> = {
  photo: 'camera-outline',
  note: 'note-text-outline',
  warning: 'alert-outline',
};

const placeFields = { placeId: z.string(), placeName: z.string() };
const mediaPayloadSchema = mediaValuesSchema.extend(placeFields);

export type MediaPayload = z.infer<typeof mediaPayloadSchema>;

const mediaWriteBase: Omit<WriteDefinition<MediaPayload, Media>, 'kind'> = {
  payloadSchema: mediaPayloadSchema,
  send({ placeId, kind, caption, warningCategory, photoPath }, { idempotencyKey, reportProgress }) {
    const fields = { placeId, kind, caption, ...(warningCategory && { warningCategory }) };
    if (photoPath) {
      const upload = { filePath: photoPath, fields, idempotencyKey, onProgress: reportProgress };
      return uploadPhoto<Media>({ path: '/media', ...upload });
    }
    const bodySerializer = () => new URLSearchParams(fields).toString();
    const headers = {
      ...withIdempotencyKey(idempotencyKey),
      'Content-Type': 'application/x-www-form-urlencoded',
    };
    return unwrapResponse(backgroundApi.POST('/media', { body: fields, bodySerializer, headers }));
  },
  onSent(media) {
    updateCachedMedia(media.placeId, media.kind, (items) => [
      media,
      ...items.filter(({ id }) => id !== media.id),
    ]);
    refreshPlace(media.placeId);
  },
  onRemoved: ({ photoPath }) => removeUnqueuedPhoto(photoPath),
  describe: ({ kind, placeName, caption }) => ({
    icon: KIND_ICONS[kind],
    title: joinDetails([i18n.t(`media:pending.${kind}`), placeName]),
    text: caption || undefined,
  }),
  getEditHref: ({ id, payload }) => `/places/${payload.placeId}/add-${payload.kind}?entryId=${id}`,
};

/** A note or warning without a photo. It is retried until it is sent. */
export const textMediaWrite = defineWrite({ ...mediaWriteBase, kind: 'media-text' });

export const photoMediaWrite = defineWrite({
  ...mediaWriteBase,
  kind: 'media-upload',
  isUpload: true,
  maxRetries: MAX_UPLOAD_RETRIES,
});

/** Deletes a stored photo, unless a queue entry still needs it. */
export async function removeUnqueuedPhoto(photoPath: string | null): Promise<void> {
  const isQueued = getQueuedWrites(photoMediaWrite).some(
    ({ payload }) => payload.photoPath === photoPath,
  );
  if (photoPath && !isQueued) await getAdapters().fileStore.remove(photoPath);
}

export const deleteMediaWrite = defineWrite({
  kind: 'media-delete',
  payloadSchema: z.object({ ...placeFields, mediaId: z.string(), kind: z.enum(MEDIA_KINDS) }),
  async send({ mediaId }, { idempotencyKey }) {
    const call = backgroundApi.DELETE('/media/{reference}', {
      params: { path: { reference: mediaId } },
      headers: withIdempotencyKey(idempotencyKey),
    });
    const isAlreadyDeleted = (await call).response.status === 404;
    if (!isAlreadyDeleted) await unwrapResponse(call);
  },
  onSent(_, { placeId, mediaId, kind }) {
    updateCachedMedia(placeId, kind, (items) => items.filter(({ id }) => id !== mediaId));
    refreshPlace(placeId);
  },
  describe: ({ kind, placeName }) => ({
    icon: 'trash-can-outline',
    title: joinDetails([i18n.t(`media:pending.delete.${kind}`), placeName]),
  }),
});

export const warningAnswerWrite = defineWrite({
  kind: 'warning-answer',
  payloadSchema: z.object({
    ...placeFields,
    mediaId: z.string(),
    isStillThere: z.boolean(),
    answeredAt: z.string(),
  }),
  getOrderingKey: ({ mediaId }) => mediaId,
  fold: (_, later) => later,
  send: ({ mediaId, isStillThere, answeredAt }, { idempotencyKey }) =>
    unwrapResponse(
      backgroundApi.PUT('/warnings/{media_id}/answer', {
        params: { path: { media_id: mediaId } },
        body: { isStillThere, answeredAt },
        headers: withIdempotencyKey(idempotencyKey),
      }),
    ),
  onSent: (answers, { placeId, mediaId }) =>
    updateCachedMedia(placeId, 'warning', (items) =>
      items.map((warning) => (warning.id === mediaId ? { ...warning, answers } : warning)),
    ),
  describe: ({ placeName, isStillThere }) => ({
    icon: KIND_ICONS.warning,
    title: joinDetails([i18n.t('media:pending.answer'), placeName]),
    text: i18n.t(isStillThere ? 'media:warnings.stillThere' : 'media:warnings.noLongerThere'),
  }),
});
