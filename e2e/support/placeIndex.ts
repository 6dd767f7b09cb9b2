import { expect, type Page } from '@playwright/test';

/** Opens the map's filter sheet, whose count drops "so far" once the whole index is stored. */
export async function waitForPlaceIndex(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByRole('button', { name: /^Apply · [\d,]+ places$/ })).toBeVisible();
}
