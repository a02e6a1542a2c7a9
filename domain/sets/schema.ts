import { z } from 'zod/v3';

import type { SetMeasure } from '../catalog/vocabulary';
import { listUnique } from '../collections';
import {
  MAX_MOVES_PER_SET_LOG,
  MAX_SET_REPS,
  MAX_SET_SECONDS,
  MAX_SET_WEIGHT_KG,
  MAX_SETS_PER_MOVE,
} from '../limits';
import { idSchema } from '../validation';
import { getMoveKey } from './moveSets';

export const AMOUNT_SCHEMAS = {
  reps: z
    .number({ message: 'repsInvalid' })
    .int('repsInvalid')
    .min(1, 'repsRange')
    .max(MAX_SET_REPS, 'repsRange'),
  seconds: z
    .number({ message: 'secondsInvalid' })
    .int('secondsInvalid')
    .min(1, 'secondsRange')
    .max(MAX_SET_SECONDS, 'secondsRange'),
} satisfies Record<SetMeasure, z.ZodNumber>;

export const setWeightSchema = z
  .number({ message: 'setWeightInvalid' })
  .min(0, 'setWeightRange')
  .max(MAX_SET_WEIGHT_KG, 'setWeightRange');

function createMoveSetsSchema<Measure extends SetMeasure>(measure: Measure) {
  const amountSchema: z.ZodNumber = AMOUNT_SCHEMAS[measure];
  const setSchema = z.object({ amount: amountSchema, weightKg: setWeightSchema.nullable() }).strict();
  return z
    .object({
      moveId: idSchema,
      measure: z.literal(measure),
      sets: setSchema.array().min(1).max(MAX_SETS_PER_MOVE),
    })
    .strict();
}

export const loggedMovesSchema = z
  .discriminatedUnion('measure', [createMoveSetsSchema('reps'), createMoveSetsSchema('seconds')])
  .array()
  .max(MAX_MOVES_PER_SET_LOG)
  .refine((moves) => listUnique(moves.map(getMoveKey)).length === moves.length);
