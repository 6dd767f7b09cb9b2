import { z } from 'zod';

import { displayNameSchema, limitLength, passwordSchema } from '@/auth/schemas';

const MAX_PROFILE_TEXT_LENGTH = 60;

const profileText = limitLength(z.string().trim(), 0, MAX_PROFILE_TEXT_LENGTH);

export const profileSchema = z.object({
  displayName: displayNameSchema,
  boatName: profileText,
  homePort: profileText,
});

export const accountDeletionSchema = z.object({ password: passwordSchema });
