import { BLUSH, CREAM, GOLD, LILAC, PINK, SKY } from '../colors';
import { drawEllipse, drawPath, drawSparkle, drawStroke } from '../svg';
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
];
