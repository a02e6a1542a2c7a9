import type { ActionContext, Actor } from '../actions/context';
import { refuseUnless } from '../actions/refusal';
import { findById } from '../collections';
import { addDays, type DateKey } from '../dates';
import { countCompletedWorkouts, createEnrollment, getProgramDay, listEnrollments } from './enrollment';
import { listUpcomingOverrides } from './overrides';
import { getDigest } from '../member/history';
import type { Summary } from '../member/types';
import { GENTLE_PROGRAM_ID } from '../pregnancy/gentlePlan';

/** Day 1 always has a workout, so a program starts tomorrow if today's planned workout is done. */
export function isTodaysWorkoutDone(summary: Summary, today: DateKey): boolean {
  return getDigest(summary, today).plannedWorkoutDoneCount > 0;
}

/** Adds enrollment `id` unless she has it already. `deriveEnrollments` then decides which one is current. */
export function addEnrollment(
  summary: Summary,
  { id, programId, startsTomorrow }: { id: string; programId: string; startsTomorrow: boolean },
  context: ActionContext,
): Summary {
  if (findById(listEnrollments(summary), id)) return summary;
  const program = context.catalog.programs.find(programId);
  refuseUnless(program, 'unknownContent');
  const startDate = startsTomorrow ? addDays(context.today, 1) : context.today;
  const enrollment = createEnrollment(id, program, context, startDate);
  return {
    ...summary,
    otherEnrollments: [...summary.otherEnrollments, enrollment],
    hasLeftPerinatalPlan: summary.hasLeftPerinatalPlan || programId === GENTLE_PROGRAM_ID,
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
