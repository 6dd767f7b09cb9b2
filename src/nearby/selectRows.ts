import type { NearbyOrder } from '@/nearby/store';
import { compareByPopularity } from '@/places/sorting';
import type { PlaceSummary } from '@/places/types';
import { getShelterDirections } from '@/weather/overnightShelter';

/** The forecasts of this many places are one request of about 30 kB. */
export const MAX_ROW_COUNT = 30;
/** Tonight always includes this many of the nearest places, whatever is known about them. */
const NEAREST_ROW_COUNT = 10;

function hasShelterDirections(place: PlaceSummary): boolean {
  return getShelterDirections(place).points.length > 0;
}

/** Chooses the places to list from `places`, which must be sorted nearest first. */
export function selectRows(places: PlaceSummary[], order: NearbyOrder): PlaceSummary[] {
  switch (order) {
    case 'nearest':
      return places.slice(0, MAX_ROW_COUNT);
    case 'popular':
      // The sort is stable, so equally popular places stay nearest first.
      return [...places].sort(compareByPopularity).slice(0, MAX_ROW_COUNT);
    case 'tonight': {
      // Off a city, ports with no shelter directions would otherwise fill every row.
      const fartherPlaces = places.slice(NEAREST_ROW_COUNT);
      return [
        ...places.slice(0, NEAREST_ROW_COUNT),
        ...fartherPlaces.filter(hasShelterDirections),
        ...fartherPlaces.filter((place) => !hasShelterDirections(place)),
      ].slice(0, MAX_ROW_COUNT);
    }
  }
}
