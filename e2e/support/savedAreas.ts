import type { Page } from '@playwright/test';

import { getButton } from './contributions';
import { expect } from './fixtures';

export async function openSaveAreaSheet(page: Page): Promise<void> {
  await getButton(page, 'Map style and offline use').click();
  await page.getByRole('button', { name: /^Save this area/ }).click();
}

export async function startAreaDownload(page: Page, name: string): Promise<void> {
  await openSaveAreaSheet(page);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, /^Download · /).click();
}

/** Saves the area that the map shows, and waits until its download is complete. */
export async function saveVisibleArea(page: Page, name: string): Promise<void> {
  await startAreaDownload(page, name);
  await expect(page.getByText('Updated just now')).toBeVisible({ timeout: 30_000 });
  await getButton(page, 'Done').click();
}
