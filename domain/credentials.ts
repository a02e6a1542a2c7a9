import { z } from 'zod/v3';

import { consentFormSchema } from './member/consent';
import { publicNameSchema } from './moderation/publicName';
import { normalizeLine } from './text';
import { createRawTextSchema } from './validation';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = createRawTextSchema(MAX_EMAIL_LENGTH, 'emailInvalid')
  .transform((text) => normalizeLine(text.normalize('NFKC')).toLowerCase())
  .pipe(z.string().max(MAX_EMAIL_LENGTH, 'emailInvalid').email('emailInvalid'));

export const passwordResetSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'passwordRequired') });

export const signUpSchema = z.object({
  displayName: publicNameSchema,
  email: emailSchema,
  password: z.string().min(8, 'passwordLength').max(128, 'passwordLength'),
});

export const signUpFormSchema = signUpSchema.merge(consentFormSchema);

export type SignInValues = z.infer<typeof signInSchema>;
export type SignUpValues = z.infer<typeof signUpSchema>;
export type SignUpFormValues = z.infer<typeof signUpFormSchema>;
