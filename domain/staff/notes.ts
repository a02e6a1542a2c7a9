import { z } from 'zod/v3';

import type { StaffAuthor } from './author';
import { MAX_STAFF_NOTE_LENGTH } from '../limits';
import { createParagraphSchema, idSchema } from '../validation';

/** Stored at `members/{memberId}/staffNotes/{id}`. */
export interface StaffNote {
  id: string;
  author: StaffAuthor;
  body: string;
  createdAt: number;
  editedAt: number | null;
}

export const staffNoteBodySchema = createParagraphSchema(MAX_STAFF_NOTE_LENGTH, 'staffNoteLength').refine(
  (body) => body !== '',
  'staffNoteRequired',
);

export const staffNoteKeySchema = z.object({ memberId: idSchema, id: idSchema }).strict();

export const staffNoteRequestSchema = staffNoteKeySchema.extend({ body: staffNoteBodySchema });

export type StaffNoteKey = z.infer<typeof staffNoteKeySchema>;
export type StaffNoteRequest = z.infer<typeof staffNoteRequestSchema>;
