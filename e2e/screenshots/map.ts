import { createPlace, LONG_NAME } from '../support/contributions';
import {
  applyFilters,
  getBoatMarker,
  getNearbyHeader,
  getNearbyRow,
  getPin,
  getPreviewCard,
  getSearchField,
} from '../support/map';
import { expect, test } from '../support/screenshots';
import { createMember } from '../support/server';

const OFF_MEGANISI = { lat: 38.7, lon: 20.755, headingDeg: 140 };
const OPEN_SEA = { lat: 40.6, lon: 6.2, headingDeg: 120 };
const PLACE_PATHS = /^\/(places|place-index)/;

test('map, preview card and Nearby', async ({ app, page, capture }) => {
  await app.open('/', { boat: OFF_MEGANISI });
  await expect(getNearbyHeader(page)).toContainText('Closest');
  await expect(getBoatMarker(app)).toBeVisible();
  await page.mouse.dblclick(215, 440);
  await expect(getPin(app, /Vlicho Bay/)).toBeVisible();
  await capture('map');

  await getNearbyHeader(page).click();
  await expect(getNearbyRow(page, 'Abelike Bay')).toContainText('Sheltered');
  await capture('nearby-tonight');
  await page.getByRole('tab', { name: 'Popular' }).click();
  await capture('nearby-popular');

  await getSearchField(page).fill('abelike');
  await page.getByRole('button', { name: /Abelike Bay.*Greece/ }).click();
  await expect(getPreviewCard(page)).toContainText('tonight');
  await capture('card');
  await getSearchField(page).fill('vathi marina');
  await page.getByRole('button', { name: /Vathi Marina.*Greece/ }).click();
  await expect(getPreviewCard(page)).toContainText('sample');
  await capture('card-marina');
});

test('search', async ({ app, page, capture }) => {
  await app.open('/', { boat: OFF_MEGANISI });
  await getSearchField(page).click();
  await capture('search-hint');
  await getSearchField(page).fill('mar');
  await expect(page.getByRole('button', { name: /Marina.*Greece/ }).first()).toBeVisible();
  await capture('search-results');
  await getSearchField(page).fill('xqzvw');
  await expect(page.getByText(/No place called/)).toBeVisible();
  await capture('search-empty');
  await getSearchField(page).fill('38 61 20 47');
  await capture('search-unreadable');
  await getSearchField(page).fill('38°40.6N 20°45.9E');
  await getSearchField(page).press('Enter');
  await capture('marked-position');
});

test('filters and map style', async ({ app, page, capture }) => {
  await app.open('/', { boat: OFF_MEGANISI });
  await expect(getNearbyHeader(page)).toContainText('Closest');
  await applyFilters(page, ['Port', 'Pump-out', 'Chandlery']);
  await expect(page.getByText('Your filters hide every place here')).toBeVisible();
  await expect(getNearbyHeader(page)).not.toContainText('Loading');
  await capture('filters-hide-everything');
  await page.getByRole('button', { name: 'Reset' }).click();
  await page.getByRole('button', { name: /^Map style/ }).click();
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await capture('layers');
});

test('location denied, then offline on satellite', async ({ app, page, capture }) => {
  await app.open('/', { device: { locationPermission: 'denied' } });
  await expect(getNearbyHeader(page)).toContainText('Closest');
  await capture('location-denied');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('button', { name: /^Map style/ }).click();
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await page.mouse.click(100, 20);
  await expect(page.getByRole('radio', { name: 'Satellite' })).toBeHidden();
  await capture('satellite');
  await app.goOffline();
  await expect(page.getByRole('button', { name: 'Offline', exact: true })).toBeVisible();
  await capture('offline');
});

test('no fix, then no places nearby', async ({ app, page, capture }) => {
  await app.open('/', { device: { boat: null } });
  await expect(page.getByText('Waiting for a GPS fix…')).toBeVisible();
  await capture('awaiting-fix');
  await app.setBoat(OPEN_SEA);
  await getNearbyHeader(page).click();
  await expect(page.getByText(/Nothing within 20 NM/)).toBeVisible();
  await capture('nearby-distant');
});

test('places loading', async ({ app, page, capture }) => {
  await app.stallRequests(PLACE_PATHS);
  await app.open('/', { boat: OFF_MEGANISI });
  await getNearbyHeader(page).click();
  await capture('nearby-loading');
});

test('places not loaded', async ({ app, page, capture }) => {
  await app.failRequests(PLACE_PATHS);
  await app.open('/', { boat: OFF_MEGANISI });
  await expect(page.getByText('Places could not be loaded')).toBeVisible();
  await capture('places-error');
  await app.goOffline();
  await getNearbyHeader(page).click();
  await capture('nearby-offline');
});

test('filter sheet', async ({ app, page, capture }) => {
  await app.open('/', { boat: OFF_MEGANISI });
  await expect(getNearbyHeader(page)).toContainText('Closest');
  await page.getByRole('button', { name: /^Filters/ }).click();
  for (const name of ['Marina', 'Water']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await capture('filters');
});

test('a long name in search, on the card and in Nearby', async ({ app, page, capture }) => {
  const position = { lat: 36.95, lon: 21.665 };
  await createPlace(await createMember(), {
    ...position,
    name: LONG_NAME,
    depthMinM: 3.5,
    depthMaxM: 12.5,
    seabed: 'mixed',
    shelterFrom: ['S', 'SW'],
    services: ['water'],
    amenities: ['grocery', 'restaurant'],
  });
  await app.open('/', { boat: { lat: position.lat, lon: position.lon + 0.02 } });
  await getNearbyHeader(page).click();
  await expect(getNearbyRow(page, LONG_NAME)).toContainText('sample');
  await capture('nearby-long-name');
  await getSearchField(page).fill('theologou');
  await page
    .getByRole('button', { name: /Theologou.*Greece/ })
    .first()
    .click();
  await expect(getPreviewCard(page)).toContainText('sample');
  await capture('card-long-name');
});
