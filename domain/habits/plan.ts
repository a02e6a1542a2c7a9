import { z } from 'zod/v3';

import { MAX_PLAN_TEXT_LENGTH } from '../limits';
import { createLineSchema } from '../validation';

/** One part of her plan. If she typed the sentence's lead-in or full stop too, they are dropped. */
function createPlanPartSchema(leadIn: RegExp) {
  return createLineSchema(0, MAX_PLAN_TEXT_LENGTH, 'planLength').transform((text) =>
    text.replace(leadIn, '').replace(/[.,\s]+$/, ''),
  );
}

const I_WILL = /^i(\s+will|['’]ll)\s+/i;

export const habitPlanSchema = z
  .object({
    cue: createPlanPartSchema(/^after\s+i\s+/i),
    routine: createPlanPartSchema(I_WILL),
    fallback: createPlanPartSchema(I_WILL),
  })
  .strict();

export type HabitPlan = z.infer<typeof habitPlanSchema>;
