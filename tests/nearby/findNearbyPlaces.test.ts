import fc from 'fast-check';

import { getDistanceMeters, isWithinBounds } from '@/geo';
import { findNearbyPlaces, NEARBY_RADIUS_METERS } from '@/nearby/findNearbyPlaces';

import { createPlace } from '../../dev/memory-server/placeFixtures';

const ORIGIN = { lat: 43, lon: 7 };
const TOLERANCE = 0.01;

const offset = fc.integer({ min: -600, max: 600 }).map((value) => value / 1000);
const placeLists = fc.array(fc.tuple(offset, offset), { minLength: 1 }).map((offsets) =>
  offsets.map(([latOffset, lonOffset], index) =>
    createPlace({
      id: String(index),
      name: `Place ${index}`,
      lat: ORIGIN.lat + latOffset,
      lon: ORIGIN.lon + lonOffset,
    }),
  ),
);

test('finds every place within the great-circle radius', () => {
  fc.assert(
    fc.property(placeLists, (places) => {
      const expectedPlaces = places.filter(
        (place) => getDistanceMeters(ORIGIN, place) < NEARBY_RADIUS_METERS * (1 - TOLERANCE),
      );
      expect(findNearbyPlaces(places, ORIGIN).places).toEqual(
        expect.arrayContaining(expectedPlaces),
      );
    }),
    { seed: 1 },
  );
});

test('puts the closest place first, inside the searched bounds', () => {
  fc.assert(
    fc.property(placeLists, (places) => {
      const minDistance = Math.min(...places.map((place) => getDistanceMeters(ORIGIN, place)));
      const { places: nearbyPlaces, bounds } = findNearbyPlaces(places, ORIGIN);
      expect(getDistanceMeters(ORIGIN, nearbyPlaces[0])).toBeLessThanOrEqual(
        minDistance * (1 + TOLERANCE),
      );
      expect(isWithinBounds(nearbyPlaces[0], bounds!)).toBe(true);
    }),
    { seed: 1 },
  );
});
