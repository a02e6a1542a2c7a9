import { CORAL, CREAM, GOLD, MINT, SKY } from '../colors';
import { drawRect, drawSparkle, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const setBadges: BadgeDefinition[] = [
  {
    id: 'sets-100',
    name: 'Set by set',
    threshold: 100,
    criteria: 'Log 100 sets.',
    // Five tally marks.
    illustration: [
      drawStroke('M35 33V63M44 33V63M53 33V63M62 33V63', CREAM, 4),
      drawStroke('M27 57L70 39', GOLD, 4.5),
    ],
  },
  {
    id: 'sets-1000',
    name: 'It all adds up',
    threshold: 1_000,
    criteria: 'Log 1,000 sets.',
    // A stack of weight plates.
    illustration: [
      drawRect(45.5, 24, 5, 14, 2.5, CREAM),
      drawRect(38, 33, 20, 8, 3, MINT),
      drawRect(34, 42, 28, 8, 3, SKY),
      drawRect(30, 51, 36, 8, 3, GOLD),
      drawRect(26, 60, 44, 8, 3, CORAL),
      drawSparkle(67, 34, 4.5, GOLD),
    ],
  },
];
