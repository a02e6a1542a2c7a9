import { BROWN, CORAL, CREAM, GOLD, GREEN, MINT, ORANGE, PINK, SAND } from '../colors';
import { drawCircle, drawPath, drawRect, drawSparkle, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const habitStrengthBadges: BadgeDefinition[] = [
  {
    id: 'habit-strength-25',
    name: 'Taking root',
    threshold: 25,
    criteria: 'Build any habit to 25% strength.',
    // A seedling.
    illustration: [
      drawStroke('M48 66Q49 54 47 46', MINT, 3),
      drawPath('M47 52C34 54 26 46 26 36C39 35 47 41 47 52Z', GREEN),
      drawPath('M47 47C46 33 56 26 70 27C70 41 61 49 47 47Z', MINT),
      drawStroke('M50 44L61 35', GREEN, 1.6),
      drawPath('M30 69Q48 53 66 69Q48 79 30 69Z', BROWN),
      drawSparkle(38, 26, 4.5, GOLD),
    ],
  },
  {
    id: 'habit-strength-50',
    name: 'Well tended',
    threshold: 50,
    criteria: 'Build any habit to 50% strength.',
    // A tulip in a pot.
    illustration: [
      drawStroke('M48 42V60', MINT, 2.8),
      drawPath('M48 58Q34 57 31 44Q45 45 48 58ZM48 58Q62 57 65 44Q51 45 48 58Z', MINT),
      drawPath('M48 19Q58 27 53 37H43Q38 27 48 19Z', CORAL),
      drawPath('M37 23Q45 25 48 32Q51 25 59 23C62 37 56 44 48 44S34 37 37 23Z', PINK),
      drawPath('M37 63H59L56 76H40Z', ORANGE),
      drawRect(34, 58, 28, 6.5, 2, GOLD),
      drawSparkle(69, 32, 4.5, CREAM),
      drawSparkle(26, 35, 3.5, GOLD),
    ],
  },
  {
    id: 'habit-strength-80',
    name: 'Deep roots',
    threshold: 80,
    criteria: 'Build any habit to 80% strength.',
    // A fruit tree.
    illustration: [
      drawPath('M33 56C19 55 19 37 31 35C31 17 60 14 64 33C78 35 78 55 63 56Z', GREEN),
      drawPath('M31 35C31 17 60 14 64 33Q58 42 49 38Q38 44 31 35Z', MINT),
      drawStroke('M48 72V48M48 59L40 50M48 56L56 48', SAND, 3.5),
      drawPath('M45 58H51Q51 71 60 74H36Q45 71 45 58Z', SAND),
      drawCircle(31, 47, 3.4, GOLD),
      drawCircle(42, 31, 3.4, CORAL),
      drawCircle(55, 30, 3.4, ORANGE),
      drawCircle(65, 45, 3.4, GOLD),
    ],
  },
  {
    id: 'habit-strength-95',
    name: 'Second nature',
    threshold: 95,
    criteria: 'Build any habit to 95% strength.',
    // A watering can.
    illustration: [
      drawStroke('M34 44C17 38 17 62 34 61', GOLD, 3.5),
      drawStroke('M53 60L66 41', CREAM, 5),
      drawStroke('M62 37L71 43', GOLD, 4.5),
      drawRect(31, 38, 25, 30, 5, CREAM),
      drawPath('M43.5 59C32.5 52 38.5 45 43.5 50C48.5 45 54.5 52 43.5 59Z', CORAL),
      drawStroke('M66 31L67 27M71 33L74 29M75 38L78 36', MINT, 2.2),
      drawSparkle(44, 26, 5, GOLD),
    ],
  },
];
