import { z } from 'zod/v3';

import { MAX_UTC_OFFSET_MINUTES, type DateKey } from '../dates';
import type { Member, Summary } from '../member/types';
import { dateKeySchema, idSchema, instantSchema } from '../validation';
import type { ActionContext } from './context';

/** The id and the moment, which are added to a payload when it is dispatched. */
const envelopeSchema = z.object({
  id: idSchema.max(64),
  at: instantSchema,
  zone: z.string().regex(/^[\w+:/-]{1,64}$/),
  utcOffsetMinutes: z.number().int().min(-720).max(MAX_UTC_OFFSET_MINUTES),
  heldDate: dateKeySchema.optional(),
});

type Envelope = z.infer<typeof envelopeSchema>;

export interface ActionBehaviour<Payload> {
  /** True if the app sends it by itself. She is never told that it is unsent or refused. */
  isBookkeeping?: boolean;
  /** True if her coach may send it through `adjustPlan`. */
  isAllowedForCoach?: boolean;

  /** The dates of the stored days that `handleAction` reads or writes. The server loads only these. */
  listReadDates?(input: { action: Payload & Envelope; summary: Summary; catalogVersion: string }): DateKey[];
  /** The same for progress years. */
  listReadYears?(action: Payload): string[];
  /** True if it can make an item that was done or past an unfinished one of today, which may need a replan. */
  canReopenItems?(action: Payload & Envelope, summary: Summary): boolean;

  /** The photos that it adds or keeps, and those that it removes. */
  listPhotoIds?(action: Payload): { keptIds: string[]; removedIds: string[] };
  /** Its photo fields, with their ids replaced by `mapIds`, which can omit an id. */
  mapPhotoIds?(action: Payload, mapIds: (photoIds: string[]) => string[]): Partial<Payload>;

  /** Runs before `handleAction` if she has not onboarded. Without it, the action is then refused. */
  createMember?(action: Payload & Envelope, context: ActionContext): Member;
  /** Must be pure and idempotent. It refuses the action through `refuseUnless`. */
  handleAction(member: Member, action: Payload & Envelope, context: ActionContext): Member;
}

/** `type` and `fields` are stored in outboxes, so a released action's schema can only be widened. */
export function defineAction<Type extends string, Fields extends z.ZodRawShape>(
  definition: { type: Type; fields: Fields } & ActionBehaviour<z.infer<z.ZodObject<NoInfer<Fields>>>>,
) {
  const { type, fields } = definition;
  const schema = z.object({ ...envelopeSchema.shape, type: z.literal(type), ...fields }).strict();
  return { ...definition, schema };
}
