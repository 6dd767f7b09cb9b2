import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

/** Returns CHROMIUM_PATH or the Chromium on PATH, so that Playwright downloads no browser. */
function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || true';
  const chromiumPath = process.env.CHROMIUM_PATH || execSync(command).toString().trim();
  if (!chromiumPath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/support/startStack'),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    // A page loaded while offline has no address, so it needs permission to reach the local server.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
