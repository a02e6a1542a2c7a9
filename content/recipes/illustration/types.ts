import type { IllustrationLayer } from '@/domain/catalog/schema';

import type { Base } from './bases';
import type { Food } from './pieces';

export interface DishContents {
  base: Base;
  toppings: Food[];
  crockery: { color: string; lightColor: string };
}

/** Returns the layers from back to front, in a 200 by 200 square centred on the origin. */
export type DrawDish = (contents: DishContents) => IllustrationLayer[];
