import { type Bounds, getDistanceMeters, isWithinBounds, type Position } from '@/geo';
import { NEARBY_RADIUS_METERS } from '@/nearby/findNearbyPlaces';

/** What the map shows. `center` is the middle of the part that no floating view covers. */
export type MapArea = { center: Position; bounds?: Bounds };

export type NearbyOrigin = { kind: 'boat' | 'mapCenter'; position: Position };

/** Returns the boat while it is in view or near `area.center`, and otherwise `area.center`. */
export function getNearbyOrigin(boat: Position | null, { center, bounds }: MapArea): NearbyOrigin {
  if (boat === null) return { kind: 'mapCenter', position: center };
  const position = { lat: boat.lat, lon: boat.lon };
  const isInView = bounds !== undefined && isWithinBounds(position, bounds);
  return isInView || getDistanceMeters(position, center) <= NEARBY_RADIUS_METERS
    ? { kind: 'boat', position }
    : { kind: 'mapCenter', position: center };
}
