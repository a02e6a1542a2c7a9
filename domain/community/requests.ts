import { z } from 'zod/v3';

import { findActionDefinition } from '../actions/registry';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { createParagraphSchema, idSchema } from '../validation';
import { CONNECTION_OPERATIONS } from './connections';

export const connectionRequestSchema = z
  .object({ otherId: idSchema, operation: z.enum(CONNECTION_OPERATIONS) })
  .strict();

export const messageBodySchema = createParagraphSchema(MAX_MESSAGE_LENGTH, 'messageLength');

export const messageRequestSchema = z
  .object({ id: idSchema, threadId: idSchema, body: messageBodySchema, imageId: idSchema.nullable() })
  .strict()
  .refine(({ body, imageId }) => body !== '' || imageId !== null, 'Expected a body or an imageId');

export const threadRequestSchema = z.object({ threadId: idSchema }).strict();

export const threadPositionSchema = threadRequestSchema.extend({ sequence: z.number().int().nonnegative() });

const coachActionTypeSchema = z
  .string()
  .refine(
    (type) => findActionDefinition(type)?.isAllowedForCoach,
    'Expected an action type that a coach may send',
  );

/** The server adds the moment, in the member's own zone, and then validates the whole action. */
export const adjustmentRequestSchema = z
  .object({
    memberId: idSchema,
    action: z.object({ id: idSchema, type: coachActionTypeSchema }).passthrough(),
  })
  .strict();

export type ConnectionRequest = z.infer<typeof connectionRequestSchema>;
export type MessageRequest = z.infer<typeof messageRequestSchema>;
export type ThreadRequest = z.infer<typeof threadRequestSchema>;
export type ThreadPosition = z.infer<typeof threadPositionSchema>;
export type AdjustmentRequest = z.infer<typeof adjustmentRequestSchema>;
