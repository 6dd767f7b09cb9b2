import { z } from 'zod';

import { i18n } from '@/i18n';
import { countCharacters } from '@/ui';

export const MAX_TEXT_LENGTH = 5000;
export const MAX_TITLE_LENGTH = 120;
const MIN_TITLE_LENGTH = 5;

const t = i18n.getFixedT(null, 'community', 'validation');

/** Counts code points as the server does; zod's `min` and `max` count UTF-16 units. */
function createTextSchema(minLength: number, maxLength: number, tooShortMessage: string) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= minLength, tooShortMessage)
    .refine((text) => countCharacters(text) <= maxLength, t('tooLong', { limit: maxLength }));
}

export const postFormSchema = z.object({
  text: createTextSchema(1, MAX_TEXT_LENGTH, t('textMissing')),
});

export const threadFormSchema = postFormSchema.extend({
  category: z
    .string()
    .nullable()
    .pipe(z.string(t('categoryMissing'))),
  title: createTextSchema(
    MIN_TITLE_LENGTH,
    MAX_TITLE_LENGTH,
    t('titleTooShort', { limit: MIN_TITLE_LENGTH }),
  ),
});
