import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError } from '@/api/errors';
import { PLACE_ZOOM } from '@/chart';
import type { Position } from '@/geo';
import { i18n } from '@/i18n';
import type { ShowPosition } from '@/map/hooks/useMapCamera';
import { usePlaceSummary } from '@/places/hooks/usePlaceSummary';
import { useIndexContent } from '@/places/index/state';
import { getPlaceQueryOptions, isServerId } from '@/places/queries';
import type { PlaceSummary } from '@/places/types';
import { showToast } from '@/ui';

export type Selection = {
  placeId?: string;
  /** A search result, which the index may not hold yet. */
  searchResult?: PlaceSummary;
  /** A position that is not a place. */
  position?: Position;
  /** Moves the map to the selection as soon as its position is known. */
  shouldCenter?: boolean;
};

/** Requests the place only when neither the index nor the selection has it, as for a link. */
function useSelectedPlace(selection: Selection | null): PlaceSummary | undefined {
  const placeId = selection?.placeId ?? '';
  const knownPlace = usePlaceSummary(placeId) ?? selection?.searchResult;
  const isMissing = useIndexContent().isLoaded && !knownPlace && isServerId(placeId);
  const { data, error } = useQuery({ ...getPlaceQueryOptions(placeId), enabled: isMissing });
  const failure = isMissing && !data ? error : null;

  useEffect(() => {
    if (!failure) return;
    const isNotFound = failure instanceof ApiError && failure.status === 404;
    showToast(i18n.t(isNotFound ? 'map:card.notFound' : 'map:card.notLoaded'), { tone: 'error' });
  }, [failure]);

  return knownPlace ?? data;
}

export function useMapSelection(showPosition: ShowPosition) {
  const [selection, setSelection] = useState<Selection | null>(null);
  const place = useSelectedPlace(selection);
  const target = place ?? selection?.position;
  const centeredSelectionRef = useRef<Selection | null>(null);

  useEffect(() => {
    if (!selection?.shouldCenter || !target || centeredSelectionRef.current === selection) return;
    centeredSelectionRef.current = selection;
    showPosition(target, PLACE_ZOOM);
  }, [selection, target, showPosition]);

  return { place, position: selection?.position, setSelection };
}
