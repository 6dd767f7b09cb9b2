import type { Page } from '@playwright/test';

import { expect, test } from '../support/screenshots';
import { createApiClient, signInSampleMember } from '../support/server';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getInput = (page: Page, name: string) => page.getByRole('textbox', { name });

async function findSamplePlace(name: string) {
  const query = { q: `${name} (sample)` };
  return (await createApiClient().GET('/places', { params: { query } })).data!.items[0];
}

test('add a place', async ({ app, page, capture }) => {
  await app.open('/places/new?lat=38.6742&lon=20.7932', { member: await signInSampleMember() });
  await expect(app.map.getByRole('button', { name: /Position of the place/ })).toBeVisible();
  await capture('add-position');

  await getButton(page, 'Next').click();
  await getInput(page, 'Minimum depth').fill('9');
  await getInput(page, 'Maximum depth').fill('3');
  await getButton(page, 'Next').click();
  await expect(page.getByText(/Enter a name/)).toBeVisible();
  await capture('add-errors');

  await getInput(page, 'Name').fill('Olive Tree Cove');
  await getInput(page, 'Minimum depth').fill('3');
  await getInput(page, 'Maximum depth').fill('8');
  await expect(getButton(page, 'Use this estimate')).toBeVisible();
  await capture('add-details');

  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Restaurant' }).click();
  await capture('add-services');

  await app.restart();
  await expect(page.getByText(/draft you left/)).toBeVisible();
  await capture('add-draft');
});

test('position checks', async ({ app, page, capture }) => {
  const member = await signInSampleMember();
  await app.open('/places/new?lat=38.6693&lon=20.792', { member });
  await expect(getButton(page, 'Add anyway')).toBeVisible();
  await capture('add-duplicate');

  await app.open('/places/new?lat=54.5&lon=4', { member });
  await expect(page.getByText('Outside covered waters')).toBeVisible();
  await capture('add-outside-coverage');
});

test('edit a place', async ({ app, page, capture }) => {
  const place = await findSamplePlace('Vathi Marina');
  await app.open(`/places/${place.id}/edit`, { member: await signInSampleMember() });
  await getInput(page, 'Minimum depth').fill('2,5');
  await capture('edit');

  const details = { fields: ['depthMinM'], place: { ...place, depthMinM: 2 } };
  const conflict = { code: 'edit_conflict', message: '', fieldErrors: [], details };
  await app.stubRequests(/^\/places\/\d+$/, conflict, 409);
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Save mine')).toBeVisible();
  await capture('edit-conflict');
});

test('edit history', async ({ app, page, capture }) => {
  await app.open(`/places/${(await findSamplePlace('Abelike Bay')).id}/history`);
  await expect(page.getByText('Ben Sample')).toBeVisible();
  await capture('history');

  await app.open(`/places/${(await findSamplePlace('Vlicho Bay')).id}/history`);
  await expect(page.getByText('No edits yet')).toBeVisible();
  await capture('history-empty');

  await app.failRequests(/\/edits$/);
  await app.open(`/places/${(await findSamplePlace('Rouda Bay')).id}/history`);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('history-error');

  await app.goOffline();
  await app.restart(`/places/${(await findSamplePlace('Dessimi Bay')).id}/history`);
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('history-offline');
});
