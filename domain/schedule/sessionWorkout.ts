import type { Catalog } from '../catalog/catalog';
import { isSameBaseWorkout, listWorkoutVariants } from '../catalog/extraRounds';
import type { Workout } from '../catalog/schema';
import type { WorkoutPurpose } from '../catalog/vocabulary';
import type { IntensityChange } from '../member/types';
import { isWorkoutSuitable } from './suitability';
import type { DayProfile, SessionTemplate } from './types';
import { rankWorkouts, scoreWorkout, shiftIntensity } from './workoutChoice';

const GENTLER_PURPOSE: Partial<Record<WorkoutPurpose, WorkoutPurpose>> = {
  strength: 'mobility',
  cardio: 'mobility',
  mobility: 'recovery',
};

/** Up to `maxCount` workouts within `maxScoreGap` of the best match take turns from week to week. */
const ROTATION = { maxCount: 3, maxScoreGap: 20 };

export interface SessionContext {
  /** Its `minutesPerDay` is the most that this session may take. */
  profile: DayProfile;
  week: number;
  /** The workouts planned earlier in the week, and the part of them planned on this day. */
  weekWorkouts: Workout[];
  dayWorkouts: Workout[];
  intensityChange: IntensityChange | null;
}

/** False under a stage or a period, which prescribes its sessions exactly. */
export function isOrdinaryDay({ stage, periodKind }: DayProfile): boolean {
  return stage === null && periodKind === null;
}

/** A variant counts as its base workout. */
function includesWorkout(workouts: Workout[], workout: Workout): boolean {
  return workouts.some(({ id }) => isSameBaseWorkout(id, workout.id));
}

/** Keeps the workouts that satisfy `isPreferred`, or all of them if none does. */
function preferWorkouts(workouts: Workout[], isPreferred: (workout: Workout) => boolean): Workout[] {
  const preferred = workouts.filter(isPreferred);
  return preferred.length > 0 ? preferred : workouts;
}

/** The published workouts that meet the hard constraints of `template`. */
function listCandidates(template: SessionTemplate, context: SessionContext, catalog: Catalog): Workout[] {
  const { purpose, restingRegions = [], workoutIds = [] } = template;
  const candidates = catalog.workouts
    .list()
    .filter((workout) => workout.purpose === purpose || workoutIds.includes(workout.id))
    .filter((workout) => !workout.loadedRegions.some((region) => restingRegions.includes(region)))
    .filter((workout) => isWorkoutSuitable(workout, context.profile, catalog))
    .filter((workout) => !includesWorkout(context.dayWorkouts, workout));
  const gentlerPurpose = GENTLER_PURPOSE[purpose];
  if (candidates.length === 0 && gentlerPurpose)
    return listCandidates({ ...template, purpose: gentlerPurpose }, context, catalog);
  const named = candidates.filter(({ id }) => workoutIds.includes(id));
  return named.length > 0 ? preferWorkouts(named, ({ minutes }) => minutes <= template.minutes) : candidates;
}

/** The best variant of each of the closest matches in `ranked`. Walks differ only in length, so they count as one. */
function listRotation(ranked: Workout[], getScore: (workout: Workout) => number): Workout[] {
  const rotation: Workout[] = [];
  for (const workout of ranked) {
    const [best = workout] = rotation;
    if (rotation.length === ROTATION.maxCount || getScore(best) - getScore(workout) > ROTATION.maxScoreGap)
      break;
    const isSecondWalk = isWalk(workout) && rotation.some(isWalk);
    if (!isSecondWalk && !includesWorkout(rotation, workout)) rotation.push(workout);
  }
  return rotation;
}

export function isWalk({ style }: Workout): boolean {
  return style === 'walking';
}

/** Undefined if no workout fits. Only a walk repeats within a week, unless nothing else fits. */
export function chooseSessionWorkout(
  template: SessionTemplate,
  context: SessionContext,
  catalog: Catalog,
): Workout | undefined {
  const { profile, week, weekWorkouts, intensityChange } = context;
  const published = listCandidates(template, context, catalog);
  const variants = isOrdinaryDay(profile) ? published.flatMap(listWorkoutVariants) : [];
  const candidates = [...published, ...variants].filter(({ minutes }) => minutes <= profile.minutesPerDay);
  const ranked = rankWorkouts(candidates, template, profile, catalog);
  const unused = preferWorkouts(
    ranked,
    (workout) => isWalk(workout) || !includesWorkout(weekWorkouts, workout),
  );

  const rotation = listRotation(unused, (workout) => scoreWorkout(workout, template, profile, catalog));
  const planned = rotation[(week - 1) % rotation.length];
  return planned && intensityChange
    ? shiftIntensity(planned, [...unused, ...ranked], intensityChange, catalog)
    : planned;
}
