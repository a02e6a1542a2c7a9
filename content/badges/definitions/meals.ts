import { BLUSH, CORAL, CREAM, GOLD, GREEN, MINT, ORANGE, SAND } from '../colors';
import { drawCircle, drawPath, drawRect, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const mealBadges: BadgeDefinition[] = [
  {
    id: 'meals-5',
    name: 'First bites',
    threshold: 5,
    criteria: 'Log 5 meals as eaten.',
    // An apple.
    illustration: [
      drawStroke('M48 38Q48 29 43 24', SAND, 3),
      drawPath('M48 37C63 28 74 40 69 56C64 73 55 75 48 71C41 75 32 73 27 56C22 40 33 28 48 37Z', CORAL),
      drawPath('M50 31Q51 19 65 21Q63 33 50 31Z', MINT),
      drawStroke('M33 50Q32 42 38 40', BLUSH, 3),
    ],
  },
  {
    id: 'meals-30',
    name: 'Well nourished',
    threshold: 30,
    criteria: 'Log 30 meals as eaten.',
    // A bowl of salad.
    illustration: [
      drawPath('M30 51Q19 41 26 31Q41 33 42 51Z', GREEN),
      drawPath('M40 50Q31 31 46 22Q59 34 50 50Z', MINT),
      drawStroke('M45 46V32', GREEN, 1.6),
      drawStroke('M59 45L70 27', SAND, 3.5),
      drawCircle(62, 48, 8, GOLD),
      drawCircle(50, 48, 7, CORAL),
      drawCircle(37, 49, 5.5, ORANGE),
      drawPath('M22 50H74Q73 65 59 70V73H37V70Q23 65 22 50Z', CREAM),
      drawStroke('M32 58Q36 62 40 58T48 58T56 58T64 58', CORAL, 2),
    ],
  },
  {
    id: 'meals-100',
    name: 'Seasoned cook',
    threshold: 100,
    criteria: 'Log 100 meals as eaten.',
    // A steaming casserole.
    illustration: [
      drawStroke('M22 54H74', GOLD, 4.5),
      drawPath('M27 49H69V63Q69 73 59 73H37Q27 73 27 63Z', ORANGE),
      drawRect(43, 35, 10, 6, 2.5, GOLD),
      drawPath('M28 47Q31 39 48 39T68 47Z', CORAL),
      drawRect(25, 46, 46, 4, 2, CREAM),
      drawPath('M48 68C37 61 43 53 48 58C53 53 59 61 48 68Z', CREAM),
      drawStroke('M35 34Q32 31 35 28T35 23M48 30Q45 27 48 24T48 19M61 34Q58 31 61 28T61 23', CREAM, 2.2),
    ],
  },
];
