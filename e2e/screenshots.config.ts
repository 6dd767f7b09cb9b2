import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

const VIEWPORTS: Record<string, { width: number; height: number }> = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
};

const deviceName = process.env.SCREENSHOT_DEVICE || 'phone';
if (!(deviceName in VIEWPORTS)) {
  throw new Error(`SCREENSHOT_DEVICE is "${deviceName}". Use phone, small or tablet.`);
}

const fontScale = Number(process.env.SCREENSHOT_FONT_SCALE || 1);
if (!(fontScale > 0)) {
  const value = process.env.SCREENSHOT_FONT_SCALE;
  throw new Error(`SCREENSHOT_FONT_SCALE is "${value}". Use a positive number, such as 1.5.`);
}

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  timeout: 240_000,
  metadata: { hasSampleData: true, deviceName, fontScale },
  use: {
    viewport: VIEWPORTS[deviceName],
    deviceScaleFactor: 2,
    // Emulation does not reach the map's sandboxed iframe, which would be drawn at scale 1.
    launchOptions: { ...baseConfig.use?.launchOptions, args: ['--force-device-scale-factor=2'] },
  },
});
