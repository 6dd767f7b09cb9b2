import type { Schemas } from '@/api/types';

/** What a pin, a card or a list row shows. Instances are shared: never change one. */
export type PlaceSummary = Schemas['PlaceSummary'] & {
  /** True for a place that is still in the write queue. Its id is the queue entry's UUID. */
  isPending?: boolean;
};

export type PlaceDetail = Schemas['PlaceDetail'] & Pick<PlaceSummary, 'isPending'>;

export type PlaceType = PlaceSummary['type'];
export type Seabed = NonNullable<PlaceSummary['seabed']>;
export type Service = PlaceSummary['services'][number];
export type Amenity = PlaceSummary['amenities'][number];

// The place index encodes values by their order, which is that of the OpenAPI enumerations.
export const PLACE_TYPES = ['anchorage', 'marina', 'port'] as const satisfies PlaceType[];
export const SEABEDS = ['sand', 'mud', 'weed', 'rock', 'mixed'] as const satisfies Seabed[];
export const SERVICES = [
  'fuel',
  'water',
  'electricity',
  'showers',
  'wifi',
  'pump-out',
] as const satisfies Service[];
export const AMENITIES = [
  'grocery',
  'restaurant',
  'laundry',
  'chandlery',
] as const satisfies Amenity[];
