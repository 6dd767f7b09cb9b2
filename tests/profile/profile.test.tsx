import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { sessionState } from '@/api/session';
import { enqueueWrite } from '@/sync/actions';

import {
  accounts,
  MEMBER,
  MODERATOR,
  OTHER_MEMBER,
  PASSWORD,
  UNVERIFIED_MEMBER,
} from '../../dev/memory-server/accounts';
import { createErrorResponse, getRow } from '../../dev/memory-server/errors';
import { CONTACT_EMAIL } from '../../dev/memory-server/routes/profile';
import { fillFields, pressButton, submitSignIn } from '../support/auth';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, overrideRoute } from '../support/network';
import { advanceTime, renderApp } from '../support/render';
import { noteWrite } from '../sync/testWrites';

describe('the Profile tab', () => {
  test('offers a guest the screens that need no account', async () => {
    await renderApp('/profile');
    for (const name of [/Saved areas/, /Settings/, /Credits/, /Terms/, /Privacy/, /Contact/]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
    expect(screen.queryByText('Delete account')).toBeNull();
  });

  test.each([
    { user: MEMBER, expectedRowCount: 0 },
    { user: MODERATOR, expectedRowCount: 1 },
  ])('shows $user.email $expectedRowCount moderation rows', async ({ user, expectedRowCount }) => {
    await renderApp('/profile', { user });
    expect(screen.queryAllByText('Moderation queue')).toHaveLength(expectedRowCount);
  });

  test('leads an unverified member to the code', async () => {
    await renderApp('/profile', { user: UNVERIFIED_MEMBER });
    await pressButton('Enter code');
    expect(screen).toHavePathname('/verify-email');
  });

  test('tells a suspended member', async () => {
    getRow(accounts, MEMBER.id).isSuspended = true;
    await renderApp('/profile', { user: MEMBER });
    expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  });

  test('counts the unsent entries', async () => {
    await renderApp('/profile', { user: MEMBER });
    await act(async () => goOffline());
    await act(() => enqueueWrite(noteWrite, { text: 'Unsent' }));
    const row = screen.getByRole('button', { name: /Waiting to send/ });
    expect(within(row).getByText('1')).toBeOnTheScreen();
  });
});

describe('editing the profile', () => {
  async function pickAvatar(): Promise<void> {
    await renderApp('/edit-profile', { user: MEMBER });
    await pressButton('Add a photo');
    await pressButton(/Choose from gallery/);
    await advanceTime(1000);
  }

  test('shows the saved values on the tab', async () => {
    await renderApp('/edit-profile', { user: MEMBER });
    await fillFields({ 'Boat name': 'Tern' });
    await pressButton('Save');
    expect(screen).toHavePathname('/profile');
    expect(screen.getByText('Tern')).toBeOnTheScreen();
  });

  test('offline keeps the text and shows an error', async () => {
    await renderApp('/edit-profile', { user: MEMBER });
    await act(async () => goOffline());
    await fillFields({ 'Boat name': 'Tern' });
    await pressButton('Save');
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Boat name')).toHaveDisplayValue('Tern');
  });

  test('with a revoked token opens Sign-in, then returns with the text', async () => {
    await renderApp('/edit-profile', { user: MEMBER });
    overrideRoute('PATCH /me', () => createErrorResponse(401, 'unauthorized'));
    await fillFields({ 'Boat name': 'Tern' });
    await pressButton('Save');
    await submitSignIn();
    expect(screen).toHavePathname('/edit-profile');
    expect(screen.getByLabelText('Boat name')).toHaveDisplayValue('Tern');
  });

  test('uploads a picked avatar and deletes its file', async () => {
    await pickAvatar();
    expect(sessionState.user?.avatarUrl).toMatch(/^\/media\//);
    expect(await fakeAdapters.fileStore.list('uploads')).toEqual([]);
  });

  test('offers the settings when the gallery permission is denied', async () => {
    fakeAdapters.photoPicker.pick.mockResolvedValue({ status: 'denied', canAskAgain: false });
    await pickAvatar();
    expect(screen.getByText('Open settings')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function submitDeletion(password: string): Promise<void> {
    await renderApp('/delete-account', { user: MEMBER });
    await fillFields({ Password: password });
    await pressButton('Delete my account');
  }

  test('signs out and returns to the guest tab', async () => {
    await submitDeletion(PASSWORD);
    expect(await screen.findByText('Sail with the community')).toBeOnTheScreen();
    expect(await fakeAdapters.tokenStore.read()).toBeNull();
  });

  test('with a wrong password keeps the session', async () => {
    await submitDeletion('wrong password');
    expect(screen.getByText('This password is wrong.')).toBeOnTheScreen();
    expect(sessionState.user?.id).toBe(MEMBER.id);
  });

  test('does nothing when the confirmation is declined', async () => {
    fakeAdapters.confirm.mockResolvedValue(false);
    await submitDeletion(PASSWORD);
    expect(accounts.map(({ id }) => id)).toContain(MEMBER.id);
  });
});

test('a filter narrows the contributions to one kind', async () => {
  await renderApp('/contributions', { user: MEMBER });
  await screen.findByText(/^Place added/);
  fireEvent.press(screen.getByRole('radio', { name: 'Reviews' }));
  expect(await screen.findByText('Sample review: good holding.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Place added/)).toBeNull();
});

test('an unblocked member leaves the list', async () => {
  let items = [OTHER_MEMBER];
  overrideRoute('GET /me/blocks', () => Response.json({ items }));
  overrideRoute(`DELETE /me/blocks/${OTHER_MEMBER.id}`, () => {
    items = [];
    return new Response(null, { status: 204 });
  });
  await renderApp('/blocked', { user: MEMBER });
  await pressButton('Unblock Ben Sample');
  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test("the contact screen writes to the server's address", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApp('/contact');
  await pressButton('Send an email');
  expect(openUrl).toHaveBeenCalledWith(`mailto:${CONTACT_EMAIL}`);
});
