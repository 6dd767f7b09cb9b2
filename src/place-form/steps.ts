import type { PlaceFormValues } from '@/place-form/values';

export const STEPS = ['position', 'details', 'services'] as const;

export type Step = (typeof STEPS)[number];

export const STEP_FIELD_NAMES: Record<Step, (keyof PlaceFormValues)[]> = {
  position: ['coordinates', 'lat', 'lon', 'type'],
  details: ['name', 'depthMinM', 'depthMaxM', 'seabed', 'shelterFrom'],
  services: ['services', 'amenities', 'phone', 'vhfChannel', 'description'],
};

/** Returns the first step that shows one of `fieldNames`. */
export function findStep(fieldNames: string[]): Step | undefined {
  return STEPS.find((step) => STEP_FIELD_NAMES[step].some((name) => fieldNames.includes(name)));
}
