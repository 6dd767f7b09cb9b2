import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { expect } from './fixtures';
import type { Member } from './server';

export const LONG_NAME = 'Ormos Agiou Ioannou tou Theologou, north-west cove behind the chapel';

/** Creates an anchorage off Meganisi, unless `fields` say otherwise, and returns its id. */
export async function createPlace(
  member: Member,
  fields: Partial<Schemas['PlaceCreate']> & { name: string },
): Promise<string> {
  const { data } = await member.api.POST('/places', {
    body: { type: 'anchorage', lat: 38.6435, lon: 20.7375, allowDuplicate: true, ...fields },
  });
  return data!.id;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Scrolls the place screen until `target` is at its top. The reviews render only when near. */
export async function scrollPlaceTo(page: Page, target: Locator): Promise<void> {
  await expect(async () => {
    if ((await target.count()) === 0) {
      await page.getByTestId('place-detail').hover();
      await page.mouse.wheel(0, 700);
    }
    await expect(target).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await target.evaluate((element) => {
    element.style.scrollMarginTop = '130px';
    element.scrollIntoView();
  });
}

export async function fillReview(page: Page, stars: number, text: string): Promise<void> {
  await page.getByRole('radio', { name: `${stars} star` }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(text);
}

/** Answers the gallery with a generated picture of sky and sea. */
export async function choosePhoto(page: Page, mimeType = 'image/jpeg'): Promise<void> {
  const dataUrl = await page.evaluate((type) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d')!;
    const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
    gradient.addColorStop(0, '#2F86D6');
    gradient.addColorStop(0.5, '#E6F4FA');
    gradient.addColorStop(0.5, '#0F6CA3');
    gradient.addColorStop(1, '#86E3D2');
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL(type);
  }, mimeType);
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
}
