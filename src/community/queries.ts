import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import type { Page, PostOrder, PostParent } from '@/community/types';

const FIRST_CURSOR = null as string | null;
const getNextCursor = (page: Page<unknown>) => page.nextCursor;

export const THREAD_LISTS_KEY = ['thread-lists'];

export function getPostsKey({ parentType, parentId }: PostParent): string[] {
  return ['posts', parentType, parentId];
}

export const groupsQuery = queryOptions({
  queryKey: ['groups'],
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/groups', { signal }))).items,
});

export const categoriesQuery = queryOptions({
  queryKey: ['forum-categories'],
  queryFn: async ({ signal }) =>
    (await unwrapResponse(api.GET('/forum/categories', { signal }))).items,
});

export function createThreadListQuery(category: string | null, searchText: string) {
  return infiniteQueryOptions({
    queryKey: [...THREAD_LISTS_KEY, { category, searchText }],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/threads', { params: { query: { category, q: searchText, cursor } }, signal }),
      ),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: getNextCursor,
    meta: { isPersisted: searchText === '' },
  });
}

export function createThreadQuery(threadId: string) {
  return queryOptions({
    queryKey: ['thread', threadId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/threads/{thread_id}', { params: { path: { thread_id: threadId } }, signal }),
      ),
  });
}

/** A group's feed has only the order "newest". */
export function createPostsQuery(parent: PostParent, order: PostOrder) {
  return infiniteQueryOptions({
    queryKey: [...getPostsKey(parent), order],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        parent.parentType === 'group'
          ? api.GET('/groups/{group_id}/posts', {
              params: { path: { group_id: parent.parentId }, query: { cursor } },
              signal,
            })
          : api.GET('/threads/{thread_id}/posts', {
              params: { path: { thread_id: parent.parentId }, query: { cursor, order } },
              signal,
            }),
      ),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: getNextCursor,
  });
}
