import { focusManager } from '@tanstack/react-query';
import { act } from 'expo-router/testing-library';

import { PROBE_INTERVAL_MS } from '@/api/connectivity';
import { sessionState } from '@/api/session';
import { signOut } from '@/auth/signOut';
import { enqueueWrite } from '@/sync/actions';
import { queueState } from '@/sync/entries';

import { accounts, createSession, MEMBER, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import { getRow } from '../../dev/memory-server/errors';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, goOnline, sentRequests } from '../support/network';
import { advanceTime, renderApp } from '../support/render';
import { signInAs } from '../support/session';
import { noteWrite } from '../sync/testWrites';

const MEMBER_AUTHORIZATION = `Bearer ${createSession(MEMBER).token}`;

function getLastSignOutAuthorization(): string | null {
  const request = sentRequests.filter(({ path }) => path === '/auth/signout').pop();
  return request?.headers.get('Authorization') ?? null;
}

async function renderMemberApp(): Promise<void> {
  await renderApp('/settings', { user: MEMBER });
  await advanceTime(50);
}

async function reconnect(): Promise<void> {
  await act(async () => goOnline());
  await advanceTime(PROBE_INTERVAL_MS);
}

describe('the account is refreshed', () => {
  const grantModerator = () => void (getRow(accounts, MEMBER.id).isModerator = true);

  test('on launch', async () => {
    grantModerator();
    await renderMemberApp();
    expect(sessionState.user?.isModerator).toBe(true);
  });

  test('on returning to the foreground', async () => {
    await renderMemberApp();
    grantModerator();
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceTime(50);
    expect(sessionState.user?.isModerator).toBe(true);
  });

  test('on reconnecting', async () => {
    await renderMemberApp();
    await act(async () => goOffline());
    grantModerator();
    await reconnect();
    expect(sessionState.user?.isModerator).toBe(true);
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    await renderMemberApp();
    await act(signOut);
    await advanceTime(50);
    expect(getLastSignOutAuthorization()).toBe(MEMBER_AUTHORIZATION);
  });

  test('offline revokes that token on reconnect, whoever is signed in by then', async () => {
    await renderMemberApp();
    await act(async () => goOffline());
    await act(signOut);
    expect(sessionState.user).toBeNull();
    await act(() => signInAs(OTHER_MEMBER));
    await advanceTime(50);
    sentRequests.length = 0;
    await reconnect();
    expect(getLastSignOutAuthorization()).toBe(MEMBER_AUTHORIZATION);
  });

  test.each([
    { isConfirmed: true, expectedUserId: undefined, expectedEntryCount: 0 },
    { isConfirmed: false, expectedUserId: MEMBER.id, expectedEntryCount: 1 },
  ])(
    'with an unsent entry leaves $expectedEntryCount entries if isConfirmed is $isConfirmed',
    async ({ isConfirmed, expectedUserId, expectedEntryCount }) => {
      await renderMemberApp();
      await act(async () => goOffline());
      await act(() => enqueueWrite(noteWrite, { text: 'Unsent' }));
      fakeAdapters.confirm.mockResolvedValue(isConfirmed);
      await act(signOut);
      expect(sessionState.user?.id).toBe(expectedUserId);
      expect(queueState.entries).toHaveLength(expectedEntryCount);
    },
  );
});
