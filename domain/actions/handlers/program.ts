import { addToggleEvent } from '../../member/toggles';
import { replanWith } from '../../schedule/dayPlan';
import { createIntensityChange } from '../../schedule/effortOffer';
import { isPausedOn } from '../../schedule/enrollment';
import { getProgramSwitchChanges } from '../../schedule/programSwitch';
import { isProgramSafe } from '../../schedule/suitability';
import type { ActionHandler } from '../context';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

export const setPaused: ActionHandler<'setPaused'> = (member, { isPaused }, { catalog, stamp, today }) => {
  const pauseEvents = addToggleEvent(member.summary.pauseEvents, { stamp, date: today, isOn: isPaused });
  return replanWith(member, { pauseEvents }, today, catalog);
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
  { answer, ratedWorkoutIds = [], at },
  { catalog, today },
) => {
  const { enrollment, profile, effortAnsweredAt } = member.summary;
  if (at <= effortAnsweredAt) return member;
  refuseUnless(answer !== 'harder' || profile.pregnancyStatus === 'none', 'unsafeWorkout');
  const intensityChange =
    answer === 'keep' || enrollment.assignedByCoach
      ? enrollment.intensityChange
      : createIntensityChange(answer, ratedWorkoutIds, today);
  return replanWith(
    member,
    { effortAnsweredAt: at, enrollment: { ...enrollment, intensityChange } },
    today,
    catalog,
  );
};
