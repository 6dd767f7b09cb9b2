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

type Point = { x: number; y: number };

const LONG_PRESS_DURATION_MS = 800;
const SWIPE_STEP_COUNT = 12;

/** Playwright's touchscreen can only tap, so other touches use the DevTools protocol. */
async function dispatchTouch(page: Page, [start, ...moves]: Point[], holdMs = 0): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const point of moves) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function longPress(page: Page, point: Point): Promise<void> {
  return dispatchTouch(page, [point], LONG_PRESS_DURATION_MS);
}

export async function swipeVertically(locator: Locator, offsetY: number): Promise<void> {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  const points = Array.from({ length: SWIPE_STEP_COUNT + 1 }, (_, step) => ({
    x: x + width / 2,
    y: y + height / 2 + (offsetY * step) / SWIPE_STEP_COUNT,
  }));
  await dispatchTouch(locator.page(), points);
}
