import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import type { SessionUser } from '@/api/session';
import type { Schemas } from '@/api/types';
import { uploadPhoto } from '@/api/upload';
import { storeAccount } from '@/auth/account';
import { getAdapters } from '@/platform/adapters';
import { blocksQueryOptions } from '@/profile/queries';
import { invalidateMemberQueries } from '@/reports/invalidation';

/** Cached reviews and posts carry their author's name, boat and avatar, so they are refetched. */
async function storeProfile(account: SessionUser): Promise<void> {
  await storeAccount(account);
  invalidateMemberQueries();
}

export async function updateProfile(body: Schemas['ProfileUpdate']): Promise<void> {
  await storeProfile(await unwrapResponse(api.PATCH('/me', { body })));
}

/** Uploads the stored photo at `filePath`, and deletes that file whatever the outcome. */
export async function uploadAvatar(filePath: string): Promise<void> {
  try {
    await storeProfile(
      await uploadPhoto({ path: '/me/avatar', method: 'PUT', filePath, isUserInitiated: true }),
    );
  } finally {
    await getAdapters().fileStore.remove(filePath);
  }
}

export async function deleteAvatar(): Promise<void> {
  await storeProfile(await unwrapResponse(api.DELETE('/me/avatar')));
}

export async function unblockMember(userId: string): Promise<void> {
  await unwrapResponse(
    api.DELETE('/me/blocks/{user_id}', { params: { path: { user_id: userId } } }),
  );
  queryClient.setQueryData(
    blocksQueryOptions.queryKey,
    (blocks) => blocks && { items: blocks.items.filter(({ id }) => id !== userId) },
  );
  invalidateMemberQueries();
}
