import type { Program } from '../../catalog/schema';
import { MAX_TOGGLE_EVENTS } from '../../limits';
import { addToggleEvent } from '../../member/toggles';
import type { Summary } from '../../member/types';
import { replanWith } from '../../schedule/dayPlan';
import { createIntensityChange } from '../../schedule/effortOffer';
import { createEnrollment, isPausedOn, isProgramFinished } from '../../schedule/enrollment';
import { isProgramSafe } from '../../schedule/suitability';
import type { ActionContext, ActionHandler } from '../context';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

/** The summary fields that change when `program` replaces her current one. */
export function getProgramSwitchChanges(
  summary: Summary,
  enrollmentId: string,
  program: Program,
  context: ActionContext,
): Partial<Summary> {
  const { enrollment, finishedProgramIds } = summary;
  return {
    enrollment: createEnrollment(enrollmentId, program, context),
    finishedProgramIds: isProgramFinished(enrollment)
      ? [...finishedProgramIds, enrollment.programId]
      : finishedProgramIds,
  };
}

export const setPaused: ActionHandler<'setPaused'> = (member, action, { catalog, stamp, today }) => {
  const { enrollment, pauseEvents } = member.summary;
  if (pauseEvents.some((event) => event.stamp === stamp)) return member;
  refuseUnless(!action.isPaused || pauseEvents.length < MAX_TOGGLE_EVENTS, 'limitReached');
  // A workout that was moved into the pause returns to its program day, which shifts with the pause.
  const overrides = enrollment.overrides.map((override) =>
    action.isPaused && override.stamp < stamp && override.date !== null && override.date >= today
      ? { ...override, date: null }
      : override,
  );
  const changes = {
    pauseEvents: addToggleEvent(pauseEvents, { stamp, date: today, isOn: action.isPaused }),
    enrollment: { ...enrollment, overrides },
  };
  return replanWith(member, changes, today, catalog);
};

export const startProgram: ActionHandler<'startProgram'> = (member, action, context) => {
  const { summary } = member;
  const { actor, catalog, stamp, today } = context;
  if (!isNewerStamp(stamp, summary.enrollment.stamp)) return member;
  const program = catalog.programs.find(action.programId);
  refuseUnless(program, 'unknownContent');
  refuseUnless(isProgramSafe(program, summary.profile), 'unsuitableProgram');
  // Choosing a program herself ends a pause. A coach's assignment waits until she resumes.
  const pauseEvents =
    actor === 'member' && isPausedOn(summary, today)
      ? addToggleEvent(summary.pauseEvents, { stamp, date: today, isOn: false })
      : summary.pauseEvents;
  return replanWith(
    member,
    { ...getProgramSwitchChanges(summary, action.id, program, context), pauseEvents },
    today,
    catalog,
  );
};

export const answerEffortOffer: ActionHandler<'answerEffortOffer'> = (
  member,
  { answer, at },
  { catalog, today },
) => {
  const { enrollment, profile, effortAnsweredAt } = member.summary;
  if (at <= effortAnsweredAt) return member;
  refuseUnless(answer !== 'harder' || profile.pregnancyStatus === 'none', 'unsafeWorkout');
  const intensityChange =
    answer === 'keep' || enrollment.assignedByCoach
      ? enrollment.intensityChange
      : createIntensityChange(answer, today);
  return replanWith(
    member,
    { effortAnsweredAt: at, enrollment: { ...enrollment, intensityChange } },
    today,
    catalog,
  );
};
