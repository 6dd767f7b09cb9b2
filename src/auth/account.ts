import { queryOptions } from '@tanstack/react-query';

import { backgroundApi, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { type SessionUser, updateSessionUser } from '@/api/session';

/** Copies the account into the session, which is where screens read it and where it is stored. */
export const accountQueryOptions = queryOptions({
  queryKey: ['account'],
  async queryFn({ signal }) {
    const account = await unwrapResponse(backgroundApi.GET('/me', { signal }));
    if (!signal.aborted) updateSessionUser(account);
    return account;
  },
  meta: { isPersisted: false },
});

export function refreshAccount(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: accountQueryOptions.queryKey });
}

/** Stores the response of a write. Cancels a running refresh, whose response would be older. */
export async function storeAccount(account: SessionUser): Promise<void> {
  await queryClient.cancelQueries({ queryKey: accountQueryOptions.queryKey });
  updateSessionUser(account);
}
