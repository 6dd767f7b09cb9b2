import {
  choosePhoto,
  createPlace,
  fillReview,
  getButton,
  scrollPlaceTo,
} from './support/contributions';
import { expect, test } from './support/fixtures';
import { createMember, createModerator } from './support/server';

test('a photo that three members report leaves the place and enters the queue', async ({
  app,
  page,
  openOtherApp,
}) => {
  test.slow(); // It opens three apps.
  const [author, moderator, lastReporter, ...reporters] = await Promise.all([
    createMember(),
    createModerator(),
    createMember(),
    createMember(),
    createMember(),
  ]);
  const placeId = await createPlace(author, { name: 'Reported Photo Bay' });
  const authorApp = await openOtherApp(`/places/${placeId}/add-photo`, { member: author });
  await choosePhoto(authorApp.page);
  await expect(authorApp.page.getByRole('img', { name: 'Chosen photo' })).toBeVisible();
  const upload = authorApp.page.waitForResponse(
    (response) => response.url().endsWith('/media') && response.status() === 201,
  );
  await getButton(authorApp.page, 'Post photo').click();
  const { id: targetId } = await (await upload).json();
  for (const { api } of reporters) {
    await api.POST('/reports', { body: { targetType: 'media', targetId, reason: 'Spam' } });
  }

  await app.open(`/places/${placeId}`, { member: lastReporter });
  await getButton(page, 'Photo 1 of 1').click();
  await page.getByRole('dialog').getByRole('button', { name: 'More options' }).click();
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Private information' }).click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('A moderator will take a look.')).toBeVisible();
  await expect(page.getByLabel('Photo 1 of 1')).toHaveCount(0);
  await expect(page.getByTestId('photo-thumbnail')).toHaveCount(0);

  const { page: moderatorPage } = await openOtherApp('/profile', { member: moderator });
  await getButton(moderatorPage, /Moderation queue/).click();
  await expect(moderatorPage.getByText('Reported Photo Bay')).toBeVisible();
  await expect(moderatorPage.getByText('3 reports')).toBeVisible();
  const photo = moderatorPage.getByRole('img', { name: 'Reported photo' });
  await expect(photo).toHaveJSProperty('naturalWidth', 2048);
});

test('a merged place redirects its link, its favourite and a queued review', async ({
  app,
  page,
  openOtherApp,
}) => {
  const [member, moderator] = await Promise.all([createMember(), createModerator()]);
  const keptId = await createPlace(member, { name: 'Kept Cove', lat: 36.9, lon: 21.66 });
  const duplicateId = await createPlace(member, { name: 'Twin Cove', lat: 36.901, lon: 21.66 });
  await member.api.POST('/favourites', { body: { placeId: duplicateId } });
  await app.open('/favourites', { member });
  await page.getByText('Twin Cove').click();
  await getButton(page, 'Write review').click();
  await app.goOffline();
  await fillReview(page, 4, 'Written before the merge.');
  await getButton(page, 'Post review').click();
  await expect(getButton(page, 'Post review')).toBeHidden();

  const other = await openOtherApp(`/places/${duplicateId}`, { member: moderator });
  await scrollPlaceTo(other.page, getButton(other.page, /Merge with another place/));
  await getButton(other.page, /Merge with another place/).click();
  await getButton(other.page, /Kept Cove/).click();
  await getButton(other.page, 'Merge places').click();
  await other.page.getByRole('alertdialog').getByRole('button', { name: 'Merge' }).click();
  await expect(other.page.getByText('Merged into Kept Cove')).toBeVisible();
  await app.goOnline();

  const params = { path: { place_id: keptId } };
  await expect
    .poll(async () => (await member.api.GET('/places/{place_id}', { params })).data?.reviewCount)
    .toBe(1);
  await app.restart(`/places/${duplicateId}`);
  await expect(page.getByRole('heading', { name: 'Kept Cove' })).toBeVisible();
  await app.restart('/favourites');
  await expect(page.getByText('Kept Cove')).toBeVisible();
  await expect(page.getByText('Twin Cove')).toBeHidden();
});

test("a blocked member's review disappears, also from the stored copy", async ({ app, page }) => {
  const author = await createMember({ displayName: 'Loud Sailor' });
  const placeId = await createPlace(author, { name: 'Blocked Author Bay' });
  await author.api.POST('/places/{place_id}/reviews', {
    params: { path: { place_id: placeId } },
    body: { stars: 1, text: 'A review that annoys.' },
  });
  await app.open(`/places/${placeId}`, { member: await createMember() });
  await scrollPlaceTo(page, page.getByText('A review that annoys.'));

  await getButton(page, 'More options').click();
  await getButton(page, 'Block Loud Sailor').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();

  await expect(page.getByText('A review that annoys.')).toBeHidden();
  await app.goOffline();
  await app.restart();
  await scrollPlaceTo(page, page.getByRole('heading', { name: /^Reviews/ }));
  await expect(page.getByText('A review that annoys.')).toBeHidden();
});
