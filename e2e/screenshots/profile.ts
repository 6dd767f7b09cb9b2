import { expect, test } from '../support/screenshots';
import { createMember, signInSampleMember } from '../support/server';

test('guest', async ({ app, page, capture }) => {
  await app.open('/profile');
  await expect(page.getByText('Sail with the community')).toBeVisible();
  await capture('guest');
  await app.stubRequests(/^\/contact$/, { email: 'contact@example.com' });
  for (const name of ['terms', 'privacy', 'contact']) {
    await app.restart(`/${name}`);
    await expect(page.getByText('contact@example.com')).toBeAttached();
    await capture(name);
  }
  await app.restart('/contributions');
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await capture('member-gate');
});

test('member', async ({ app, page, capture }) => {
  await app.open('/profile', { member: await signInSampleMember() });
  await expect(page.getByText('Ana Sample')).toBeVisible();
  await capture('member');
  await page.getByText('Signed in as').scrollIntoViewIfNeeded();
  await capture('member-end');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await capture('delete-account');

  await app.restart('/edit-profile');
  await expect(page.getByLabel('Boat name')).toBeVisible();
  await capture('edit');
  await page.getByRole('button', { name: /Add a photo|Change photo/ }).click();
  await expect(page.getByText('Take a photo')).toBeVisible();
  await capture('edit-avatar-menu');
});

test('account notices', async ({ app, page, capture }) => {
  await app.open('/profile', { member: await signInSampleMember('moderator@example.com') });
  await expect(page.getByText('Moderation queue')).toBeVisible();
  await capture('moderator');

  const displayName = 'Maximiliane von Hohenzollern-Sigmaringen';
  const member = await createMember({ displayName, isVerified: false });
  await member.api.PATCH('/me', {
    body: { boatName: 'Spirit of the Northern Trade Winds II', homePort: 'Santa Maria di Leuca' },
  });
  await app.open('/profile', { member });
  await expect(page.getByText('Santa Maria di Leuca')).toBeVisible();
  await capture('unverified-long-names');

  await app.stubRequests(/^\/me$/, { ...member.user, isSuspended: true });
  await app.restart();
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await capture('suspended');
});

test('contributions', async ({ app, page, capture }) => {
  await app.open('/contributions', { member: await signInSampleMember() });
  await expect(page.getByText(/ago$/).first()).toBeVisible();
  await capture('contributions');

  await app.stallRequests(/^\/me\/contributions$/);
  await page.getByRole('radio', { name: 'Places' }).click();
  await capture('contributions-loading');
  await app.failRequests(/^\/me\/contributions$/);
  await page.getByRole('radio', { name: 'Reviews' }).click();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await capture('contributions-error');
  await app.stubRequests(/^\/me\/contributions$/, { items: [], nextCursor: null });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await capture('contributions-empty');

  await app.restoreRequests();
  await app.goOffline();
  await app.restart();
  await expect(page.getByText(/Offline · updated/)).toBeVisible();
  await capture('contributions-offline');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('contributions-offline-unstored');
});

test('blocked sailors', async ({ app, page, capture }) => {
  const member = await createMember();
  await app.open('/blocked', { member });
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await capture('blocked-empty');
  for (const email of ['ben@example.com', 'elif@example.com']) {
    const { user } = await signInSampleMember(email);
    await member.api.PUT('/me/blocks/{user_id}', { params: { path: { user_id: user.id } } });
  }
  await app.restart();
  await expect(page.getByText('Ben Sample')).toBeVisible();
  await capture('blocked');
});
