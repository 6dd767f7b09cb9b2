import { api, unwrapResponse } from '@/api/client';
import { removeCachedPost, removeCachedThread } from '@/community/cache';
import type { PostParent } from '@/community/types';

export async function deletePost(parent: PostParent, postId: string): Promise<void> {
  await unwrapResponse(
    parent.parentType === 'group'
      ? api.DELETE('/groups/{group_id}/posts/{post_id}', {
          params: { path: { group_id: parent.parentId, post_id: postId } },
        })
      : api.DELETE('/threads/{thread_id}/posts/{post_id}', {
          params: { path: { thread_id: parent.parentId, post_id: postId } },
        }),
  );
  removeCachedPost(parent, postId);
}

export async function deleteThread(threadId: string): Promise<void> {
  await unwrapResponse(
    api.DELETE('/threads/{thread_id}', { params: { path: { thread_id: threadId } } }),
  );
  removeCachedThread(threadId);
}
