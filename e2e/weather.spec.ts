import { expect, test } from './support/fixtures';
import { createAnchorage, getPanel, GULF_OF_TRIESTE, waitUntilStored } from './support/weather';

const HOUR_MS = 3_600_000;

test('offline, the stored forecast shows its fetch time and is stale after 3 h', async ({
  app,
  page,
}) => {
  const panel = getPanel(page, 'Weather');
  await page.clock.install();
  await app.open(await createAnchorage({}));
  await expect(panel.getByText('Sample data, not a real forecast.')).toBeVisible();
  const fetchTime = (await panel.getByText(/^Fetched/).innerText()).slice(-5);
  const laterStep = await panel.getByRole('listitem').nth(4).getAttribute('aria-label');
  await waitUntilStored(page, 'forecast');

  await app.goOffline();
  await app.restart();
  await expect(panel.getByText(`Fetched ${fetchTime}`, { exact: true })).toBeVisible();
  await page.clock.fastForward(3 * HOUR_MS);

  await expect(panel.getByText(new RegExp(`^Stale · fetched .*${fetchTime}$`))).toBeVisible();
  await expect(panel.getByLabel(laterStep!)).toBeAttached();
});

test('a day tab scrolls the table to that day', async ({ app, page }) => {
  await app.open(await createAnchorage({}));
  const panel = getPanel(page, 'Weather');
  const tab = panel.getByRole('tab').nth(3);
  const weekday = (await tab.innerText()).slice(0, 3);
  await panel.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await tab.click();

  await expect(panel.getByLabel(new RegExp(`^${weekday} 0`)).first()).toBeInViewport();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
});

test('Tonight follows the shelter directions of the place', async ({ app, page }) => {
  const card = getPanel(page, 'Shelter');

  await app.open(await createAnchorage({ shelterFrom: ['W', 'NW', 'N'] }));
  await expect(card.getByText('Sheltered tonight')).toBeVisible();
  await expect(card.getByText(/Sample data/)).toBeVisible();

  await app.open(await createAnchorage({ shelterFrom: ['S'] }));
  await expect(card.getByText('Open to NW now')).toBeVisible();
});

test('a place near a tide station shows the next four waters', async ({ app, page }) => {
  await app.open(await createAnchorage(GULF_OF_TRIESTE));

  await expect(getPanel(page, 'Tide').getByText(/^Trieste station/)).toBeVisible();
  await expect(getPanel(page, 'Tide').getByRole('listitem')).toHaveCount(4);
});

test('a place far from any tide station shows "No tide data"', async ({ app, page }) => {
  await app.open(await createAnchorage({}));

  await expect(getPanel(page, 'Tide').getByText('No tide data')).toBeVisible();
});
