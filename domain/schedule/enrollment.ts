import type { ActionContext } from '../actions/context';
import { sortByStamp } from '../actions/stamp';
import type { Program, WorkoutTemplate } from '../catalog/schema';
import { findById } from '../collections';
import { countDaysBetween, fromEpochDay, toEpochDay, type DateKey } from '../dates';
import { isLateEvening } from './optionalDates';
import { countPausedDays, isPausedOn, listPausedRanges } from './pauses';
import type { Enrollment } from './types';
import type { Summary } from '../member/types';

export interface ProgramWorkout {
  /** Zero-based count of unpaused days since the start date. */
  dayIndex: number;
  week: number;
  template: WorkoutTemplate;
}

export function listProgramWorkouts({ days }: Pick<Program, 'days'>): ProgramWorkout[] {
  return days.flatMap(({ week, day, items }) => {
    const template = items.find((item) => item.type === 'workout');
    return template ? [{ dayIndex: (week - 1) * 7 + day - 1, week, template }] : [];
  });
}

export function createEnrollment(
  id: string,
  program: Program,
  context: ActionContext,
  startDate = context.today,
): Enrollment {
  const workoutDayIndexes = listProgramWorkouts(program).map(({ dayIndex }) => dayIndex);
  return {
    id,
    stamp: context.stamp,
    programId: program.id,
    weeks: program.weeks,
    workoutDayIndexes,
    plannedWorkoutCount: workoutDayIndexes.length,
    createdDate: context.today,
    startDate,
    startsLate: startDate === context.today && isLateEvening(context),
    weekdayAnchorDate: startDate,
    revisionDate: startDate,
    assignedByCoach: context.actor === 'coach',
    swaps: [],
    moves: [],
    completedWorkouts: [],
    state: 'active',
    adjustedByCoach: false,
    unplannedDoneIndexes: [],
    carriedMoves: [],
    overrides: [],
    intensityChange: null,
  };
}

/** `ordinal` is 1 for a day's main workout, and counts on for its additional ones. */
export function getWorkoutItemId(enrollment: Enrollment, dayIndex: number, ordinal = 1): string {
  const mainItemId = `workout:${enrollment.id}:${dayIndex}`;
  return ordinal === 1 ? mainItemId : `${mainItemId}-${ordinal}`;
}

export function isEnrollmentItem(enrollment: Enrollment, itemId: string): boolean {
  return itemId.startsWith(`workout:${enrollment.id}:`);
}

export function parseItemDayIndex(itemId: string): number {
  return Number.parseInt(itemId.slice(itemId.lastIndexOf(':') + 1), 10);
}

/** Her current and other enrollments, oldest first. */
export function listEnrollments({ enrollment, otherEnrollments }: Summary): Enrollment[] {
  return sortByStamp([...otherEnrollments, enrollment]);
}

export function findItemEnrollment(summary: Summary, itemId: string): Enrollment | undefined {
  return listEnrollments(summary).find((enrollment) => isEnrollmentItem(enrollment, itemId));
}

export function mapEnrollments(
  summary: Summary,
  mapEnrollment: (enrollment: Enrollment) => Enrollment,
): Summary {
  const { enrollment, otherEnrollments } = summary;
  return {
    ...summary,
    enrollment: mapEnrollment(enrollment),
    otherEnrollments: otherEnrollments.map(mapEnrollment),
  };
}

export function replaceEnrollment(summary: Summary, updated: Enrollment): Summary {
  return mapEnrollments(summary, (enrollment) => (enrollment.id === updated.id ? updated : enrollment));
}

/** Unpaused days from the start date up to `date`. During a pause, this is the day that she resumes on. */
export function getProgramDayIndex(summary: Summary, date: DateKey): number {
  const { startDate } = summary.enrollment;
  return countDaysBetween(startDate, date) - countPausedDays(listPausedRanges(summary), startDate, date);
}

/** The inverse of `getProgramDayIndex`. Null when an open pause leaves the date unknown. */
export function getProgramDayDate(summary: Summary, dayIndex: number): DateKey | null {
  const startDay = toEpochDay(summary.enrollment.startDate);
  let epochDay = startDay + dayIndex;
  // `dayIndex` is negative for a workout that she moved to before the start date.
  const firstDay = Math.min(startDay, epochDay);
  for (const range of listPausedRanges(summary)) {
    if (range.end > firstDay && range.start <= epochDay) {
      epochDay += range.end - Math.max(range.start, firstDay);
    }
  }
  return Number.isFinite(epochDay) ? fromEpochDay(epochDay) : null;
}

export function getProgramDay(summary: Summary, date: DateKey): { week: number; day: number } {
  const dayIndex = Math.max(0, getProgramDayIndex(summary, date));
  return { week: Math.floor(dayIndex / 7) + 1, day: (dayIndex % 7) + 1 };
}

export function getEnrollmentState(summary: Summary, date: DateKey): Enrollment['state'] {
  if (getProgramDay(summary, date).week > summary.enrollment.weeks) return 'completed';
  return isPausedOn(summary, date) ? 'paused' : 'active';
}

function isWorkoutCompleted(enrollment: Enrollment, dayIndex: number): boolean {
  return findById(enrollment.completedWorkouts, getWorkoutItemId(enrollment, dayIndex)) !== undefined;
}

/** Leaves out an item that her program does not plan, which a phone with another catalogue version can tick. */
export function countCompletedWorkouts(enrollment: Enrollment): number {
  const dayIndexes = enrollment.workoutDayIndexes ?? [...Array(enrollment.weeks * 7).keys()];
  const completedIndexes = dayIndexes.filter((dayIndex) => isWorkoutCompleted(enrollment, dayIndex));
  return Math.min(
    completedIndexes.length + enrollment.unplannedDoneIndexes.length,
    enrollment.plannedWorkoutCount,
  );
}

export function getPercentComplete(enrollment: Enrollment): number {
  return Math.round((100 * countCompletedWorkouts(enrollment)) / Math.max(1, enrollment.plannedWorkoutCount));
}

/** A program is finished when all its workouts are done, or when it ran to its end with at least half done. */
export function isProgramFinished(enrollment: Enrollment): boolean {
  const requiredShare = enrollment.state === 'completed' ? 0.5 : 1;
  return countCompletedWorkouts(enrollment) >= Math.max(1, requiredShare * enrollment.plannedWorkoutCount);
}

/** The programs that she finished before her current one. */
export function listFinishedProgramIds({ finishedProgramIds, otherEnrollments }: Summary): string[] {
  return [
    ...finishedProgramIds,
    ...otherEnrollments.filter(isProgramFinished).map(({ programId }) => programId),
  ];
}
