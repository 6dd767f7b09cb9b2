import { COMPASS_POINTS, type CompassPoint } from '@/geo';
import { i18n } from '@/i18n';
import {
  AMENITIES,
  type Amenity,
  PLACE_TYPES,
  type PlaceType,
  type Seabed,
  SEABEDS,
  type Service,
  SERVICES,
} from '@/places/types';
import type { IconName, Option } from '@/ui';

export type Fact = PlaceType | Seabed | Service | Amenity;

const FACT_ICONS: Record<Fact, IconName> = {
  anchorage: 'anchor',
  marina: 'sail-boat',
  port: 'lighthouse',
  sand: 'grain',
  mud: 'waves',
  weed: 'grass',
  rock: 'terrain',
  mixed: 'layers-outline',
  fuel: 'gas-station',
  water: 'water',
  electricity: 'power-plug',
  showers: 'shower-head',
  wifi: 'wifi',
  'pump-out': 'pump',
  grocery: 'cart',
  restaurant: 'silverware-fork-knife',
  laundry: 'washing-machine',
  chandlery: 'hammer-wrench',
};

export function getFactIcon(fact: Fact): IconName {
  return FACT_ICONS[fact];
}

export function getFactLabel(fact: Fact): string {
  return i18n.t(`places:facts.${fact}`);
}

function createOptions<Value extends Fact>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: getFactLabel(value), icon: getFactIcon(value) }));
}

export const getTypeOptions = () => createOptions(PLACE_TYPES);
export const getSeabedOptions = () => createOptions(SEABEDS);
export const getServiceOptions = () => createOptions(SERVICES);
export const getAmenityOptions = () => createOptions(AMENITIES);

export function getCompassOptions(): Option<CompassPoint>[] {
  return COMPASS_POINTS.map((point) => ({
    value: point,
    label: point,
    accessibilityLabel: i18n.t(`compass.${point}`),
  }));
}
