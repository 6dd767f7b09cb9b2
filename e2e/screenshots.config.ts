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

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  timeout: 240_000,
  metadata: { hasSampleData: true, deviceName },
  use: {
    viewport: VIEWPORTS[deviceName],
    deviceScaleFactor: 2,
    // Emulation does not reach the map's sandboxed iframe, which would be drawn at scale 1.
    launchOptions: { ...baseConfig.use?.launchOptions, args: ['--force-device-scale-factor=2'] },
  },
});
