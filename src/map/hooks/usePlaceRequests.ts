import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { createPlaceWrite } from '@/places/writes';
import { useQueuedWrites } from '@/sync/hooks/useQueue';

/** Calls `onRequest` for the `placeId` route parameter, and for each place that the member adds. */
export function usePlaceRequests(onRequest: (placeId: string) => void): void {
  const requestPlace = useEffectEvent(onRequest);

  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const navigation = useNavigation<{ setParams(params: { placeId: undefined }): void }>();
  useEffect(() => {
    if (typeof placeId !== 'string' || placeId === '') return;
    requestPlace(placeId);
    // Clearing the parameter lets the same place be requested again.
    navigation.setParams({ placeId: undefined });
  }, [placeId, navigation]);

  const newestEntry = useQueuedWrites(createPlaceWrite).at(-1);
  const lastCreatedAtRef = useRef(new Date().toISOString());
  useEffect(() => {
    if (!newestEntry || newestEntry.createdAt <= lastCreatedAtRef.current) return;
    lastCreatedAtRef.current = newestEntry.createdAt;
    requestPlace(newestEntry.id);
  }, [newestEntry]);
}
