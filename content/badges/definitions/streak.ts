import { BROWN, CORAL, CREAM, GOLD, GREEN, ORANGE, PINK, PLUM, SAND, SKY } from '../colors';
import { drawCircle, drawEllipse, drawPath, drawRect, drawSparkle, drawStroke, rotateElements } from '../svg';
import type { BadgeDefinition } from '../types';

export const streakBadges: BadgeDefinition[] = [
  {
    id: 'streak-3',
    name: 'A spark',
    threshold: 3,
    criteria: 'Be active 3 days in a row.',
    // A lit match.
    illustration: [
      rotateElements(18, [
        drawRect(45.5, 50, 5, 27, 2, SAND),
        drawPath('M48 18C51 28 61 32 61 42A13 13 0 0 1 35 42C35 33 45 29 48 18Z', ORANGE),
        drawPath('M48 31Q56 39 56 45A8 8 0 0 1 40 45Q40 39 48 31Z', GOLD),
        drawEllipse(48, 50, 4.5, 6, CORAL),
      ]),
      drawSparkle(28, 40, 6, GOLD),
      drawSparkle(66, 59, 4.5, CREAM),
    ],
  },
  {
    id: 'streak-7',
    name: 'A full week',
    threshold: 7,
    criteria: 'Be active 7 days in a row.',
    // A candle in a holder.
    illustration: [
      drawCircle(48, 33, 15, '#8F4B25'),
      drawPath('M48 20Q55 29 55 33A7 7 0 0 1 41 33Q41 29 48 20Z', GOLD),
      drawEllipse(48, 35.5, 2.8, 4, CORAL),
      drawRect(39, 43, 18, 24, 2, CREAM),
      drawPath('M39 45Q39 43 41 43H55Q57 43 57 45V50Q54 53 52 49Q50 47 49 54Q46 58 44 52Q43 48 39 50Z', PINK),
      drawStroke('M48 39V43', SAND, 1.6),
      drawStroke('M62 66C74 66 72 53 65 57Q62 59 63 65', ORANGE, 2.8),
      drawPath('M29 65H67Q64 73 56 73H40Q32 73 29 65Z', ORANGE),
    ],
  },
  {
    id: 'streak-14',
    name: 'A warm fortnight',
    threshold: 14,
    criteria: 'Be active 14 days in a row.',
    // A campfire.
    illustration: [
      drawPath(
        'M47 19C58 26 55 34 58 38Q62 36 62 32C72 48 63 61 48 61S25 48 35 35Q36 40 39 40C38 31 47 28 47 19Z',
        CORAL,
      ),
      drawPath('M48 34C52 42 59 45 58 52Q57 61 48 61T38 52C38 45 46 43 48 34Z', ORANGE),
      drawPath('M48 46C56 54 54 61 48 61S40 54 48 46Z', GOLD),
      drawStroke('M32 64L63 72', BROWN, 6),
      drawStroke('M64 64L33 72', SAND, 6),
      drawCircle(34, 27, 1.6, GOLD),
      drawCircle(61, 24, 1.4, GOLD),
    ],
  },
  {
    id: 'streak-30',
    name: 'A steady glow',
    threshold: 30,
    criteria: 'Be active 30 days in a row.',
    // A lantern.
    illustration: [
      drawCircle(48, 50, 24, '#8F4B25'),
      drawStroke('M42 28C37 15 59 15 54 28', SAND, 2.5),
      drawPath('M38 35H58Q67 52 58 67H38Q29 52 38 35Z', GOLD),
      drawPath('M48 43C59 56 53 62 48 62S37 56 48 43Z', CREAM),
      drawEllipse(48, 58, 2.5, 4, ORANGE),
      drawPath('M34 37Q36 27 48 26Q60 27 62 37Z', CORAL),
      drawRect(34, 66, 28, 7, 3, CORAL),
      drawStroke('M20 50H26M70 50H76M23 38L28 41M73 38L68 41M23 62L28 59M73 62L68 59', GOLD, 2.2),
    ],
  },
  {
    id: 'streak-60',
    name: 'Home fires',
    threshold: 60,
    criteria: 'Be active 60 days in a row.',
    // A fireplace.
    illustration: [
      drawRect(27, 32, 42, 37, 0, SAND),
      drawPath('M35 69V52A13 13 0 0 1 61 52V69Z', PLUM),
      drawPath('M48 45C51 52 58 55 57 62Q56 68 48 68T39 62C39 55 46 53 48 45Z', ORANGE),
      drawPath('M48 55C55 62 53 68 48 68S41 62 48 55Z', GOLD),
      drawRect(24, 28, 48, 6, 2.5, CORAL),
      drawRect(25, 67, 46, 4.5, 2, CREAM),
    ],
  },
  {
    id: 'streak-100',
    name: 'Guiding light',
    threshold: 100,
    criteria: 'Be active 100 days in a row.',
    // A lighthouse.
    illustration: [
      drawPath('M48 35L23 28Q19 35 18 43ZM48 35L73 28Q77 35 78 43Z', ORANGE),
      drawRect(42.5, 28, 11, 12, 1, GOLD),
      drawPath('M39 29L48 19L57 29Z', CORAL),
      drawPath('M42 40H54L58 72H38Z', CREAM),
      drawPath('M41.1 47L54.5 44L55.4 51L40.2 54ZM39.4 61L56.2 58L57.1 65L38.5 68Z', CORAL),
      drawRect(38.5, 38, 19, 3.5, 1.5, SAND),
      drawStroke('M28 69Q33 75 38 71Q43 76 48 72Q53 76 58 71Q63 75 68 69', SKY, 4),
      drawSparkle(68, 55, 4, CREAM),
      drawSparkle(28, 55, 3, CREAM),
    ],
  },
  {
    id: 'streak-180',
    name: 'Two seasons',
    threshold: 180,
    criteria: 'Be active 180 days in a row.',
    // A sunrise over water.
    illustration: [
      drawPath('M31 56A17 17 0 0 1 65 56Z', GOLD),
      drawStroke('M48 24V32M32 29L36 35M64 29L60 35M21 41L27 44M75 41L69 44', ORANGE, 3.2),
      drawStroke('M21 57H75', CREAM, 3.2),
      drawStroke('M32 65H64M41 72H55', CORAL, 3.2),
    ],
  },
  {
    id: 'streak-365',
    name: 'Round the sun',
    threshold: 365,
    criteria: 'Be active 365 days in a row.',
    // A planet in orbit around the sun.
    illustration: [
      drawStroke('M22 48A26 26 0 0 1 74 48A26 26 0 0 1 22 48', SAND, 1.8),
      drawCircle(48, 48, 16, ORANGE),
      drawCircle(48, 48, 12, GOLD),
      drawCircle(66, 30, 7, SKY),
      drawPath('M61 27Q66 23 67 28Q72 30 68 35Q64 35 64 31Q61 31 61 27Z', GREEN),
      drawCircle(29, 66, 3, CREAM),
    ],
  },
  {
    id: 'streak-730',
    name: 'North star',
    threshold: 730,
    criteria: 'Be active 730 days in a row.',
    // An eight-pointed star.
    illustration: [
      drawCircle(48, 48, 22, '#8F4B25'),
      rotateElements(45, [drawSparkle(48, 48, 23, ORANGE)]),
      drawSparkle(48, 48, 32, GOLD),
      drawSparkle(48, 48, 12, CREAM),
    ],
  },
];
