import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createMember, type Member } from './support/server';

const DEGREES_PER_100_M = 0.0009;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function createAnchorage(member: Member, name: string, lat: number, lon: number) {
  const body = { name, type: 'anchorage' as const, lat, lon, depthMinM: 5, depthMaxM: 9 };
  return (await member.api.POST('/places', { body })).data!;
}

async function readPlace(member: Member, placeId: string) {
  const params = { path: { place_id: placeId } };
  return (await member.api.GET('/places/{place_id}', { params })).data!;
}

async function saveAs(page: Page, name: string): Promise<string> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
  await page.waitForURL(/\/places\/\d+$/);
  return page.url().split('/').pop()!;
}

test('a place in the North Sea is blocked as outside covered waters', async ({ app, page }) => {
  await app.open('/places/new?lat=54.5&lon=4', { member: await createMember() });

  await expect(page.getByText('Outside covered waters')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('a second anchorage 100 m away gets the duplicate warning', async ({ app, page }) => {
  const member = await createMember();
  const existing = await createAnchorage(member, 'First Cove', 36.31, 26.31);

  await app.open(`/places/new?lat=${36.31 + DEGREES_PER_100_M}&lon=26.31`, { member });

  await expect(page.getByText('First Cove is about 100 m from your pin.')).toBeVisible();
  await getButton(page, 'Open the existing place').click();
  await expect(page).toHaveURL(new RegExp(`/places/${existing.id}$`));
});

test('"Add anyway" saves a place next to an existing one', async ({ app, page }) => {
  const member = await createMember();
  await createAnchorage(member, 'Inner Cove', 36.33, 26.13);
  await app.open(`/places/new?lat=${36.33 + DEGREES_PER_100_M}&lon=26.13`, { member });

  await getButton(page, 'Add anyway').click();
  const placeId = await saveAs(page, 'Outer Cove');

  expect((await readPlace(member, placeId)).name).toBe('Outer Cove');
});

test('dragging the pin moves the saved position', async ({ app, page }) => {
  const member = await createMember();
  await app.open('/places/new?lat=36.2&lon=26.0', { member });
  const pin = app.map.getByRole('button', { name: /Position of the place/ });

  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 110, y + 20, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('textbox', { name: 'Position' })).not.toHaveValue(/026° 00.000/);
  await getButton(page, 'Next').click();
  const placeId = await saveAs(page, 'Dragged Cove');

  expect((await readPlace(member, placeId)).lon).toBeGreaterThan(26.005);
});

test('a conflicting edit shows both values and saves the chosen one', async ({ app, page }) => {
  const [member, otherMember] = await Promise.all([createMember(), createMember()]);
  const place = await createAnchorage(member, 'Contested Cove', 36.15, 26.2);
  await app.open(`/places/${place.id}/edit`, { member });
  await page.getByRole('textbox', { name: 'Minimum depth' }).fill('4');
  await otherMember.api.PATCH('/places/{place_id}', {
    params: { path: { place_id: place.id } },
    body: { depthMinM: 2, baseVersion: 1 },
  });

  await getButton(page, 'Save changes').click();
  await expect(page.getByText('2 m', { exact: true })).toBeVisible();
  await getButton(page, 'Save mine').click();

  await expect.poll(async () => (await readPlace(member, place.id)).depthMinM).toBe(4);
});
