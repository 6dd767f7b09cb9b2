import { randomUUID } from 'expo-crypto';
import { snapshot, subscribe } from 'valtio';

import { connectivityState } from '@/api/connectivity';
import { ApiError, NetworkError } from '@/api/errors';
import { releaseAreaTiles, type TileArea } from '@/chart';
import { i18n } from '@/i18n';
import { releasePlacesExcept } from '@/saved-areas/bundles/removal';
import { downloadArea } from '@/saved-areas/downloadArea';
import { type AreaEstimate, isAreaTooLarge } from '@/saved-areas/estimate';
import {
  type AreaFailure,
  areaState,
  downloadState,
  type SavedArea,
  updateArea,
} from '@/saved-areas/store';
import { playSuccessHaptic, showToast } from '@/ui';

/** A single dropped request changes no connectivity state, so a timer also resumes. */
export const RESUME_INTERVAL_MS = 15_000;

let runningDownload:
  { areaId: string; controller: AbortController; completion: Promise<unknown> } | undefined;

/** Returns null for an error after which the download resumes by itself. */
function classifyFailure(error: unknown): AreaFailure | null {
  if (error instanceof NetworkError) return null;
  if (!(error instanceof ApiError)) return 'storage';
  if (isAreaTooLarge(error)) return 'tooLarge';
  // The session has expired by now, so the next attempt is a guest's.
  return error.status === 401 ? null : 'server';
}

/** Never rejects. Resolves to false if the download was interrupted and is still due. */
async function attemptDownload(area: SavedArea, signal: AbortSignal): Promise<boolean> {
  const onProgress = (progress: number): void => {
    downloadState.progressByAreaId[area.id] = progress;
  };
  onProgress(0);
  try {
    const result = await downloadArea(area, { signal, onProgress });
    if (signal.aborted) return false;
    updateArea(area.id, { ...result, requestedAt: null });
    playSuccessHaptic();
    showToast(i18n.t('savedAreas:completed', { name: area.name }), { tone: 'success' });
    return true;
  } catch (error) {
    const failure = signal.aborted ? null : classifyFailure(error);
    if (!failure) return false;
    updateArea(area.id, { failure });
    showToast(i18n.t('savedAreas:stopped'), { tone: 'error' });
    return true;
  } finally {
    delete downloadState.progressByAreaId[area.id];
  }
}

/** Downloads the due areas one at a time, oldest first. */
function downloadNextArea(): void {
  if (runningDownload || !connectivityState.isOnline) return;
  const area = snapshot(areaState)
    .areas.filter(({ requestedAt, failure }) => requestedAt !== null && !failure)
    .pop();
  if (!area) return;
  const controller = new AbortController();
  const completion = attemptDownload(area, controller.signal).then((isSettled) => {
    if (runningDownload?.controller !== controller) return;
    runningDownload = undefined;
    if (isSettled) downloadNextArea();
  });
  runningDownload = { areaId: area.id, controller, completion };
}

/** Resumes unfinished downloads now and on reconnect. Returns the stop function. */
export function startAreaDownloads(): () => void {
  downloadNextArea();
  const unsubscribe = subscribe(connectivityState, downloadNextArea);
  const timer = setInterval(downloadNextArea, RESUME_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
    runningDownload?.controller.abort();
    runningDownload = undefined;
  };
}

/** Adds an area and starts its download. Returns its id. */
export function saveArea(name: string, tileArea: TileArea, estimate: AreaEstimate): string {
  const id = randomUUID();
  areaState.areas.unshift({
    id,
    name,
    bounds: { ...tileArea.bounds },
    includesImagery: tileArea.includesImagery,
    placeCount: estimate.placeIds.length,
    byteCount: estimate.totalByteCount,
    updatedAt: null,
    requestedAt: Date.now(),
    failure: null,
  });
  downloadNextArea();
  return id;
}

/** Refreshes a complete area, or resumes one whose download has failed. */
export function refreshArea({ id, requestedAt }: SavedArea): void {
  updateArea(id, { requestedAt: requestedAt ?? Date.now(), failure: null });
  downloadNextArea();
}

/** The area leaves the list last, so that an interrupted deletion can be repeated. */
export async function deleteArea(areaId: string): Promise<void> {
  updateArea(areaId, { requestedAt: null, updatedAt: null, failure: null });
  if (runningDownload?.areaId === areaId) {
    runningDownload.controller.abort();
    await runningDownload.completion;
  }
  await releasePlacesExcept(areaId, []);
  await releaseAreaTiles(areaId);
  areaState.areas = areaState.areas.filter(({ id }) => id !== areaId);
  downloadNextArea();
}
