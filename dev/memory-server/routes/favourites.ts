import { defineRoute, type Route } from '../defineRoute';
import { defineFixture, removeRows } from '../fixtures';
import { getPlace } from './places';

type FavouriteRow = { userId: string; placeId: string };

export const favourites = defineFixture<FavouriteRow>(() => []);

function serializeFavourite(placeId: string) {
  const place = getPlace(placeId);
  return { placeId: place.id, addedAt: new Date().toISOString(), place };
}

function removeFavourite({ userId, placeId }: FavouriteRow): void {
  removeRows(favourites, (row) => row.userId === userId && row.placeId === placeId);
}

export const routes: Route[] = [
  defineRoute('get', '/favourites', ({ requireMember }) => {
    const { id } = requireMember();
    const rows = favourites.filter(({ userId }) => userId === id);
    return { items: rows.map(({ placeId }) => serializeFavourite(placeId)) };
  }),

  defineRoute('post', '/favourites', ({ body, requireMember }) => {
    const row = { userId: requireMember().id, placeId: getPlace(body.placeId).id };
    removeFavourite(row);
    favourites.push(row);
    return serializeFavourite(row.placeId);
  }),

  defineRoute('delete', '/favourites', ({ query, requireMember }) =>
    removeFavourite({ userId: requireMember().id, placeId: query.placeId }),
  ),
];
