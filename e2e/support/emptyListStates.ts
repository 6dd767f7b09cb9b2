import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';
import { createMember } from './server';

type MemberList = { screenPath: string; apiPathPattern: RegExp; emptyText: string };

/** Captures a new member's list while loading, after an error, offline and empty. */
export async function captureEmptyListStates(
  app: PreviewApp,
  capture: (name: string) => Promise<void>,
  { screenPath, apiPathPattern, emptyText }: MemberList,
): Promise<void> {
  async function captureWithText(name: string, text: string): Promise<void> {
    await expect(app.page.getByText(text)).toBeVisible();
    await capture(name);
  }

  await app.stallRequests(apiPathPattern);
  await app.open(screenPath, { member: await createMember() });
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
  await app.failRequests(apiPathPattern);
  await app.restart();
  await captureWithText('error', 'This could not be loaded');
  await app.goOffline();
  await app.restart();
  await captureWithText('offline', 'No connection');
  await app.restoreRequests();
  await app.goOnline();
  await captureWithText('empty', emptyText);
}
