import { BLUSH, CREAM, GOLD, GREEN, LILAC, ORANGE, PINK, SKY } from '../colors';
import { drawCircle, drawEllipse, drawPath, drawRect, drawSparkle, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const meditationBadges: BadgeDefinition[] = [
  {
    id: 'first-meditation',
    name: 'A quiet moment',
    threshold: 1,
    criteria: 'Finish your first meditation.',
    // A feather.
    illustration: [
      drawPath('M66 23C44 24 30 42 35 62C47 63 55 58 60 51L54 49L63 46Q69 35 66 23Z', CREAM),
      drawPath('M66 23C55 23.5 47 28 41 35L42 42L37 41Q32 51 35 62Q47 39 66 23Z', PINK),
      drawStroke('M30 71Q41 48 57 33', GOLD, 2.2),
      drawSparkle(63, 65, 5, LILAC),
      drawSparkle(28, 34, 4, GOLD),
    ],
  },
  {
    id: 'meditations-10',
    name: 'Finding balance',
    threshold: 10,
    criteria: 'Finish 10 meditations.',
    // Balanced stones.
    illustration: [
      drawEllipse(48, 65, 21, 8, LILAC),
      drawEllipse(47, 51.5, 16, 6.5, CREAM),
      drawEllipse(49, 40, 11.5, 5.5, PINK),
      drawEllipse(48, 30, 7, 5, GOLD),
      drawStroke('M34 64Q37 61 43 61', CREAM, 1.8),
      drawSparkle(69, 38, 5, CREAM),
      drawSparkle(27, 39, 3.5, LILAC),
    ],
  },
  {
    id: 'meditations-30',
    name: 'Still water',
    threshold: 30,
    criteria: 'Finish 30 meditations.',
    // A water lily.
    illustration: [
      drawPath('M48 62Q26 65 19 48Q37 45 48 62ZM48 62Q70 65 77 48Q59 45 48 62Z', PINK),
      drawPath('M48 62Q27 56 29 34Q47 39 48 62ZM48 62Q69 56 67 34Q49 39 48 62Z', BLUSH),
      drawPath('M48 26Q66 46 48 62Q30 46 48 26Z', CREAM),
      drawPath('M48 47Q55 56 48 62Q41 56 48 47Z', GOLD),
      drawStroke('M31 68H54M60 68H65M41 74H56', SKY, 2.4),
    ],
  },
  {
    id: 'meditations-60',
    name: 'A clear mind',
    threshold: 60,
    criteria: 'Finish 60 meditations.',
    // A steaming cup.
    illustration: [
      drawStroke('M63 50C76 48 74 62 60 62', PINK, 3.5),
      drawPath('M28 45H65Q65 68 46.5 68T28 45Z', CREAM),
      drawStroke('M31 70H63', PINK, 4),
      drawPath('M41 61Q40 51 52 51Q52 61 41 61Z', GREEN),
      drawStroke('M38 39Q35 36 38 33T38 27M47 38Q44 34 47 30T47 22M56 39Q53 36 56 33T56 27', LILAC, 2.4),
    ],
  },
  {
    id: 'meditations-100',
    name: 'Quiet skies',
    threshold: 100,
    criteria: 'Finish 100 meditations.',
    // A crescent moon above a cloud.
    illustration: [
      drawPath('M47 23A21 21 0 1 0 69 50A17 17 0 0 1 47 23Z', GOLD),
      drawPath('M31 70A6.5 6.5 0 0 1 30 57A10 10 0 0 1 49 56A7 7 0 0 1 51 70Z', CREAM),
      drawSparkle(61, 34, 6, CREAM),
      drawSparkle(67, 64, 3.5, PINK),
    ],
  },
  {
    id: 'meditations-200',
    name: 'A lasting note',
    threshold: 200,
    criteria: 'Finish 200 meditations.',
    // A singing bowl.
    illustration: [
      drawRect(31, 66, 34, 7, 3.5, PINK),
      drawPath('M26 48H70Q70 68 48 68T26 48Z', GOLD),
      drawEllipse(48, 48, 22, 4.5, ORANGE),
      drawStroke('M41 38Q48 33 55 38M35 31Q48 21 61 31', CREAM, 2.6),
      drawStroke('M32 56Q34 61 39 62.5', CREAM, 2),
    ],
  },
  {
    id: 'meditations-300',
    name: 'Inner calm',
    threshold: 300,
    criteria: 'Finish 300 meditations.',
    // A pearl in its shell.
    illustration: [
      drawPath('M48 62L24 48Q20 36 31 35Q32 24 42 27Q48 20 54 27Q64 24 65 35Q76 36 72 48Z', PINK),
      drawStroke('M48 60L32 37M48 60L42 30M48 60L54 30M48 60L64 37', BLUSH, 1.8),
      drawCircle(48, 53, 9.5, CREAM),
      drawPath('M25 58Q48 65 71 58Q66 73 48 73T25 58Z', LILAC),
      drawSparkle(52, 50, 4, GOLD),
    ],
  },
];
