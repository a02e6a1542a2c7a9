import type { Catalog } from '../catalog/catalog';
import type { Program } from '../catalog/schema';
import { sumBy } from '../collections';
import { getPlanProfileOn } from './dayProfile';
import { getWorkoutItemId } from './enrollment';
import { isOptionalWorkoutDate } from './optionalDates';
import {
  createLightSession,
  listProgramSessions,
  listProgramWeekWorkouts,
  type ProgramDayPosition,
} from './programSessions';
import type { DayProfile, SessionTemplate, WeekPosition } from './types';
import {
  getIndexWeek,
  createWeekdayLookup,
  listWeekIndexes,
  listWorkoutDays,
  type WorkoutDay,
} from './workoutDays';
import type { PlanProfile } from '../member/profile';
import { createTrainingDays, getWeekdayMinutes, type TrainingDays } from '../member/trainingDays';
import type { Summary } from '../member/types';
import { applyPeriodToSessions } from '../periods/periodPlan';
import { isPostnatalRestDay } from '../pregnancy/stage';
import { listStageSessions } from '../pregnancy/stagePlan';

export const OPTIONAL_WORKOUT_MINUTES = 10;

/** The days of `profile`, or else those on which `program` has workouts in week `week` of her enrollment. */
export function getWeekTrainingDays(
  summary: Summary,
  program: Program,
  week: number,
  profile: PlanProfile,
): TrainingDays {
  if (profile.trainingDays) return profile.trainingDays;
  const dayIndexes = listProgramWeekWorkouts(program, week).map(({ dayIndex }) => dayIndex);
  return createTrainingDays(dayIndexes.map(createWeekdayLookup(summary)));
}

/** Undefined if `day` is not one of her training days, or lies outside her enrollment. */
function findDayPosition(
  summary: Summary,
  day: WorkoutDay,
  catalog: Catalog,
): ProgramDayPosition | undefined {
  const program = catalog.programs.find(summary.enrollment.programId);
  const week = getIndexWeek(day.dayIndex);
  if (!program || week < 1 || week > summary.enrollment.weeks) return undefined;

  const profile = day.date ? getPlanProfileOn(summary, day.date) : summary.profile;
  const trainingDays = getWeekTrainingDays(summary, program, week, profile);
  if (!(day.weekday in trainingDays)) return undefined;
  const weekdays = listWeekIndexes(week)
    .map(createWeekdayLookup(summary))
    .filter((weekday) => weekday in trainingDays);
  const days = weekdays.map((weekday) => ({ weekday, minutes: getWeekdayMinutes(profile, weekday) }));
  return { program, week, days, index: weekdays.indexOf(day.weekday) };
}

function toWeekPosition({ week, days, index }: ProgramDayPosition): WeekPosition {
  return { week, index, count: days.length, weekMinutes: sumBy(days, ({ minutes }) => minutes) };
}

/** True for one of her days on which her stage, if she has one, does not prescribe rest. */
export function isTrainingDay(summary: Summary, day: WorkoutDay, catalog: Catalog): boolean {
  const position = findDayPosition(summary, day, catalog);
  if (!position || !day.date) return position !== undefined;
  return !isPostnatalRestDay(getPlanProfileOn(summary, day.date), day.date);
}

/** True for a program's first day, if it is not a training day or if she chose her days and started late. */
export function isOptionalDay(summary: Summary, day: WorkoutDay, catalog: Catalog): boolean {
  const { startDate, startsLate } = summary.enrollment;
  if (day.dayIndex !== 0 || day.date !== startDate) return false;
  const hasChosenDays = getPlanProfileOn(summary, startDate).trainingDays !== null;
  return (startsLate && hasChosenDays) || !isTrainingDay(summary, day, catalog);
}

/** True if `day` has a workout that counts as missed unless she does it. */
export function hasMainWorkout(summary: Summary, day: WorkoutDay, catalog: Catalog): boolean {
  return (
    isTrainingDay(summary, day, catalog) &&
    !isOptionalDay(summary, day, catalog) &&
    !isOptionalWorkoutDate(summary, day.date)
  );
}

/** The day indexes of her enrollment that have a main workout. */
export function listMainDayIndexes(summary: Summary, catalog: Catalog): number[] {
  return Array.from({ length: summary.enrollment.weeks }, (_, index) => listWorkoutDays(summary, index + 1))
    .flat()
    .filter((day) => hasMainWorkout(summary, day, catalog))
    .map(({ dayIndex }) => dayIndex);
}

/** The ids of the main workouts that her enrollment counts as planned. */
export function listMainItemIds(summary: Summary, catalog: Catalog): string[] {
  const { enrollment } = summary;
  const dayIndexes = enrollment.workoutDayIndexes ?? listMainDayIndexes(summary, catalog);
  return dayIndexes.map((dayIndex) => getWorkoutItemId(enrollment, dayIndex));
}

/** The sessions of `day`, the main one first. `profile` is that of its date. */
export function listDaySessions(
  summary: Summary,
  day: WorkoutDay,
  profile: DayProfile,
  catalog: Catalog,
): SessionTemplate[] {
  if (isOptionalDay(summary, day, catalog))
    return [createLightSession(profile.stage ? 'recovery' : 'mobility', OPTIONAL_WORKOUT_MINUTES)];
  const position = findDayPosition(summary, day, catalog);
  if (!position) return [];
  const sessions =
    listStageSessions(profile, toWeekPosition(position)) ?? listProgramSessions(position, profile);
  return applyPeriodToSessions(sessions, profile);
}
