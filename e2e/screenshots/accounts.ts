import { submitSignIn } from '../support/auth';
import { expect, test } from '../support/screenshots';
import { createEmail, createMember } from '../support/server';

test('signing in', async ({ app, page, capture }) => {
  await app.open('/sign-in');
  await expect(page.getByText('Welcome aboard')).toBeVisible();
  await capture('sign-in');
  await submitSignIn(page, createEmail(), 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-refused');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await capture('reset-request');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill('4821');
  await capture('reset-confirmation');

  await app.goOffline();
  await app.restart('/sign-in');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('sign-in-offline');
});

test('signing up', async ({ app, page, capture }) => {
  await app.open('/sign-up');
  await expect(page.getByText('Join Roadstead')).toBeVisible();
  await capture('sign-up');
  await page.getByRole('button', { name: 'Create account' }).click();
  await capture('sign-up-invalid');

  await app.open('/verify-email', { member: await createMember({ isVerified: false }) });
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await capture('verify-email');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await page.getByLabel('Six-digit code').fill('482100');
  await expect(page.getByText('This code is wrong')).toBeVisible();
  await capture('verify-email-wrong-code');
});
