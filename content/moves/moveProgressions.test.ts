import { getMovePurpose } from '@/domain/body/movePurpose';
import { isWeightedLoadKind } from '@/domain/progression/load';
import { catalog } from '@/test/support/catalog';

const moves = catalog.moves.list();
const listIds = (entries) => entries.map(({ id }) => id);

it('gives a range to every move with equipment', () => {
  expect(listIds(moves.filter((move) => move.equipment.length > 0 && !move.progression))).toEqual([]);
});

it('gives a range to every counted main move of a self-paced workout', () => {
  const moveIds = catalog.exercises
    .list()
    .filter(
      ({ section, reps, workoutId }) =>
        section === 'main' && reps && catalog.workouts.find(workoutId).pacing === 'selfPaced',
    )
    .map(({ moveId }) => moveId);

  expect(new Set(moveIds.filter((id) => catalog.moves.find(id).progression?.measure !== 'reps'))).toEqual(
    new Set(),
  );
});

it('gives a start weight to exactly the weighted moves', () => {
  expect(listIds(moves.filter(({ progression }) => progression?.startWeightKg))).toEqual(
    listIds(moves.filter(({ progression }) => isWeightedLoadKind(progression?.loadKind))),
  );
});

it('links a move only to a harder move of the same purpose', () => {
  const mismatchedMoves = moves
    .filter(({ progression }) => progression?.harderMoveId)
    .filter(
      (move) => getMovePurpose(catalog.moves.find(move.progression.harderMoveId)) !== getMovePurpose(move),
    );

  expect(listIds(mismatchedMoves)).toEqual([]);
});
