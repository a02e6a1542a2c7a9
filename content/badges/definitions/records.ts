import { CORAL, CREAM, GOLD, MINT, ORANGE, PINK, SKY } from '../colors';
import { drawPath, drawRect, drawSparkle, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const recordBadges: BadgeDefinition[] = [
  {
    id: 'first-record',
    name: 'Personal best',
    threshold: 1,
    criteria: 'Beat your best set from last time, in any move.',
    // An arrow above a dumbbell.
    illustration: [
      drawStroke('M48 47V27M39 35L48 26L57 35', MINT, 5),
      drawRect(27, 58, 42, 5, 2.5, CREAM),
      drawRect(31, 50, 8, 21, 3, GOLD),
      drawRect(57, 50, 8, 21, 3, GOLD),
      drawSparkle(68, 38, 4.5, CREAM),
    ],
  },
  {
    id: 'records-25',
    name: 'On the up',
    threshold: 25,
    criteria: 'Beat your best set from last time on 25 occasions.',
    // Ascending bars under an arrow.
    illustration: [
      drawRect(29, 57, 10, 13, 2, SKY),
      drawRect(43, 50, 10, 20, 2, PINK),
      drawRect(57, 41, 10, 29, 2, GOLD),
      drawStroke('M29 47L40 37L46 41L60 28M52 27H61V36', CREAM, 3.5),
    ],
  },
  {
    id: 'records-100',
    name: 'Strength to strength',
    threshold: 100,
    criteria: 'Beat your best set from last time on 100 occasions.',
    // A crown above a barbell.
    illustration: [
      drawPath('M37 45L34 28L42 35L48 24L54 35L62 28L59 45Z', GOLD),
      drawSparkle(48, 39, 4, CORAL),
      drawRect(20, 56, 56, 4, 2, CREAM),
      drawRect(24, 51, 5, 14, 2, ORANGE),
      drawRect(67, 51, 5, 14, 2, ORANGE),
      drawRect(29, 47, 6, 22, 2.5, CORAL),
      drawRect(61, 47, 6, 22, 2.5, CORAL),
    ],
  },
];
