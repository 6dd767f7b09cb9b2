import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

import { ROOT_DIRECTORY } from '../../dev/stack/commands';
import { test as base, expect } from './fixtures';

const SETTLE_INTERVAL_MS = 250;
const MAX_SETTLE_ATTEMPTS = 4;

/** Returns the first screenshot equal to the one before it, or the last if the page animates. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => {
    const { axe } = window as unknown as { axe: typeof Axe };
    // Only react-native-web gives a Modal the dialog role, and ActionSheet passes it no label.
    const selector = '[role="alertdialog"], [role="dialog"]:not([data-testid="sheet"])';
    axe.configure({ rules: [{ id: 'aria-dialog-name', selector }] });
    return axe.run({ iframes: false });
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export const test = base.extend<{
  /** Saves the screen as `screenshots/FEATURE/NAME-light.png` and `NAME-dark.png`. */
  capture(name: string): Promise<void>;
}>({
  async capture({ page }, use, { file, config }) {
    const { deviceName, fontScale } = config.metadata;
    const deviceSuffix = deviceName === 'phone' ? '' : `-${deviceName}`;
    const fontSuffix = fontScale === 1 ? '' : `-text${Math.round(fontScale * 100)}`;
    const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', path.basename(file, '.ts'));
    mkdirSync(outputDirectory, { recursive: true });

    await use(async (name) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const fileName = `${name}${deviceSuffix}${fontSuffix}-${colorScheme}.png`;
        writeFileSync(path.join(outputDirectory, fileName), await takeSettledScreenshot(page));
        if (process.env.CHECK_ACCESSIBILITY) {
          expect.soft(await findSeriousViolations(page), fileName).toEqual([]);
        }
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});

export { expect };
