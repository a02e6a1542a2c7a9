import { CORAL, CREAM, GOLD, MINT, ORANGE, SAND, SKY } from '../colors';
import { drawCircle, drawPath, drawRect, drawSparkle, drawStroke } from '../svg';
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
    id: 'sets-500',
    name: 'Keeping count',
    threshold: 500,
    criteria: 'Log 500 sets.',
    // A clipboard.
    illustration: [
      drawRect(30, 25, 36, 48, 4, CREAM),
      drawRect(40, 21, 16, 8, 3, GOLD),
      drawStroke('M36 39L38.5 41.5L43 36M36 51L38.5 53.5L43 48M36 63L38.5 65.5L43 60', CORAL, 2.4),
      drawStroke('M49 39H60M49 51H60M49 63H60', SAND, 3),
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
  {
    id: 'sets-2000',
    name: 'Brick by brick',
    threshold: 2_000,
    criteria: 'Log 2,000 sets.',
    // A stack of bricks.
    illustration: [
      drawRect(39.5, 30, 17, 11, 2, GOLD),
      drawRect(30.5, 43, 16.5, 11, 2, CREAM),
      drawRect(49, 43, 16.5, 11, 2, CORAL),
      drawRect(22, 56, 16, 11, 2, CORAL),
      drawRect(40, 56, 16, 11, 2, ORANGE),
      drawRect(58, 56, 16, 11, 2, CREAM),
      drawSparkle(66, 32, 4.5, MINT),
    ],
  },
  {
    id: 'sets-3500',
    name: 'Forged',
    threshold: 3_500,
    criteria: 'Log 3,500 sets.',
    // An anvil.
    illustration: [
      drawPath('M20 42H72V49Q58 51 58 58Q58 63 66 65V70H34V65Q42 63 42 58Q42 53 35 53Q24 51 20 42Z', SKY),
      drawRect(35, 40, 38, 5, 1.5, CREAM),
      drawStroke('M52 33V23M43 34L38 27M61 34L66 27', GOLD, 3),
    ],
  },
  {
    id: 'sets-5000',
    name: 'Built to last',
    threshold: 5_000,
    criteria: 'Log 5,000 sets.',
    // A classical column.
    illustration: [
      drawRect(37, 33, 22, 35, 0, CREAM),
      drawStroke('M42.5 40V63M48 40V63M53.5 40V63', SAND, 2),
      drawRect(32, 25, 32, 8, 2, GOLD),
      drawCircle(33, 31, 6, GOLD),
      drawCircle(63, 31, 6, GOLD),
      drawRect(32, 67, 32, 6, 2, GOLD),
      drawSparkle(71, 51, 5, MINT),
      drawSparkle(25, 52, 4, CORAL),
    ],
  },
];
