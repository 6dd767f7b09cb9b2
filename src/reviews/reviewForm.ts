import { z } from 'zod';

import { i18n } from '@/i18n';
import { countCharacters } from '@/ui';

export const MIN_TEXT_LENGTH = 10;
export const MAX_TEXT_LENGTH = 2000;

export const reviewFormSchema = z.object({
  stars: z.number().min(1, i18n.t('reviews:errors.stars')).max(5),
  text: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) >= MIN_TEXT_LENGTH,
      i18n.t('reviews:errors.textTooShort', { count: MIN_TEXT_LENGTH }),
    )
    .refine(
      (text) => countCharacters(text) <= MAX_TEXT_LENGTH,
      i18n.t('reviews:errors.textTooLong', { count: MAX_TEXT_LENGTH }),
    ),
  visitDate: z.string().nullable(),
});

export type ReviewValues = z.infer<typeof reviewFormSchema>;

export function getReviewValues(review?: ReviewValues | null): ReviewValues {
  return {
    stars: review?.stars ?? 0,
    text: review?.text ?? '',
    visitDate: review?.visitDate ?? null,
  };
}
