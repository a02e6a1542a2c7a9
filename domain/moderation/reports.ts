import { z } from 'zod/v3';

import type { Person } from '../community/publicRows';
import type { Message } from '../community/threads';
import { MAX_NOTE_LENGTH } from '../limits';
import { createParagraphSchema, idSchema } from '../validation';

export const REPORT_REASONS = ['harassment', 'offensive', 'spam', 'unsafe', 'other'] as const;

const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('member'), memberId: idSchema }).strict(),
  z.object({ kind: z.literal('message'), threadId: idSchema, messageId: idSchema }).strict(),
]);

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, { message: 'reasonRequired' }),
  note: createParagraphSchema(MAX_NOTE_LENGTH, 'noteLength'),
});

export const reportRequestSchema = reportFormSchema.extend({ target: reportTargetSchema }).strict();

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** Stored at `reports/{id}` until an operator closes it. No client can read it. */
export interface Report extends z.infer<typeof reportFormSchema> {
  reporterId: string;
  reportedId: string;
  /** The reported user's name and photo at `createdAt`. */
  reportedPerson: Person;
  /** A copy of the reported message. Null in a report of a member. */
  message: Pick<Message, 'body' | 'imageId' | 'sentAt'> | null;
  createdAt: number;
}
