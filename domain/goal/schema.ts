import { z } from 'zod/v3';

import { heightCmSchema } from '../input/heightText';
import type { Measure } from '../progress/measures';
import { createMeasureValueSchema } from '../progress/schema';
import { setWeightSchema } from '../sets/schema';
import { dateKeySchema, idSchema } from '../validation';

/** In the order in which they are listed to her. */
export const GOAL_KINDS = ['workouts', 'lift', 'waistCm', 'hipsCm', 'weightKg'] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

/** What a goal measures. */
export type GoalSubject = { kind: 'lift'; moveId: string } | { kind: Exclude<GoalKind, 'lift'> };

export const workoutCountSchema = z
  .number({ message: 'workoutCountInvalid' })
  .int('workoutCountInvalid')
  .min(0, 'workoutCountInvalid');

/** Values are in the stored unit of `kind`: kg, cm or workouts. */
function createSettingsSchema<Kind extends GoalKind>(kind: Kind, valueSchema: z.ZodType<number>) {
  return z
    .object({
      kind: z.literal(kind),
      /** Her value on the date on which she saved the goal. The bounds of the target apply to it. */
      currentValue: valueSchema,
      targetValue: valueSchema,
      targetDate: dateKeySchema,
    })
    .strict();
}

export const goalSettingsSchema = z.discriminatedUnion('kind', [
  createSettingsSchema('workouts', workoutCountSchema),
  createSettingsSchema('lift', setWeightSchema).extend({ moveId: idSchema }),
  createSettingsSchema('waistCm', createMeasureValueSchema('waistCm')),
  createSettingsSchema('hipsCm', createMeasureValueSchema('hipsCm')),
  createSettingsSchema('weightKg', createMeasureValueSchema('weightKg')).extend({ heightCm: heightCmSchema }),
]);

export type GoalSettings = z.infer<typeof goalSettingsSchema>;

export const goalStartSchema = z.object({ date: dateKeySchema, value: z.number().finite().min(0) }).strict();

export type GoalStart = z.infer<typeof goalStartSchema>;

export function isMeasureKind(kind: GoalKind): kind is Measure {
  return kind !== 'workouts' && kind !== 'lift';
}

export function isSameSubject(first: GoalSubject, second: GoalSubject): boolean {
  if (first.kind === 'lift' && second.kind === 'lift') return first.moveId === second.moveId;
  return first.kind === second.kind;
}
