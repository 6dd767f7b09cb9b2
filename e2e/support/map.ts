import type { Locator, Page } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

export function getPin(app: PreviewApp, name: string | RegExp): Locator {
  return app.map.getByRole('button', { name });
}

export function getBoatMarker(app: PreviewApp): Locator {
  return app.map.getByRole('img', { name: /Your boat/ });
}

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search anchorages, marinas' });
}

export function getPreviewCard(page: Page): Locator {
  return page.getByTestId('preview-card');
}

export function getNearbyHeader(page: Page): Locator {
  return page.getByRole('button', { name: /^Nearby/ });
}

export function getNearbyRow(page: Page, name: string): Locator {
  return page.getByTestId('nearby-list').getByRole('button', { name });
}

export async function applyFilters(page: Page, labels: string[]): Promise<void> {
  await page.getByRole('button', { name: /^Filters/ }).click();
  for (const name of labels) await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('button', { name: /^Apply/ }).click();
  await page.getByRole('button', { name: /^Apply/ }).waitFor({ state: 'hidden' });
}
