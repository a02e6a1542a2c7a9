import type { IllustrationLayer } from '@/domain/catalog/schema';
import { hashString } from '@/domain/hash';

import { BASES } from './bases';
import { FOODS } from './foods';
import { OVERHEAD_DISHES } from './overheadDishes';
import { SIDE_VIEW_DISHES } from './sideViewDishes';

const DISHES = { ...OVERHEAD_DISHES, ...SIDE_VIEW_DISHES };

/** Mid-tones that contrast with food, and with the background in both colour schemes. */
const CROCKERY = [
  { color: '#2F9488', lightColor: '#A9DBD2' },
  { color: '#4F82C0', lightColor: '#B7D2F0' },
  { color: '#8572C9', lightColor: '#D2C9F2' },
  { color: '#CF5F78', lightColor: '#F5C6CF' },
] as const;

/** How a recipe is drawn. `toppings` are up to three of its ingredients, the most prominent first. */
export type Plating = [
  dish: keyof typeof DISHES,
  base: keyof typeof BASES,
  ...toppings: (keyof typeof FOODS)[],
];

export function drawIllustration(recipeId: string, [dish, base, ...toppings]: Plating): IllustrationLayer[] {
  return DISHES[dish]({
    base: BASES[base],
    toppings: toppings.map((ingredientId) => FOODS[ingredientId]),
    crockery: CROCKERY[hashString(recipeId) % CROCKERY.length] ?? CROCKERY[0],
  });
}
