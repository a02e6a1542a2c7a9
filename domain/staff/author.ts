import { z } from 'zod/v3';

import { SPECIALTIES } from '../member/account';
import { idSchema } from '../validation';

export const staffAuthorSchema = z
  .object({ id: idSchema, displayName: z.string(), specialty: z.enum(SPECIALTIES) })
  .strict();

/** The coach or nutritionist who made a change or wrote a note, with her name and specialty at that time. */
export type StaffAuthor = z.infer<typeof staffAuthorSchema>;
