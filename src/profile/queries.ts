import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';

export type Contribution = Schemas['Contribution'];
export type ContributionKind = Contribution['kind'];

export const CONTRIBUTIONS_QUERY_KEY = ['contributions'] as const;

export function getContributionsQueryOptions(kind: ContributionKind | undefined) {
  return infiniteQueryOptions({
    queryKey: [...CONTRIBUTIONS_QUERY_KEY, 'list', kind ?? 'all'],
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        api.GET('/me/contributions', {
          params: { query: { kind, cursor: pageParam ?? undefined } },
          signal,
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export const contributionCountsQueryOptions = queryOptions({
  queryKey: [...CONTRIBUTIONS_QUERY_KEY, 'counts'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/me/contributions/counts', { signal })),
});

export const blocksQueryOptions = queryOptions({
  queryKey: ['blocks'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/me/blocks', { signal })),
});

export const contactQueryOptions = queryOptions({
  queryKey: ['contact'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/contact', { signal })),
  meta: { isPublic: true },
});
