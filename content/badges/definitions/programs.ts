import { BROWN, CORAL, CREAM, GOLD, GREEN, LILAC, SAND, SKY } from '../colors';
import { drawCircle, drawPath, drawRect, drawSparkle, drawStroke, rotateElements } from '../svg';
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
  {
    id: 'programs-6',
    name: 'Fair winds',
    threshold: 6,
    criteria: 'Reach the end of 6 programs, each with at least half of its workouts done.',
    // A sailing boat.
    illustration: [
      drawPath('M50 19Q68 34 70 54H50Z', CREAM),
      drawPath('M46 27V54H27Z', GOLD),
      drawPath('M25 58H72L64 69H33Z', CORAL),
      drawStroke('M25 69Q31 74 36.5 69Q42 74 48 69Q54 74 59.5 69Q65 74 71 69', SKY, 3.2),
      drawSparkle(29, 27, 4.5, LILAC),
    ],
  },
  {
    id: 'programs-10',
    name: 'Your own compass',
    threshold: 10,
    criteria: 'Reach the end of 10 programs, each with at least half of its workouts done.',
    // A compass.
    illustration: [
      drawCircle(48, 46, 25, GOLD),
      drawCircle(48, 46, 20.5, CREAM),
      drawStroke('M48 29V31M48 61V63M31 46H33M63 46H65', BROWN, 2),
      drawPath('M60 33L52.5 50L43.5 42Z', CORAL),
      drawPath('M36 59L52.5 50L43.5 42Z', '#7F86D6'),
      drawCircle(48, 46, 2.4, CREAM),
    ],
  },
  {
    id: 'programs-15',
    name: 'Over the moon',
    threshold: 15,
    criteria: 'Reach the end of 15 programs, each with at least half of its workouts done.',
    // A rocket.
    illustration: [
      rotateElements(35, [
        drawPath('M42 61H54Q54 70 48 77Q42 70 42 61Z', GOLD),
        drawPath('M39 46L30 57V65L42 59H54L66 65V57L57 46Z', CORAL),
        drawPath('M48 16Q65 34 56 61H40Q31 34 48 16Z', CREAM),
        drawCircle(48, 38, 6.5, CORAL),
        drawCircle(48, 38, 4.2, SKY),
      ]),
      drawSparkle(28, 27, 5, GOLD),
      drawSparkle(70, 62, 4, LILAC),
    ],
  },
];
