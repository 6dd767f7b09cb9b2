import { isWithinBounds } from '@/geo/position';

import { defineRoute, type Route } from '../defineRoute';
import { places } from '../placeFixtures';
import { createForecast, createTides } from '../weatherFixtures';
import { getPlaceMedia, media } from './media';
import { getReviewPage } from './reviews';

const PLACE_BYTE_COUNT = 1500;
const THUMBNAIL_CONTENT = 'sample';

const listActivePlaces = () => places.filter(({ status }) => status === 'active');

function listThumbnailKeys(placeId: string): string[] {
  return media.flatMap((row) => (row.placeId === placeId && row.storageKey) || []);
}

export const routes: Route[] = [
  defineRoute('get', '/areas/inventory', ({ query }) => {
    const [west, south, east, north] = query.bbox.split(',').map(Number);
    const placeIds = listActivePlaces()
      .filter((place) => isWithinBounds(place, { west, south, east, north }))
      .map(({ id }) => id);
    const thumbnailCount = placeIds.flatMap(listThumbnailKeys).length;
    return {
      placeIds,
      placeByteCount: placeIds.length * PLACE_BYTE_COUNT,
      thumbnailCount,
      thumbnailByteCount: thumbnailCount * THUMBNAIL_CONTENT.length,
    };
  }),

  defineRoute('post', '/areas/bundles', ({ body, viewer }) => ({
    items: listActivePlaces()
      .filter(({ id }) => body.placeIds.includes(id))
      .map((place) => ({
        place,
        media: getPlaceMedia(place.id),
        reviews: getReviewPage(place.id, viewer),
        forecast: { ...createForecast(), isSample: true },
        tides: createTides(),
        thumbnailKeys: listThumbnailKeys(place.id),
      })),
  })),

  defineRoute('post', '/areas/thumbnails', ({ body }) => ({
    items: body.keys.map((key) => ({ key, data: btoa(THUMBNAIL_CONTENT) })),
  })),
];
