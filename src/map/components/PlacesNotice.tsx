import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Bounds, isWithinBounds } from '@/geo';
import { NoticePill } from '@/map/components/NoticePill';
import { useAreaStatus } from '@/nearby/hooks/useAreaStatus';
import { resetFilters } from '@/places/filters/store';
import { usePlaces } from '@/places/hooks/usePlaces';
import { syncPlaceIndex } from '@/places/index/actions';
import type { PlaceSummary } from '@/places/types';

interface PlacesNoticeProps {
  filteredPlaces: readonly PlaceSummary[];
  bounds: Bounds;
}

function hasPlaceWithin(places: readonly PlaceSummary[], bounds: Bounds): boolean {
  return places.some((place) => isWithinBounds(place, bounds));
}

/** Explains a view with no pins, unless the area really has no places. */
export function PlacesNotice({ filteredPlaces, bounds }: PlacesNoticeProps) {
  const { t } = useTranslation(['map', 'common']);
  const allPlaces = usePlaces();
  const status = useAreaStatus(bounds);
  const hasPins = useMemo(() => hasPlaceWithin(filteredPlaces, bounds), [filteredPlaces, bounds]);
  const hasHiddenPlaces = useMemo(
    () => !hasPins && filteredPlaces.length < allPlaces.length && hasPlaceWithin(allPlaces, bounds),
    [hasPins, filteredPlaces, allPlaces, bounds],
  );

  if (hasPins) return null;
  if (hasHiddenPlaces) {
    const action = { label: t('notices.reset'), onPress: resetFilters };
    return <NoticePill icon="filter-variant" message={t('notices.filtered')} action={action} />;
  }
  switch (status) {
    case 'stored':
      return null;
    case 'loading':
      return <NoticePill message={t('notices.loading')} />;
    case 'offline':
      return <NoticePill icon="map-marker-off-outline" message={t('notices.offline')} />;
    case 'error': {
      const action = { label: t('common:actions.retry'), onPress: syncPlaceIndex };
      return (
        <NoticePill icon="alert-circle-outline" message={t('notices.error')} action={action} />
      );
    }
  }
}
