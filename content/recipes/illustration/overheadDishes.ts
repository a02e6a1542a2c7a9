import type { IllustrationLayer } from '@/domain/catalog/schema';

import { BASES, drawBase } from './bases';
import {
  distributePlacements,
  fillCircle,
  fillEllipses,
  fillPath,
  strokePath,
  transformPath,
  type Placement,
} from './paths';
import { drawFoods } from './pieces';
import type { DishContents, DrawDish } from './types';

const CRUST = '#B06E33';
const CRUMB = '#EFCB8C';
const IRON = '#726C80';
const WOOD = '#C8955C';
const SHADE = '#00000026';

const TOAST_PATH =
  'M-56 -18C-92 -58 -46 -78 0 -76C46 -78 92 -58 56 -18L60 60Q60 74 46 74L-46 74Q-60 74 -60 60Z';
const TRAY_PATH =
  'M-62 -62L62 -62Q80 -62 80 -44L80 44Q80 62 62 62L-62 62Q-80 62 -80 44L-80 -44Q-80 -62 -62 -62';
const PATTY_PLACEMENTS: Placement[] = [
  [-28, -28, 0],
  [32, -20, 120],
  [-22, 32, 240],
];

function drawPlate({ color, lightColor }: DishContents['crockery']): IllustrationLayer[] {
  return [fillCircle(0, 0, 88, color), fillCircle(0, 0, 78, lightColor)];
}

