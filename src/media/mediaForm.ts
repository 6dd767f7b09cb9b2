import { z } from 'zod';

import { i18n } from '@/i18n';
import { MEDIA_KINDS, WARNING_CATEGORIES } from '@/media/types';
import { countCharacters } from '@/ui';

export const MAX_CAPTION_LENGTH = 500;

export const mediaValuesSchema = z.object({
  kind: z.enum(MEDIA_KINDS),
  caption: z.string().trim(),
  warningCategory: z.enum(WARNING_CATEGORIES).nullable(),
  /** A file store path. */
  photoPath: z.string().nullable(),
});

export type MediaValues = z.infer<typeof mediaValuesSchema>;

export const mediaFormSchema = mediaValuesSchema
  .refine(({ kind, photoPath }) => kind !== 'photo' || photoPath !== null, {
    path: ['photoPath'],
    error: i18n.t('media:errors.photoRequired'),
  })
  .refine(({ kind, warningCategory }) => kind !== 'warning' || warningCategory !== null, {
    path: ['warningCategory'],
    error: i18n.t('media:errors.categoryRequired'),
  })
  .refine(({ kind, caption }) => kind === 'photo' || caption !== '', {
    path: ['caption'],
    error: i18n.t('media:errors.captionRequired'),
  })
  .refine(({ caption }) => countCharacters(caption) <= MAX_CAPTION_LENGTH, {
    path: ['caption'],
    error: i18n.t('media:errors.captionTooLong', { count: MAX_CAPTION_LENGTH }),
  });
