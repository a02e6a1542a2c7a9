import type { WorkoutDefinition } from '../types';

const MAX_EASY_PACE_SECONDS = 180;

/** A walk starts and ends at an easy pace, for a fifth of its length or `MAX_EASY_PACE_SECONDS`. */
function defineWalk(minutes: number, description: string): WorkoutDefinition {
  const easyPaceSeconds = Math.min(MAX_EASY_PACE_SECONDS, (minutes * 60) / 5);
  const mainSeconds = minutes * 60 - 2 * easyPaceSeconds;
  return {
    id: `walk-${minutes}`,
    title: `${minutes}-minute walk`,
    description,
    style: 'walking',
    level: 'beginner',
    bodyAreas: ['fullBody'],
    minutes,
    format: 'gif',
    posterMoveId: 'walk',
    warmUp: [`walk ${easyPaceSeconds}s`],
    main: [{ rounds: 1, restSeconds: 0, sets: [`walk ${mainSeconds}s`] }],
    coolDown: [`walk ${easyPaceSeconds}s`],
  };
}

export const walkingWorkouts: WorkoutDefinition[] = [
  defineWalk(5, 'A few easy minutes on your feet. Around your home or to the end of the road is plenty.'),
  defineWalk(10, 'Five minutes out and five minutes back, at whatever pace feels good today.'),
  defineWalk(15, 'A loop of the block for some air. Start slowly and let your arms swing.'),
  defineWalk(20, 'Fits into a lunch break. Go at a pace that warms you up and still lets you chat.'),
  defineWalk(25, 'Take the longer way to somewhere you were going anyway, at a pace you can talk at.'),
  defineWalk(30, 'A steady half hour, outdoors or on a treadmill. Two shorter walks count just the same.'),
  defineWalk(40, 'Time for a podcast or a phone call. If talking gets hard, ease off a little.'),
  defineWalk(45, 'Head for a park or a path you like, and settle into a comfortable rhythm.'),
  defineWalk(60, 'An unhurried hour. Take some water, and stop for a rest whenever you want one.'),
];
