import { z } from 'zod/v3';

import { MAX_STAFF_BIO_LENGTH } from '../limits';
import { createParagraphSchema } from '../validation';

/** None exceeds `REPLY_DEADLINE_MS`. */
export const REPLY_TIMES = ['fewHours', 'halfDay', 'day'] as const;

export const staffProfileSchema = z
  .object({ bio: createParagraphSchema(MAX_STAFF_BIO_LENGTH, 'bioLength'), replyTime: z.enum(REPLY_TIMES) })
  .strict();

/** Stored at `staffProfiles/{staffId}`. */
export type StaffProfile = z.infer<typeof staffProfileSchema>;

export const DEFAULT_STAFF_PROFILE: StaffProfile = { bio: '', replyTime: 'day' };
