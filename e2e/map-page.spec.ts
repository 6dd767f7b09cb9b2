import { test as base, expect, type Page } from '@playwright/test';

import type { ChartPin } from '@/map-page/protocol';
import { colorsByScheme } from '@/ui/theme/tokens';

import { BareMapPage } from './support/BareMapPage';
import { getStack } from './support/stack';

const IOS_WEBVIEW_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148';

const CENTER = { lat: 38.67, lon: 20.79 };
const CAMERA = { ...CENTER, zoom: 13 };
const { chartLand, chartWater } = colorsByScheme.light;

const test = base.extend<{ map: BareMapPage }>({
  async map({ page }, use) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(new BareMapPage(page));
    expect(errors).toEqual([]);
  },
});

function createPin(name: string, overrides?: Partial<ChartPin>): ChartPin {
  return { id: name, name, type: 'anchorage', ...CENTER, ...overrides };
}

async function holdTouch(page: Page, whileHeld: () => Promise<unknown>): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: 195, y: 422 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await whileHeld();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('base map', () => {
  test('land and water are where the shoreline has them', async ({ map }) => {
    await map.open({ lat: 38.68, lon: 20.76, zoom: 12 });

    for (const { key } of map.getTileRequests()) await map.sendServerTile(getStack().apiUrl, key);

    await expect.poll(() => map.readColor({ lat: 38.65, lon: 20.775 })).toBe(chartLand);
    await expect.poll(() => map.readColor({ lat: 38.72, lon: 20.78 })).toBe(chartWater);
  });

  test('an ancestor is drawn while the tile is still requested', async ({ map }) => {
    await map.open({ lat: 38.7, lon: 20.65, zoom: 12 });

    await map.sendServerTile(getStack().apiUrl, 'chart/5/17/12');

    await expect.poll(() => map.readColor({ lat: 38.7, lon: 20.65 })).toBe(chartLand);
    expect(map.getTileRequests()).toContainEqual({ key: 'chart/10/570/392', availableZoom: 5 });
  });

  for (const [mapStyle, expectedZoom] of [
    ['satellite', 18],
    ['chart', 16],
  ] as const) {
    test(`inside fine imagery, ${mapStyle} zooms to ${expectedZoom}`, async ({ map }) => {
      const bounds = { west: 20.7, south: 38.6, east: 20.9, north: 38.7 };
      const imagery = [{ id: 'imagery-1', bounds, minZoom: 10, maxZoom: 14 }];
      await map.open(CAMERA, { mapStyle, imagery });

      await map.send({ type: 'camera', target: { kind: 'position', position: CENTER, zoom: 20 } });

      await expect.poll(() => map.getViewport().zoom).toBe(expectedZoom);
    });
  }
});

test.describe('boat', () => {
  for (const headingDeg of [-1, null]) {
    test(`heading ${headingDeg} gives a marker with no direction`, async ({ map, page }) => {
      await map.open(CAMERA);

      await map.send({ type: 'boat', boat: { ...CENTER, accuracyM: 10, headingDeg } });

      const boat = page.getByRole('img', { name: 'Your boat', exact: true });
      await expect(boat.locator('circle')).toBeVisible();
      await expect(boat.locator('path')).toHaveCount(0);
    });
  }

  test('heading 0 points north', async ({ map, page }) => {
    await map.open(CAMERA);

    await map.send({ type: 'boat', boat: { ...CENTER, accuracyM: null, headingDeg: 0 } });

    const boat = page.getByRole('img', { name: 'Your boat, heading 0°' });
    await expect(boat.locator('path')).toHaveAttribute('transform', 'rotate(0)');
  });
});

test.describe('pins', () => {
  test('a name with markup is shown literally', async ({ map, page }) => {
    const name = 'Salt & Pepper <b>Bay</b>';
    await map.open(CAMERA);

    await map.showPins([createPin(name)]);

    await expect(page.getByText(name, { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name })).toBeVisible();
    await expect(page.locator('b')).toHaveCount(0);
  });

  test('a press on a pin is not also a press on the map', async ({ map, page }) => {
    await map.open(CAMERA);
    await map.showPins([createPin('Abelike')]);

    await page.getByRole('button', { name: 'Abelike' }).click();

    await expect.poll(() => map.listMessages('pinPress')).toMatchObject([{ id: 'Abelike' }]);
    expect(map.listMessages('mapPress')).toEqual([]);
  });

  test('a press on a cluster reaches pins at the same position', async ({ map, page }) => {
    await map.open({ ...CENTER, zoom: 6 });
    await map.showPins([createPin('Vathi Port'), createPin('Vathi Marina', { type: 'marina' })]);

    await page.getByRole('button', { name: '2 places' }).click();
    await page.getByRole('button', { name: 'Vathi Port' }).click();
    await page.getByRole('button', { name: 'Vathi Marina' }).click();

    await expect.poll(() => map.listMessages('pinPress')).toHaveLength(2);
  });

  test('the selected pin is panned out from under a card', async ({ map, page }) => {
    await map.open(CAMERA);
    await map.send({ type: 'insets', insets: { top: 0, right: 0, bottom: 500, left: 0 } });

    await map.send({ type: 'selection', pin: createPin('Abelike') });

    const pin = page.getByRole('button', { name: 'Abelike' });
    await expect.poll(async () => (await pin.boundingBox())!.y).toBeLessThan(844 - 500 - 48);
  });

  test('dragging the draggable pin reports its new position', async ({ map, page }) => {
    await map.open(CAMERA);
    await map.send({ type: 'draggablePin', pin: { ...CENTER, type: 'anchorage' } });

    await page.getByRole('button', { name: /Position of the place/ }).hover();
    await page.mouse.down();
    await page.mouse.move(295, 391, { steps: 4 });
    await page.mouse.up();

    const position = { lat: expect.closeTo(CENTER.lat, 3), lon: expect.closeTo(20.807, 3) };
    await expect.poll(() => map.listMessages('draggablePinMove')).toMatchObject([{ position }]);
  });
});

test.describe('with an iOS WebView user agent', () => {
  test.use({ userAgent: IOS_WEBVIEW_USER_AGENT, hasTouch: true, isMobile: true });

  test('a 700 ms press gives exactly one long press', async ({ map, page }) => {
    await map.open(CAMERA);

    await holdTouch(page, () => page.waitForTimeout(700));
    await page.touchscreen.tap(50, 50);

    // The tap is reported after everything that the press caused.
    await expect.poll(() => map.listMessages('mapPress')).toHaveLength(1);
    const position = { lat: expect.closeTo(CENTER.lat, 3), lon: expect.closeTo(CENTER.lon, 3) };
    expect(map.listMessages('longPress')).toMatchObject([{ position }]);
  });

  test('a native context menu event does not repeat the long press', async ({ map, page }) => {
    await map.open(CAMERA);

    await holdTouch(page, async () => {
      await expect.poll(() => map.listMessages('longPress')).toHaveLength(1);
      await page
        .locator('#map')
        .evaluate((element) =>
          element.dispatchEvent(new MouseEvent('contextmenu', { clientX: 195, clientY: 422 })),
        );
    });
    await page.touchscreen.tap(50, 50);

    await expect.poll(() => map.listMessages('mapPress')).toHaveLength(1);
    expect(map.listMessages('longPress')).toHaveLength(1);
  });
});
