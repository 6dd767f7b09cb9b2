import { expect, test } from './support/fixtures';

test('the navigation notice is shown once, and keeps the link that opened the app', async ({
  app,
  page,
}) => {
  await app.open('/credits', { isFirstRun: true });
  await expect(page.getByText('Not for navigation')).toBeVisible();

  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByRole('heading', { name: 'Credits' })).toBeVisible();

  await app.restart();
  await expect(page.getByRole('heading', { name: 'Credits' })).toBeVisible();
});

test('settings are kept after a restart', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('tab', { name: 'Feet' }).click();
  await page.getByRole('tab', { name: 'Dark' }).click();

  await app.restart();

  await expect(page.getByRole('tab', { selected: true })).toHaveText(['Feet', 'Dark']);
});

test('Back leads to the parent screen after a deep link', async ({ app, page }) => {
  await app.open('/settings');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});
