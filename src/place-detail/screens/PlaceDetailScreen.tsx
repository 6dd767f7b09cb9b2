import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { PlaceContent } from '@/place-detail/components/PlaceContent';
import { PlaceFallback } from '@/place-detail/components/PlaceFallback';
import { useRelatedReads } from '@/place-detail/hooks/useRelatedReads';
import { usePlace } from '@/places/hooks/usePlace';
import { useCountPlaceView } from '@/statistics/hooks/useCountPlaceView';

export function PlaceDetailScreen() {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const view = usePlace(placeId);
  // The id changes after a merge, and once an unsent place has been sent.
  const currentId = view.place?.id ?? placeId;
  const refetchRelated = useRelatedReads(currentId);
  const refetchAll = () => Promise.all([view.refetch(), refetchRelated()]);
  useCountPlaceView(view.place?.id);

  useFocusEffect(
    useCallback(() => {
      if (currentId !== placeId) router.setParams({ placeId: currentId });
    }, [currentId, placeId]),
  );

  return view.place ? (
    <PlaceContent view={view} onRefresh={refetchAll} />
  ) : (
    <PlaceFallback status={view.status} onRetry={refetchAll} />
  );
}
