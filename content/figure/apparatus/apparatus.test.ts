import { GYM_EQUIPMENT } from '@/domain/catalog/vocabulary';

import { getGripMidpoint } from './bars';
import { getApparatusBounds } from './parts';
import { moveDefinitions } from '../../moves/moveDefinitions';
import { MOVE_IDS } from '../../moves/moveIds';
import { divideRange } from '../geometry/scalar';
import { getDistance } from '../geometry/vector';
import { MOVE_ANIMATIONS } from '../poses';
import { solveSkeleton } from '../skeleton/solveSkeleton';

const TOLERANCE_CM = 1;
const HEAD_RADIUS = 9.5;
const HEEL_X = -5;
const TOE_X = 17;

const listSkeletons = (moveId) =>
  divideRange(0, 1, 40).map((time) => solveSkeleton(MOVE_ANIMATIONS[moveId].motion.getPose(time)));

function getLowestApparatusHeight(moveId) {
  const bounds = listSkeletons(moveId)
    .flatMap(MOVE_ANIMATIONS[moveId].getApparatus)
    .flatMap(getApparatusBounds);
  return Math.min(...bounds.map(([, y]) => y));
}

test('every move that needs gym equipment is drawn with apparatus', () => {
  const gymMoveIds = MOVE_IDS.filter((moveId) =>
    moveDefinitions[moveId].equipment.some((item) => GYM_EQUIPMENT.includes(item)),
  );
  expect(gymMoveIds).not.toHaveLength(0);
  expect(gymMoveIds.filter((moveId) => !MOVE_ANIMATIONS[moveId].getApparatus)).toEqual([]);
});

test.each(MOVE_IDS.filter((moveId) => MOVE_ANIMATIONS[moveId].getApparatus))(
  'the apparatus of %s does not penetrate the floor',
  (moveId) => {
    expect(getLowestApparatusHeight(moveId)).toBeGreaterThan(-TOLERANCE_CM);
  },
);

test('the plates of the deadlift touch the floor', () => {
  expect(getLowestApparatusHeight('barbell-deadlift')).toBeLessThan(TOLERANCE_CM);
});

test.each([
  'barbell-back-squat',
  'barbell-front-squat',
  'barbell-deadlift',
  'barbell-romanian-deadlift',
  'barbell-overhead-press',
  'barbell-row',
])('the bar of %s stays over the feet', (moveId) => {
  const barXValues = listSkeletons(moveId).map((skeleton) => getGripMidpoint(skeleton)[0]);
  expect(Math.min(...barXValues)).toBeGreaterThan(HEEL_X);
  expect(Math.max(...barXValues)).toBeLessThan(TOE_X);
});

test.each(['barbell-overhead-press', 'lat-pulldown', 'band-pulldown', 'assisted-pull-up', 'pull-up'])(
  'the line between the hands of %s clears the head',
  (moveId) => {
    const clearances = listSkeletons(moveId).map((skeleton) =>
      getDistance(getGripMidpoint(skeleton), skeleton.head.origin),
    );
    expect(Math.min(...clearances)).toBeGreaterThan(HEAD_RADIUS);
  },
);
