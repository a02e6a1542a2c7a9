import { createSaveGoalAction } from '@/domain/goal/draft';
import { getGoalProgress } from '@/domain/goal/progress';

import { catalog } from './catalog';
import { getDate } from './localMember';

/** A Sunday, 12 weeks after she joined. */
const targetDate = getDate(83);

export const WEIGHT_GOAL = { kind: 'weightKg', currentValue: 70, targetValue: 64, heightCm: 163, targetDate };
export const WAIST_GOAL = { kind: 'waistCm', currentValue: 84, targetValue: 78, targetDate };
export const LIFT_GOAL = {
  kind: 'lift',
  moveId: 'goblet-squat',
  currentValue: 6,
  targetValue: 14,
  targetDate,
};
export const WORKOUT_GOAL = { kind: 'workouts', currentValue: 0, targetValue: 36, targetDate };

/** Saves `settings` as the form does. */
export function saveGoal(member, settings, day = 0) {
  member.applyAction(createSaveGoalAction(member.state, settings, getDate(day)), { day });
}

export function readProgress(member, day) {
  return getGoalProgress(member.state, getDate(day));
}

export function createWeightAction(day, weightKg, id = `entry-${day}`) {
  const entry = { id, date: getDate(day), weightKg, waistCm: null, hipsCm: null, photoIds: [], note: '' };
  return { type: 'saveProgressEntry', entry };
}

export function logWeight(member, day, weightKg, id) {
  member.applyAction(createWeightAction(day, weightKg, id), { day });
}

export function logWorkout(member, day) {
  const log = { date: getDate(day), logId: `run-${day}`, title: 'Run', minutes: 30, startedAt: null };
  member.applyAction({ type: 'logActivity', ...log }, { day });
}

export function logLift(member, day, weightKg) {
  const moves = [{ moveId: LIFT_GOAL.moveId, measure: 'reps', sets: [{ amount: 8, weightKg }] }];
  const workoutId = catalog.workouts.list()[0].id;
  member.applyAction(
    { type: 'saveSets', date: getDate(day), logId: `lift-${day}`, workoutId, startedAt: 0, moves },
    { day },
  );
}
