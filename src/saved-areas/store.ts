import { proxy, useSnapshot } from 'valtio';
import { z } from 'zod';

import { createPersistedState } from '@/storage/persistedState';
import { useUntrackedSnapshot } from '@/storage/useUntrackedSnapshot';

const areaSchema = z.object({
  id: z.string(),
  name: z.string(),
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  includesImagery: z.boolean(),
  placeCount: z.number(),
  /** The size of a complete download. */
  byteCount: z.number(),
  /** No part of the last complete download is older. Null until the first one completes. */
  updatedAt: z.number().nullable(),
  /** When the unfinished download was requested, or null if there is none. */
  requestedAt: z.number().nullable(),
  /** Stops the download until the user retries. A lost connection is not a failure. */
  failure: z.enum(['tooLarge', 'storage', 'server']).nullable(),
});

export type SavedArea = z.infer<typeof areaSchema>;
export type AreaFailure = NonNullable<SavedArea['failure']>;

export const areaState = createPersistedState({
  key: 'saved-areas',
  version: 1,
  schema: z.object({ areas: z.array(areaSchema) }),
  initialState: { areas: [] },
});

/** The progress, from 0 to 1, of the area that is being downloaded. */
export const downloadState = proxy<{ progressByAreaId: Record<string, number> }>({
  progressByAreaId: {},
});

export function updateArea(areaId: string, changes: Partial<SavedArea>): void {
  const area = areaState.areas.find(({ id }) => id === areaId);
  if (area) Object.assign(area, changes);
}

/** Returns the areas, newest first. */
export function useSavedAreas(): readonly SavedArea[] {
  return useUntrackedSnapshot(areaState).areas;
}

export function useDownloadProgress(areaId: string): number | undefined {
  return useSnapshot(downloadState).progressByAreaId[areaId];
}
