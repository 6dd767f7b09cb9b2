import { ref } from 'valtio';

import { backgroundApi, unwrapResponse } from '@/api/client';
import { ApiError, NetworkError } from '@/api/errors';
import { type Bounds, clampBounds } from '@/geo';
import { type PlaceFilters, toFilterQuery } from '@/places/filters/filters';
import { PlaceIndexStore } from '@/places/index/PlaceIndexStore';
import { selectBatch } from '@/places/index/selectBatch';
import { isAreaStored, placeIndexState } from '@/places/index/state';
import type { PlaceSummary } from '@/places/types';

/** Each publication makes the map cluster every place again, so cells out of view wait. */
const PUBLISH_INTERVAL_MS = 3_000;
const RETRY_DELAY_MS = 30_000;

function formatBbox(bounds: Bounds): string {
  const { west, south, east, north } = clampBounds(bounds);
  return [west, south, east, north].map((degrees) => degrees.toFixed(5)).join(',');
}

/** Downloads the cells that differ from the server's, and publishes them in `placeIndexState`. */
export class PlaceIndexSync {
  private readonly store = new PlaceIndexStore();
  private readonly lifetime = new AbortController();
  private viewport: Bounds | undefined;
  private viewRequest: { controller: AbortController; completion: Promise<void> } | undefined;
  private runningSync: Promise<void> | undefined;
  private isSyncRequested = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private publishedAt = 0;
  private readonly initialLoad: Promise<void>;
  private fullLoad: Promise<void> | undefined;
  private isLoaded = false;

  /** Publishes the stored places around `initialBounds`. The others wait for `load`. */
  constructor(initialBounds: Bounds | undefined) {
    this.initialLoad = this.store.loadArea(initialBounds).then(() => this.publish());
  }

  /** Resolves when the whole stored index is published. Never rejects. */
  load(): Promise<void> {
    this.fullLoad ??= this.initialLoad
      .then(() => this.store.loadRemainingBlocks())
      .catch((error) => console.warn('Reading the place index failed.', error))
      .then(() => {
        this.isLoaded = true;
        this.publish();
      });
    return this.fullLoad;
  }

  stop(): void {
    this.lifetime.abort();
    this.viewRequest?.controller.abort();
    clearTimeout(this.retryTimer);
  }

  /** Never rejects. A call during a sync adds one more, since the manifest may predate a write. */
  sync(): Promise<void> {
    this.isSyncRequested = true;
    this.runningSync ??= this.runRequestedSyncs();
    return this.runningSync;
  }

  /** Orders the download around `viewport`, and fetches its places if the index lacks them. */
  setViewport(viewport: Bounds, filters: PlaceFilters): void {
    this.viewport = viewport;
    this.viewRequest?.controller.abort();
    const controller = new AbortController();
    const completion = this.fetchView(viewport, filters, controller.signal).catch(() => {
      // The sync downloads the same places, and reports its own failure.
    });
    this.viewRequest = { controller, completion };
  }

  /** Shows `place` under `id`, or nothing if it is null, until the next sync has finished. */
  async overridePlace(id: string, place: PlaceSummary | null): Promise<void> {
    this.store.setOverride(id, place);
    await this.load();
    this.publish();
  }

  private async fetchView(viewport: Bounds, filters: PlaceFilters, signal: AbortSignal) {
    await this.load();
    if (signal.aborted || isAreaStored(placeIndexState.content, viewport)) return;
    const query = { bbox: formatBbox(viewport), ...toFilterQuery(filters) };
    const { items } = await unwrapResponse(
      backgroundApi.GET('/places', { params: { query }, signal }),
    );
    items.forEach((place) => this.store.setOverride(place.id, place));
    this.publish();
  }

  /** Also waits for a request that replaces the current one, as the first move to the boat does. */
  private async waitForViewRequest(): Promise<void> {
    const request = this.viewRequest;
    await request?.completion;
    if (request !== this.viewRequest) await this.waitForViewRequest();
  }

  private async runRequestedSyncs(): Promise<void> {
    await this.load();
    while (this.isSyncRequested && !this.lifetime.signal.aborted) {
      this.isSyncRequested = false;
      clearTimeout(this.retryTimer);
      placeIndexState.hasSyncFailed = false;
      await this.downloadChangedCells().catch((error) => this.handleFailure(error));
    }
    this.runningSync = undefined;
  }

  private async downloadChangedCells(): Promise<void> {
    const { signal } = this.lifetime;
    await this.waitForViewRequest();
    const earlierOverrides = this.store.copyOverrides();
    const manifest = await unwrapResponse(backgroundApi.GET('/place-index/manifest', { signal }));
    const staleKeys = new Set(await this.store.compareManifest(manifest));
    this.publish();

    while (staleKeys.size > 0) {
      // On a slow link, the pins in view get all of the bandwidth.
      await this.waitForViewRequest();
      const { cellKeys, isInView } = selectBatch([...staleKeys], this.viewport);
      const params = { query: { keys: cellKeys.join(',') } };
      const cells = await unwrapResponse(
        backgroundApi.GET('/place-index/cells', { params, signal }),
      );
      await this.store.saveCells(manifest.generation, cells);
      cellKeys.forEach((key) => staleKeys.delete(key));
      const isDue = isInView || Date.now() - this.publishedAt > PUBLISH_INTERVAL_MS;
      if (isDue && staleKeys.size > 0) this.publish();
    }

    this.store.removeOverrides(earlierOverrides);
    this.publish();
  }

  private handleFailure(error: unknown): void {
    if (this.lifetime.signal.aborted) return;
    if (!(error instanceof NetworkError || error instanceof ApiError)) {
      console.warn('The place index sync failed.', error);
    }
    placeIndexState.hasSyncFailed = true;
    this.publish();
    this.retryTimer = setTimeout(() => this.sync(), RETRY_DELAY_MS);
  }

  private publish(): void {
    if (this.lifetime.signal.aborted) return;
    placeIndexState.content = ref({ ...this.store.getContent(), isLoaded: this.isLoaded });
    this.publishedAt = Date.now();
  }
}
