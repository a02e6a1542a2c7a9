export type RefusalReason =
  | 'invalidAction'
  | 'internalError'
  | 'clockAhead'
  | 'notOnboarded'
  | 'futureDate'
  | 'dateTooOld'
  | 'beforeJoining'
  | 'dateNotPlannable'
  | 'invalidPeriodDates'
  | 'unknownContent'
  | 'retiredContent'
  | 'itemNotFound'
  | 'itemAlreadyDone'
  | 'unsafeWorkout'
  | 'unsuitableProgram'
  | 'unsuitableRecipe'
  | 'oilyFishLimit'
  | 'goalOutOfBounds'
  | 'tooManyHabits'
  | 'duplicateHabit'
  | 'limitReached';

export interface Refusal {
  actionId: string;
  reason: RefusalReason;
}

/** Thrown by an action handler. The action has no effect and blocks no other. */
export class ActionRefusedError extends Error {
  reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Action refused with reason ${reason}`);
    this.reason = reason;
  }
}

export function refuseUnless(condition: unknown, reason: RefusalReason): asserts condition {
  if (!condition) throw new ActionRefusedError(reason);
}
