import type { CompassPoint } from '@/geo';
import type { Amenity, PlaceSummary, PlaceType, Service } from '@/places/types';

export type PlaceFilters = {
  types: readonly PlaceType[];
  services: readonly Service[];
  amenities: readonly Amenity[];
  shelterFrom: readonly CompassPoint[];
  minRating: number;
};

export const NO_FILTERS: PlaceFilters = {
  types: [],
  services: [],
  amenities: [],
  shelterFrom: [],
  minRating: 0,
};

export function countActiveFilters({ minRating, ...lists }: PlaceFilters): number {
  return Object.values(lists).flat().length + (minRating > 0 ? 1 : 0);
}

function includesAll<Value>(values: readonly Value[], required: readonly Value[]): boolean {
  return required.length === 0 || required.every((value) => values.includes(value));
}

/** Any of the types and all of the rest. The shelter estimate counts where sailors gave none. */
export function filterPlaces(
  places: readonly PlaceSummary[],
  filters: PlaceFilters,
): readonly PlaceSummary[] {
  if (countActiveFilters(filters) === 0) return places;
  const { types, services, amenities, shelterFrom, minRating } = filters;
  return places.filter(
    (place) =>
      (types.length === 0 || types.includes(place.type)) &&
      (place.averageRating ?? 0) >= minRating &&
      includesAll(place.services, services) &&
      includesAll(place.amenities, amenities) &&
      includesAll(
        place.shelterFrom.length > 0 ? place.shelterFrom : place.estimatedShelterFrom,
        shelterFrom,
      ),
  );
}

/** Returns the query parameters of `GET /places` that select the same places. */
export function toFilterQuery(filters: PlaceFilters) {
  return {
    types: filters.types.join(',') || undefined,
    services: filters.services.join(',') || undefined,
    amenities: filters.amenities.join(',') || undefined,
    shelterFrom: filters.shelterFrom.join(',') || undefined,
    minRating: filters.minRating || undefined,
  };
}
