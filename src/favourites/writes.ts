import { z } from 'zod';

import { backgroundApi, unwrapResponse, withIdempotencyKey } from '@/api/client';
import { storedPlaceSchema, storeFavourite } from '@/favourites/store';
import { i18n } from '@/i18n';
import { defineWrite } from '@/sync/definitions';

export const favouriteWrite = defineWrite({
  kind: 'favourite',
  payloadSchema: z.object({
    placeId: z.string(),
    /** What the list shows until the entry is sent. */
    place: storedPlaceSchema,
    isFavourite: z.boolean(),
  }),
  allowsUnverifiedEmail: true,
  getOrderingKey: ({ placeId }) => placeId,
  fold: (_earlier, later) => later,
  async send({ placeId, isFavourite }, { idempotencyKey }) {
    const headers = withIdempotencyKey(idempotencyKey);
    if (!isFavourite) {
      await unwrapResponse(
        backgroundApi.DELETE('/favourites', { params: { query: { placeId } }, headers }),
      );
      return null;
    }
    // After a merge, the response holds the target instead of `placeId`.
    return (await unwrapResponse(backgroundApi.POST('/favourites', { body: { placeId }, headers })))
      .place;
  },
  onSent: (place, { placeId }) => storeFavourite(placeId, place),
  describe: ({ place, isFavourite }) => ({
    icon: isFavourite ? 'heart-outline' : 'heart-off-outline',
    title: i18n.t(`favourites:pending.${isFavourite ? 'add' : 'remove'}`, { name: place.name }),
  }),
});
