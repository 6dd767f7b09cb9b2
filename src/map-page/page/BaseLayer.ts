import { type Coords, type DoneCallback, GridLayer } from 'leaflet';

import type { ChartTile } from '@/map-page/chartTile';
import { sendToApp } from '@/map-page/page/bridge';
import { drawTile, type TileContents } from '@/map-page/page/drawTile';
import { type Loaded, TileCache } from '@/map-page/page/TileCache';
import { getTileSources, listSourceIds } from '@/map-page/page/tileSources';
import type { TileRequest } from '@/map-page/pageMessages';
import { getChartPalette } from '@/map-page/palette';
import type { Appearance } from '@/map-page/protocol';
import { formatTileKey, TILE_SIZE, type TileAddress } from '@/map-page/tileGrid';

const PIXEL_RATIO = Math.min(window.devicePixelRatio, 3);

type CanvasState = {
  address: TileAddress;
  /** Until it is called, Leaflet keeps the canvases of the previous zoom in view. */
  onFirstDraw: (() => void) | null;
  /** The decoded tiles of the last draw. A canvas is redrawn only when they change. */
  drawnTiles: unknown[];
};

function listDecodedTiles({ chart, sea, land, imagery }: TileContents): unknown[] {
  return [chart, sea, land, ...imagery.map(({ image }) => image)].map((tile) => tile?.content);
}

/** Draws the chart or the satellite style from the best loaded tiles, and requests the rest. */
export class BaseLayer extends GridLayer {
  private readonly cache = new TileCache();
  private readonly canvases = new Map<HTMLElement, CanvasState>();
  private isUpdateScheduled = false;
  private lastRequestsJson = '';

  constructor(private appearance: Appearance) {
    super({ noWrap: true, keepBuffer: 1, updateWhenIdle: false, updateWhenZooming: false });
    this.on('tileunload', ({ tile }) => {
      this.canvases.delete(tile);
      // iOS limits the total canvas memory, and frees a detached canvas late.
      tile.width = 0;
    });
  }

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
    this.canvases.forEach((state) => (state.drawnTiles = []));
    this.scheduleUpdate();
  }

  async addTile(key: string, base64: string): Promise<void> {
    await this.cache.add(key, base64);
    this.scheduleUpdate();
  }

  /** Lists the chart tile behind each canvas of the current zoom. */
  listChartTiles(): Loaded<ChartTile>[] {
    return this.listCurrentCanvases().flatMap(
      ([, { address }]) =>
        this.cache.findChart(getTileSources(address, this.appearance).chart) ?? [],
    );
  }

  protected createTile({ x, y, z }: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    this.canvases.set(canvas, {
      address: { zoom: z, x, y },
      onFirstDraw: () => done(undefined, canvas),
      drawnTiles: [],
    });
    this.scheduleUpdate();
    return canvas;
  }

  private listCurrentCanvases(): [HTMLElement, CanvasState][] {
    return [...this.canvases].filter(([, { address }]) => address.zoom === this._tileZoom);
  }

  private scheduleUpdate(): void {
    if (this.isUpdateScheduled) return;
    this.isUpdateScheduled = true;
    requestAnimationFrame(() => {
      this.isUpdateScheduled = false;
      this.requestMissingTiles();
      for (const [canvas, state] of this.listCurrentCanvases()) {
        this.drawCanvas(canvas as HTMLCanvasElement, state);
      }
      this.fire('draw');
    });
  }

  private findContents(address: TileAddress): TileContents | null {
    const sources = getTileSources(address, this.appearance);
    const chart = this.cache.findChart(sources.chart);
    if (!chart) return null;
    return {
      chart,
      sea: sources.satellite && this.cache.findImage(sources.satellite.sea),
      land: sources.satellite && this.cache.findImage(sources.satellite.land),
      imagery: sources.imagery.flatMap(({ id, clipBox }) => {
        const image = this.cache.findImage(id);
        return image ? [{ image, clipBox }] : [];
      }),
    };
  }

  private drawCanvas(canvas: HTMLCanvasElement, state: CanvasState): void {
    const contents = this.findContents(state.address);
    if (!contents) return;
    const decodedTiles = listDecodedTiles(contents);
    if (decodedTiles.every((tile, index) => tile === state.drawnTiles[index])) return;
    state.drawnTiles = decodedTiles;

    canvas.width = canvas.height = Math.round(TILE_SIZE * PIXEL_RATIO);
    const context = canvas.getContext('2d')!;
    context.scale(canvas.width / TILE_SIZE, canvas.height / TILE_SIZE);
    const palette = getChartPalette(this.appearance.mapStyle, this.appearance.colorScheme);
    drawTile(context, state.address, contents, palette);
    state.onFirstDraw?.();
    state.onFirstDraw = null;
  }

  private requestMissingTiles(): void {
    const center = this._map.project(this._map.getCenter(), this._tileZoom).divideBy(TILE_SIZE);
    const getDistance = ({ x, y }: TileAddress) => center.distanceTo([x + 0.5, y + 0.5]);
    const sourceIds = this.listCurrentCanvases()
      .map(([, { address }]) => address)
      .sort((first, second) => getDistance(first) - getDistance(second))
      .flatMap((address) => listSourceIds(getTileSources(address, this.appearance)));

    const requestsByKey = new Map<string, TileRequest>();
    for (const id of sourceIds) {
      const key = formatTileKey(id);
      const availableZoom = this.cache.getAvailableZoom(id);
      if (availableZoom < id.zoom) requestsByKey.set(key, { key, availableZoom });
    }
    const requests = [...requestsByKey.values()];
    const requestsJson = JSON.stringify(requests);
    if (requestsJson !== this.lastRequestsJson) sendToApp({ type: 'tileRequests', requests });
    this.lastRequestsJson = requestsJson;
  }
}
