import { catalogContent } from '@/content';
import { buildWorkout } from '@/content/workouts/buildWorkout';
import { listMemberExercises } from '@/domain/body/memberExercises';
import { suggestSet } from '@/domain/progression/suggestSet';
import { toDisplayWeight, toWeightKg } from '@/domain/sets/weight';

import { createTestCatalog } from './catalog';
import { createLocalAction, createLocalMember, getDate } from './localMember';

/** Three sets of one move at the bottom of its range. */
function buildSingleMoveWorkout({ id: moveId, progression: { measure, min } }, variant, overrides) {
  const { workout, clips } = buildWorkout({
    id: `${variant}-${moveId}`,
    title: 'Test workout',
    description: 'One move.',
    style: 'strength',
    level: 'beginner',
    bodyAreas: ['fullBody'],
    minutes: 5,
    format: 'gif',
    posterMoveId: moveId,
    warmUp: [],
    main: [
      { rounds: 3, restSeconds: 60, sets: [measure === 'reps' ? `${moveId} x${min}` : `${moveId} ${min}s`] },
    ],
    coolDown: [],
  });
  // A retired workout can be logged, but is never planned.
  return {
    workout: { ...workout, ...overrides, isRetired: true },
    exercises: clips.map((clip) => clip.exercise),
  };
}

const builtWorkouts = catalogContent.moves
  .filter((move) => move.progression)
  .flatMap((move) => [
    buildSingleMoveWorkout(move, 'anywhere', { pacing: 'selfPaced', places: ['home', 'gym'] }),
    buildSingleMoveWorkout(move, 'gym-only', { pacing: 'selfPaced', places: ['gym'] }),
    buildSingleMoveWorkout(move, 'circuit', { pacing: 'handsFree', places: ['home', 'gym'] }),
  ]);

/** The starter catalogue, with the variants `anywhere`, `gym-only` and `circuit` of a workout for each move. */
export const singleMoveCatalog = createTestCatalog({
  workouts: [...catalogContent.workouts, ...builtWorkouts.map(({ workout }) => workout)],
  exercises: [...catalogContent.exercises, ...builtWorkouts.flatMap(({ exercises }) => exercises)],
});

/** A local member who trains single-move workouts. Every weight passed in or returned is in `units`. */
export function createLiftingMember({ units = 'metric', ...answers } = {}) {
  const catalog = singleMoveCatalog;
  const member = createLocalMember({ equipment: ['dumbbells', 'kettlebell', 'resistanceBand'], ...answers });
  const updateProfile = (changes, day = 0) =>
    member.applyAction({ type: 'updateProfile', changes }, { day, catalog });
  updateProfile({ units });

  function listExercises(moveId, { day, variant = 'anywhere', sessionReplacements }) {
    const query = { workoutId: `${variant}-${moveId}`, date: getDate(day), sessionReplacements };
    return listMemberExercises(member.state, query, catalog);
  }

  return {
    updateProfile,
    listExercises,
    applyAction: (payload, options) => member.applyAction(payload, { catalog, ...options }),
    get state() {
      return member.state;
    },

    setOwnedDumbbells(weights) {
      const dumbbells = weights.map((weight) => toWeightKg(weight, units));
      updateProfile({ ownedWeightsKg: { dumbbells, kettlebell: [] } });
    },

    /** `weight` is one value for all of `amounts`, or one for each. Returns the log's id. */
    logSets(moveId, amounts, { weight = null, day = 0, effort, variant = 'anywhere' } = {}) {
      const moment = { day, time: '10:00', catalog };
      const [date, logId, workoutId] = [getDate(day), `log-${day}-${moveId}`, `${variant}-${moveId}`];
      const sets = amounts.map((amount, index) => {
        const value = Array.isArray(weight) ? weight[index] : weight;
        return { amount, weightKg: value === null ? null : toWeightKg(value, units) };
      });
      const moves = [{ moveId, measure: catalog.moves.find(moveId).progression.measure, sets }];
      const startedAt = createLocalAction({}, moment).at;
      member.applyAction({ type: 'finishWorkout', logId, workoutId, minutes: 5 }, moment);
      member.applyAction({ type: 'saveSets', date, logId, workoutId, startedAt, moves }, moment);
      if (effort) member.applyAction({ type: 'rateEffort', date, logId, effort }, moment);
      return logId;
    },

    /** The suggestion for the first set of the workout of `moveId`. */
    getSuggestion(moveId, options) {
      const [exercise] = listExercises(moveId, options);
      const query = { exercise, date: getDate(options.day) };
      const { amount, weightKg, reason, previousMoveId } = suggestSet(member.state, query, catalog);
      const weight = weightKg === null ? null : toDisplayWeight(weightKg, member.summary.profile.units);
      return { moveId: exercise.moveId, amount, weight, reason: reason?.kind, previousMoveId };
    },
  };
}
