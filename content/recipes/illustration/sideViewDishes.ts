import type { IllustrationLayer } from '@/domain/catalog/schema';

import { drawBase } from './bases';
import { fillEllipses, fillPath, strokePath } from './paths';
import { drawFoods } from './pieces';
import type { DishContents, DrawDish } from './types';

const CRUST = '#C4823C';
const CRUMB = '#F0CE92';
const GLASS = '#8DB9C9';
const STEAM = '#B9A79A';
const SHADE = '#00000026';
const HIGHLIGHT = '#FFFFFF59';

function drawDeepBowl({ base, toppings, crockery }: DishContents): IllustrationLayer[] {
  return [
    fillPath('M-86 -2Q-82 56 -34 72L-34 80L34 80L34 72Q82 56 86 -2Z', crockery.color),
    fillEllipses([[0, -4, 86, 46]], crockery.lightColor),
    ...drawBase(base, [0, -3, 77, 38]),
    ...drawFoods(
      toppings,
      [
        [-4, -20, 10],
        [36, -14, -30],
        [-44, -12, 30],
        [-22, 12, -15],
        [20, 13, 20],
      ],
      0.95,
    ),
  ];
}

function drawSaucer({ color, lightColor }: DishContents['crockery']): IllustrationLayer[] {
  return [fillEllipses([[0, 52, 90, 28]], color), fillEllipses([[0, 49, 80, 21]], lightColor)];
}

