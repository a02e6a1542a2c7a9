import type { RecipeCategory } from '@/domain/catalog/vocabulary';

import { BREAKFASTS } from './breakfasts';
import { DESSERTS } from './desserts';
import { POULTRY_DINNERS } from './poultryDinners';
import { SALADS } from './salads';
import { SMOOTHIES } from './smoothies';
import { SNACKS } from './snacks';
import { SOUPS } from './soups';
import { VEGAN_DINNERS } from './veganDinners';
import type { RecipeDefinition } from './types';

export const DEFINITIONS_BY_CATEGORY: Record<RecipeCategory, RecipeDefinition[]> = {
  breakfast: BREAKFASTS,
  lunch: [...SOUPS, ...SALADS],
  dinner: [...VEGAN_DINNERS, ...POULTRY_DINNERS],
  snack: SNACKS,
  smoothie: SMOOTHIES,
  dessert: DESSERTS,
};
