import { z } from 'zod/v3';

import { displayNameSchema } from './member/profile';
import { normalizeLine } from './text';

const emailSchema = z
  .string()
  .transform((text) => normalizeLine(text.normalize('NFKC')).toLowerCase())
  .pipe(z.string().max(254, 'emailInvalid').email('emailInvalid'));

export const passwordResetSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'passwordRequired') });

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: z.string().min(8, 'passwordLength').max(128, 'passwordLength'),
});

export type SignInValues = z.infer<typeof signInSchema>;
export type SignUpValues = z.infer<typeof signUpSchema>;
