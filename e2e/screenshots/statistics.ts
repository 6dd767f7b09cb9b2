import { getButton } from '../support/contributions';
import { captureEmptyListStates } from '../support/emptyListStates';
import { expect, test } from '../support/screenshots';
import { signInSampleMember } from '../support/server';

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

test('loading, error, offline and empty', async ({ app, capture }) => {
  await captureEmptyListStates(app, capture, {
    screenPath: '/my-places',
    apiPathPattern: /^\/me\/places\/stats$/,
    emptyText: 'Put a place on the map',
  });
});