export const OVERHEAD_DISHES = {
  /** Large separate pieces, with no base. */
  platter: ({ toppings, crockery }) => [
    ...drawPlate(crockery),
    ...drawFoods(
      toppings,
      [
        [0, -47, 10],
        [41, -23, 70],
        [41, 24, 130],
        [0, 47, 0],
        [-41, 24, 60],
        [-41, -23, -50],
        [0, 0, -20],
      ],
      1.3,
    ),
  ],
  /** The first topping is one large piece, with the base and the other toppings beside it. */
  plate: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    ...drawBase(base, [-20, -26, 43, 39]),
    ...drawFoods(
      toppings.slice(1),
      [
        [32, -42, 30],
        [52, -14, 80],
        [24, -12, -20],
        [52, 18, 110],
      ],
      1.1,
    ),
    ...drawFoods(toppings.slice(0, 1), [[-8, 34, 12]], 2.6),
  ],
  bowl: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    ...drawBase(base, [0, 0, 69, 69]),
    ...drawFoods(toppings, distributePlacements([0, 0, 43, 43], 6), 1.15),
  ],
  riceAndSauce: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    ...drawBase(BASES.rice, [-20, -18, 47, 48]),
    ...drawBase(base, [15, 15, 54, 52]),
    ...drawFoods(toppings, distributePlacements([15, 15, 33, 31], 6), 0.95),
  ],
  pastaAndSauce: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    ...drawBase(BASES.noodles, [0, 0, 69, 69]),
    ...drawBase(base, [0, 0, 42, 40]),
    ...drawFoods(toppings, distributePlacements([0, 0, 23, 21], 4), 0.9),
  ],
  pan: ({ base, toppings }) => [
    strokePath('M40 40L79 79', IRON, 20),
    fillCircle(-8, -8, 80, IRON),
    ...drawBase(base, [-8, -8, 69, 69]),
    ...drawFoods(toppings, distributePlacements([-8, -8, 44, 44], 7), 1.1),
  ],
  tray: ({ base, toppings, crockery }) => [
    strokePath('M-84 -18L-84 18M84 -18L84 18', crockery.color, 16),
    fillPath(TRAY_PATH, crockery.color),
    fillPath(transformPath(TRAY_PATH, [0, 0, 0], 0.87), base.color),
    ...drawFoods(toppings, [
      [-46, -29, 20],
      [-4, -32, -30],
      [43, -29, 60],
      [22, 1, 10],
      [-24, 1, 100],
      [-46, 31, -20],
      [0, 33, 40],
      [46, 30, -50],
    ]),
  ],
  toast: ({ base, toppings }) => [
    fillPath(transformPath(TOAST_PATH, [0, 0, -8], 1.08), CRUST),
    fillPath(transformPath(TOAST_PATH, [0, 0, -8], 0.95), CRUMB),
    ...drawBase(base, [0, -2, 48, 58]),
    ...drawFoods(toppings, distributePlacements([0, -2, 33, 42], 6), 1.05),
  ],
  /** Three rounds in the base's colour, with the toppings beside them. */
  patties: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    fillEllipses(
      PATTY_PLACEMENTS.map(([x, y]) => [x, y, 30, 29]),
      base.color,
    ),
    strokePath(
      PATTY_PLACEMENTS.map((placement) =>
        transformPath('M-14 -10L10 -13M-16 2L16 -1M-9 14L13 11', placement, 1),
      ).join(''),
      SHADE,
      5,
    ),
    ...drawFoods(toppings, [
      [44, 28, -40],
      [24, 50, 20],
    ]),
  ],
  /** Three rounds in the base's colour, with the toppings on them. */
  rounds: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    fillEllipses(
      [
        [-31, -18, 33, 33],
        [35, -14, 33, 33],
        [-1, 41, 33, 33],
      ],
      SHADE,
    ),
    fillEllipses(
      [
        [-33, -22, 32, 32],
        [33, -18, 32, 32],
        [-3, 37, 32, 32],
      ],
      base.color,
    ),
    ...drawFoods(
      toppings,
      [
        [-33, -22, 0],
        [33, -18, 70],
        [-3, 37, 160],
      ],
      1.2,
    ),
  ],
  /** The base is in a small bowl, with the toppings around it. */
  dip: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    fillCircle(-18, -18, 50, crockery.color),
    fillCircle(-18, -18, 42, base.color),
    strokePath('M-42 -16Q-38 -44 -12 -40Q12 -30 2 -6Q-12 8 -24 -8Q-28 -22 -14 -22', SHADE, 4),
    ...drawFoods(
      toppings,
      [
        [54, -16, -15],
        [48, 24, 25],
        [20, 50, 70],
        [-20, 53, 110],
      ],
      1.1,
    ),
  ],
  omelette: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    ...drawFoods(toppings, [
      [-40, 36, 0],
      [-10, 32, 40],
      [20, 26, -20],
      [48, 18, 60],
    ]),
    fillPath('M-68 30C-80 -66 54 -90 70 6Z', base.color),
    strokePath('M-34 -14L-24 4M-6 -28L6 -4M24 -28L34 -10', SHADE, 5),
  ],
  /** Two halves in the base's colour, filled with the toppings. */
  stuffedHalves: ({ base, toppings, crockery }) => [
    ...drawPlate(crockery),
    fillEllipses(
      [
        [-33, -4, 31, 56],
        [33, 4, 31, 56],
      ],
      base.color,
    ),
    fillEllipses(
      [
        [-33, -4, 23, 47],
        [33, 4, 23, 47],
      ],
      CRUMB,
    ),
    ...drawFoods(
      toppings,
      [
        [-33, -32, 0],
        [-33, -4, 60],
        [-33, 24, 120],
        [33, -24, 30],
        [33, 4, 90],
        [33, 32, 150],
      ],
      0.95,
    ),
  ],
  skewers: ({ toppings, crockery }) => [
    ...drawPlate(crockery),
    strokePath('M-76 40L44 -74M-44 74L76 -40', WOOD, 6),
    ...drawFoods(
      toppings,
      [
        [-44, 10, -44],
        [-17, -16, -44],
        [10, -42, -44],
        [-12, 44, -44],
        [15, 18, -44],
        [42, -8, -44],
      ],
      1.25,
    ),
  ],
} satisfies Record<string, DrawDish>;
