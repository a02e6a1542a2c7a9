import type { IllustrationLayer } from '@/domain/catalog/schema';

import { fillPath, strokePath, transformPath, type Placement } from './paths';

type ShapePart = [path: string, strokeWidth?: number];

/** Each shape is about 34 units wide. Its parts take a food's colours in order. */
const SHAPES = {
  ball: [
    ['M0 0L1 0', 28],
    ['M-6 -3L-3 -6', 5],
  ],
  beans: [['M-14 -6L-7 -11M7 -7L14 -3M-5 7L1 12', 11]],
  berry: [['M0 16Q-17 4 -13 -8Q0 -16 13 -8Q17 4 0 16'], ['M-7 -14L0 -9L7 -14', 5]],
  chunk: [
    ['M-9 -2L8 -4L10 3L-7 4Z', 15],
    ['M-5 -4L-3 5M4 -5L6 4', 3],
  ],
  crumbs: [['M-11 -7L-7 -9M6 -10L10 -6M-2 1L1 0M-10 9L-6 11M8 10L11 7', 10]],
  cube: [
    ['M-6 -6L6 -6L6 6L-6 6Z', 14],
    ['M-6 -6L5 -6', 4],
  ],
  curl: [['M-15 4Q0 -22 15 4M-8 11Q0 -6 8 11', 5]],
  dots: [['M-9 -5L-8 -5M8 -6L9 -6M0 9L1 9', 14]],
  fillet: [
    ['M-12 -3L12 -4L13 3L-12 4Z', 11],
    ['M-9 -6Q-6 0 -9 6M-1 -6Q2 0 -1 6M7 -6Q10 0 7 6', 1.6],
  ],
  flecks: [['M-11 -5L-7 -8M5 -10L9 -7M-1 0L2 3M-9 10L-5 9M9 10L11 6', 5]],
  floret: [
    ['M0 0L0 14', 9],
    ['M-9 -2L-8 -2M0 -8L0 -7M8 -2L9 -2', 17],
  ],
  leaf: [['M-20 0Q-2 -23 20 0Q-2 23 -20 0'], ['M-16 0L9 0', 2]],
  mushroom: [['M0 0L0 11', 10], ['M-17 4Q-16 -15 0 -15Q16 -15 17 4Z']],
  prawn: [
    ['M-8 -9Q14 -14 11 4Q7 14 -5 11', 11],
    ['M-12 7L-5 11L-11 16M4 -13L2 -6M15 -2L8 -1', 3],
  ],
  slice: [
    ['M0 0L1 0', 33],
    ['M0 0L1 0', 24],
  ],
  sticks: [['M-15 -8L15 -5M-14 7L14 6', 9]],
  strips: [['M-16 -2Q0 -14 16 -4M-13 11Q0 1 14 9', 7]],
  triangle: [['M-16 0L14 -16L14 16Z']],
  wedge: [['M-20 -6Q-16 14 0 14Q16 14 20 -6Z'], ['M-16 -6Q-12 9 0 9Q12 9 16 -6Z']],
  yolk: [
    ['M-3 0L3 0', 33],
    ['M0 0L1 0', 17],
  ],
} satisfies Record<string, ShapePart[]>;

export type Food = [shape: keyof typeof SHAPES, firstColor: string, secondColor?: string];

/** Draws one piece at each placement, with one layer per part of the shape. */
export function drawPieces(
  [shape, firstColor, secondColor = firstColor]: Food,
  placements: Placement[],
  scale = 1,
): IllustrationLayer[] {
  const parts: ShapePart[] = SHAPES[shape];
  return parts.map(([partPath, strokeWidth], index) => {
    const path = placements.map((placement) => transformPath(partPath, placement, scale)).join('');
    const color = index === 0 ? firstColor : secondColor;
    return strokeWidth ? strokePath(path, color, Math.round(strokeWidth * scale)) : fillPath(path, color);
  });
}

/** Assigns `placements` to `foods` round-robin. The first food is drawn in front. */
export function drawFoods(foods: Food[], placements: Placement[], scale = 1): IllustrationLayer[] {
  return foods
    .slice(0, placements.length)
    .map((food, foodIndex) => {
      const foodPlacements = placements.filter((_, index) => index % foods.length === foodIndex);
      return drawPieces(food, foodPlacements, scale);
    })
    .reverse()
    .flat();
}
