import { DAIRY_AND_EGGS } from './dairyAndEggs';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { HERBS_AND_SPICES } from './herbsAndSpices';
import { MEAT_AND_FISH } from './meatAndFish';
import { NUTS_AND_SEEDS } from './nutsAndSeeds';
import { PULSES } from './pulses';
import { STORE_CUPBOARD } from './storeCupboard';
import { VEGETABLES } from './vegetables';

/**
 * Origins, allergens and pregnancy risks are model-labelled.
 * Unit weights are USDA measures or estimates of UK sizes.
 */
export const INGREDIENTS = {
  ...DAIRY_AND_EGGS,
  ...FRUIT,
  ...GRAINS,
  ...HERBS_AND_SPICES,
  ...MEAT_AND_FISH,
  ...NUTS_AND_SEEDS,
  ...PULSES,
  ...STORE_CUPBOARD,
  ...VEGETABLES,
};

export type IngredientId = keyof typeof INGREDIENTS;
