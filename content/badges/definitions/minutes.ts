import { BROWN, CREAM, GOLD, ORANGE, PINK, PLUM, SKY } from '../colors';
import { drawCircle, drawPath, drawRect, drawSparkle, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const minuteBadges: BadgeDefinition[] = [
  {
    id: 'minutes-150',
    name: 'Time for you',
    threshold: 150,
    criteria: 'Work out for 150 minutes in total.',
    // A stopwatch.
    illustration: [
      drawStroke('M48 30V22M43 21H53M64 35L68 31', GOLD, 4.5),
      drawCircle(48, 52, 23, GOLD),
      drawCircle(48, 52, 18.5, CREAM),
      drawPath('M48 52V37A15 15 0 0 1 61 59.5Z', PINK),
      drawStroke('M33 52H35M48 65V67M37.5 41.5L39 43M37.5 62.5L39 61', BROWN, 2),
      drawStroke('M48 52L58 58', PLUM, 2.8),
      drawCircle(48, 52, 3, PLUM),
    ],
  },
  {
    id: 'minutes-600',
    name: 'Ten good hours',
    threshold: 600,
    criteria: 'Work out for 600 minutes in total.',
    // An hourglass.
    illustration: [
      drawPath('M34 26H62Q63 41 52 48Q63 55 62 70H34Q33 55 44 48Q33 41 34 26Z', CREAM),
      drawPath('M39 36H57Q55 42 48 46Q41 42 39 36ZM37 69Q39 62 48 58Q57 62 59 69Z', ORANGE),
      drawStroke('M48 46V58', ORANGE, 1.5),
      drawRect(30, 22, 36, 6, 3, PINK),
      drawRect(30, 68, 36, 6, 3, PINK),
      drawSparkle(25, 48, 5, SKY),
      drawSparkle(71, 46, 6, GOLD),
    ],
  },
  {
    id: 'minutes-1440',
    name: 'Round the clock',
    threshold: 1440,
    criteria: 'Work out for 1,440 minutes in total: a whole day.',
    // The sun and moon in orbit.
    illustration: [
      drawCircle(36, 38, 9, GOLD),
      drawStroke(
        'M36 22V25M36 51V54M20 38H23M49 38H52M25 27L27 29M45 47L47 49M25 49L27 47M45 29L47 27',
        GOLD,
        2.5,
      ),
      drawPath('M60 45A14 14 0 1 0 74 61A11 11 0 0 1 60 45Z', CREAM),
      drawStroke('M55 22Q70 25 73 40M68 37L73 41L77 35M40 75Q27 72 23 59M20 64L22.5 58L28 61', SKY, 2.4),
      drawSparkle(68, 51, 4, PINK),
    ],
  },
];
