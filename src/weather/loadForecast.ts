import { api, unwrapResponse } from '@/api/client';
import type { Forecast } from '@/weather/types';

const MAX_BATCH_SIZE = 100;
// Each query first reads device storage, so the calls of one list arrive a few ms apart.
const DEBOUNCE_MS = 40;

interface Batch {
  placeIds: Set<string>;
  forecasts: Promise<Map<string, Forecast>>;
  send: () => void;
  timer?: ReturnType<typeof setTimeout>;
}

let openBatch: Batch | null = null;

function fetchForecast(placeId: string): Promise<Forecast> {
  return unwrapResponse(
    api.GET('/places/{place_id}/forecast', { params: { path: { place_id: placeId } } }),
  );
}

async function fetchForecasts(placeIds: string[]): Promise<Map<string, Forecast>> {
  const { items } = await unwrapResponse(
    api.GET('/forecasts', { params: { query: { placeIds: placeIds.join(',') } } }),
  );
  return new Map(items.map(({ placeId, ...forecast }) => [placeId, forecast]));
}

function createBatch(): Batch {
  const placeIds = new Set<string>();
  let send = () => {};
  const forecasts = new Promise<Map<string, Forecast>>((resolve) => {
    send = () => resolve(placeIds.size > 1 ? fetchForecasts([...placeIds]) : new Map());
  });
  return { placeIds, forecasts, send };
}

/**
 * Fetches a forecast. Calls made together share one request. A place that is alone in its batch,
 * or that the batch response omits, uses its own route, which reports the cause of an error.
 */
export async function loadForecast(placeId: string): Promise<Forecast> {
  if (openBatch === null || openBatch.placeIds.size >= MAX_BATCH_SIZE) openBatch = createBatch();
  const batch = openBatch;
  batch.placeIds.add(placeId);
  clearTimeout(batch.timer);
  batch.timer = setTimeout(() => {
    if (openBatch === batch) openBatch = null;
    batch.send();
  }, DEBOUNCE_MS);
  return (await batch.forecasts).get(placeId) ?? fetchForecast(placeId);
}
