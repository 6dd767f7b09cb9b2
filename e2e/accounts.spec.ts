import { enterMailedCode, submitSignIn, submitSignUp } from './support/auth';
import { getGroupId, joinGroup, sendGroupPost } from './support/community';
import { expect, test } from './support/fixtures';
import { pickAvatar } from './support/profile';
import { createApiClient, createEmail, createMember, PASSWORD } from './support/server';

test('a guest who starts a thread signs up, enters the mailed code and gets the form', async ({
  app,
  page,
}) => {
  const email = createEmail();
  await app.open('/forum/anchoring');
  await page
    .getByRole('button', { name: /New thread|Start a thread/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await submitSignUp(page, 'Nina Test', email);
  await enterMailedCode(page, email);
  await expect(page).toHaveURL(/\/threads\/new/);
  await expect(page.getByRole('textbox', { name: 'Title', exact: true })).toBeVisible();
});

test('an address that has an account is refused beside its field', async ({ app, page }) => {
  const member = await createMember();
  await app.open('/sign-up');
  await submitSignUp(page, 'Nina Test', member.email.toUpperCase());
  await expect(page.getByText('There is already an account with this email')).toBeVisible();
});

test('a password reset signs in and revokes the other tokens', async ({ app, page }) => {
  const member = await createMember({ displayName: 'Reset Sailor' });
  await app.open('/profile');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email', { exact: true }).fill(member.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterMailedCode(page, member.email);
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Reset Sailor' })).toBeVisible();
  await expect(member.api.GET('/me')).rejects.toThrow('401');
});

test('profile changes and the avatar reach the server', async ({ app, page }) => {
  const member = await createMember();
  await app.open('/profile', { member });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await pickAvatar(page, await page.screenshot({ type: 'jpeg' }));
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();
  await page.getByLabel('Boat name').fill('Tern');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Tern', { exact: true })).toBeVisible();
  const { data: account } = await member.api.GET('/me');
  expect(account).toMatchObject({ boatName: 'Tern', avatarUrl: expect.stringMatching(/^\/media/) });
});

test('a deleted account cannot sign in, and its thread stays under "Former sailor"', async ({
  app,
  page,
}) => {
  const member = await createMember();
  const { data: thread } = await member.api.POST('/threads', {
    body: { category: 'anchoring', title: 'Selling the boat', text: 'Thank you all.' },
  });
  await app.open('/profile', { member });
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/stay, signed “Former sailor”/)).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();

  await app.restart('/sign-in');
  await submitSignIn(page, member.email);
  await expect(page.getByText('The email address or password is wrong.')).toBeVisible();
  await app.restart(`/threads/${thread!.id}`);
  await expect(page.getByText('Former sailor')).toBeVisible();
});

test('signing out offline with an unsent post asks first, and never sends it', async ({
  app,
  page,
}) => {
  const member = await createMember();
  const groupId = await getGroupId('Balearics');
  await joinGroup(member, groupId);
  await app.open(`/groups/${groupId}`, { member });
  await expect(page.getByRole('textbox', { name: 'Share local news' })).toBeVisible();
  await app.goOffline();
  await sendGroupPost(page, 'Written before signing out');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await app.restart('/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('1 change hasn’t been sent');
  await page.getByRole('button', { name: 'Discard and sign out' }).click();
  await expect(page.getByText('Sail with the community')).toBeVisible();

  const revocation = page.waitForResponse(/\/auth\/signout$/);
  await app.goOnline();
  await revocation;
  await expect(member.api.GET('/me')).rejects.toThrow('401');
  const { data: feed } = await createApiClient().GET('/groups/{group_id}/posts', {
    params: { path: { group_id: groupId } },
  });
  expect(feed!.items.map(({ text }) => text)).not.toContain('Written before signing out');
});
