import { createComparison, createSetUpAnimation } from './lessonAnimations';
import { MASTER_CLASS_MOVE_IDS } from '../../moves/moveIds';
import { divideRange } from '../geometry/scalar';
import { getDistance } from '../geometry/vector';
import { getLandmarks } from '../skeleton/landmarks';
import { solveSkeleton } from '../skeleton/solveSkeleton';

const TOLERANCE_CM = 1;

const sampleSkeletons = ({ motion }) =>
  divideRange(0, 1, 40).map((time) => solveSkeleton(motion.getPose(time)));

describe.each(MASTER_CLASS_MOVE_IDS)('the mistake of %s', (moveId) => {
  const { correct, incorrect } = createComparison(moveId);
  const skeletons = sampleSkeletons(incorrect);
  const landmarks = skeletons.flatMap(getLandmarks);

  test('differs from the correct form by at least 8 cm', () => {
    const distances = sampleSkeletons(correct)
      .flatMap(getLandmarks)
      .map(({ position }, index) => getDistance(position, landmarks[index].position));
    expect(Math.max(...distances)).toBeGreaterThan(8);
  });

  test('has every hand and foot on its target', () => {
    const limbs = skeletons.flatMap(({ arms, legs }) => [...arms, ...legs]);
    expect(Math.max(...limbs.map((limb) => limb.missDistance))).toBeLessThan(TOLERANCE_CM);
  });

  test('has no landmark that penetrates the floor', () => {
    const clearances = landmarks.map(({ position, radius }) => position[1] - radius);
    expect(Math.min(...clearances)).toBeGreaterThan(-TOLERANCE_CM);
  });
});

test.each(MASTER_CLASS_MOVE_IDS)('the set-up of %s is a still', (moveId) => {
  const { motion } = createSetUpAnimation(moveId);
  expect(motion.getPose(0.5)).toEqual(motion.getPose(0));
});
