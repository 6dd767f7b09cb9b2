import { defineRoute, type Route } from '../defineRoute';
import { createForecast, createTides } from '../weatherFixtures';

const createSampleForecast = () => ({ ...createForecast(), isSample: true });

export const routes: Route[] = [
  defineRoute('get', '/places/{place_id}/forecast', createSampleForecast),
  defineRoute('get', '/forecasts', ({ query }) => ({
    items: query.placeIds.split(',').map((placeId) => ({ placeId, ...createSampleForecast() })),
  })),
  defineRoute('get', '/places/{place_id}/tides', () => createTides()),
];
