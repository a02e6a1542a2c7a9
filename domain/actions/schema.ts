import { z } from 'zod/v3';

import { refuseUnless } from './refusal';
import { ACTION_DEFINITIONS } from './registry';

type DefinedSchema = (typeof ACTION_DEFINITIONS)[number]['schema'];

export const actionSchema = z.discriminatedUnion(
  'type',
  ACTION_DEFINITIONS.map(({ schema }) => schema) as [DefinedSchema, ...DefinedSchema[]],
);

export type Action = z.infer<typeof actionSchema>;
export type ActionType = Action['type'];

/** An action without the fields that are added when it is dispatched. */
export type ActionPayload = {
  [Type in ActionType]: Omit<
    Extract<Action, { type: Type }>,
    'id' | 'at' | 'zone' | 'utcOffsetMinutes' | 'logicalTime' | 'staffAuthor' | 'resolved'
  >;
}[ActionType];

/** Validates `input` and normalises its texts. Throws `ActionRefusedError` if it does not match `actionSchema`. */
export function parseAction(input: unknown): Action {
  const parsed = actionSchema.safeParse(input);
  refuseUnless(parsed.success, 'invalidAction');
  return parsed.data;
}
