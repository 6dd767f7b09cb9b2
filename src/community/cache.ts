// Applies a confirmed write to the cached reads at once, then refetches them in the background.

import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient, refetchChangedQueries } from '@/api/queryClient';
import {
  categoriesQuery,
  createPostsQuery,
  createThreadListQuery,
  createThreadQuery,
  getPostsKey,
  groupsQuery,
  THREAD_LISTS_KEY,
} from '@/community/queries';
import type { Group, Page, Post, PostParent, Thread } from '@/community/types';

function updateItems<Item>(
  queryKey: QueryKey,
  getItems: (page: Page<Item>, pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: getItems(page, index) })),
      },
  );
}

function prependItem<Item>(queryKey: QueryKey, item: Item): void {
  updateItems<Item>(queryKey, ({ items }, index) => (index === 0 ? [item, ...items] : items));
}

function removeItem(queryKey: QueryKey, itemId: string): void {
  updateItems<{ id: string }>(queryKey, ({ items }) => items.filter(({ id }) => id !== itemId));
}

function refetchQueries(...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) void refetchChangedQueries(queryKey);
}

export function refetchPosts(parent: PostParent): void {
  refetchQueries(getPostsKey(parent));
  if (parent.parentType === 'thread') {
    refetchQueries(createThreadQuery(parent.parentId).queryKey, THREAD_LISTS_KEY);
  }
}

export function replaceCachedGroup(group: Group): void {
  queryClient.setQueryData(groupsQuery.queryKey, (groups) =>
    groups?.map((other) => (other.id === group.id ? group : other)),
  );
  refetchQueries(groupsQuery.queryKey);
}

export function addCachedPost(parent: PostParent, post: Post): void {
  prependItem(createPostsQuery(parent, 'newest').queryKey, post);
  updateItems<Post>(createPostsQuery(parent, 'oldest').queryKey, ({ items, nextCursor }) =>
    nextCursor === null ? [...items, post] : items,
  );
  refetchPosts(parent);
}

export function removeCachedPost(parent: PostParent, postId: string): void {
  removeItem(getPostsKey(parent), postId);
  refetchPosts(parent);
}

export function addCachedThread(thread: Thread): void {
  queryClient.setQueryData(createThreadQuery(thread.id).queryKey, thread);
  for (const category of [thread.category, null]) {
    prependItem(createThreadListQuery(category, '').queryKey, thread);
  }
  refetchQueries(THREAD_LISTS_KEY, categoriesQuery.queryKey);
}

export function removeCachedThread(threadId: string): void {
  removeItem(THREAD_LISTS_KEY, threadId);
  refetchQueries(THREAD_LISTS_KEY, categoriesQuery.queryKey, createThreadQuery(threadId).queryKey);
}
