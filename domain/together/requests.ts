import { z } from 'zod/v3';

import { MAX_UTC_OFFSET_MINUTES } from '../dates';
import { idSchema, instantSchema } from '../validation';
import { INVITATION_ANSWERS } from './invitations';

export const cheerRequestSchema = z
  .object({
    otherId: idSchema,
    /** The sender's, which decides the date that the cheer counts for. */
    utcOffsetMinutes: z.number().int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  })
  .strict();

export const invitationRequestSchema = z
  .object({
    id: idSchema,
    otherId: idSchema,
    workoutId: idSchema,
    /** Null for now. */
    startsAt: instantSchema.nullable(),
  })
  .strict();

export const invitationAnswerRequestSchema = z
  .object({ invitationId: idSchema, answer: z.enum(INVITATION_ANSWERS) })
  .strict();

export type CheerRequest = z.infer<typeof cheerRequestSchema>;
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;
export type InvitationAnswerRequest = z.infer<typeof invitationAnswerRequestSchema>;
