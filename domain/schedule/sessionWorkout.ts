import { listMainLiftWorkouts } from './mainLifts';
import { isWorkoutSuitable } from './suitability';
import { rankWorkouts, scoreWorkout, shiftIntensity } from './workoutChoice';
import type { Catalog } from '../catalog/catalog';
import { getBaseWorkoutId, listWorkoutVariants } from '../catalog/extraRounds';
import type { Workout } from '../catalog/schema';
import type { WorkoutPurpose } from '../catalog/vocabulary';
import { rankByScore } from '../collections';
import type { DayProfile, IntensityChange, SessionTemplate } from './types';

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
  /** The workouts planned earlier in the week, and earlier on this day. */
  weekWorkouts: Workout[];
  dayWorkouts: Workout[];
  intensityChange: IntensityChange | null;
}

/** False under a stage or a period, which prescribes its sessions exactly. */
export function isOrdinaryDay({ stage, periodKind }: DayProfile): boolean {
  return stage === null && periodKind === null;
}

function listBaseIds(workouts: Workout[]): string[] {
  return workouts.map(({ id }) => getBaseWorkoutId(id));
}

/** Keeps the workouts that satisfy `isPreferred`, or all of them if none does. */
function preferWorkouts(workouts: Workout[], isPreferred: (workout: Workout) => boolean): Workout[] {
  const preferred = workouts.filter(isPreferred);
  return preferred.length > 0 ? preferred : workouts;
}

export function isWalk({ style }: Workout): boolean {
  return style === 'walking';
}

/** The published workouts that meet the hard constraints of `template`. */
function listCandidates(template: SessionTemplate, context: SessionContext, catalog: Catalog): Workout[] {
  const { purpose, restingRegions = [], workoutIds = [] } = template;
  const dayIds = listBaseIds(context.dayWorkouts);
  const candidates = catalog.workouts
    .list()
    .filter((workout) => workout.purpose === purpose || workoutIds.includes(workout.id))
    .filter((workout) => !workout.loadedRegions.some((region) => restingRegions.includes(region)))
    .filter((workout) => isWorkoutSuitable(workout, context.profile, catalog))
    .filter((workout) => !dayIds.includes(workout.id));
  const gentlerPurpose = GENTLER_PURPOSE[purpose];
  if (candidates.length === 0 && gentlerPurpose)
    return listCandidates({ ...template, purpose: gentlerPurpose }, context, catalog);
  const named = candidates.filter(({ id }) => workoutIds.includes(id));
  return named.length > 0 ? preferWorkouts(named, ({ minutes }) => minutes <= template.minutes) : candidates;
}

/** `workout` and, on an ordinary day, those of its variants that fit her minutes. */
function listDoses(workout: Workout, profile: DayProfile): Workout[] {
  const variants = isOrdinaryDay(profile) ? listWorkoutVariants(workout) : [];
  return [workout, ...variants.filter(({ minutes }) => minutes <= profile.minutesPerDay)];
}

function findClosestDose(doses: Workout[], targetMinutes: number): Workout {
  return doses.reduce((closest, dose) =>
    Math.abs(dose.minutes - targetMinutes) < Math.abs(closest.minutes - targetMinutes) ? dose : closest,
  );
}

/** The closest matches among `candidates`, each in its best dose. Walks differ only in length, so they count as one. */
function listRotation(
  candidates: Workout[],
  template: SessionTemplate,
  profile: DayProfile,
  catalog: Catalog,
): Workout[] {
  const scored = candidates
    .map((candidate) => findClosestDose(listDoses(candidate, profile), template.minutes))
    .map((workout) => ({ workout, score: scoreWorkout(workout, template, profile, catalog) }));
  const minScore = Math.max(...scored.map(({ score }) => score)) - ROTATION.maxScoreGap;
  const closest = rankByScore(
    scored.filter(({ score }) => score >= minScore),
    ({ score }) => score,
  ).map(({ workout }) => workout);
  return closest
    .filter((workout) => !isWalk(workout) || workout === closest.find(isWalk))
    .slice(0, ROTATION.maxCount);
}

/** Undefined if no workout fits. Only a walk repeats within a week, unless nothing else fits. */
export function chooseSessionWorkout(
  template: SessionTemplate,
  context: SessionContext,
  catalog: Catalog,
): Workout | undefined {
  const { profile, week, weekWorkouts, intensityChange } = context;
  const candidates = listCandidates(template, context, catalog);
  const weekIds = listBaseIds(weekWorkouts);
  const unused = preferWorkouts(candidates, (workout) => isWalk(workout) || !weekIds.includes(workout.id));
  const mainLiftWorkouts = template.usesMainLifts ? listMainLiftWorkouts(unused, template.bodyArea) : [];
  const preferred = mainLiftWorkouts.length > 0 ? mainLiftWorkouts : unused;
  const rotation = listRotation(preferred, template, profile, catalog);
  const planned = rotation[(week - 1) % rotation.length];
  if (!planned || !intensityChange) return planned;

  const ranked = [mainLiftWorkouts, unused, candidates].flatMap((workouts) =>
    rankWorkouts(
      workouts.flatMap((workout) => listDoses(workout, profile)),
      template,
      profile,
      catalog,
    ),
  );
  return shiftIntensity(planned, ranked, intensityChange, catalog);
}
