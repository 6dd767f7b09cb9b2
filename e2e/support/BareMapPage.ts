import { expect, type Page } from '@playwright/test';

import chartStrings from '@/i18n/en/chart.json';
import { MAP_PAGE_HTML } from '@/map-page/html.generated';
import type { PageMessage } from '@/map-page/pageMessages';
import { encodePins } from '@/map-page/pinColumns';
import type { Appearance, AppMessage, Camera, ChartPin } from '@/map-page/protocol';
import { projectToTileGrid, TILE_SIZE } from '@/map-page/tileGrid';

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;

const BRIDGE_SCRIPT = '<script>ReactNativeWebView = { postMessage: postToTest };</script>';

/** The map page without the app: the test takes the app's side of the protocol. */
export class BareMapPage {
  private readonly messages: PageMessage[] = [];

  constructor(private readonly page: Page) {}

  async open(camera: Camera, appearance?: Partial<Appearance>): Promise<void> {
    await this.page.exposeFunction('postToTest', (text: string) => {
      this.messages.push(JSON.parse(text));
    });
    await this.page.setContent(MAP_PAGE_HTML.replace('<script', `${BRIDGE_SCRIPT}<script`));
    await this.send({
      type: 'init',
      camera,
      appearance: { mapStyle: 'chart', colorScheme: 'light', imagery: [], ...appearance },
      isInteractive: true,
      strings: chartStrings.page,
    });
    await expect.poll(() => this.listMessages('tileRequests')).not.toEqual([]);
  }

  /** Dispatches on `document`, as the Android WebView does. */
  async send(message: AppMessage): Promise<void> {
    await this.page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  }

  showPins(pins: ChartPin[]): Promise<void> {
    return this.send({ type: 'pins', columns: encodePins(pins) });
  }

  async sendServerTile(apiUrl: string, key: string): Promise<void> {
    const response = await fetch(`${apiUrl}/tiles/${key}`);
    const base64 = Buffer.from(await response.arrayBuffer()).toString('base64');
    await this.send({ type: 'tile', key, base64 });
  }

  listMessages<Type extends PageMessage['type']>(type: Type): MessageOfType<Type>[] {
    return this.messages.filter((message): message is MessageOfType<Type> => message.type === type);
  }

  getViewport() {
    return this.listMessages('viewport').at(-1)!.viewport;
  }

  getTileRequests() {
    return this.listMessages('tileRequests').at(-1)!.requests;
  }

  /** Returns the colour of the base map at a position in view, as `#RRGGBB`. */
  readColor(position: { lat: number; lon: number }): Promise<string | undefined> {
    const viewport = this.getViewport();
    const center = projectToTileGrid(viewport, viewport.zoom);
    const target = projectToTileGrid(position, viewport.zoom);
    const offset = { x: (target.x - center.x) * TILE_SIZE, y: (target.y - center.y) * TILE_SIZE };
    return this.page.evaluate(({ x, y }) => {
      for (const canvas of document.querySelectorAll('canvas')) {
        const box = canvas.getBoundingClientRect();
        const column = ((innerWidth / 2 + x - box.left) / box.width) * canvas.width;
        const row = ((innerHeight / 2 + y - box.top) / box.height) * canvas.height;
        const [red, green, blue, alpha] = canvas
          .getContext('2d')!
          .getImageData(column, row, 1, 1).data;
        if (alpha === 0) continue;
        return `#${((red << 16) | (green << 8) | blue).toString(16).padStart(6, '0').toUpperCase()}`;
      }
    }, offset);
  }
}
