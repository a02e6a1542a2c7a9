import { BROWN, CORAL, CREAM, GOLD, ORANGE, PINK, PLUM, SAND, SKY } from '../colors';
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
  {
    id: 'minutes-2500',
    name: 'Time well spent',
    threshold: 2_500,
    criteria: 'Work out for 2,500 minutes in total.',
    // An alarm clock.
    illustration: [
      drawStroke('M35 66L31 72M61 66L65 72', GOLD, 3.5),
      drawPath('M25 37A9.5 9.5 0 0 1 39 25ZM71 37A9.5 9.5 0 0 0 57 25Z', GOLD),
      drawCircle(48, 50, 21, CORAL),
      drawCircle(48, 50, 16.5, CREAM),
      drawStroke('M48 39V50L56 55', PLUM, 2.8),
    ],
  },
  {
    id: 'minutes-5000',
    name: 'Your own rhythm',
    threshold: 5_000,
    criteria: 'Work out for 5,000 minutes in total.',
    // A metronome.
    illustration: [
      drawPath('M42 23H54L66 68H30Z', ORANGE),
      drawPath('M44.5 28H51.5L59 58H37Z', CREAM),
      drawStroke('M48 58L66 31', GOLD, 2.8),
      drawCircle(61, 38.5, 4.2, PINK),
      drawCircle(48, 58, 3, PLUM),
      drawRect(28, 66, 40, 6, 3, GOLD),
      drawSparkle(27, 41, 5, SKY),
    ],
  },
  {
    id: 'minutes-7500',
    name: 'Like clockwork',
    threshold: 7_500,
    criteria: 'Work out for 7,500 minutes in total.',
    // Two gears.
    illustration: [
      drawStroke('M41 37V71M24 54H58M29 42L53 66M53 42L29 66', GOLD, 7),
      drawCircle(41, 54, 15.5, GOLD),
      drawCircle(41, 54, 6, '#24609E'),
      drawStroke('M63 24V42M55.2 28.5L70.8 37.5M55.2 37.5L70.8 28.5', CREAM, 5.5),
      drawCircle(63, 33, 8, CREAM),
      drawCircle(63, 33, 3.4, '#24609E'),
      drawSparkle(69, 60, 4.5, PINK),
    ],
  },
  {
    id: 'minutes-10000',
    name: 'Golden hours',
    threshold: 10_000,
    criteria: 'Work out for 10,000 minutes in total.',
    // A pocket watch.
    illustration: [
      drawStroke('M43 24A5 5 0 0 1 53 24A5 5 0 0 1 43 24', GOLD, 2.4),
      drawStroke('M54 23Q74 24 76 46', SKY, 1.8),
      drawRect(44, 28, 8, 7, 2, ORANGE),
      drawCircle(48, 54, 21, GOLD),
      drawCircle(48, 54, 17, ORANGE),
      drawCircle(48, 54, 15, CREAM),
      drawStroke('M41 49L48 54L57 46', PLUM, 2.4),
      drawStroke('M48 42V43M48 65V66M36 54H37M59 54H60', BROWN, 2),
      drawSparkle(25, 35, 5, CREAM),
    ],
  },
  {
    id: 'minutes-15000',
    name: 'Standing tall',
    threshold: 15_000,
    criteria: 'Work out for 15,000 minutes in total.',
    // A clock tower.
    illustration: [
      drawRect(39, 52, 18, 25, 0, SAND),
      drawPath('M34 35L48 16L62 35Z', CORAL),
      drawRect(35, 34, 26, 24, 3, GOLD),
      drawCircle(48, 46, 9, CREAM),
      drawStroke('M48 40.5V46H52.5', PLUM, 2),
      drawStroke('M45 63V71M51 63V71', BROWN, 2),
      drawRect(35, 74, 26, 4, 2, CREAM),
      drawSparkle(24, 47, 5, SKY),
      drawSparkle(71, 55, 5, GOLD),
    ],
  },
];
