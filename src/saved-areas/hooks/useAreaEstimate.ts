import { useQuery } from '@tanstack/react-query';

import { estimateAreaTiles } from '@/chart';
import type { Bounds } from '@/geo';
import { getAdapters } from '@/platform/adapters';
import { estimateArea } from '@/saved-areas/estimate';

/** An estimate is only good while it is on screen. */
const TRANSIENT_QUERY = { gcTime: 0, meta: { isPersisted: false } };

/** Estimates the area without fine imagery, and reads the free disk space. */
export function useAreaEstimate(bounds: Bounds) {
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['areaEstimate', bounds],
    queryFn: async ({ signal }) => ({
      estimate: await estimateArea({ bounds, includesImagery: false }, signal),
      freeBytes: await getAdapters().fileStore.getFreeBytes(),
    }),
  });
}

/** A query of its own, since an area can exceed the tile limit only with its imagery. */
export function useImageryByteCount(bounds: Bounds) {
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['areaImageryEstimate', bounds],
    queryFn: async ({ signal }) =>
      (await estimateAreaTiles({ bounds, includesImagery: true }, signal)).imageryByteCount,
  });
}