export const SIDE_VIEW_DISHES = {
  soup: (contents) => [
    strokePath(
      'M-30 -58Q-40 -67 -30 -74Q-22 -80 -28 -86M2 -60Q-8 -69 2 -76Q10 -82 4 -88M34 -58Q24 -67 34 -74Q42 -80 36 -86',
      STEAM,
      5,
    ),
    ...drawDeepBowl(contents),
  ],
  cerealBowl: (contents) => [strokePath('M40 -30L70 -74', STEAM, 12), ...drawDeepBowl(contents)],
  glass: ({ base, toppings, crockery }) => [
    strokePath('M-16 -40L-6 -82L20 -88', crockery.color, 8),
    fillPath('M-68 -62L28 -62L18 76Q17 86 6 86L-46 86Q-57 86 -58 76Z', GLASS),
    fillPath('M-60 -48L20 -48L11 70Q10 77 3 77L-43 77Q-50 77 -51 70Z', base.color),
    strokePath('M-46 -32L-40 40', HIGHLIGHT, 7),
    ...drawFoods(
      toppings,
      [
        [48, 60, -10],
        [58, 10, 25],
      ],
      1.55,
    ),
  ],
  jar: ({ base, toppings }) => [
    fillPath('M-60 -44L60 -44L60 60Q60 84 36 84L-36 84Q-60 84 -60 60Z', GLASS),
    fillPath('M-52 -36Q0 -62 52 -36L52 58Q52 76 34 76L-34 76Q-52 76 -52 58Z', base.color),
    ...drawFoods(
      toppings.slice(0, 1),
      [
        [-28, 48, 0],
        [2, 34, 50],
        [30, 50, -30],
      ],
      0.85,
    ),
    strokePath('M-62 -26L62 -26', GLASS, 9),
    ...drawFoods(
      toppings,
      [
        [-34, -50, -20],
        [0, -60, 10],
        [34, -50, 30],
      ],
      1.2,
    ),
  ],
  scoops: ({ base, toppings, crockery }) => [
    fillEllipses(
      [
        [-32, -4, 35, 35],
        [32, -4, 35, 35],
        [0, -40, 36, 36],
      ],
      base.color,
    ),
    strokePath('M-30 -22Q-6 -18 0 4Q6 -18 30 -22', SHADE, 4),
    fillPath('M-76 8L76 8Q68 56 10 62L10 74L36 86L-36 86L-10 74L-10 62Q-68 56 -76 8', crockery.color),
    ...drawFoods(
      toppings,
      [
        [12, -68, 15],
        [-48, -28, -30],
      ],
      1.2,
    ),
  ],
  pancakes: ({ base, toppings, crockery }) => [
    ...drawSaucer(crockery),
    strokePath('M-52 42L52 42M-55 19L49 19M-50 -4L54 -4', base.color, 22),
    strokePath('M-54 31L52 31M-52 8L52 8', SHADE, 4),
    fillEllipses([[1, -14, 60, 16]], CRUST),
    ...drawFoods(
      toppings,
      [
        [-32, -26, -20],
        [2, -36, 10],
        [34, -25, 30],
      ],
      1.15,
    ),
  ],
  wrap: ({ base, toppings, crockery }) => [
    fillEllipses([[0, -40, 52, 36]], CRUST),
    fillEllipses([[0, -40, 45, 30]], base.color),
    ...drawFoods(toppings, [
      [-26, -48, -30],
      [2, -62, 20],
      [28, -46, 50],
      [0, -30, 0],
    ]),
    fillPath('M52 -40L44 66Q42 86 20 86L-20 86L-30 10Z', '#E2B570'),
    fillPath('M-52 -40Q10 -16 46 36L44 66Q42 86 20 86L-20 86Q-42 86 -44 66Z', CRUMB),
    fillPath('M-50 26L50 40L47 70Q44 89 20 89L-20 89Q-44 89 -47 70Z', crockery.color),
  ],
  taco: ({ base, toppings }) => [
    fillPath('M-86 46C-96 -72 56 -78 66 46Z', CRUST),
    fillPath('M-78 46C-84 -64 60 -70 66 46Z', base.color),
    ...drawFoods(
      toppings,
      [
        [-64, 14, -70],
        [-52, -20, -45],
        [-24, -42, -20],
        [12, -44, 10],
        [44, -28, 40],
      ],
      1.2,
    ),
    fillPath('M-66 56C-58 -48 84 -48 90 56Z', '#F2C566'),
    strokePath('M-20 28L-18 28M12 4L14 4M22 36L24 36M50 22L52 22', SHADE, 7),
  ],
  sandwich: ({ base, toppings, crockery }) => [
    ...drawSaucer(crockery),
    strokePath('M-62 36L62 36', CRUST, 24),
    strokePath('M-60 12L60 12', base.color, 26),
    ...drawFoods(
      toppings,
      [
        [-50, 12, 10],
        [-17, 13, -10],
        [17, 12, 10],
        [50, 13, -10],
      ],
      0.95,
    ),
    strokePath('M-62 -12L62 -12L40 -46L-40 -46Z', CRUST, 22),
    fillPath('M-62 -16L62 -16L38 -51L-38 -51Z', CRUMB),
  ],
  bun: ({ base, toppings, crockery }) => [
    ...drawSaucer(crockery),
    strokePath('M-48 42L48 42', CRUST, 26),
    strokePath('M-56 20L56 20', base.color, 24),
    ...drawFoods(toppings, [
      [-48, 0, 10],
      [-16, 1, -5],
      [16, 0, 5],
      [48, 1, -10],
    ]),
    fillPath('M-66 -6C-68 -84 68 -84 66 -6Z', CRUST),
    strokePath('M-42 -30Q-32 -48 -10 -51', HIGHLIGHT, 7),
  ],
  muffin: ({ base, toppings, crockery }) => [
    fillPath('M-58 6L58 6L44 80L-44 80Z', crockery.color),
    strokePath('M-30 20L-24 70M0 20L0 70M30 20L24 70', crockery.lightColor, 5),
    fillPath('M-58 14C-90 8 -74 -34 -54 -42C-36 -86 36 -86 54 -42C74 -34 90 8 58 14Z', base.color),
    ...drawFoods(
      toppings,
      [
        [-40, -14, -20],
        [-6, -48, 10],
        [40, -20, 40],
        [2, -10, 0],
      ],
      0.9,
    ),
  ],
  cakeSlice: ({ base, toppings, crockery }) => [
    ...drawSaucer(crockery),
    fillPath('M-62 -18L8 -46L64 -22L64 36L-4 62L-62 40Z', base.color),
    fillPath('M-62 -18L-4 4L64 -22L64 36L-4 62L-62 40Z', SHADE),
    fillPath('M-4 4L64 -22L64 36L-4 62Z', SHADE),
    ...drawFoods(
      toppings,
      [
        [-18, -24, -10],
        [22, -30, 20],
      ],
      1.1,
    ),
  ],
} satisfies Record<string, DrawDish>;
