import { AMOUNT_SCHEMAS } from './schema';
import type { LoggedSet } from './types';
import type { Move } from '../catalog/schema';
import type { SetMeasure } from '../catalog/vocabulary';
import type { Profile } from '../member/profile';
import { stepWeight } from '../progression/weightSteps';

const AMOUNT_STEPS: Record<SetMeasure, number> = { reps: 1, seconds: 5 };

export interface SetStep {
  field: keyof LoggedSet;
  direction: 1 | -1;
}

interface StepContext {
  move: Move;
  measure: SetMeasure;
  profile: Profile;
}

/** `set` after one press of a stepper. A value at the end of its range is unchanged. */
export function stepSet(
  set: LoggedSet,
  { field, direction }: SetStep,
  { move, measure, profile }: StepContext,
): LoggedSet {
  if (field === 'weightKg')
    return set.weightKg === null
      ? set
      : { ...set, weightKg: stepWeight(set.weightKg, direction, move, profile) };
  const amount = set.amount + direction * AMOUNT_STEPS[measure];
  return AMOUNT_SCHEMAS[measure].safeParse(amount).success ? { ...set, amount } : set;
}
