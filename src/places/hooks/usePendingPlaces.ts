import { useMemo } from 'react';

import type { PlaceDetail } from '@/places/types';
import { createPlaceWrite, editPlaceWrite, type PlaceFields } from '@/places/writes';
import type { QueueEntry } from '@/sync/entries';
import { useQueuedWrites } from '@/sync/hooks/useQueue';

export type PendingPlaces = {
  unsentPlaces: PlaceDetail[];
  /** The member's queued edits of each place. Rejected edits are left out. */
  changesByPlaceId: Map<string, Partial<PlaceFields>>;
};

/** The server derives the country and the time zone, so an unsent place has neither. */
function toUnsentPlace(entry: QueueEntry<{ fields: PlaceFields }>): PlaceDetail {
  return {
    ...entry.payload.fields,
    id: entry.id,
    isPending: true,
    countryCode: '',
    countryName: '',
    timeZone: 'UTC',
    estimatedShelterFrom: [],
    averageRating: null,
    ratingSum: 0,
    reviewCount: 0,
    favouriteCount: 0,
    viewCount: 0,
    popularityBucket: 0,
    warningCount: 0,
    hasProhibition: false,
    coverPhotoKey: null,
    source: null,
    license: null,
    isConfirmed: true,
    createdBy: entry.ownerId,
    createdAt: entry.createdAt,
    updatedAt: entry.createdAt,
    version: 1,
    status: 'active',
    mergedInto: null,
  };
}

export function usePendingPlaces(): PendingPlaces {
  const creations = useQueuedWrites(createPlaceWrite);
  const edits = useQueuedWrites(editPlaceWrite);
  return useMemo(() => {
    const changesByPlaceId: PendingPlaces['changesByPlaceId'] = new Map();
    for (const { payload } of edits.filter((entry) => !entry.failure)) {
      const { placeId, changes } = payload;
      changesByPlaceId.set(placeId, { ...changesByPlaceId.get(placeId), ...changes });
    }
    return { unsentPlaces: creations.map(toUnsentPlace), changesByPlaceId };
  }, [creations, edits]);
}
