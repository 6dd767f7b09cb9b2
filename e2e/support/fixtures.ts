import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';

import { type OpenOptions, PreviewApp } from './PreviewApp';

type Fixtures = {
  app: PreviewApp;
  /** Launches the app on another phone, with its own storage. */
  openOtherApp(path: string, options?: OpenOptions): Promise<PreviewApp>;
  /** Creates an app whose uncaught errors fail the test. */
  createApp(page: Page): PreviewApp;
};

export const test = base.extend<Fixtures>({
  async createApp({ context }, use, { config }) {
    const uncaughtErrors: string[] = [];
    await use((page) => {
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      return new PreviewApp(page, config.metadata.fontScale);
    });
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  app: ({ page, createApp }, use) => use(createApp(page)),

  async openOtherApp({ browser, createApp }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (path, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const app = createApp(await context.newPage());
      await app.open(path, options);
      return app;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
