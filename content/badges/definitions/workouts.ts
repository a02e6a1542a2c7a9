import { CORAL, CREAM, GOLD, ORANGE, PINK, PLUM, SAND, SKY } from '../colors';
import { drawCircle, drawPath, drawRect, drawSparkle, drawStroke, rotateElements } from '../svg';
import type { BadgeDefinition } from '../types';

export const workoutBadges: BadgeDefinition[] = [
  {
    id: 'first-workout',
    name: 'First workout',
    threshold: 1,
    criteria: 'Finish your first workout.',
    // A running shoe.
    illustration: [
      rotateElements(-14, [
        drawPath('M24 57L25 37Q26 33 29 35Q36 43 42 33Q44 31 46 34Q53 46 66 48Q74 50 74 57Z', CREAM),
        drawPath('M24 57L24.6 45Q34 47 35 57ZM61 57Q61 51 66 48Q74 50 74 57Z', PINK),
        drawRect(22, 55, 54, 8, 4, GOLD),
        drawStroke('M48 39L44 42M52 43L48 46M57 46L53 49', PLUM, 2),
        drawStroke('M28 69H44M50 69H55', PINK, 2.5),
      ]),
      drawSparkle(63, 30, 6, GOLD),
    ],
  },
  {
    id: 'workouts-5',
    name: 'Warmed up',
    threshold: 5,
    criteria: 'Finish 5 workouts.',
    // A water bottle.
    illustration: [
      rotateElements(12, [
        drawStroke('M53 25H59A4.5 4.5 0 0 1 59 34H54', GOLD, 2.2),
        drawRect(42, 27, 12, 8, 0, SAND),
        drawRect(40, 22, 16, 7, 2.5, GOLD),
        drawPath('M36 43Q36 35 42 33H54Q60 35 60 43V71Q60 75 56 75H40Q36 75 36 71Z', CREAM),
        drawRect(36, 47, 24, 19, 0, '#5CC6B2'),
        drawStroke('M40 54Q42 51 45 54T51 54T56 54M40 60Q42 57 45 60T51 60T56 60', CREAM, 1.8),
      ]),
      drawPath('M27 38Q32 45 32 48A5 5 0 0 1 22 48Q22 45 27 38Z', SKY),
      drawSparkle(70, 54, 5.5, GOLD),
    ],
  },
  {
    id: 'workouts-15',
    name: 'Getting stronger',
    threshold: 15,
    criteria: 'Finish 15 workouts.',
    // A dumbbell.
    illustration: [
      rotateElements(-30, [
        drawRect(19, 45, 58, 6, 3, CREAM),
        drawRect(23, 38, 8, 20, 3, ORANGE),
        drawRect(65, 38, 8, 20, 3, ORANGE),
        drawRect(29, 33, 9, 30, 3.5, GOLD),
        drawRect(58, 33, 9, 30, 3.5, GOLD),
        drawRect(42, 44, 12, 8, 2, PLUM),
      ]),
      drawSparkle(39, 28, 6, CREAM),
      drawSparkle(58, 68, 4.5, PINK),
    ],
  },
  {
    id: 'workouts-30',
    name: 'Thirty strong',
    threshold: 30,
    criteria: 'Finish 30 workouts.',
    // A kettlebell with a heart.
    illustration: [
      drawStroke('M38 44L35 33Q34 24 42 24H54Q62 24 61 33L58 44', GOLD, 6),
      drawPath('M38 72A19.5 19.5 0 1 1 58 72Z', CREAM),
      drawPath('M58 72H51Q67 60 59 39.2A19.5 19.5 0 0 1 58 72Z', SAND),
      drawPath('M47 64C33 55 41 45 47 52C53 45 61 55 47 64Z', CORAL),
      drawSparkle(23, 44, 4.5, GOLD),
      drawSparkle(73, 42, 4, PINK),
    ],
  },
  {
    id: 'workouts-50',
    name: 'A regular',
    threshold: 50,
    criteria: 'Finish 50 workouts.',
    // A gym bag.
    illustration: [
      drawStroke('M38 42V35C38 23 58 23 58 35V42', GOLD, 3.5),
      drawRect(23, 39, 50, 28, 10, CREAM),
      drawRect(35.5, 39, 5, 28, 0, GOLD),
      drawRect(55.5, 39, 5, 28, 0, GOLD),
      drawPath('M48 59C37 52 43 45 48 50C53 45 59 52 48 59Z', CORAL),
      drawSparkle(68, 31, 4.5, PINK),
    ],
  },
  {
    id: 'workouts-100',
    name: 'The hundred club',
    threshold: 100,
    criteria: 'Finish 100 workouts.',
    // A trophy.
    illustration: [
      drawStroke('M35 32H26Q25 46 38 48M61 32H70Q71 46 58 48', ORANGE, 3.5),
      drawRect(44.5, 53, 7, 13, 1, ORANGE),
      drawPath('M33 26H63V39Q63 56 48 57Q33 56 33 39Z', GOLD),
      drawRect(31, 24, 34, 4, 2, CREAM),
      drawRect(35, 64, 26, 9, 2.5, CREAM),
      drawRect(42, 67, 12, 3, 1.5, PLUM),
      drawPath('M48 33L50.4 38.2L56 38.8L51.8 42.6L53 48L48 45.3L43 48L44.2 42.6L40 38.8L45.6 38.2Z', CORAL),
      drawSparkle(27, 58, 4.5, CREAM),
      drawSparkle(69, 58, 4.5, CREAM),
    ],
  },
  {
    id: 'workouts-150',
    name: 'In your stride',
    threshold: 150,
    criteria: 'Finish 150 workouts.',
    // A skipping rope.
    illustration: [
      drawStroke('M32 54C17 14 79 14 64 54', GOLD, 3.2),
      drawStroke('M32 54L37 69M64 54L59 69', CREAM, 7),
      drawStroke('M32 54L32.5 55.5M64 54L63.5 55.5', PINK, 7.4),
      drawSparkle(48, 43, 8, CREAM),
    ],
  },
  {
    id: 'workouts-200',
    name: 'Tried and true',
    threshold: 200,
    criteria: 'Finish 200 workouts.',
    // A medal on a ribbon.
    illustration: [
      drawPath('M65 23H53L42 46H54Z', SKY),
      drawPath('M31 23H43L54 46H42Z', CREAM),
      drawCircle(48, 58, 16, GOLD),
      drawCircle(48, 58, 11.5, ORANGE),
      drawSparkle(48, 58, 9, CREAM),
      drawSparkle(24, 47, 4, PINK),
      drawSparkle(72, 45, 4.5, GOLD),
    ],
  },
  {
    id: 'workouts-300',
    name: 'Strong at heart',
    threshold: 300,
    criteria: 'Finish 300 workouts.',
    // A winged heart.
    illustration: [
      drawPath('M38 44Q27 42 17 34Q16 44 22 47Q22 54 29 54Q32 60 40 56Z', CREAM),
      drawPath('M58 44Q69 42 79 34Q80 44 74 47Q74 54 67 54Q64 60 56 56Z', CREAM),
      drawPath('M48 69C17 49 37 28 48 42C59 28 79 49 48 69Z', GOLD),
      drawStroke('M37 48Q36 43 40 42', CREAM, 2.2),
      drawSparkle(48, 26, 5.5, PINK),
    ],
  },
  {
    id: 'workouts-400',
    name: 'Brilliant',
    threshold: 400,
    criteria: 'Finish 400 workouts.',
    // A cut diamond.
    illustration: [
      drawPath('M34 30H62L73 44L48 74L23 44Z', SKY),
      drawPath('M34 30L38 44L48 30L58 44L62 30L73 44H23Z', CREAM),
      drawPath('M38 44H58L48 74Z', '#7DB9EA'),
      drawPath('M58 44H73L48 74Z', '#5A9BD5'),
      drawSparkle(68, 62, 5, GOLD),
      drawSparkle(28, 62, 3.5, PINK),
    ],
  },
  {
    id: 'workouts-600',
    name: 'A way of life',
    threshold: 600,
    criteria: 'Finish 600 workouts.',
    // A shooting star.
    illustration: [
      drawStroke('M39 46L23 59', PINK, 4),
      drawStroke('M45 51L28 68', CREAM, 4),
      drawStroke('M51 57L39 72', ORANGE, 4),
      drawPath('M55 21L60.5 32.5L73 34L64 43L66 55.5L55 49.5L44 55.5L46 43L37 34L49.5 32.5Z', GOLD),
      drawSparkle(29, 37, 4.5, CREAM),
      drawSparkle(64, 66, 4, CREAM),
    ],
  },
];
