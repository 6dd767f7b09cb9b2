import { z } from 'zod';

import { i18n } from '@/i18n';
import { countCharacters } from '@/ui';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MIN_DISPLAY_NAME_LENGTH = 2;
const MAX_DISPLAY_NAME_LENGTH = 40;

/** Looser than `z.email()`, which rejects the non-ASCII addresses that the server accepts. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function limitLength(schema: z.ZodString, min: number, max: number): z.ZodString {
  return schema
    .refine((text) => countCharacters(text) >= min, i18n.t('auth:errors.tooShort', { min }))
    .refine((text) => countCharacters(text) <= max, i18n.t('auth:errors.tooLong', { max }));
}

const email = z
  .string()
  .trim()
  .min(1, i18n.t('auth:errors.emailRequired'))
  .regex(EMAIL_PATTERN, i18n.t('auth:errors.emailInvalid'));
const code = z.string().length(CODE_LENGTH, i18n.t('auth:errors.codeIncomplete'));
const newPassword = limitLength(z.string(), MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);

export const passwordSchema = z.string().min(1, i18n.t('auth:errors.passwordRequired'));
export const displayNameSchema = limitLength(
  z.string().trim(),
  MIN_DISPLAY_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
);

export const signInSchema = z.object({ email, password: passwordSchema });
export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email,
  password: newPassword,
  acceptedTerms: z.boolean().pipe(z.literal(true, i18n.t('auth:errors.termsRequired'))),
});
export const verificationSchema = z.object({ code });
export const resetRequestSchema = z.object({ email });
export const resetConfirmationSchema = z.object({ code, password: newPassword });
