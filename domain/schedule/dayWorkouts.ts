import type { Catalog } from '../catalog/catalog';
import type { Workout } from '../catalog/schema';
import type { Level, WorkoutPurpose } from '../catalog/vocabulary';
import { sumBy } from '../collections';
import { addDays, countDaysBetween, type DateKey } from '../dates';
import { MAX_WORKOUTS_PER_DAY } from '../limits';
import { getDayProfile } from './dayProfile';
import { isOptionalDay, listDaySessions, OPTIONAL_WORKOUT_MINUTES } from './daySessions';
import { getProgramDayIndex } from './enrollment';
import { getLatestOpenedDate } from './horizon';
import { createLightSession, getMaxDayMinutes, SHORTEST_SESSION_MINUTES } from './programSessions';
import { chooseSessionWorkout, isOrdinaryDay, isWalk } from './sessionWorkout';
import type { DayProfile, IntensityChange, SessionTemplate } from './types';
import { getIndexWeek, type WorkoutDay } from './workoutDays';
import type { Summary } from '../member/types';

/** On an ordinary day, time beyond these goes to another workout. */
const MAX_TARGET_MINUTES: Record<WorkoutPurpose, number> = {
  strength: 60,
  cardio: 45,
  mobility: 35,
  recovery: 20,
};

/** A day with a shorter target gets no filler. */
const MIN_FILLED_DAY_MINUTES = 25;
/** A filler winds the day down, whatever her level. */
const FILLER_LEVEL = 'beginner';
const MIN_FILLER_WALK_MINUTES = 15;
const MAX_FILLER_STRETCH_MINUTES = 20;

export interface DatedWorkout {
  date: DateKey | null;
  workout: Workout;
}

export interface DayWorkouts {
  /** The main workout first. */
  workouts: Workout[];
  isOptional: boolean;
  /** Her minutes on that date. */
  availableMinutes: number;
}

/** Counts in program days, so that a pause does not use up an easier or harder week. */
function findDayIntensityChange(summary: Summary, { date, dayIndex }: WorkoutDay): IntensityChange | null {
  const change = summary.enrollment.intensityChange;
  if (!change) return null;
  const programDayIndex = date ? getProgramDayIndex(summary, date) : dayIndex;
  const dayOffset = programDayIndex - getProgramDayIndex(summary, change.fromDate);
  return dayOffset >= 0 && dayOffset <= countDaysBetween(change.fromDate, change.toDate) ? change : null;
}

function getMinuteBudget(profile: DayProfile, week: number, isOptional: boolean): number {
  if (isOptional) return OPTIONAL_WORKOUT_MINUTES;
  return profile.stage ? profile.minutesPerDay : getMaxDayMinutes(profile, week);
}

/** A walk if `minutes` allow and the day's `workouts` have none, or else a stretch, or after a stretch, breathing. */
function createFillerSession(workouts: Workout[], minutes: number): SessionTemplate {
  if (minutes >= MIN_FILLER_WALK_MINUTES && !workouts.some(isWalk))
    return { ...createLightSession('cardio', minutes), styles: ['walking'] };
  const purpose = workouts.some((workout) => workout.purpose === 'mobility') ? 'recovery' : 'mobility';
  return createLightSession(purpose, Math.min(minutes, MAX_FILLER_STRETCH_MINUTES));
}

function sumMinutes(entries: { minutes: number }[]): number {
  return sumBy(entries, ({ minutes }) => minutes);
}

/** Chooses the workouts of `day`, given the `earlier` ones of its program week. */
export function planDayWorkouts(
  summary: Summary,
  day: WorkoutDay,
  earlier: DatedWorkout[],
  catalog: Catalog,
): DayWorkouts {
  const profile = getDayProfile(summary, day.date ?? getLatestOpenedDate(summary));
  const week = getIndexWeek(day.dayIndex);
  const sessions = listDaySessions(summary, day, profile, catalog).slice(0, MAX_WORKOUTS_PER_DAY);
  if (sessions.length === 0)
    return { workouts: [], isOptional: false, availableMinutes: profile.minutesPerDay };

  const isOptional = isOptionalDay(summary, day, catalog);
  const intensityChange = profile.periodKind ? null : findDayIntensityChange(summary, day);
  const budget = getMinuteBudget(profile, week, isOptional);
  const previousDate = day.date && addDays(day.date, -1);
  const recoveringRegions = earlier.flatMap(({ date, workout }) =>
    date && date === previousDate ? workout.loadedRegions : [],
  );
  const workouts: Workout[] = [];

  function addWorkout(session: SessionTemplate, reservedMinutes: number, level: Level): void {
    const { purpose, minutes, restingRegions = [] } = session;
    const remainingMinutes = budget - sumMinutes(workouts);
    const maxMinutes = Math.min(remainingMinutes, Math.max(minutes, remainingMinutes - reservedMinutes));
    const template = {
      ...session,
      minutes: isOrdinaryDay(profile) ? Math.min(minutes, MAX_TARGET_MINUTES[purpose]) : minutes,
      restingRegions: [...restingRegions, ...recoveringRegions],
    };
    const context = {
      profile: { ...profile, level, minutesPerDay: maxMinutes },
      week,
      weekWorkouts: earlier.map(({ workout }) => workout),
      dayWorkouts: workouts,
      intensityChange: workouts.length === 0 ? intensityChange : null,
    };
    const workout = chooseSessionWorkout(template, context, catalog);
    if (workout) workouts.push(workout);
  }

  sessions.forEach((session, index) =>
    addWorkout(session, sumMinutes(sessions.slice(index + 1)), profile.level),
  );

  const targetMinutes = sumMinutes(sessions);
  const isFilled =
    isOrdinaryDay(profile) &&
    targetMinutes >= MIN_FILLED_DAY_MINUTES &&
    intensityChange?.direction !== 'easier';
  for (let count = workouts.length; isFilled && count < MAX_WORKOUTS_PER_DAY; count += 1) {
    const missingMinutes = targetMinutes - sumMinutes(workouts);
    if (missingMinutes >= SHORTEST_SESSION_MINUTES)
      addWorkout(createFillerSession(workouts, missingMinutes), 0, FILLER_LEVEL);
  }
  return { workouts, isOptional, availableMinutes: profile.minutesPerDay };
}
