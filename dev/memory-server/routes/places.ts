import { isWithinBounds } from '@/geo/position';

import { defineRoute, type Route } from '../defineRoute';
import { encodeCells, encodeManifest } from '../encodePlaceIndex';
import { getRow } from '../errors';
import { createId } from '../fixtures';
import { createPlace, type Place, placeEdits, places } from '../placeFixtures';

export function getPlace(id: string): Place {
  const place = getRow(places, id, 'place_not_found');
  return place.mergedInto ? getPlace(place.mergedInto) : place;
}

const listActivePlaces = () => places.filter((place) => place.status === 'active');

export const routes: Route[] = [
  defineRoute('get', '/places', ({ query: { bbox = '-180,-90,180,90', q = '' } }) => {
    const [west, south, east, north] = bbox.split(',').map(Number);
    const items = listActivePlaces()
      .filter((place) => isWithinBounds(place, { west, south, east, north }))
      .filter((place) => place.name.toLowerCase().includes(q.toLowerCase()));
    return { items, isTruncated: false };
  }),

  defineRoute('get', '/places/{place_id}', ({ params }) => getPlace(params.place_id)),

  defineRoute('post', '/places', ({ body: { allowDuplicate, ...fields }, requireMember }) => {
    const place = createPlace({ ...fields, id: createId(), createdBy: requireMember().id });
    places.push(place);
    return place;
  }),

  defineRoute('patch', '/places/{place_id}', ({ params, body, requireMember }) => {
    requireMember();
    const { allowDuplicate, baseVersion, ...changes } = body;
    const place = getPlace(params.place_id);
    return Object.assign(place, changes, { version: place.version + 1 });
  }),

  defineRoute('get', '/places/{place_id}/edits', ({ params }) => {
    const { id } = getPlace(params.place_id);
    return { items: placeEdits.filter((edit) => edit.placeId === id), nextCursor: null };
  }),

  defineRoute('get', '/position-check', () => ({
    countryCode: 'GR',
    estimatedShelterFrom: [],
    duplicate: null,
  })),

  defineRoute('get', '/place-index/manifest', () => encodeManifest(listActivePlaces())),

  defineRoute('get', '/place-index/cells', ({ query }) =>
    encodeCells(listActivePlaces(), query.keys.split(',').map(Number)),
  ),
];
