import type { ActionContext, Actor } from '../actions/context';
import type { Program } from '../catalog/schema';
import { addDays, type DateKey } from '../dates';
import {
  countCompletedWorkouts,
  createEnrollment,
  getEnrollmentState,
  getProgramDay,
  isProgramFinished,
} from './enrollment';
import { carryCoachOverrides, listUpcomingOverrides } from './overrides';
import { getDigest } from '../member/history';
import type { Summary } from '../member/types';

/** Day 1 always has a workout, so a program starts tomorrow if today's planned workout is done. */
export function getNewProgramStartDate(summary: Summary, today: DateKey): DateKey {
  return getDigest(summary, today).plannedWorkoutDoneCount > 0 ? addDays(today, 1) : today;
}

/** The summary fields that change when `program` replaces her current one. */
export function getProgramSwitchChanges(
  summary: Summary,
  enrollmentId: string,
  program: Program,
  context: ActionContext,
): Partial<Summary> {
  const { today, actor } = context;
  const enrollment = {
    ...createEnrollment(enrollmentId, program, context),
    startDate: getNewProgramStartDate(summary, today),
  };
  const overrides = actor === 'member' ? carryCoachOverrides(summary, enrollment, program, today) : [];
  // Switching on the program's last day counts as reaching its end.
  const ended = { ...summary.enrollment, state: getEnrollmentState(summary, addDays(today, 1)) };
  return {
    enrollment: { ...enrollment, overrides, adjustedByCoach: overrides.length > 0 },
    finishedProgramIds: [
      ...summary.finishedProgramIds,
      ...(isProgramFinished(ended) ? [ended.programId] : []),
    ],
  };
}

export type SwitchLoss =
  | { kind: 'progress'; week: number; weekCount: number; doneCount: number; plannedCount: number }
  | { kind: 'overrides'; count: number };

/** What a program switch by `actor` on `today` discards from her current enrollment. */
export function listSwitchLosses(summary: Summary, today: DateKey, actor: Actor): SwitchLoss[] {
  const { weeks: weekCount, plannedWorkoutCount: plannedCount } = summary.enrollment;
  const { week } = getProgramDay(summary, today);
  const doneCount = countCompletedWorkouts(summary.enrollment);
  const hasProgress = week > 1 || doneCount > 0;
  const isUnfinished = week <= weekCount && doneCount < plannedCount;
  const discardedOverrides = listUpcomingOverrides(summary, today).filter(
    ({ plannedBy }) => actor === 'coach' || plannedBy !== 'coach',
  );

  const losses: SwitchLoss[] = [];
  if (hasProgress && isUnfinished)
    losses.push({ kind: 'progress', week, weekCount, doneCount, plannedCount });
  if (discardedOverrides.length > 0) losses.push({ kind: 'overrides', count: discardedOverrides.length });
  return losses;
}
