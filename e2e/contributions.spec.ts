import {
  choosePhoto,
  createPlace,
  fillReview,
  getButton,
  scrollPlaceTo,
} from './support/contributions';
import { expect, test } from './support/fixtures';
import { createMember, PASSWORD } from './support/server';

test('reviews of 4 and 2 stars by two members show 3.0 from 2 reviews', async ({
  app,
  page,
  openOtherApp,
}) => {
  const member = await createMember();
  const path = `/places/${await createPlace(member, { name: 'Rated Cove' })}`;
  await app.open(path, { member });
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await getButton(page, 'Write review').click();
  await fillReview(page, 4, 'Good holding in sand.');
  await getButton(page, 'Post review').click();
  await expect(page.getByText('4.0 (1 review)')).toBeVisible();

  const { page: otherPage } = await openOtherApp(path, { member: await createMember() });
  await getButton(otherPage, 'Write review').click();
  await fillReview(otherPage, 2, 'Rolly all night long.');
  await getButton(otherPage, 'Post review').click();

  await expect(otherPage.getByText('3.0 (2 reviews)')).toBeVisible();
  await scrollPlaceTo(otherPage, otherPage.getByText('Good holding in sand.'));
  await expect(otherPage.getByText('Rolly all night long.')).toBeVisible();
});

test('a port shows VHF 9, and Call opens the dialer with the E.164 number', async ({
  app,
  page,
}) => {
  const placeId = await createPlace(await createMember(), {
    name: 'Port du Téléphone',
    type: 'port',
    lat: 43.21,
    lon: 5.535,
    phone: '+33 4 12 34 56 78',
    vhfChannel: '9',
  });
  await app.open(`/places/${placeId}`);

  await expect(page.getByText('VHF 9', { exact: true })).toBeVisible();
  await getButton(page, 'Call +33 4 12 34 56 78').click();

  await expect.poll(async () => (await app.getDeviceLog()).dialedNumbers).toEqual(['+33412345678']);
});

test('a guest who taps Write review signs in and gets the form for that place', async ({
  app,
  page,
}) => {
  const member = await createMember();
  const placeId = await createPlace(member, { name: 'Guest Cove' });
  await app.open(`/places/${placeId}`);

  await getButton(page, 'Write review').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(member.user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('textbox', { name: 'Your review' })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/places/${placeId}/review$`));
});

test('a photo queued offline survives a restart and opens full screen once sent', async ({
  app,
  page,
}) => {
  const member = await createMember();
  await app.open(`/places/${await createPlace(member, { name: 'Photo Cove' })}`, { member });
  await getButton(page, 'Add the first photo').click();
  await app.goOffline();
  await choosePhoto(page);
  await page.getByRole('textbox', { name: 'Caption' }).fill('The entrance');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Post photo').click();
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await app.restart();
  await app.goOnline();

  await getButton(page, 'Photo 1 of 1').click();
  await expect(page.getByRole('dialog').getByText('The entrance')).toBeVisible();
});

test('a warning shows in the banner, and stays after "No longer there"', async ({ app, page }) => {
  const member = await createMember();
  await app.open(`/places/${await createPlace(member, { name: 'Chain Cove' })}`, { member });
  await getButton(page, 'Add warning').click();
  await page.getByRole('combobox', { name: 'Category' }).selectOption('hazard');
  await page.getByRole('textbox').fill('Old chain & wire at 5 m');
  await getButton(page, 'Post warning').click();

  await getButton(page, /Hazard · reported just now.*Old chain & wire at 5 m/).click();
  await page.getByRole('radio', { name: 'No longer there' }).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Old chain.*No longer there: 1 sailor/)).toBeVisible();
});
