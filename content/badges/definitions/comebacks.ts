import { CORAL, CREAM, GOLD, MINT, ORANGE, PINK, SKY } from '../colors';
import { drawCircle, drawPath, drawSparkle, drawStroke } from '../svg';
import type { BadgeDefinition } from '../types';

export const comebackBadges: BadgeDefinition[] = [
  {
    id: 'first-comeback',
    name: 'Welcome back',
    threshold: 1,
    criteria: 'Come back after 3 or more days away.',
    // An open door.
    illustration: [
      drawPath('M30 70V40A18 18 0 0 1 66 40V70Z', CREAM),
      drawPath('M34 70V40A14 14 0 0 1 62 40V70Z', GOLD),
      drawPath('M34 70H62L72 80H32Z', ORANGE),
      drawPath('M34 70V40Q34 30 45 28V76Z', '#1B7468'),
      drawCircle(42, 54, 1.5, CREAM),
      drawPath('M53.5 54C44 48 49 41 53.5 45.5C58 41 63 48 53.5 54Z', CORAL),
      drawSparkle(74, 47, 4, CREAM),
      drawSparkle(22, 55, 4, GOLD),
    ],
  },
  {
    id: 'comebacks-3',
    name: 'After the rain',
    threshold: 3,
    criteria: 'Come back 3 times after 3 or more days away.',
    // A rainbow between clouds.
    illustration: [
      drawStroke('M25 60V53A23 23 0 0 1 71 53V60', PINK, 5.4),
      drawStroke('M30 60V53A18 18 0 0 1 66 53V60', GOLD, 5.4),
      drawStroke('M35 60V53A13 13 0 0 1 61 53V60', MINT, 5.4),
      drawPath('M23 69A5 5 0 0 1 22 59A8 8 0 0 1 37 58A5.5 5.5 0 0 1 38 69Z', CREAM),
      drawPath('M73 69A5 5 0 0 0 74 59A8 8 0 0 0 59 58A5.5 5.5 0 0 0 58 69Z', CREAM),
      drawStroke('M25 74L24 77M31 74L30 77M37 74L36 77', SKY, 2),
      drawSparkle(66, 76, 4.5, GOLD),
    ],
  },
];
