import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { ApiError } from '@/api/errors';
import { getQueryView } from '@/api/queryView';
import { usePendingPlaces } from '@/places/hooks/usePendingPlaces';
import { usePlaceSummary } from '@/places/hooks/usePlaceSummary';
import { updateIndexedPlace } from '@/places/index/actions';
import { getPlaceQueryOptions, isServerId } from '@/places/queries';
import type { PlaceDetail, PlaceSummary } from '@/places/types';
import { useResolvedId } from '@/sync/hooks/useQueue';

type MissingReason = 'loading' | 'offline' | 'error';

export type PlaceView = { refetch(): Promise<unknown> } & (
  | {
      status: 'data';
      place: PlaceDetail;
      fetchedAt: number;
      hasRefreshFailed: boolean;
      hasPendingEdit: boolean;
    }
  /** Only the index row is available. */
  | { status: 'partial'; place: PlaceSummary; reason: MissingReason }
  | { status: MissingReason | 'notFound'; place?: undefined }
);

/**
 * Returns the stored place at once and refreshes it, with the member's queued edits applied.
 * `place.id` differs from `placeId` after a merge, and once an unsent place has been sent.
 */
export function usePlace(placeId: string): PlaceView {
  const id = useResolvedId(placeId);
  const summary = usePlaceSummary(id);
  const { unsentPlaces, changesByPlaceId } = usePendingPlaces();
  const query = useQuery({ ...getPlaceQueryOptions(id), enabled: isServerId(id) });
  const refetch = async () => isServerId(id) && query.refetch();

  const basePlace = query.data ?? unsentPlaces.find((unsentPlace) => unsentPlace.id === id);
  const changes = basePlace && (changesByPlaceId.get(basePlace.id) ?? changesByPlaceId.get(id));
  const place = useMemo(
    () => (basePlace && changes ? { ...basePlace, ...changes } : basePlace),
    [basePlace, changes],
  );

  const isNotFound = query.error instanceof ApiError && query.error.status === 404;
  const isMerged = query.data !== undefined && query.data.id !== id;
  const hasStalePin = summary !== undefined && (isNotFound || isMerged);
  useEffect(() => {
    if (hasStalePin) updateIndexedPlace(id, null);
  }, [id, hasStalePin]);

  if (place) {
    const fetchedAt = query.dataUpdatedAt || Date.parse(place.createdAt);
    return {
      status: 'data',
      place,
      fetchedAt,
      hasRefreshFailed: query.isRefetchError,
      hasPendingEdit: changes !== undefined,
      refetch,
    };
  }
  if (isNotFound || !isServerId(id)) return { status: 'notFound', refetch };
  const reason = getQueryView(query).status as MissingReason;
  return summary
    ? { status: 'partial', place: summary, reason, refetch }
    : { status: reason, refetch };
}
