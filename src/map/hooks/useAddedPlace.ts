import { useEffect, useEffectEvent, useRef } from 'react';

import { createPlaceWrite } from '@/places/writes';
import { useQueuedWrites } from '@/sync/hooks/useQueue';

/** Calls `onAdded` with the queue entry's id for each place that the member adds from now on. */
export function useAddedPlace(onAdded: (placeId: string) => void): void {
  const newestEntry = useQueuedWrites(createPlaceWrite).at(-1);
  const lastCreatedAtRef = useRef(new Date().toISOString());
  const handleAdded = useEffectEvent(onAdded);

  useEffect(() => {
    if (!newestEntry || newestEntry.createdAt <= lastCreatedAtRef.current) return;
    lastCreatedAtRef.current = newestEntry.createdAt;
    handleAdded(newestEntry.id);
  }, [newestEntry]);
}
