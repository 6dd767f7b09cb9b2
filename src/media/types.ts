import type { Schemas } from '@/api/types';

export type Media = Schemas['MediaResponse'];
export type PlaceMedia = Schemas['PlaceMedia'];
export type WarningAnswers = Schemas['WarningAnswers'];
export type MediaKind = Media['kind'];
export type WarningCategory = NonNullable<Media['warningCategory']>;

/** A photo, or a note or warning that has one. */
export type MediaWithPhoto = Media & { storageKey: string };

export const MEDIA_KINDS = ['photo', 'note', 'warning'] as const satisfies MediaKind[];
export const WARNING_CATEGORIES = [
  'hazard',
  'prohibition',
  'other',
] as const satisfies WarningCategory[];

export function hasPhoto(media: Media): media is MediaWithPhoto {
  return media.storageKey !== null;
}
