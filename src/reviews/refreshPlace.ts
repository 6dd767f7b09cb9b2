import { refetchChangedQueries } from '@/api/queryClient';
import { syncPlaceIndex } from '@/places/index/actions';
import { getPlaceQueryKey } from '@/places/queries';

/** Updates the rating, warning badge and cover photo on the place's screen, pin and card. */
export function refreshPlace(placeId: string): void {
  void refetchChangedQueries(getPlaceQueryKey(placeId));
  void syncPlaceIndex();
}
