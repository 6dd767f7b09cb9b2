import { useMemo } from 'react';

import { type ChartPin, MapPageHost, type MapPageHostProps } from '@/chart';
import { useBoatPosition } from '@/places/boat/store';
import type { PlaceSummary } from '@/places/types';

/** Exceeds any review count, so that the count only orders the places within one bucket. */
const POPULARITY_BUCKET_WEIGHT = 1000;

type PlacesChartProps = Omit<MapPageHostProps, 'pins' | 'selectedPin' | 'boat'> & {
  places: readonly PlaceSummary[];
  selectedPlace?: PlaceSummary;
};

function toChartPin(place: PlaceSummary): ChartPin {
  return {
    id: place.id,
    name: place.name,
    type: place.type,
    lat: place.lat,
    lon: place.lon,
    popularity: place.popularityBucket * POPULARITY_BUCKET_WEIGHT + place.reviewCount,
    hasWarning: place.warningCount > 0,
    isPending: place.isPending,
  };
}

/** Subscribes to the boat itself, so that a GPS fix does not render the whole screen. */
export function PlacesChart({ places, selectedPlace, ...chartProps }: PlacesChartProps) {
  const boat = useBoatPosition();
  const pins = useMemo(() => places.map(toChartPin), [places]);
  return (
    <MapPageHost
      {...chartProps}
      pins={pins}
      selectedPin={selectedPlace && toChartPin(selectedPlace)}
      boat={boat}
    />
  );
}
