import { expect, test } from '../support/screenshots';
import { signInSampleMember } from '../support/server';

test('list', async ({ app, page, capture }) => {
  await app.open('/guides');
  await expect(page.getByText('Albania')).toBeVisible();
  await capture('list');
  await app.goOffline();
  await page.getByPlaceholder('Search countries').fill('saint');
  await capture('search-offline');
  await page.getByPlaceholder('Search countries').fill('Norway');
  await capture('search-empty');
});

test('guide', async ({ app, page, capture }) => {
  await app.open('/guides/IT');
  await expect(page.getByRole('heading', { name: 'Italy' })).toBeVisible();
  await capture('guide');
  await page.getByRole('heading', { name: 'Cruising permits' }).scrollIntoViewIfNeeded();
  await capture('guide-sections');
  await app.restart('/guides/LY');
  await expect(page.getByRole('heading', { name: 'Libya' })).toBeVisible();
  await capture('guide-unverified');
  await app.restart('/guides/NO');
  await expect(page.getByText('No guide for this country')).toBeVisible();
  await capture('guide-not-found');
  await app.restart('/guides/IT/edit?section=fees');
  await expect(page.getByText('Only moderators edit guides')).toBeVisible();
  await capture('editor-forbidden');
});

test('editor', async ({ app, page, capture }) => {
  const moderator = await signInSampleMember('moderator@example.com');
  await app.open('/guides/VC', { member: moderator });
  await expect(page.getByRole('button', { name: 'Edit Emergency numbers' })).toBeVisible();
  await capture('guide-moderator');
  await page.getByRole('button', { name: 'Edit Fees' }).click();
  await capture('editor');
  const params = { path: { country_code: 'VC' } };
  const { data: guide } = await moderator.api.GET('/guides/{country_code}', { params });
  await moderator.api.PUT('/guides/{country_code}', { params, body: guide! });
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('This guide changed while you were editing')).toBeVisible();
  await capture('editor-conflict');
  await app.restart('/guides/VC/edit?section=emergency');
  await page.getByRole('button', { name: 'Add a number' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Name the service that answers.')).toBeVisible();
  await capture('editor-errors');
});

test('loading, error and offline', async ({ app, page, capture }) => {
  await app.stallRequests(/^\/guides$/);
  await app.open('/guides');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
  await app.failRequests(/^\/guides$/);
  await app.restart();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await capture('error');
  await app.goOffline();
  await app.restart();
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('offline');
});
