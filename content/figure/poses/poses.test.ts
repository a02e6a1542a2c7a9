import { MOVE_ANIMATIONS } from '.';
import { CHAIR_MOVE_IDS, MASTER_CLASS_MOVE_IDS, MOVE_IDS, ONE_SIDED_MOVE_IDS } from '../../moves/moveIds';
import { countFrames } from '../encoding/frameRate';
import { divideRange } from '../geometry/scalar';
import { getDistance } from '../geometry/vector';
import { getLandmarks } from '../skeleton/landmarks';
import { solveSkeleton } from '../skeleton/solveSkeleton';

const TOLERANCE_CM = 1;

const getSkeleton = (moveId, time) => solveSkeleton(MOVE_ANIMATIONS[moveId].motion.getPose(time));
const getPositions = (skeleton) => getLandmarks(skeleton).map(({ position }) => position);
const getMaxDistance = (positions, otherPositions) =>
  Math.max(...positions.map((position, index) => getDistance(position, otherPositions[index])));

describe.each(MOVE_IDS)('%s', (moveId) => {
  let skeletons;
  beforeAll(() => {
    skeletons = divideRange(0, 1, countFrames(MOVE_ANIMATIONS[moveId].durationSeconds)).map((time) =>
      getSkeleton(moveId, time),
    );
  });

  test('every hand and foot reaches its target on every frame', () => {
    const missDistances = skeletons.flatMap(({ arms, legs }) =>
      [...arms, ...legs].map((limb) => limb.missDistance),
    );
    expect(Math.max(...missDistances)).toBeLessThan(TOLERANCE_CM);
  });

  test('no landmark penetrates the floor on any frame', () => {
    const clearances = skeletons.flatMap(getLandmarks).map(({ position, radius }) => position[1] - radius);
    expect(Math.min(...clearances)).toBeGreaterThan(-TOLERANCE_CM);
  });

  test('the loop ends in the pose in which it starts', () => {
    expect(getMaxDistance(getPositions(skeletons[0]), getPositions(skeletons.at(-1)))).toBeLessThan(0.1);
  });

  test('the figure moves during the loop', () => {
    const startPositions = getPositions(skeletons[0]);
    const displacements = skeletons.map((skeleton) => getMaxDistance(startPositions, getPositions(skeleton)));
    expect(Math.max(...displacements)).toBeGreaterThan(TOLERANCE_CM);
  });

  if (!ONE_SIDED_MOVE_IDS.includes(moveId)) {
    // One hand may rest on a chair or, in seated breathing, on the chest.
    const hasRestingHand = MOVE_ANIMATIONS[moveId].chair || moveId === 'seated-breathing';
    const limbTypes = hasRestingHand ? ['legs'] : ['legs', 'arms'];
    test.each(limbTypes)('both %s reach the same height', (limbType) => {
      const getPeakHeight = (index) =>
        Math.max(...skeletons.map((skeleton) => skeleton[limbType][index].end[1]));
      expect(Math.abs(getPeakHeight(0) - getPeakHeight(1))).toBeLessThan(4);
    });
  }
});

test('no two moves have the same poses', () => {
  const samples = MOVE_IDS.map((moveId) => ({
    moveId,
    positions: [0, 0.25, 0.5, 0.75].flatMap((time) => getPositions(getSkeleton(moveId, time))),
  }));
  const similarPairs = samples.flatMap((sample, index) =>
    samples
      .slice(index + 1)
      .filter((other) => getMaxDistance(sample.positions, other.positions) < 5)
      .map((other) => [sample.moveId, other.moveId]),
  );
  expect(similarPairs).toEqual([]);
});

test.each(MASTER_CLASS_MOVE_IDS)('the lesson cameras of %s are at least 35 degrees apart', (moveId) => {
  const { cameraYaw, secondaryYaw } = MOVE_ANIMATIONS[moveId];
  expect(Math.abs(secondaryYaw - cameraYaw)).toBeGreaterThanOrEqual(35);
});

test('the moves drawn with a chair are those that need one', () => {
  const drawnMoveIds = MOVE_IDS.filter((moveId) => MOVE_ANIMATIONS[moveId].chair);
  expect(new Set(drawnMoveIds)).toEqual(new Set(CHAIR_MOVE_IDS));
});
