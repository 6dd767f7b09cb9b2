import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';

export const MODERATION_QUERY_KEY = ['moderation'];

// These responses hold hidden content, which is not stored on the phone.
const meta = { isPersisted: false };

export const queueQueryOptions = queryOptions({
  queryKey: [...MODERATION_QUERY_KEY, 'queue'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/moderation/queue', { signal })),
  meta,
});

export const logQueryOptions = infiniteQueryOptions({
  queryKey: [...MODERATION_QUERY_KEY, 'log'],
  queryFn: ({ pageParam: cursor, signal }) =>
    unwrapResponse(api.GET('/moderation/log', { params: { query: { cursor } }, signal })),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  meta,
});

export const suspensionsQueryOptions = queryOptions({
  queryKey: [...MODERATION_QUERY_KEY, 'suspensions'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/moderation/suspensions', { signal })),
  meta,
});
