import { BROWN, CORAL, CREAM, GOLD, GREEN, LILAC, SAND, SKY } from '../colors';
import { drawCircle, drawPath, drawRect, drawSparkle, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const programBadges: BadgeDefinition[] = [
  {
    id: 'first-program',
    name: 'Saw it through',
    threshold: 1,
    criteria: 'Reach the end of a program with at least half of its workouts done.',
    // A flag on a summit.
    illustration: [
      drawCircle(29, 29, 6.5, GOLD),
      drawPath('M20 69L33 47L48 69Z', '#7F86D6'),
      drawPath('M29 69L52 35L76 69Z', LILAC),
      drawPath('M52 35L61.2 48L56 46L52 52L48 46L43.2 48Z', CREAM),
      drawPath('M52 18H68L64 23L68 28H52Z', CORAL),
      drawStroke('M52 36V18', CREAM, 2),
      drawPath('M20 69Q34 63 48 68T76 69L48 81Z', GREEN),
    ],
  },
  {
    id: 'programs-3',
    name: 'Going places',
    threshold: 3,
    criteria: 'Reach the end of 3 programs, each with at least half of its workouts done.',
    // A hot-air balloon.
    illustration: [
      drawStroke('M42 58L44 68M54 58L52 68', SAND, 1.5),
      drawPath('M41 59C18 41 27 17 48 17S78 41 55 59Z', CORAL),
      drawPath('M44 59C31 40 36 17 48 17S65 40 52 59Z', CREAM),
      drawPath('M47 59C42 40 43 17 48 17S54 40 49 59Z', GOLD),
      drawRect(40, 57, 16, 4, 2, GOLD),
      drawRect(42, 67, 12, 9, 2.5, BROWN),
      drawPath('M22 66A3 3 0 0 1 23 60A4.5 4.5 0 0 1 32 60A3 3 0 0 1 33 66Z', SKY),
      drawSparkle(70, 59, 5, CREAM),
    ],
  },
];
