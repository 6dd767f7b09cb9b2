import { getButton } from '../support/contributions';
import { expect, test } from '../support/screenshots';
import { createMember, signInSampleMember } from '../support/server';

test('live, and offline with an unsent place', async ({ app, page, capture }) => {
  await app.open('/my-places', { member: await signInSampleMember() });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await capture('live');
  await app.goOffline();
  await app.restart('/places/new?lat=38.62&lon=20.82');
  await getButton(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Elia Cove (sample)');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add photo')).toBeVisible();
  await app.restart('/my-places');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await capture('offline-pending');
});

test('loading, error, offline and empty', async ({ app, page, capture }) => {
  await app.stallRequests(/^\/me\/places\/stats$/);
  await app.open('/my-places', { member: await createMember() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
  await app.failRequests(/^\/me\/places\/stats$/);
  await app.restart();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await capture('error');
  await app.goOffline();
  await app.restart();
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('offline');
  await app.restoreRequests();
  await app.goOnline();
  await expect(page.getByText('Put a place on the map')).toBeVisible();
  await capture('empty');
});
