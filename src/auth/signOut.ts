import { fetchWithTimeout } from '@/api/fetchWithTimeout';
import { getServerUrl } from '@/api/serverUrl';
import { clearSession, sessionState } from '@/api/session';
import { i18n } from '@/i18n';
import { getAdapters } from '@/platform/adapters';
import { discardOwnEntries } from '@/sync/actions';
import { getOwnEntries, getOwnerId } from '@/sync/entries';
import { deleteDrafts } from '@/sync/hooks/useDraft';

/** Held in memory only, so that no token stays on the device after signing out. */
const unrevokedTokens = new Set<string>();

/** Bypasses the API client, which would send the token of whoever is signed in by now. */
async function revokeToken(token: string): Promise<void> {
  const request = new Request(getServerUrl('/auth/signout'), {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
  });
  const response = await fetchWithTimeout(request);
  if (response.ok || response.status === 401) unrevokedTokens.delete(token);
}

/** Never rejects. A token whose request fails is kept for the next call. */
export async function revokeSignedOutTokens(): Promise<void> {
  await Promise.allSettled([...unrevokedTokens].map(revokeToken));
}

/** Deletes the member's drafts, unsent entries, token and cached reads from the device. */
export async function deleteLocalMemberData(): Promise<void> {
  const ownerId = getOwnerId(sessionState);
  if (ownerId) deleteDrafts(ownerId);
  try {
    await discardOwnEntries();
  } finally {
    await clearSession();
  }
}

function confirmDiscardingEntries(count: number): Promise<boolean> {
  return getAdapters().confirm({
    title: i18n.t('auth:signOut.unsentTitle', { count }),
    message: i18n.t('auth:signOut.unsentMessage', { count }),
    confirmLabel: i18n.t('auth:signOut.confirm'),
    cancelLabel: i18n.t('auth:signOut.cancel'),
    isDestructive: true,
  });
}

/** Signs out without waiting for the server. Returns false if the member keeps unsent entries. */
export async function signOut(): Promise<boolean> {
  const unsentCount = getOwnEntries().length;
  if (unsentCount > 0 && !(await confirmDiscardingEntries(unsentCount))) return false;
  if (sessionState.token) unrevokedTokens.add(sessionState.token);
  await deleteLocalMemberData().finally(() => void revokeSignedOutTokens());
  return true;
}
