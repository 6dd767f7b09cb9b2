import { getButton } from '../support/contributions';
import { openSaveAreaSheet, saveVisibleArea, startAreaDownload } from '../support/savedAreas';
import { expect, test } from '../support/screenshots';

const IONIAN_PATH = '/?bounds=20.6,38.58,20.9,38.85';
const GRENADINES_PATH = '/?bounds=-61.5,12.55,-61.15,13.05';
const DAY_MS = 86_400_000;

test('saving', async ({ app, page, capture }) => {
  await app.open(IONIAN_PATH);
  await openSaveAreaSheet(page);
  await expect(getButton(page, /^Download · /)).toBeVisible();
  await capture('sheet');
  await app.stallRequests(/^\/areas\/thumbnails$/);
  await getButton(page, /^Download · /).click();
  await page.waitForRequest('**/areas/thumbnails');
  await capture('sheet-downloading');
  await app.restart('/saved-areas');
  await expect(page.getByText(/^Downloading · [1-9]/)).toBeVisible();
  await capture('list-downloading');
  await app.restoreRequests();
  await app.restart(GRENADINES_PATH);
  await startAreaDownload(page, 'The Grenadines');
  await expect(page.getByText('Updated just now')).toBeVisible();
  await capture('sheet-complete');
  await app.restart('/saved-areas');
  await expect(page.getByText('Updated just now')).toHaveCount(2);
  await capture('list');
});

test('old, waiting and failed areas', async ({ app, page, capture }) => {
  await page.clock.install({ time: Date.now() - 3 * DAY_MS });
  await app.open(IONIAN_PATH);
  await saveVisibleArea(page, 'Lefkada, Meganisi and the anchorages of the inland sea');
  await page.clock.setSystemTime(Date.now());
  await app.restart('/saved-areas');
  await app.goOffline();
  await getButton(page, 'Refresh').click();
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  await capture('list-waiting');
  await app.failRequests(/^\/areas\/bundles$/);
  await app.goOnline();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('list-failed');
});

test('fine imagery and a full disk', async ({ app, page, capture }) => {
  const items = [{ key: 'imagery-sample/14/9135/6280', byteCount: 48_000_000 }];
  await app.stubRequests(/^\/tiles\/inventory$/, { items, byteCount: 700_000 });
  await app.open(IONIAN_PATH, { device: { freeBytes: 60_000_000 } });
  await openSaveAreaSheet(page);
  await page.getByRole('checkbox', { name: /Include fine imagery/ }).click();
  await expect(page.getByText(/Your phone is too full/)).toBeVisible();
  await capture('sheet-imagery-no-space');
});

test('too large', async ({ app, page, capture }) => {
  await app.open('/?bounds=-6,30,36,46');
  await openSaveAreaSheet(page);
  await expect(page.getByText('This area is too large')).toBeVisible();
  await capture('sheet-too-large');
});

test('loading, error, offline and empty', async ({ app, page, capture }) => {
  await app.stallRequests(/^\/areas\/inventory$/);
  await app.open(IONIAN_PATH);
  await openSaveAreaSheet(page);
  await expect(page.getByText(/^Keep what the map shows/)).toBeVisible();
  await capture('sheet-loading');
  await app.failRequests(/^\/areas\/inventory$/);
  await app.restart();
  await openSaveAreaSheet(page);
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await capture('sheet-error');
  await app.goOffline();
  await app.restart();
  await openSaveAreaSheet(page);
  await expect(page.getByText(/^Saving an area needs a connection/)).toBeVisible();
  await capture('sheet-offline');
  await app.restart('/saved-areas');
  await expect(page.getByText('Take the guide offline')).toBeVisible();
  await capture('list-empty');
});
