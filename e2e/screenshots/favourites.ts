import { createPlace, getButton } from '../support/contributions';
import { captureEmptyListStates } from '../support/emptyListStates';
import { expect, test } from '../support/screenshots';
import { createMember, signInSampleMember } from '../support/server';

const BOAT = { lat: 38.69, lon: 20.76 };

test('list', async ({ app, page, capture }) => {
  await app.open('/favourites', { member: await signInSampleMember(), boat: BOAT });
  await expect(page.getByText('6 places')).toBeVisible();
  await capture('list');
  await app.goOffline();
  await getButton(page, 'Remove from favourites').nth(1).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await capture('removed-offline');
});

test('pending, with a long name and no position', async ({ app, page, capture }) => {
  const member = await createMember();
  const name = 'Ormos Agiou Ioannou tou Prodromou, the north-western inlet (sample)';
  const placeId = await createPlace(member, { name, lat: 37.31, lon: 23.21 });
  await app.open(`/places/${placeId}`, { member, device: { locationPermission: 'denied' } });
  await expect(getButton(page, 'Save to favourites')).toBeVisible();
  await app.goOffline();
  await getButton(page, 'Save to favourites').click();
  await expect(getButton(page, 'Remove from favourites')).toBeVisible();
  await app.restart('/favourites');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await capture('pending');
});

test('guest', async ({ app, page, capture }) => {
  await app.open('/favourites');
  await expect(page.getByText('Keep your favourite places')).toBeVisible();
  await capture('guest');
});

test('loading, error, offline and empty', async ({ app, capture }) => {
  await captureEmptyListStates(app, capture, {
    screenPath: '/favourites',
    apiPathPattern: /^\/favourites$/,
    emptyText: 'No favourites yet',
  });
});
