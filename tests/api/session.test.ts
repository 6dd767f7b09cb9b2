import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  clearSession,
  handleUnauthorized,
  restoreSession,
  sessionState,
  updateSessionUser,
} from '@/api/session';
import { loadPersistedStates } from '@/storage/persistedState';

import { MEMBER, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import { fakeAdapters } from '../support/fakeAdapters';
import { signInAs } from '../support/session';

async function restartSession(): Promise<void> {
  Object.assign(sessionState, { user: null, token: null, expiredUserId: null });
  await loadPersistedStates();
  await restoreSession();
}

test('the session is restored after a restart', async () => {
  await signInAs(MEMBER);

  await restartSession();

  expect(sessionState).toEqual({ user: MEMBER, token: 'token-1', expiredUserId: null });
});

test('the token is kept out of AsyncStorage', async () => {
  await signInAs(MEMBER);

  const entries = await AsyncStorage.multiGet([...(await AsyncStorage.getAllKeys())]);

  expect(JSON.stringify(entries)).not.toContain('token-1');
});

test('a token that survived a reinstall is ignored', async () => {
  await fakeAdapters.tokenStore.write('token-1');

  await restartSession();

  expect(sessionState.token).toBeNull();
});

test('an expired session still names its member after a restart', async () => {
  await signInAs(MEMBER);
  handleUnauthorized('token-1', false);

  await restartSession();

  expect(sessionState).toEqual({ user: null, token: null, expiredUserId: MEMBER.id });
});

test('signing out removes the token', async () => {
  await signInAs(MEMBER);

  await clearSession();

  expect(await fakeAdapters.tokenStore.read()).toBeNull();
  expect(sessionState).toEqual({ user: null, token: null, expiredUserId: null });
});

test("a late update of another member's account is ignored", async () => {
  await signInAs(MEMBER);

  updateSessionUser(OTHER_MEMBER);

  expect(sessionState.user).toEqual(MEMBER);
});
