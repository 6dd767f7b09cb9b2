import type { Page } from '@playwright/test';

import {
  choosePhoto,
  createPlace,
  fillReview,
  getButton,
  LONG_NAME,
  scrollPlaceTo,
} from '../support/contributions';
import { waitForPlaceIndex } from '../support/placeIndex';
import { expect, test } from '../support/screenshots';
import { createApiClient, createMember, signInSampleMember } from '../support/server';

async function findPlacePath(name: string): Promise<string> {
  const { data } = await createApiClient().GET('/places', { params: { query: { q: name } } });
  return `/places/${data!.items[0].id}`;
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('a place with photos, a warning, notes and reviews', async ({ app, page, capture }) => {
  await app.open(await findPlacePath('Abelike Bay sample'), { member: await signInSampleMember() });
  await waitForText(page, 'old chain');
  await capture('place');
  await getButton(page, 'Photo 1 of 3').click();
  await capture('photo-viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'Share').click();
  await capture('share-menu');
  await getButton(page, 'Cancel').click();
  await scrollPlaceTo(page, getHeading(page, 'Nearby'));
  await capture('place-facts');
  await scrollPlaceTo(page, getHeading(page, 'Sailors’ notes'));
  await capture('notes');
  await scrollPlaceTo(page, getHeading(page, 'Reviews'));
  await capture('reviews');
  await scrollPlaceTo(page, page.getByText('Report this place'));
  await capture('place-links');
});

test('other kinds of place', async ({ app, page, capture }) => {
  await app.open(await findPlacePath('Vathi Marina sample'));
  await waitForText(page, 'VHF 72');
  await capture('marina');
  await app.restart(await findPlacePath('Marseille'));
  await waitForText(page, 'Not yet confirmed');
  await capture('imported');
  await scrollPlaceTo(page, getHeading(page, 'Sailors’ notes'));
  await capture('no-reviews');
  const fields = { name: LONG_NAME, lat: 38.17, lon: 20.47, depthMinM: 3.5, depthMaxM: 12.5 };
  await app.restart(`/places/${await createPlace(await createMember(), fields)}`);
  await waitForText(page, /^Add (the first )?photo$/);
  await capture('long-name');
});

test('a place that is loading, failed, missing or offline', async ({ app, page, capture }) => {
  await app.stallRequests(/^\/places\/999999$/);
  await app.open('/places/999999');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
  await app.failRequests(/^\/places\/999999$/);
  await app.restart();
  await waitForText(page, 'This could not be loaded');
  await capture('error');
  await app.restoreRequests();
  await app.restart();
  await waitForText(page, 'This place is not on the map');
  await capture('not-found');

  await app.failRequests(/\/(media|reviews)$/);
  await app.restart(await findPlacePath('Dessimi Bay sample'));
  await waitForText(page, 'warnings for this place could not be loaded');
  await capture('warnings-failed');
  await app.restoreRequests();

  await app.restart('/');
  await waitForPlaceIndex(page);
  await app.restart(await findPlacePath('Port Atheni sample'));
  await waitForText(page, 'lost its marker');
  await page.waitForLoadState('networkidle');
  await app.goOffline();
  await waitForText(page, 'Offline · updated');
  await capture('offline-stored');
  await app.restart(await findPlacePath('Tobago Cays sample'));
  await waitForText(page, '3 warnings here');
  await capture('offline-partial');
  await scrollPlaceTo(page, getHeading(page, 'Sailors’ notes'));
  await capture('offline-partial-reviews');
  await getButton(page, /3 warnings here/).click();
  await waitForText(page, 'No connection');
  await capture('warnings-offline');
  await app.restart('/places/999999');
  await waitForText(page, 'No connection');
  await capture('offline-unknown');
});

test('a place that is not sent yet', async ({ app, page, capture }) => {
  await app.open('/places/new?lat=38.6305&lon=20.7565', { member: await createMember() });
  await getButton(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Fig Tree Cove');
  await getButton(page, 'Next').click();
  await app.goOffline();
  await getButton(page, 'Save place').click();
  await waitForText(page, 'Only you can see this place');
  await capture('place-pending');
});

test('warnings', async ({ app, page, capture }) => {
  await app.open(await findPlacePath('Tobago Cays sample'), { member: await signInSampleMember() });
  await waitForText(page, '1 more warning');
  await capture('warning-banners');
  await getButton(page, /1 more warning/).click();
  await waitForText(page, 'Is it still there?');
  await capture('warnings');

  const path = await findPlacePath('Kapali Cove sample');
  await app.restart(`${path}/warnings`);
  await waitForText(page, 'No warnings reported');
  await capture('warnings-empty');
  const emptyPage = { items: [], nextCursor: null };
  await app.stubRequests(/\/media$/, {
    warnings: emptyPage,
    notes: emptyPage,
    photos: emptyPage,
    categoriesUnderReview: ['hazard'],
  });
  await app.restart(path);
  await waitForText(page, 'under review');
  await capture('warning-under-review');
});

test('writing a review', async ({ app, page, capture }) => {
  await app.open(await findPlacePath('Rouda Bay sample'), { member: await signInSampleMember() });
  await getButton(page, 'Write review').click();
  await getButton(page, 'Post review').click();
  await waitForText(page, 'Choose from 1 to 5 stars');
  await capture('review-form-errors');
  await fillReview(page, 4, 'Weedy, but we found sand in 9 m on the second try. Quiet night.');
  await capture('review-form');
  await app.goOffline();
  await getButton(page, 'Post review').click();
  await waitForText(page, 'Saved on your phone');
  await scrollPlaceTo(page, page.getByText('Waiting to send'));
  await capture('review-pending');
  const error = { code: 'account_suspended', message: 'Stubbed', fieldErrors: [], details: null };
  await page.route(/\/reviews$/, (route) =>
    route.fulfill({ status: 403, json: error, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.goOnline();
  await waitForText(page, 'Not sent');
  await capture('review-rejected');

  const hiddenPage = { items: [], nextPage: null, viewerReview: null, isViewerReviewHidden: true };
  await app.stubRequests(/\/reviews$/, hiddenPage);
  await app.restart(await findPlacePath('Kapali Cove sample'));
  await scrollPlaceTo(page, page.getByText('Your review is hidden'));
  await capture('review-hidden');
});

test('adding a note, a warning and a photo', async ({ app, page, capture }) => {
  const path = await findPlacePath('Spilia Bay sample');
  await app.open(`${path}/add-note`, { member: await signInSampleMember() });
  await waitForText(page, 'Spilia Bay');
  await capture('note-form');
  await app.restart(`${path}/add-warning`);
  await getButton(page, 'Post warning').click();
  await capture('warning-form-errors');

  await app.restart(`${path}/add-photo`);
  await app.updateDevice({ isPhotoAccessAllowed: false });
  await getButton(page, 'Take a photo').click();
  await waitForText(page, 'needs the camera');
  await capture('photo-permission-denied');
  await app.updateDevice({ isPhotoAccessAllowed: true });
  await choosePhoto(page, 'image/png');
  await waitForText(page, 'Only JPEG and HEIC');
  await capture('photo-wrong-format');
  await choosePhoto(page);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Looking north from the beach');
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await capture('photo-form');

  await app.stallRequests(/^\/media$/);
  await getButton(page, 'Post photo').click();
  await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toBeVisible();
  await capture('photo-uploading');
  await app.failRequests(/^\/media$/);
  await app.restart();
  await expect(page.getByText('Upload failed – retry')).toBeVisible({ timeout: 30_000 });
  await capture('photo-failed');
});
