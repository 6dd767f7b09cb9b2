import type { Schemas } from '@/api/types';

import { type Account, MEMBER, OTHER_MEMBER } from '../accounts';
import { defineRoute, type Route } from '../defineRoute';
import { getRow } from '../errors';
import { createEventStream, publishEvent } from '../events';
import { createId, defineFixture, removeRows } from '../fixtures';

type Post = Schemas['PostResponse'];
type Thread = Schemas['ThreadResponse'];

const FIXTURE_TIME = '2027-01-09T09:00:00Z';

function toAuthor({ id, displayName, boatName, avatarUrl }: Account): Schemas['Author'] {
  return { id, displayName, boatName, avatarUrl };
}

export function createPost(author: Account, fields: Partial<Post> & { text: string }): Post {
  return {
    id: fields.id ?? createId(),
    groupId: null,
    threadId: null,
    userId: author.id,
    author: toAuthor(author),
    status: 'visible',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

const groups = defineFixture<Omit<Schemas['GroupResponse'], 'memberCount' | 'isMember'>>(() => [
  {
    id: '1',
    name: 'Balearics',
    region: 'Western Mediterranean',
    description: 'Mallorca, Menorca, Ibiza and Formentera',
    landscape: 'islands',
  },
  {
    id: '2',
    name: 'Windward Islands',
    region: 'Eastern Caribbean',
    description: 'From Martinique to Grenada',
    landscape: 'tropics',
  },
]);

const memberships = defineFixture(() =>
  [MEMBER, OTHER_MEMBER].map(({ id }) => ({ groupId: '1', userId: id })),
);

const CATEGORIES = [
  { id: 'anchoring', name: 'Anchoring & mooring', description: 'Gear and holding' },
  { id: 'crew', name: 'Crew & company', description: 'Find crew or a berth' },
];

export const threads = defineFixture<Thread>(() => [
  {
    id: '1',
    category: 'anchoring',
    userId: OTHER_MEMBER.id,
    author: toAuthor(OTHER_MEMBER),
    title: 'Which anchor for weed?',
    text: 'Sample question.',
    replyCount: 1,
    createdAt: FIXTURE_TIME,
    lastActivityAt: FIXTURE_TIME,
  },
]);

/** Oldest first. */
export const posts = defineFixture<Post>(() => [
  createPost(OTHER_MEMBER, { id: '1', groupId: '1', text: 'Sample news.' }),
  createPost(MEMBER, { id: '2', threadId: '1', text: 'Sample reply.' }),
]);

function serializeGroup(groupId: string, viewer: Account | null): Schemas['GroupResponse'] {
  const members = memberships.filter((membership) => membership.groupId === groupId);
  return {
    ...getRow(groups, groupId, 'group_not_found'),
    memberCount: members.length,
    isMember: members.some(({ userId }) => userId === viewer?.id),
  };
}

function setMembership(groupId: string, member: Account, isMember: boolean) {
  removeRows(memberships, (row) => row.groupId === groupId && row.userId === member.id);
  if (isMember) memberships.push({ groupId, userId: member.id });
  return serializeGroup(groupId, member);
}

const getThread = (threadId: string) => getRow(threads, threadId, 'thread_not_found');

export const routes: Route[] = [
  defineRoute('get', '/groups', ({ viewer }) => ({
    items: groups.map(({ id }) => serializeGroup(id, viewer)),
  })),
  defineRoute('put', '/groups/{group_id}/membership', ({ params, requireMember }) =>
    setMembership(params.group_id, requireMember(), true),
  ),
  defineRoute('delete', '/groups/{group_id}/membership', ({ params, requireMember }) =>
    setMembership(params.group_id, requireMember(), false),
  ),
  defineRoute('get', '/groups/{group_id}/posts', ({ params }) => ({
    items: posts.filter(({ groupId }) => groupId === params.group_id).reverse(),
    nextCursor: null,
  })),
  defineRoute('post', '/groups/{group_id}/posts', ({ params, body, requireMember }) => {
    const post = createPost(requireMember(), { groupId: params.group_id, text: body.text });
    posts.push(post);
    publishEvent(`group:${params.group_id}`, 'feed');
    return post;
  }),
  defineRoute('delete', '/groups/{group_id}/posts/{post_id}', ({ params }) => {
    removeRows(posts, ({ id }) => id === params.post_id);
    publishEvent(`group:${params.group_id}`, 'feed');
  }),
  defineRoute('get', '/groups/{group_id}/stream', ({ params }) =>
    createEventStream(`group:${params.group_id}`),
  ),

  defineRoute('get', '/forum/categories', () => ({
    items: CATEGORIES.map((category) => ({
      ...category,
      threadCount: threads.filter((thread) => thread.category === category.id).length,
    })),
  })),
  defineRoute('get', '/threads', ({ query: { category, q = '' } }) => ({
    items: threads
      .filter((thread) => !category || thread.category === category)
      .filter((thread) => thread.title.toLowerCase().includes(q.toLowerCase())),
    nextCursor: null,
  })),
  defineRoute('post', '/threads', ({ body, requireMember }) => {
    const { id, userId, author, createdAt } = createPost(requireMember(), body);
    const thread = {
      ...body,
      id,
      userId,
      author,
      replyCount: 0,
      createdAt,
      lastActivityAt: createdAt,
    };
    threads.unshift(thread);
    return thread;
  }),
  defineRoute('get', '/threads/{thread_id}', ({ params }) => getThread(params.thread_id)),
  defineRoute('delete', '/threads/{thread_id}', ({ params }) =>
    removeRows(threads, ({ id }) => id === params.thread_id),
  ),
  defineRoute('get', '/threads/{thread_id}/posts', ({ params, query }) => {
    const items = posts.filter(({ threadId }) => threadId === params.thread_id);
    return { items: query.order === 'newest' ? items.reverse() : items, nextCursor: null };
  }),
  defineRoute('post', '/threads/{thread_id}/posts', ({ params, body, requireMember }) => {
    const post = createPost(requireMember(), { threadId: params.thread_id, text: body.text });
    getThread(params.thread_id).replyCount += 1;
    posts.push(post);
    return post;
  }),
  defineRoute('delete', '/threads/{thread_id}/posts/{post_id}', ({ params }) => {
    getThread(params.thread_id).replyCount -= 1;
    removeRows(posts, ({ id }) => id === params.post_id);
  }),
];
