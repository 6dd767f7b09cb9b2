import { expect, test } from './support/fixtures';
import { createModerator } from './support/server';

test('a guide never opened gives its rescue number offline after a restart', async ({
  app,
  page,
}) => {
  await app.open('/guides');
  await expect(page.getByText('Albania')).toBeVisible();
  await app.goOffline();
  await app.restart('/guides/ES');

  await page.getByRole('button', { name: /Salvamento Marítimo/ }).click();

  expect((await app.getDeviceLog()).dialedNumbers).toEqual(['900202202']);
});

test('a moderator who edits an outdated guide sees the newer text first', async ({ app, page }) => {
  const moderator = await createModerator();
  const params = { path: { country_code: 'ME' } };
  await app.open('/guides/ME', { member: moderator });
  await page.getByRole('button', { name: 'Edit Fees' }).click();
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill('The later edit.');
  const { data: guide } = await moderator.api.GET('/guides/{country_code}', { params });
  guide!.sections[2].body = 'The earlier edit.';
  await moderator.api.PUT('/guides/{country_code}', { params, body: guide! });

  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('The earlier edit.').filter({ visible: true })).toBeVisible();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText(/Edited .* by Test Moderator/)).toBeVisible();
  await expect(page.getByText('The later edit.')).toBeVisible();
});
