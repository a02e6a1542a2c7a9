import type { Catalog } from '../catalog/catalog';
import type { Program } from '../catalog/schema';
import { findById, sumBy } from '../collections';
import { getLaterDate, type DateKey } from '../dates';
import { getWeekTrainingDays, listMainItemIds } from './daySessions';
import {
  countCompletedWorkouts,
  getProgramDay,
  getProgramDayDate,
  isProgramFinished,
  listFinishedProgramIds,
} from './enrollment';
import { getLatestOpenedDate } from './horizon';
import { rankPrograms } from './programRanking';
import { findWorkoutItemDate } from './workoutDays';
import { getWorkoutRole, type WorkoutRole } from './workoutItemId';
import { resolveWeek } from './workoutPlan';
import { getHistoryIndex, isActiveDay } from '../member/history';
import { getDefaultTrainingDays, type TrainingDays } from '../member/trainingDays';
import type { Member, Summary } from '../member/types';
import { listProgramsAfterRecovery } from '../pregnancy/ordinaryPrograms';
import { getDayPoints } from '../rewards/points';

export interface PlannedWorkout {
  itemId: string;
  workoutId: string;
  /** Null during an open pause. */
  date: DateKey | null;
  isDone: boolean;
  role: WorkoutRole;
}

/** The workouts of program week `week`: as scheduled where a day is stored, and as they will be beyond that. */
export function listWeekWorkouts(member: Member, week: number, catalog: Catalog): PlannedWorkout[] {
  return resolveWeek(member.summary, week, catalog).map(({ item: resolvedItem, date }) => {
    const storedItems = (date ? member.days[date]?.items : undefined) ?? [];
    const item = findById(storedItems, resolvedItem.id) ?? resolvedItem;
    const isDone = findById(member.summary.enrollment.completedWorkouts, item.id) !== undefined;
    return { itemId: item.id, workoutId: item.refId, date, isDone, role: getWorkoutRole(item) };
  });
}

/** The days that she chose, or else those on which her program has workouts in the week of `today`. */
export function getCurrentTrainingDays(summary: Summary, today: DateKey, catalog: Catalog): TrainingDays {
  const { profile, enrollment } = summary;
  const program = catalog.programs.find(enrollment.programId);
  if (!program) return profile.trainingDays ?? getDefaultTrainingDays(profile.level);
  return getWeekTrainingDays(summary, program, getProgramDay(summary, today).week, profile);
}

/** What she did from the program's first day to its last. */
export function getProgramAchievements(summary: Summary) {
  const { enrollment } = summary;
  const endDate = getProgramDayDate(summary, enrollment.weeks * 7 - 1) ?? summary.scheduledThrough;
  const digests = summary.history.slice(
    Math.max(0, getHistoryIndex(summary, enrollment.startDate)),
    getHistoryIndex(summary, endDate) + 1,
  );
  return {
    workoutCount: countCompletedWorkouts(enrollment),
    minutes: sumBy(digests, (digest) => digest.workoutMinutes),
    activeDayCount: digests.filter(isActiveDay).length,
    points: sumBy(digests, getDayPoints),
  };
}

export function findNextProgram(summary: Summary, catalog: Catalog): Program | undefined {
  if (summary.profile.pregnancyStatus === 'pregnant')
    return rankPrograms(catalog, { ...summary.profile, pregnancyStatus: 'postnatal' }, [])[0];

  const openedDate = getLatestOpenedDate(summary);
  const endDate = getProgramDayDate(summary, summary.enrollment.weeks * 7) ?? openedDate;
  const [programAfterRecovery] = listProgramsAfterRecovery(
    summary,
    getLaterDate(endDate, openedDate),
    catalog,
  );
  if (programAfterRecovery) return programAfterRecovery;

  return rankPrograms(catalog, summary.profile, [
    ...listFinishedProgramIds(summary),
    summary.enrollment.programId,
  ])[0];
}

/** The share, in percent, of the workouts due before today that she has done. Null while none was due. */
export function getAdherencePercent(summary: Summary, today: DateKey, catalog: Catalog): number | null {
  const doneCount = countCompletedWorkouts(summary.enrollment);
  const missedIds = listMainItemIds(summary, catalog)
    .filter((itemId) => !findById(summary.enrollment.completedWorkouts, itemId))
    .filter((itemId) => (findWorkoutItemDate(summary, itemId) ?? today) < today);
  const dueCount = doneCount + missedIds.length;
  return dueCount > 0 ? Math.round((100 * doneCount) / dueCount) : null;
}

/** True if she ended her program with under half of it done, and it is still on offer. */
export function canRestartProgram({ enrollment }: Summary, catalog: Catalog): boolean {
  return (
    findById(catalog.programs.list(), enrollment.programId) !== undefined && !isProgramFinished(enrollment)
  );
}
