import { listMemberExercises } from '@/domain/body/memberExercises';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Workout } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';
import type { Member } from '@/domain/member/types';
import { suggestSet } from '@/domain/progression/suggestSet';
import { getMeasuredMove, isLoggedExercise } from '@/domain/sets/loggedExercises';
import { addSet } from '@/domain/sets/moveSets';
import type { MoveSets } from '@/domain/sets/types';

import type { SeededRandom } from './seededRandom';

const SHORT_SET_PROBABILITY = 0.15;
const SHORT_SET_RATIO = 0.85;

/** The sets that she logs in `workout` if she confirms every suggestion. Empty for a hands-free workout. */
export function listSuggestedSets(
  member: Member,
  workout: Workout,
  date: DateKey,
  catalog: Catalog,
): MoveSets[] {
  if (workout.pacing !== 'selfPaced') return [];
  return listMemberExercises(member, { workoutId: workout.id, date }, catalog)
    .filter((exercise) => isLoggedExercise(exercise, catalog) && exercise.side !== 'left')
    .reduce<MoveSets[]>(
      (moves, exercise) =>
        addSet(moves, getMeasuredMove(exercise), suggestSet(member, { exercise, date }, catalog)),
      [],
    );
}

/** Shortens the last set of some of `moves`. */
export function applyFatigue(moves: MoveSets[], random: SeededRandom): MoveSets[] {
  return moves.map((move) => {
    const lastSet = move.sets.at(-1);
    if (!lastSet || !random.drawBoolean(SHORT_SET_PROBABILITY)) return move;
    const shortSet = { ...lastSet, amount: Math.round(lastSet.amount * SHORT_SET_RATIO) };
    return { ...move, sets: [...move.sets.slice(0, -1), shortSet] };
  });
}
