import type { Schemas } from '@/api/types';

import type { Account } from '../accounts';
import { defineRoute, type Route } from '../defineRoute';
import { getRow } from '../errors';
import { createId, defineFixture, removeRows } from '../fixtures';

type Media = Schemas['MediaResponse'];

const NO_ANSWERS: Schemas['WarningAnswers'] = {
  stillThereCount: 0,
  lastStillThereAt: null,
  noLongerThereCount: 0,
  lastNoLongerThereAt: null,
  viewerIsStillThere: null,
};

/** Every storage key serves this plain blue image. */
const IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" style="background:#17a9bc"/>';

export const media = defineFixture<Media>(() => []);

export function createMedia(
  author: Account,
  placeId: string,
  fields: Partial<Media> & Pick<Media, 'kind'>,
): Media {
  const { displayName, boatName, avatarUrl } = author;
  const id = createId();
  return {
    id,
    placeId,
    userId: author.id,
    author: { id: author.id, displayName, boatName, avatarUrl },
    storageKey: fields.kind === 'photo' ? id.padStart(32, '0') : null,
    caption: '',
    warningCategory: fields.kind === 'warning' ? 'hazard' : null,
    answers: fields.kind === 'warning' ? NO_ANSWERS : null,
    createdAt: new Date().toISOString(),
    status: 'visible',
    ...fields,
  };
}

function getMediaPage(placeId: string, kind: string): Schemas['MediaPage'] {
  const items = media.filter((item) => item.placeId === placeId && item.kind === kind);
  return { items, nextCursor: null };
}

export function getPlaceMedia(placeId: string): Schemas['PlaceMedia'] {
  return {
    warnings: getMediaPage(placeId, 'warning'),
    notes: getMediaPage(placeId, 'note'),
    photos: getMediaPage(placeId, 'photo'),
    categoriesUnderReview: [],
  };
}

function createImageResponse(): Response {
  return new Response(IMAGE, { headers: { 'Content-Type': 'image/svg+xml' } });
}

export const routes: Route[] = [
  defineRoute('get', '/places/{place_id}/media', ({ params }) => getPlaceMedia(params.place_id)),
  defineRoute('get', '/places/{place_id}/media/{kind}', ({ params }) =>
    getMediaPage(params.place_id, params.kind),
  ),
  defineRoute('post', '/media', ({ body, requireMember }) => {
    const { placeId, kind, caption = '', warningCategory = null } = body;
    const item = createMedia(requireMember(), placeId, { kind, caption, warningCategory });
    media.unshift(item);
    return item;
  }),
  defineRoute('delete', '/media/{reference}', ({ params, requireMember }) => {
    requireMember();
    const item = getRow(media, params.reference, 'media_not_found');
    removeRows(media, (row) => row === item);
  }),
  defineRoute('put', '/warnings/{media_id}/answer', ({ params, body, requireMember }) => {
    requireMember();
    const warning = getRow(media, params.media_id, 'media_not_found');
    const now = new Date().toISOString();
    const totals = body.isStillThere
      ? { stillThereCount: 1, lastStillThereAt: now }
      : { noLongerThereCount: 1, lastNoLongerThereAt: now };
    warning.answers = { ...NO_ANSWERS, ...totals, viewerIsStillThere: body.isStillThere };
    return warning.answers;
  }),
  defineRoute('get', '/media/{reference}', createImageResponse),
  defineRoute('get', '/media/{reference}/thumbnail', createImageResponse),
];
