import type { Schemas } from '@/api/types';

export type Forecast = Schemas['Forecast'];
export type ForecastStep = Schemas['ForecastStep'];
export type UtcOffset = Schemas['UtcOffset'];

/** The fields that Tonight reads. A place summary and a place detail both have them. */
export type ShelterPlace = Pick<
  Schemas['PlaceSummary'],
  'id' | 'shelterFrom' | 'estimatedShelterFrom'
>;
