import { BLUSH, BROWN, CORAL, CREAM, GOLD, GREEN, MINT, ORANGE, SAND } from '../colors';
import { drawCircle, drawPath, drawRect, drawSparkle, drawStroke } from '../svg';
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
  {
    id: 'meals-250',
    name: 'Daily bread',
    threshold: 250,
    criteria: 'Log 250 meals as eaten.',
    // A loaf on a board.
    illustration: [
      drawPath('M24 62C19 29 77 29 72 62Z', ORANGE),
      drawStroke('M39 44L34 52M50 42L45 52M61 44L56 52', CREAM, 3.2),
      drawRect(20, 61, 56, 7, 3.5, SAND),
      drawStroke('M41 31Q38 28 41 25T41 20M55 31Q52 28 55 25T55 20', CREAM, 2.2),
    ],
  },
  {
    id: 'meals-500',
    name: 'Market day',
    threshold: 500,
    criteria: 'Log 500 meals as eaten.',
    // A basket of vegetables.
    illustration: [
      drawPath('M30 51Q20 38 27 27Q42 32 42 51Z', MINT),
      drawStroke('M63 33L63 23M63 33L72 27', GREEN, 3.5),
      drawPath('M52 51L57 33Q63 28 68 36L60 51Z', ORANGE),
      drawCircle(46, 45, 9, CORAL),
      drawPath('M25 52H71L66 70Q65 73 62 73H34Q31 73 30 70Z', SAND),
      drawStroke('M37 58L38 68M48 58V68M59 58L58 68', BROWN, 2.4),
      drawRect(22, 48, 52, 6, 3, CREAM),
    ],
  },
  {
    id: 'meals-750',
    name: 'A place at the table',
    threshold: 750,
    criteria: 'Log 750 meals as eaten.',
    // A place setting.
    illustration: [
      drawCircle(48, 48, 19, CREAM),
      drawCircle(48, 48, 13.5, SAND),
      drawPath('M48 56C33 47 42 37 48 44C54 37 63 47 48 56Z', CORAL),
      drawStroke('M22 31V66M18 31V39Q18 43 22 43T26 39V31M73 31V66', GOLD, 2.4),
      drawPath('M73 30Q80 37 78 50H73Z', GOLD),
    ],
  },
  {
    id: 'meals-1000',
    name: 'Head chef',
    threshold: 1_000,
    criteria: 'Log 1,000 meals as eaten.',
    // A chef’s hat.
    illustration: [
      drawPath('M34 62V51C18 48 22 27 37 31C40 18 56 18 59 31C74 27 78 48 62 51V62Z', CREAM),
      drawStroke('M42 48V57M54 48V57', SAND, 2.4),
      drawRect(33, 61, 30, 10, 3, CORAL),
      drawSparkle(72, 63, 5, GOLD),
    ],
  },
  {
    id: 'meals-1500',
    name: 'Cherry on top',
    threshold: 1_500,
    criteria: 'Log 1,500 meals as eaten.',
    // A tiered cake.
    illustration: [
      drawRect(27, 52, 42, 18, 3, BLUSH),
      drawRect(35, 36, 26, 17, 3, CREAM),
      drawStroke('M29 58Q33.5 63 38.5 58Q43 63 48 58Q53 63 57.5 58Q62.5 63 67 58', CORAL, 2.4),
      drawStroke('M48 29Q49 22 55 20', MINT, 2),
      drawCircle(48, 31.5, 5.5, CORAL),
      drawRect(22, 69, 52, 5, 2.5, GOLD),
    ],
  },
];
