import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { expect, test } from './support/fixtures';
import {
  applyFilters,
  getBoatMarker,
  getNearbyHeader,
  getNearbyRow,
  getPin,
  getPreviewCard,
  getSearchField,
  longPress,
  swipeVertically,
} from './support/map';
import { waitForPlaceIndex } from './support/placeIndex';
import { createMember } from './support/server';
import { getPanel } from './support/weather';

const OPEN_SEA = { lat: 40.6, lon: 6.2 };
const MARSEILLE_ROADS = { lat: 43.28, lon: 5.33 };

test.use({ hasTouch: true });

type PlaceFields = Partial<Schemas['PlaceCreate']> & { name: string; lat: number; lon: number };

async function createPlaces(...places: PlaceFields[]): Promise<void> {
  const member = await createMember();
  for (const fields of places) {
    await member.api.POST('/places', { body: { type: 'anchorage', ...fields } });
  }
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('a fresh install centres on the boat, with no pins in an empty area', async ({
  app,
  page,
}) => {
  await app.open('/', { boat: OPEN_SEA, isFirstRun: true });

  await getButton(page, 'I understand').click();

  await expect(getNearbyHeader(page)).toContainText(/From your boat.*Closest \d+ NM/);
  await expect
    .poll(async () => {
      const { x, y, width, height } = (await getBoatMarker(app).boundingBox())!;
      return Math.hypot(x + width / 2 - 195, y + height / 2 - 400);
    })
    .toBeLessThan(20);
  await expect(app.map.getByRole('button')).toHaveCount(0);
});

test('a place added by a long press gets a pin, and has 0 views in My places', async ({
  app,
  page,
}) => {
  await app.open('/', { member: await createMember(), boat: { lat: 31.5, lon: 16.6 } });
  await expect(getNearbyHeader(page)).toContainText(/From your boat.*Closest/);

  await longPress(page, { x: 150, y: 480 });
  await page.getByRole('radio', { name: 'Anchorage' }).click();
  await getButton(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Long Press Cove');
  await page.getByRole('textbox', { name: 'Minimum depth' }).fill('3');
  await page.getByRole('textbox', { name: 'Maximum depth' }).fill('8');
  await getButton(page, 'Save').click();
  await page.waitForURL(/\/places\/\d+$/);
  await getButton(page, 'Back').click();

  await expect(getPin(app, 'Long Press Cove')).toBeVisible();
  await expect(getPreviewCard(page)).toContainText('3–8 m');
  await app.restart('/my-places');
  const statistics = page.getByRole('group', { name: 'Long Press Cove' });
  await expect(statistics).toContainText(/Views, 7 d\s*0\s*Views, 30 d\s*0/);
});

test('the water filter leaves only places with water, and Reset shows all', async ({
  app,
  page,
}) => {
  await createPlaces(
    { name: 'Wet Quay', lat: 33.55, lon: 20.0, services: ['water'] },
    { name: 'Dry Cove', lat: 33.45, lon: 20.0, services: ['fuel'] },
  );
  await app.open('/', { boat: { lat: 33.5, lon: 20.0 } });
  await expect(getPin(app, 'Dry Cove')).toBeVisible();

  await applyFilters(page, ['Water']);
  await expect(getPin(app, 'Dry Cove')).toBeHidden();
  await expect(getPin(app, 'Wet Quay')).toBeVisible();

  await getButton(page, 'Filters, 1 active').click();
  await getButton(page, 'Reset').click();
  await expect(getPin(app, 'Dry Cove')).toBeVisible();
  await expect(getPin(app, 'Wet Quay')).toBeVisible();
});

test('a search with a typo finds a real harbour and opens it', async ({ app, page }) => {
  await app.open('/', { boat: OPEN_SEA });

  await getSearchField(page).fill('marseile');
  await page.getByRole('button', { name: /Old Port of Marseille/ }).click();

  await expect(getPin(app, 'Old Port of Marseille')).toBeInViewport();
  await getPreviewCard(page).getByText('Old Port of Marseille').click();
  await expect(page).toHaveURL(/\/places\/\d+$/);
});

test('a pin near the bottom edge moves clear of its card', async ({ app, page }) => {
  await createPlaces({ name: 'Low Cove', lat: 33.88, lon: 21.0 });
  await app.open('/', { boat: { lat: 34, lon: 21.0 } });
  await expect(getNearbyHeader(page)).toContainText(/From your boat.*Closest 7\.2 NM/);

  await getPin(app, 'Low Cove').click();

  await expect
    .poll(async () => {
      const pin = (await getPin(app, 'Low Cove').boundingBox())!;
      return (await getPreviewCard(page).boundingBox())!.y - (pin.y + pin.height);
    })
    .toBeGreaterThan(0);
});

test('with location denied there is no boat, and the banner opens settings', async ({
  app,
  page,
}) => {
  await app.open('/', { device: { locationPermission: 'denied' } });

  await getButton(page, 'Open settings').click();

  await expect(getPin(app, /^\d+ places$/).first()).toBeVisible();
  await expect(getBoatMarker(app)).toHaveCount(0);
  await expect(getNearbyHeader(page)).toContainText('From the map centre');
  expect((await app.getDeviceLog()).settingsOpenCount).toBe(1);
});

test('the Nearby sheet follows a drag up and down', async ({ app, page }) => {
  await app.open('/', { boat: MARSEILLE_ROADS });

  await swipeVertically(getNearbyHeader(page), -300);
  await expect(getNearbyHeader(page)).toHaveAttribute('aria-expanded', 'true');
  await expect(getNearbyRow(page, 'Old Port of Marseille')).toBeVisible();

  await swipeVertically(getNearbyHeader(page), 300);
  await expect(getNearbyHeader(page)).toHaveAttribute('aria-expanded', 'false');
});

test('a cold start offline has the last view, pins, Nearby, filters and search', async ({
  app,
  page,
}) => {
  await createPlaces(
    { name: 'Stored Quay', lat: 34.05, lon: 28.0, services: ['water'] },
    { name: 'Stored Cove', lat: 33.95, lon: 28.0 },
  );
  await app.open('/', { boat: { lat: 34, lon: 28.0 } });
  await expect(getPin(app, 'Stored Cove')).toBeVisible();
  await waitForPlaceIndex(page);

  await app.goOffline();
  await app.restart();

  await expect(getButton(page, 'Offline')).toBeVisible();
  await expect(getPin(app, 'Stored Cove')).toBeInViewport();
  await getNearbyHeader(page).click();
  await expect(getNearbyRow(page, 'Stored Cove')).toContainText('3.0 NM');
  await applyFilters(page, ['Water']);
  await expect(getNearbyRow(page, 'Stored Cove')).toBeHidden();
  await expect(getNearbyRow(page, 'Stored Quay')).toBeVisible();
  await getSearchField(page).fill('marigot bay');
  await expect(page.getByRole('button', { name: /Marigot Bay Yacht Haven/ })).toBeVisible();
});

test('the card, the list and the place agree on Tonight', async ({ app, page }) => {
  await createPlaces({ name: 'Open Roads', lat: 38.5, lon: 20.3, shelterFrom: ['SE'] });
  await app.open('/', { boat: { lat: 38.52, lon: 20.3 } });
  const verdictPattern = /Open to [NESW]{1,2}( from \d\d:\d\d)?/;

  await getNearbyHeader(page).click();
  const rowTag = getNearbyRow(page, 'Open Roads').getByText(verdictPattern);
  const [assessment] = verdictPattern.exec(await rowTag.innerText())!;
  await getPin(app, 'Open Roads').click();
  await expect(getPreviewCard(page)).toContainText(assessment);
  await getPreviewCard(page).getByText('Open Roads').click();

  await expect(getPanel(page, 'Shelter')).toContainText(assessment);
});
