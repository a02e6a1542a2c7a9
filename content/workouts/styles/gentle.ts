import type { WorkoutDefinition } from '../types';

/** The gentle plan starts with these, so their text is neutral and their moves are allowed soon after a caesarean. */
export const gentleWorkouts: WorkoutDefinition[] = [
  {
    id: 'quiet-breathing',
    title: 'Quiet breathing',
    description: 'Sit somewhere comfortable and let your breath slow down. There is nothing to get right.',
    style: 'meditation',
    level: 'beginner',
    bodyAreas: ['fullBody'],
    minutes: 5,
    format: 'gif',
    posterMoveId: 'chair-breathing',
    warmUp: ['shoulder-rolls 30s'],
    main: [
      {
        rounds: 1,
        restSeconds: 10,
        sets: [
          'chair-breathing 60s',
          'standing-pelvic-tilt 25s',
          'chair-breathing 60s',
          'shoulder-rolls 25s',
        ],
      },
    ],
    coolDown: ['neck-stretch 30s'],
  },
  {
    id: 'soft-shoulders',
    title: 'Soft shoulders',
    description: 'A few slow moves for your neck and shoulders, sitting or standing.',
    style: 'stretching',
    level: 'beginner',
    bodyAreas: ['back'],
    minutes: 5,
    format: 'gif',
    posterMoveId: 'neck-stretch',
    warmUp: ['chair-breathing 30s'],
    main: [{ rounds: 2, restSeconds: 10, sets: ['shoulder-rolls 45s', 'neck-stretch 45s'] }],
    coolDown: ['chair-breathing 30s'],
  },
];
