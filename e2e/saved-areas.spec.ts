import type { Page } from '@playwright/test';

import { getGroupId, joinGroup, sendGroupPost } from './support/community';
import { choosePhoto, createPlace, fillReview, getButton } from './support/contributions';
import { expect, test } from './support/fixtures';
import { getPin, getPreviewCard } from './support/map';
import { saveVisibleArea, startAreaDownload } from './support/savedAreas';
import { createMember, type Member } from './support/server';
import { getPanel } from './support/weather';

/** In range of the Trieste tide station. */
const BAY = { lat: 45.66, lon: 13.55 };
const MAP_PATH = '/?bounds=13.5,45.63,13.6,45.69';

async function createWarning(member: Member, placeId: string, caption: string): Promise<void> {
  const body = { placeId, kind: 'warning', warningCategory: 'hazard', caption } as const;
  await member.api.POST('/media', { body, bodySerializer: () => createFormData(body) });
}

function createFormData(fields: Record<string, string>): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  return formData;
}

async function addPlaceWithPhoto(page: Page, name: string): Promise<void> {
  await getButton(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
  await getButton(page, 'Add photo').click();
  await choosePhoto(page);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Post photo').click();
  await expect(getButton(page, 'Post photo')).toBeHidden();
}

async function countServerRows(member: Member, reviewedPlaceId: string, groupId: string) {
  const { data: statistics } = await member.api.GET('/me/places/stats');
  const { data: media } = await member.api.GET('/places/{place_id}/media', {
    params: { path: { place_id: statistics!.items[0].placeId } },
  });
  const { data: reviews } = await member.api.GET('/places/{place_id}/reviews', {
    params: { path: { place_id: reviewedPlaceId } },
  });
  const { data: posts } = await member.api.GET('/groups/{group_id}/posts', {
    params: { path: { group_id: groupId } },
  });
  return {
    places: statistics!.items.length,
    photos: media!.photos.items.length,
    reviews: reviews!.items.length,
    posts: posts!.items.filter(({ author }) => author.id === member.user.id).length,
  };
}

test('a saved area is readable offline, and each write made there is sent once', async ({
  app,
  page,
}) => {
  test.slow();
  const [member, author] = await Promise.all([createMember(), createMember()]);
  const placeId = await createPlace(author, { name: 'Unseen Bay', ...BAY });
  await createWarning(author, placeId, 'Wreck on the north side');
  const groupId = await getGroupId('Windward Islands');
  await joinGroup(member, groupId);
  await app.open(`/groups/${groupId}`, { member, boat: BAY });
  await expect(page.getByRole('textbox', { name: 'Share local news' })).toBeVisible();
  await app.restart(MAP_PATH);
  await saveVisibleArea(page, 'Gulf of Trieste');

  await app.goOffline();
  await app.restart('/');
  await getPin(app, /^Unseen Bay/).click();
  await getPreviewCard(page).getByText('Unseen Bay').click();
  await expect(page.getByText('Wreck on the north side')).toBeVisible();
  await expect(getPanel(page, 'Weather').getByRole('listitem').first()).toBeAttached();
  await expect(getPanel(page, 'Tide').getByText(/Trieste/i)).toBeVisible();

  await getButton(page, 'Write review').click();
  await fillReview(page, 5, 'Written with no signal.');
  await getButton(page, 'Post review').click();
  await expect(getButton(page, 'Post review')).toBeHidden();
  await app.restart('/places/new?lat=45.67&lon=13.57');
  await addPlaceWithPhoto(page, 'Offline Cove');
  await app.restart(`/groups/${groupId}`);
  await sendGroupPost(page, 'Posted with no signal.');
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await app.restart('/favourites');
  await expect(getButton(page, 'Offline · 4 changes waiting')).toBeVisible();
  await app.goOnline();
  await expect(getButton(page, /waiting|Offline/)).toBeHidden({ timeout: 30_000 });

  const counts = await countServerRows(member, placeId, groupId);
  expect(counts).toEqual({ places: 1, photos: 1, reviews: 1, posts: 1 });
});

test('a download that a restart interrupts completes by itself', async ({ app, page }) => {
  await app.stallRequests(/^\/tiles\/batch$/);
  await app.open(MAP_PATH);
  const tileRequest = page.waitForRequest('**/tiles/batch');
  await startAreaDownload(page, 'Interrupted');
  await tileRequest;

  await app.restoreRequests();
  await app.restart('/saved-areas');

  await expect(page.getByText('Updated just now')).toBeVisible({ timeout: 30_000 });
});
