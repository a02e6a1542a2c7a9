import { sumBy } from '@/domain/collections';

import { exercises, workouts } from '..';
import { UPBEAT_BEATS_PER_MINUTE } from '../../audio/tempo';
import { getDistance } from '../../figure/geometry/vector';
import { MOVE_ANIMATIONS } from '../../figure/poses';
import { getLandmarks } from '../../figure/skeleton/landmarks';
import { solveSkeleton } from '../../figure/skeleton/solveSkeleton';
import { danceMoves } from '../../moves/danceMoves';
import { kickboxingMoves } from '../../moves/kickboxingMoves';
import { moveDefinitions } from '../../moves/moveDefinitions';

const BEAT_SECONDS = 60 / UPBEAT_BEATS_PER_MINUTE;
const EIGHT_COUNT_SECONDS = 8 * BEAT_SECONDS;

describe.each(['danceCardio', 'kickboxing'])('%s workouts before the cool-down', (style) => {
  const workoutIds = workouts
    .filter((workout) => workout.style === style && !workout.isMasterClass)
    .map(({ id }) => id);
  const sets = exercises.filter(
    ({ workoutId, section }) => workoutIds.includes(workoutId) && section !== 'coolDown',
  );

  it.each(['seconds', 'restSeconds'])('have %s in whole 8-counts', (field) => {
    expect(sets).not.toHaveLength(0);
    expect(sets.filter((set) => set[field] % EIGHT_COUNT_SECONDS !== 0)).toEqual([]);
  });

  it('have cardio and strike loops of 2, 4 or 8 beats', () => {
    const offBeatMoveIds = sets
      .map(({ moveId }) => moveId)
      .filter((moveId) => ['cardio', 'strike'].includes(moveDefinitions[moveId].pattern))
      .filter((moveId) => ![2, 4, 8].includes(MOVE_ANIMATIONS[moveId].durationSeconds / BEAT_SECONDS));
    expect(offBeatMoveIds).toEqual([]);
  });
});

describe.each(Object.keys({ ...danceMoves, ...kickboxingMoves }))('%s', (moveId) => {
  const { durationSeconds, motion } = MOVE_ANIMATIONS[moveId];
  const beatCount = durationSeconds / BEAT_SECONDS;
  const beats = Array.from({ length: beatCount }, (_, index) => index);
  const getPositions = (beat) =>
    getLandmarks(solveSkeleton(motion.getPose(beat / beatCount))).map(({ position }) => position);

  /** The total displacement of the landmarks in the hundredth of a beat after `beat`. */
  function getSpeed(beat) {
    const laterPositions = getPositions(beat + 0.01);
    return getPositions(beat).reduce(
      (total, position, index) => total + getDistance(position, laterPositions[index]),
      0,
    );
  }

  it('moves at under half its off-beat speed on the beats', () => {
    expect(sumBy(beats, getSpeed)).toBeLessThan(sumBy(beats, (beat) => getSpeed(beat + 0.5)) / 2);
  });
});
