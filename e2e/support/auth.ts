import type { Page } from '@playwright/test';

import { PASSWORD, readMailedCode } from './server';

/** Completes the open Sign-in screen. */
export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Completes the open Sign-up screen. */
export async function submitSignUp(page: Page, displayName: string, email: string): Promise<void> {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('checkbox', { name: /I accept the terms/ }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Enters the newest code mailed to `email`. */
export async function enterMailedCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Six-digit code').fill(await readMailedCode(email));
}
