// Reads the details of the two 409 responses that the form resolves by itself.
import type { PlaceDetail, PlaceSummary } from '@/places/types';
import type { PlaceFields } from '@/places/writes';
import type { WriteFailure } from '@/sync/entries';

export type EditConflict = { fields: (keyof PlaceFields)[]; place: PlaceDetail };

export function readDuplicate(failure: WriteFailure | null): PlaceSummary | undefined {
  return failure?.code === 'duplicate_place' ? (failure.details?.place as PlaceSummary) : undefined;
}

export function readConflict(failure: WriteFailure | null): EditConflict | undefined {
  if (failure?.code !== 'edit_conflict') return undefined;
  const { fields, place } = failure.details as EditConflict;
  // A position is compared and resolved as a pair.
  const hasPosition = fields.includes('lat') || fields.includes('lon');
  return { place, fields: hasPosition ? [...fields, 'lat', 'lon'] : fields };
}
