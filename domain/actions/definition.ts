import { z } from 'zod/v3';

import { MAX_UTC_OFFSET_MINUTES, type DateKey } from '../dates';
import type { Member, Summary } from '../member/types';
import { staffAuthorSchema } from '../staff/author';
import { dateKeySchema, idSchema, instantSchema } from '../validation';
import type { ActionContext } from './context';

/** The id and the moment, which are added to a payload when it is dispatched. */
const envelopeSchema = z.object({
  id: idSchema.max(64),
  at: instantSchema,
  zone: z.string().regex(/^[\w+:/-]{1,64}$/),
  utcOffsetMinutes: z.number().int().min(-720).max(MAX_UTC_OFFSET_MINUTES),
  heldDate: dateKeySchema.optional(),
  /** Orders the action, while `at` dates it. Set by `prepareAction`, and absent in format version 1. */
  logicalTime: instantSchema.optional(),
  /** Set by `adjustPlan`, and ignored in a member's own action. */
  staffAuthor: staffAuthorSchema.optional(),
});

type Envelope = z.infer<typeof envelopeSchema>;

/** The `resolved` field of an action that has one. */
type Decisions<Payload> = Required<Pick<Payload, 'resolved' & keyof Payload>>;

export interface ActionBehaviour<Payload> {
  /** True if the app sends it by itself. She is never told that it is unsent or refused. */
  isBookkeeping?: boolean;
  /** True if her coach may send it through `adjustPlan`. */
  isAllowedForCoach?: boolean;
  /** True if a coach's action of this type does not set `adjustedByCoach` on her enrollment. */
  affectsOnlyMeals?: boolean;

  /** The dates of the stored days that `handleAction` reads or writes. The server loads only these. */
  listReadDates?(input: { action: Payload & Envelope; summary: Summary; catalogVersion: string }): DateKey[];
  /** The same for progress years. */
  listReadYears?(action: Payload & Envelope): string[];

  /** The photos that it adds or keeps, and those that it removes. */
  listPhotoIds?(action: Payload): { keptIds: string[]; removedIds: string[] };
  /** Its photo fields, with their ids replaced by `mapIds`, which can omit an id. */
  mapPhotoIds?(action: Payload, mapIds: (photoIds: string[]) => string[]): Partial<Payload>;

  /** Checks that another device's action could invalidate. They run only on the state that its author sees. */
  assertPreconditions?(member: Member, action: Payload & Envelope, context: ActionContext): void;
  /**
   * Decisions that depend on the state that its author sees. They travel in the action's optional `resolved`
   * field. An action that lacks it, as in format version 1, is resolved on arrival.
   */
  resolveDecisions?(member: Member, action: Payload & Envelope, context: ActionContext): Decisions<Payload>;

  /** Runs before `handleAction` if she has not onboarded. Without it, the action is then refused. */
  createMember?(action: Payload & Envelope, context: ActionContext): Member;
  /**
   * Must be pure and idempotent, and commute with every concurrent action. It may call `refuseUnless` only with a
   * condition that no other action can make false.
   */
  handleAction(
    member: Member,
    action: Payload & Envelope & Decisions<Payload>,
    context: ActionContext,
  ): Member;
}

/** `type` and `fields` are stored in outboxes, so a released action's schema can only be widened. */
export function defineAction<Type extends string, Fields extends z.ZodRawShape>(
  definition: { type: Type; fields: Fields } & ActionBehaviour<z.infer<z.ZodObject<NoInfer<Fields>>>>,
) {
  const { type, fields } = definition;
  const schema = z.object({ ...envelopeSchema.shape, type: z.literal(type), ...fields }).strict();
  return { ...definition, schema };
}
