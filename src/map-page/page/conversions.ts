import { type LatLng, latLng, type LatLngBounds, latLngBounds } from 'leaflet';
import type { Bounds, Position } from '@/geo/position';

export function toLatLng({ lat, lon }: Position): LatLng {
  return latLng(lat, lon);
}

export function toPosition(point: LatLng): Position {
  return { lat: point.lat, lon: point.wrap().lng };
}

export function toLatLngBounds({ west, south, east, north }: Bounds): LatLngBounds {
  return latLngBounds([south, west], [north, east]);
}

export function toBounds(bounds: LatLngBounds): Bounds {
  return {
    west: Math.max(-180, bounds.getWest()),
    south: bounds.getSouth(),
    east: Math.min(180, bounds.getEast()),
    north: bounds.getNorth(),
  };
}
