import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useEventStream } from '@/api/useEventStream';

export type PlaceStatistics = Schemas['PlaceStatistics'];

/** Refetches on each event of the member's stream, and every 10 s while the stream is down. */
export function usePlaceStatistics() {
  const query = useQuery({
    queryKey: ['placeStatistics'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/me/places/stats', { signal })),
  });
  const { isLive } = useEventStream('/me/places/stats/stream', () => void query.refetch());
  return { query, isLive };
}
