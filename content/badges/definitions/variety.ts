import { CORAL, CREAM, GOLD, GREEN, MINT, ORANGE, PINK } from '../colors';
import { drawCircle, drawEllipse, drawPath, drawSparkle, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const varietyBadges: BadgeDefinition[] = [
  {
    id: 'variety-3',
    name: 'Curious',
    threshold: 3,
    criteria: 'Try 3 different workout styles.',
    // A kite.
    illustration: [
      drawStroke('M43 59Q38 68 31 62T21 60', PINK, 2.4),
      drawStroke('M43 59Q39 67 45 70T46 79', GOLD, 2.4),
      drawPath('M61 21L39 31L54 37Z', GOLD),
      drawPath('M61 21L69 44L54 37Z', PINK),
      drawPath('M39 31L43 60L54 37Z', CREAM),
      drawPath('M69 44L43 60L54 37Z', MINT),
      drawSparkle(28, 41, 5, CREAM),
      drawSparkle(63, 63, 4, GOLD),
    ],
  },
  {
    id: 'variety-6',
    name: 'Mixing it up',
    threshold: 6,
    criteria: 'Try 6 different workout styles.',
    // A palette with six colours.
    illustration: [
      drawPath(
        'M48 23C65 23 75 34 74 46C73 58 61 52 57 57S61 72 48 73C33 73 22 62 22 48S33 23 48 23Z',
        CREAM,
      ),
      drawCircle(64, 42, 4.5, '#4C9BE0'),
      drawCircle(55, 33, 4.5, GREEN),
      drawCircle(42, 32.5, 4.5, GOLD),
      drawCircle(32.5, 41, 4.5, ORANGE),
      drawCircle(32, 54, 4.5, CORAL),
      drawCircle(42, 63.5, 4.5, '#8672E0'),
      drawEllipse(51, 49, 4.5, 4, '#80307A'),
      drawSparkle(68, 65, 5, GOLD),
    ],
  },
  {
    id: 'variety-10',
    name: 'All-rounder',
    threshold: 10,
    criteria: 'Try 10 different workout styles.',
    // A butterfly.
    illustration: [
      drawPath('M47 50C24 45 24 70 35 70Q44 70 47 56ZM49 50C72 45 72 70 61 70Q52 70 49 56Z', PINK),
      drawPath('M47 46C38 24 17 25 21 39Q24 53 47 52ZM49 46C58 24 79 25 75 39Q72 53 49 52Z', GOLD),
      drawCircle(31, 39, 4.5, CORAL),
      drawCircle(65, 39, 4.5, CORAL),
      drawCircle(36, 61, 3.2, CREAM),
      drawCircle(60, 61, 3.2, CREAM),
      drawStroke('M48 40V62', CREAM, 5),
      drawStroke('M47 38Q46 29 41 26M49 38Q50 29 55 26', CREAM, 1.8),
    ],
  },
];
