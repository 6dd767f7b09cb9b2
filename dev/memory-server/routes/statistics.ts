import type { Schemas } from '@/api/types';

import { defineRoute, type Route } from '../defineRoute';
import { createEventStream } from '../events';
import { type Place, places } from '../placeFixtures';
import { getPlace } from './places';

/** Attributes every view to today. */
function createStatistics(place: Place): Schemas['PlaceStatistics'] {
  const { id, name, type, countryName, viewCount, favouriteCount, reviewCount } = place;
  return {
    placeId: id,
    name,
    type,
    countryName,
    views7Days: viewCount,
    views30Days: viewCount,
    dailyViews: [...Array<number>(29).fill(0), viewCount],
    favouriteCount,
    reviewCount,
    averageRating: place.averageRating,
  };
}

export const routes: Route[] = [
  defineRoute('post', '/places/{place_id}/views', ({ params }) => {
    getPlace(params.place_id).viewCount += 1;
  }),

  defineRoute('get', '/me/places/stats', ({ requireMember }) => {
    const { id } = requireMember();
    return { items: places.filter(({ createdBy }) => createdBy === id).map(createStatistics) };
  }),

  defineRoute('get', '/me/places/stats/stream', ({ requireMember }) =>
    createEventStream(`statistics:${requireMember().id}`),
  ),
];
