import { type Bounds, formatCoordinates, getBoundsCenter, isWithinBounds } from '@/geo';
import { i18n } from '@/i18n';
import { compareByPopularity } from '@/places/sorting';
import type { PlaceSummary } from '@/places/types';

/** Names an area after its most popular place, or else after the position of its centre. */
export function suggestAreaName(bounds: Bounds, places: readonly PlaceSummary[]): string {
  const [place] = places.filter((other) => isWithinBounds(other, bounds)).sort(compareByPopularity);
  return i18n.t('savedAreas:save.defaultName', {
    name: place?.name ?? formatCoordinates(getBoundsCenter(bounds)),
  });
}
