import { KNEE_HEIGHT } from './floorPositions';
import { createSequence } from './sequence';
import { CHILDS_POSE, MOUNTAIN_AT_MAT_END, TABLETOP, WIDE_STANCE } from './yogaPositions';
import { solveSkeleton } from '../skeleton/solveSkeleton';

const createRoundTrip = (startPose, endPose) =>
  createSequence(
    startPose,
    [
      [2, endPose],
      [2, startPose],
    ],
    { posterSeconds: 2 },
  );
const solveMidpoint = (startPose, endPose) =>
  solveSkeleton(createRoundTrip(startPose, endPose).motion.getPose(0.25));

describe('createSequence', () => {
  it('lasts the sum of its transitions', () => {
    expect(createRoundTrip(TABLETOP, CHILDS_POSE).durationSeconds).toBe(4);
  });

  it('reaches a key pose at the end of its transition', () => {
    expect(createRoundTrip(MOUNTAIN_AT_MAT_END, WIDE_STANCE).motion.getPose(0.5).hip).toEqual(
      WIDE_STANCE.hip,
    );
  });

  it('lifts only the foot that changes position', () => {
    const [steppingLeg, supportingLeg] = solveMidpoint(MOUNTAIN_AT_MAT_END, WIDE_STANCE).legs;
    expect(steppingLeg.foot.origin[1]).toBeGreaterThan(5);
    expect(supportingLeg.foot.origin[1]).toBeCloseTo(0);
  });

  it('keeps the knees on the floor between two kneeling poses', () => {
    expect(solveMidpoint(TABLETOP, CHILDS_POSE).legs[0].joint[1]).toBeCloseTo(KNEE_HEIGHT, 0);
  });
});
