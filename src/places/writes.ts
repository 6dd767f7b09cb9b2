import { z } from 'zod';

import { backgroundApi, unwrapResponse, withIdempotencyKey } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { COMPASS_POINTS, formatCoordinates } from '@/geo';
import { i18n } from '@/i18n';
import { formatList } from '@/i18n/format';
import { getPlaceQueryKey, storePlace } from '@/places/queries';
import { AMENITIES, PLACE_TYPES, SEABEDS, SERVICES } from '@/places/types';
import { defineWrite } from '@/sync/definitions';

/** The stored shape only. The form and the server check the rules. */
const placeFieldsSchema = z.object({
  name: z.string(),
  type: z.enum(PLACE_TYPES),
  lat: z.number(),
  lon: z.number(),
  depthMinM: z.number().nullable(),
  depthMaxM: z.number().nullable(),
  seabed: z.enum(SEABEDS).nullable(),
  shelterFrom: z.array(z.enum(COMPASS_POINTS)),
  services: z.array(z.enum(SERVICES)),
  amenities: z.array(z.enum(AMENITIES)),
  phone: z.string().nullable(),
  vhfChannel: z.string().nullable(),
  description: z.string(),
});

export type PlaceFields = z.infer<typeof placeFieldsSchema>;

export const PLACE_FIELD_NAMES = placeFieldsSchema.keyof().options;

/** Latitude and longitude share one label. */
export function getFieldLabel(name: keyof PlaceFields): string {
  return i18n.t(`places:fields.${name === 'lat' || name === 'lon' ? 'position' : name}`);
}

export const createPlaceWrite = defineWrite({
  kind: 'createPlace',
  payloadSchema: z.object({ fields: placeFieldsSchema, allowDuplicate: z.boolean() }),
  send: ({ fields, allowDuplicate }, { idempotencyKey }) =>
    unwrapResponse(
      backgroundApi.POST('/places', {
        body: { ...fields, allowDuplicate },
        headers: withIdempotencyKey(idempotencyKey),
      }),
    ),
  onSent: storePlace,
  getCreatedId: (place) => place.id,
  describe: ({ fields }) => ({
    icon: 'map-marker-plus-outline',
    title: i18n.t('places:writes.create', { name: fields.name }),
    text: formatCoordinates(fields),
  }),
  getEditHref: ({ id }) => `/places/new?entryId=${id}`,
});

export const editPlaceWrite = defineWrite({
  kind: 'editPlace',
  payloadSchema: z.object({
    placeId: z.string(),
    placeName: z.string(),
    baseVersion: z.number(),
    changes: placeFieldsSchema.partial(),
    allowDuplicate: z.boolean(),
  }),
  send: ({ placeId, baseVersion, changes, allowDuplicate }, { idempotencyKey }) =>
    unwrapResponse(
      backgroundApi.PATCH('/places/{place_id}', {
        params: { path: { place_id: placeId } },
        body: { ...changes, baseVersion, allowDuplicate },
        headers: withIdempotencyKey(idempotencyKey),
      }),
    ),
  onSent(place, { placeId }) {
    storePlace(place);
    if (placeId !== place.id) queryClient.setQueryData(getPlaceQueryKey(placeId), place);
  },
  getOrderingKey: ({ placeId }) => placeId,
  fold: (earlier, later) => ({
    ...later,
    baseVersion: earlier.baseVersion,
    changes: { ...earlier.changes, ...later.changes },
    allowDuplicate: earlier.allowDuplicate || later.allowDuplicate,
  }),
  // When only the member's own edit came between, the later one must not conflict with it.
  rebase: (later, place) =>
    place.version === later.baseVersion + 1 ? { ...later, baseVersion: place.version } : later,
  describe: ({ placeName, changes }) => ({
    icon: 'pencil-outline',
    title: i18n.t('places:writes.edit', { name: placeName }),
    text: formatList([
      ...new Set(PLACE_FIELD_NAMES.filter((name) => name in changes).map(getFieldLabel)),
    ]),
  }),
  getEditHref: ({ id, payload }) => `/places/${payload.placeId}/edit?entryId=${id}`,
});
