import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { type CompassPoint, getDistanceMeters } from '@/geo';
import { isCovered } from '@/place-form/coverage';
import { isFieldChanged, isPositionChanged, type PlaceFormValues } from '@/place-form/values';
import { usePlaces } from '@/places/hooks/usePlaces';
import { isServerId } from '@/places/queries';
import type { PlaceSummary } from '@/places/types';

const DUPLICATE_DISTANCE_M = 150;
const NEARBY_DEGREES = 0.25;

export type PositionCheck = {
  isCovered: boolean;
  duplicate: PlaceSummary | undefined;
  estimatedShelterFrom: CompassPoint[];
  nearbyPlaces: PlaceSummary[];
};

function getPositionQueryOptions({ lat, lon, type, base }: PlaceFormValues) {
  const excludedPlaceId = base && isServerId(base.placeId) ? base.placeId : undefined;
  const query = { lat, lon, type, excludedPlaceId };
  return queryOptions({
    queryKey: ['positionCheck', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/position-check', { params: { query }, signal })),
    meta: { isPersisted: false },
  });
}

/** Returns the country of the form's position, if the server has already named it. */
export function getCheckedCountryCode(values: PlaceFormValues): string | undefined {
  return queryClient.getQueryData(getPositionQueryOptions(values).queryKey)?.countryCode;
}

/** Checks the position on the phone at once, and on the server when there is signal. */
export function usePositionCheck(
  values: PlaceFormValues,
  ownPlaceId: string | undefined,
): PositionCheck {
  const { lat, lon, type } = values;
  const isPositionCovered = useMemo(() => isCovered({ lat, lon }), [lat, lon]);
  const { data } = useQuery({ ...getPositionQueryOptions(values), enabled: isPositionCovered });

  const places = usePlaces();
  const nearbyPlaces = useMemo(
    () =>
      places.filter(
        (place) =>
          Math.abs(place.lat - lat) < NEARBY_DEGREES &&
          Math.abs(place.lon - lon) < NEARBY_DEGREES &&
          place.id !== ownPlaceId,
      ),
    [places, lat, lon, ownPlaceId],
  );
  // Once the server has answered, the index adds only the places that it has not received.
  const storedDuplicate = nearbyPlaces.find(
    (place) =>
      place.type === type &&
      (!data || place.isPending) &&
      getDistanceMeters(place, { lat, lon }) <= DUPLICATE_DISTANCE_M,
  );
  const needsDuplicateCheck = isPositionChanged(values) || isFieldChanged(values, 'type');

  return {
    isCovered: isPositionCovered,
    duplicate: needsDuplicateCheck ? (data?.duplicate ?? storedDuplicate) : undefined,
    estimatedShelterFrom: data?.estimatedShelterFrom ?? [],
    nearbyPlaces,
  };
}
