import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeKey } from 'valtio/utils';

import { connectivityState } from '@/api/connectivity';
import { useSessionUser } from '@/api/session';
import { accountQueryOptions } from '@/auth/account';
import { revokeSignedOutTokens } from '@/auth/signOut';

/**
 * Refetches the account on launch, foreground and reconnect, since verification, suspension and the
 * moderator flag change elsewhere. A reconnect also completes a sign-out made offline.
 */
export function useAccountRefresh(): void {
  useQuery({ ...accountQueryOptions, enabled: useSessionUser() !== null, notifyOnChangeProps: [] });
  useEffect(
    () =>
      subscribeKey(connectivityState, 'isOnline', (isOnline) => {
        if (isOnline) void revokeSignedOutTokens();
      }),
    [],
  );
}
