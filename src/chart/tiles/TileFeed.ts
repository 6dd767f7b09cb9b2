import { loadTile } from '@/chart/tiles/loadTile';
import type { TileRequest } from '@/map-page/pageMessages';
import { CHART_SET_ID, formatTileKey, getAncestor, parseTileKey } from '@/map-page/tileGrid';

/** A tile of this zoom spans about 500 NM. */
const OVERVIEW_ZOOM = 5;

export type TileStatus = 'complete' | 'loading' | 'failed';

type Job = { request: TileRequest; controller: AbortController; status: TileStatus };

/** Answers the tile requests of one map page. */
export class TileFeed {
  private jobsByKey = new Map<string, Job>();
  private readonly overviewKeys = new Set<string>();

  constructor(
    private readonly onTile: (key: string, base64: string) => void,
    private readonly onStatus: (status: TileStatus) => void,
  ) {}

  /** Starts the new requests, and cancels those that are no longer listed. */
  setRequests(requests: TileRequest[]): void {
    const previousJobs = this.jobsByKey;
    this.jobsByKey = new Map();
    for (const request of requests) {
      this.jobsByKey.set(request.key, previousJobs.get(request.key) ?? this.startJob(request));
      previousJobs.delete(request.key);
    }
    previousJobs.forEach(({ controller }) => controller.abort());
    this.reportStatus();
  }

  retryFailedRequests(): void {
    this.jobsByKey.forEach((job) => job.status === 'failed' && void this.runJob(job));
  }

  private startJob(request: TileRequest): Job {
    const job: Job = { request, controller: new AbortController(), status: 'loading' };
    void this.runJob(job);
    return job;
  }

  private async runJob(job: Job): Promise<void> {
    try {
      await loadTile(parseTileKey(job.request.key), {
        minZoom: job.request.availableZoom + 1,
        signal: job.controller.signal,
        onTile: (id, base64) => this.onTile(formatTileKey(id), base64),
      });
      job.status = 'complete';
      this.storeOverview(job.request.key);
    } catch {
      job.status = 'failed';
    }
    this.reportStatus();
  }

  /** Stores a coarse ancestor, so that the surroundings of a viewed area have a coast offline. */
  private storeOverview(key: string): void {
    const id = parseTileKey(key);
    if (id.setId !== CHART_SET_ID || id.zoom <= OVERVIEW_ZOOM) return;
    const overview = getAncestor(id, OVERVIEW_ZOOM);
    const overviewKey = formatTileKey(overview);
    if (this.overviewKeys.has(overviewKey)) return;
    this.overviewKeys.add(overviewKey);
    const { signal } = new AbortController();
    loadTile(overview, { minZoom: OVERVIEW_ZOOM, signal, onTile: () => {} }).catch(() =>
      this.overviewKeys.delete(overviewKey),
    );
  }

  private reportStatus(): void {
    const statuses = [...this.jobsByKey.values()].map(({ status }) => status);
    if (statuses.includes('failed')) this.onStatus('failed');
    else this.onStatus(statuses.includes('loading') ? 'loading' : 'complete');
  }
}
