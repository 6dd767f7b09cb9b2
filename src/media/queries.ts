import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { queryClient, refetchChangedQueries } from '@/api/queryClient';
import type { Media, MediaKind, PlaceMedia } from '@/media/types';

export function getPlaceMediaQuery(placeId: string) {
  return queryOptions({
    queryKey: ['media', placeId],
    queryFn: ({ signal }): Promise<PlaceMedia> =>
      unwrapResponse(
        api.GET('/places/{place_id}/media', { params: { path: { place_id: placeId } }, signal }),
      ),
  });
}

/** The pages of one kind that follow the first page in `getPlaceMediaQuery`. */
export function getOlderMediaQuery(placeId: string, kind: MediaKind, firstCursor: string | null) {
  return infiniteQueryOptions({
    queryKey: ['media', placeId, kind, firstCursor],
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        api.GET('/places/{place_id}/media/{kind}', {
          params: { path: { place_id: placeId, kind }, query: { cursor: pageParam } },
          signal,
        }),
      ),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isPersisted: false },
  });
}

/** Applies `update` to the cached first page of `kind` at once, then refetches in the background. */
export function updateCachedMedia(
  placeId: string,
  kind: MediaKind,
  update: (items: Media[]) => Media[],
): void {
  const { queryKey } = getPlaceMediaQuery(placeId);
  const section = `${kind}s` as const;
  queryClient.setQueryData(
    queryKey,
    (media) =>
      media && { ...media, [section]: { ...media[section], items: update(media[section].items) } },
  );
  void refetchChangedQueries(queryKey);
}
