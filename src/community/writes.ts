import { z } from 'zod';

import { backgroundApi, unwrapResponse, withIdempotencyKey } from '@/api/client';
import { addCachedPost, addCachedThread, replaceCachedGroup } from '@/community/cache';
import { i18n } from '@/i18n';
import { defineWrite } from '@/sync/definitions';

export const membershipWrite = defineWrite({
  kind: 'membership',
  payloadSchema: z.object({ groupId: z.string(), groupName: z.string(), isMember: z.boolean() }),
  allowsUnverifiedEmail: true,
  getOrderingKey: ({ groupId }) => groupId,
  send: ({ groupId, isMember }) => {
    const options = { params: { path: { group_id: groupId } } };
    return unwrapResponse(
      isMember
        ? backgroundApi.PUT('/groups/{group_id}/membership', options)
        : backgroundApi.DELETE('/groups/{group_id}/membership', options),
    );
  },
  onSent: (group) => replaceCachedGroup(group),
  describe: ({ groupName, isMember }) => ({
    icon: 'account-group-outline',
    title: i18n.t(`community:pending.${isMember ? 'join' : 'leave'}`, { name: groupName }),
  }),
});

export const postWrite = defineWrite({
  kind: 'post',
  payloadSchema: z.object({
    parentType: z.enum(['group', 'thread']),
    /** The entry id while the thread is unsent, which makes this entry wait for it. */
    parentId: z.string(),
    parentName: z.string(),
    /** The unsent entry that joins the group, for which this entry likewise waits. */
    membershipEntryId: z.string().optional(),
    text: z.string(),
  }),
  getOrderingKey: ({ parentType, parentId }) => `${parentType}:${parentId}`,
  send: ({ parentType, parentId, text }, { idempotencyKey }) => {
    const options = { body: { text }, headers: withIdempotencyKey(idempotencyKey) };
    return unwrapResponse(
      parentType === 'group'
        ? backgroundApi.POST('/groups/{group_id}/posts', {
            ...options,
            params: { path: { group_id: parentId } },
          })
        : backgroundApi.POST('/threads/{thread_id}/posts', {
            ...options,
            params: { path: { thread_id: parentId } },
          }),
    );
  },
  onSent: (post, payload) => addCachedPost(payload, post),
  describe: ({ parentType, parentName, text }) => ({
    icon: 'message-text-outline',
    title: i18n.t(`community:pending.${parentType}`, { name: parentName }),
    text,
  }),
  getEditHref: ({ id }) => `/posts/edit?entryId=${id}`,
});

export const threadWrite = defineWrite({
  kind: 'thread',
  payloadSchema: z.object({ category: z.string(), title: z.string(), text: z.string() }),
  send: (body, { idempotencyKey }) =>
    unwrapResponse(
      backgroundApi.POST('/threads', { body, headers: withIdempotencyKey(idempotencyKey) }),
    ),
  onSent: (thread) => addCachedThread(thread),
  getCreatedId: ({ id }) => id,
  describe: ({ title, text }) => ({
    icon: 'forum-outline',
    title: i18n.t('community:pending.newThread', { title }),
    text,
  }),
  getEditHref: ({ id }) => `/threads/new?entryId=${id}`,
});
