import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { isMoveWithinLimits } from './limits';
import { listMemberExercises } from './memberExercises';
import { findStation, listStationAlternatives } from './stationAlternatives';
import { getDayProfile } from '../schedule/dayProfile';

const date = getDate(0);

/** Each move of a workout that occupies a station, with its alternatives for `member`. */
function listStationMoves(member) {
  const profile = getDayProfile(member.summary, date);
  return catalog.workouts.list().flatMap(({ id: workoutId, moveIds }) => {
    const stationMoveIds = moveIds.filter((moveId) => findStation(catalog.moves.find(moveId)));
    const exercises = listMemberExercises(member.state, { workoutId, date }, catalog);
    return stationMoveIds
      .flatMap((moveId) => exercises.find((exercise) => exercise.moveId === moveId) ?? [])
      .map((exercise) => ({
        exercise,
        station: findStation(catalog.moves.find(exercise.moveId)),
        alternatives: listStationAlternatives(exercise, exercises, profile, catalog),
      }));
  });
}

const member = createLocalMember({ places: ['home'], equipment: [] });
const stationMoves = listStationMoves(member);

it('offers a loaded squat first for the leg press, whatever equipment her profile has', () => {
  const { alternatives } = stationMoves.find(({ exercise }) => exercise.moveId === 'leg-press');
  expect(alternatives[0].id).toBe('goblet-squat');
});

it('has an alternative for every station move', () => {
  expect(stationMoves.filter(({ alternatives }) => alternatives.length === 0)).toEqual([]);
});

it('offers no move that needs the taken station', () => {
  expect(
    stationMoves.filter(({ station, alternatives }) =>
      alternatives.some(({ equipment }) => equipment.includes(station)),
    ),
  ).toEqual([]);
});

it('offers only moves that the session then plays', () => {
  for (const { exercise, alternatives } of stationMoves) {
    const sessionReplacements = { [exercise.defaultMoveId]: alternatives[0].id };
    const exercises = listMemberExercises(
      member.state,
      { workoutId: exercise.workoutId, date, sessionReplacements },
      catalog,
    );
    expect(exercises.find(({ id }) => id === exercise.id).moveId).toBe(alternatives[0].id);
  }
});

it('offers no move that her limits exclude', () => {
  const limits = ['wrists'];
  const moves = listStationMoves(createLocalMember({ limits })).flatMap(({ alternatives }) => alternatives);
  expect(moves.filter((move) => !isMoveWithinLimits(move, limits))).toEqual([]);
});
