import { readFile } from 'node:fs/promises';

import { submitSignIn } from './support/auth';
import { createPlace, getButton } from './support/contributions';
import { expect, test } from './support/fixtures';
import { createMember, type Member } from './support/server';
import { getPanel } from './support/weather';

const POSITION = { lat: 37.31, lon: 23.21 };

async function listFavouriteNames(member: Member): Promise<string[]> {
  const { data } = await member.api.GET('/favourites');
  return data!.items.map(({ place }) => place.name);
}

test('two places saved with the heart are listed by name offline', async ({ app, page }) => {
  const member = await createMember();
  await app.open('/favourites', { member, boat: { lat: 37.21, lon: 23.21 } });
  await expect(page.getByText('Tap the heart on any place to save it')).toBeVisible();
  for (const name of ['Zogeria Cove', 'Île du Cœur']) {
    await app.restart(`/places/${await createPlace(member, { name, ...POSITION })}`);
    await getButton(page, 'Save to favourites').click();
    await expect.poll(() => listFavouriteNames(member)).toContain(name);
  }

  await app.goOffline();
  await app.restart('/favourites');

  await expect(page.getByRole('button', { name: /Zogeria|Île/ })).toHaveText([
    /Île du Cœur.*6\.0\sNM/,
    /Zogeria Cove.*6\.0\sNM/,
  ]);
});

test("a guest's heart is set after signing in", async ({ app, page }) => {
  const member = await createMember();
  await app.open(`/places/${await createPlace(member, { name: 'Heart Cove', ...POSITION })}`);

  await getButton(page, 'Save to favourites').click();
  await submitSignIn(page, member.user.email);

  await expect(getButton(page, 'Remove from favourites')).toBeVisible();
  await expect.poll(() => listFavouriteNames(member)).toEqual(['Heart Cove']);
});

test('a favourite that was never opened has its forecast offline', async ({ app, page }) => {
  const member = await createMember();
  const placeId = await createPlace(member, { name: 'Unopened Cove', ...POSITION });
  await member.api.POST('/favourites', { body: { placeId } });
  const bundleResponse = page.waitForResponse('**/areas/bundles');
  await app.open('/favourites', { member });
  await (await bundleResponse).finished();
  await app.goOffline();

  await page.getByText('Unopened Cove').click();

  await expect(getPanel(page, 'Weather').getByText(/^Fetched/)).toBeVisible();
});

test('the GPX export escapes the markup in a name', async ({ app, page }) => {
  const member = await createMember();
  const placeId = await createPlace(member, { name: 'Salt & Pepper <b>Bay</b>', ...POSITION });
  await member.api.POST('/favourites', { body: { placeId } });
  await app.open('/favourites', { member });

  const download = page.waitForEvent('download');
  await getButton(page, 'Export GPX').click();

  const xml = await readFile(await (await download).path(), 'utf8');
  expect(xml).toContain('<name>Salt &amp; Pepper &lt;b&gt;Bay&lt;/b&gt;</name>');
});
