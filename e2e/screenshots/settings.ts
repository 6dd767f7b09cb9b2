import { expect, test } from '../support/screenshots';

test('welcome', async ({ app, page, capture }) => {
  await app.open('/', { isFirstRun: true });
  await expect(page.getByRole('heading', { name: 'Welcome to Roadstead' })).toBeVisible();
  await capture('welcome');
});

for (const { name, path, heading } of [
  { name: 'settings', path: '/settings', heading: 'Settings' },
  { name: 'credits', path: '/credits', heading: 'Credits' },
  { name: 'not-found', path: '/unknown-route', heading: 'Off the chart' },
]) {
  test(name, async ({ app, page, capture }) => {
    await app.open(path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await capture(name);
  });
}
