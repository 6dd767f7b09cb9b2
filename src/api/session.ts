import { proxy, useSnapshot } from 'valtio';
import { z } from 'zod';

import { clearMemberQueries, queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { getAdapters } from '@/platform/adapters';
import { createPersistedState, flushPersistedStates } from '@/storage/persistedState';

export type SessionUser = Schemas['Account'];

type StoredSession = {
  user: SessionUser | null;
  /** The member whose token the server refused, until someone signs in or out. */
  expiredUserId: string | null;
};

type Session = StoredSession & { token: string | null };

const userSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });

const storedSession = createPersistedState<StoredSession>({
  key: 'session',
  version: 1,
  schema: z.object({
    user: z.custom<SessionUser>((user) => userSchema.safeParse(user).success).nullable(),
    expiredUserId: z.string().nullable(),
  }),
  initialState: { user: null, expiredUserId: null },
});

export const sessionState = proxy<Session>({ user: null, token: null, expiredUserId: null });

let unauthorizedHandler: (() => void) | undefined;

function applySession({ user, token, expiredUserId }: Session): void {
  Object.assign(sessionState, { user: user && { ...user }, token, expiredUserId });
  Object.assign(storedSession, { user: user && { ...user }, expiredUserId });
}

export function useSessionUser(): SessionUser | null {
  return useSnapshot(sessionState).user;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return sessionState.token ? { Authorization: `Bearer ${sessionState.token}` } : {};
}

/** Restores the session at launch, after the persisted states have loaded. */
export async function restoreSession(): Promise<void> {
  const { user, expiredUserId } = storedSession;
  // The iOS keychain survives a reinstall and AsyncStorage does not: a token needs its user.
  const token = user ? await getAdapters().tokenStore.read() : null;
  if (token) applySession({ user, token, expiredUserId: null });
  else applySession({ user: null, token: null, expiredUserId: user?.id ?? expiredUserId });
}

export async function setSession({ token, user }: Schemas['AuthSession']): Promise<void> {
  const previousUserId = sessionState.user?.id ?? sessionState.expiredUserId;
  await getAdapters().tokenStore.write(token);
  applySession({ user, token, expiredUserId: null });
  if (previousUserId !== null && previousUserId !== user.id) await clearMemberQueries();
  else void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.isPublic });
  await flushPersistedStates();
}

export function updateSessionUser(user: SessionUser): void {
  if (user.id === sessionState.user?.id) applySession({ ...sessionState, user });
}

/** Signs out on this device and deletes the member's cached reads. */
export async function clearSession(): Promise<void> {
  applySession({ user: null, token: null, expiredUserId: null });
  await Promise.all([getAdapters().tokenStore.remove(), clearMemberQueries()]);
  await flushPersistedStates();
}

/** Registers what a 401 on a user's action does. Returns the function that unregisters it. */
export function setUnauthorizedHandler(handler: () => void): () => void {
  unauthorizedHandler = handler;
  return () => {
    if (unauthorizedHandler === handler) unauthorizedHandler = undefined;
  };
}

/** Records a 401 for a request sent with `sentToken`. */
export function handleUnauthorized(sentToken: string | null, isUserInitiated: boolean): void {
  // A late response to an earlier token says nothing about the current session.
  if (sessionState.user && sentToken === sessionState.token) {
    applySession({ user: null, token: null, expiredUserId: sessionState.user.id });
  }
  if (isUserInitiated && !sessionState.user) unauthorizedHandler?.();
}
