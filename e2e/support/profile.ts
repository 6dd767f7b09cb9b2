import type { Page } from '@playwright/test';

/** Picks the JPEG `buffer` as the avatar, on the open Edit profile screen. */
export async function pickAvatar(page: Page, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: /Add a photo|Change photo/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await fileChooser).setFiles({ name: 'avatar.jpg', mimeType: 'image/jpeg', buffer });
}
