import type { RecipeCategory } from '@/domain/catalog/vocabulary';

import { BREAKFASTS } from './breakfasts';
import { DESSERTS } from './desserts';
import { FISH_DINNERS } from './fishDinners';
import { MEAT_DINNERS } from './meatDinners';
import { POULTRY_DINNERS } from './poultryDinners';
import { QUICK_BREAKFASTS } from './quickBreakfasts';
import { QUICK_DINNERS } from './quickDinners';
import { QUICK_LUNCHES } from './quickLunches';
import { QUICK_SNACKS } from './quickSnacks';
import { SALADS } from './salads';
import { SANDWICHES_AND_BOWLS } from './sandwichesAndBowls';
import { SIDES } from './sides';
import { SMOOTHIES } from './smoothies';
import { SNACKS } from './snacks';
import { SOUPS } from './soups';
import type { RecipeDefinition } from './types';
import { VEGAN_DINNERS } from './veganDinners';
import { VEGETARIAN_DINNERS } from './vegetarianDinners';

export const DEFINITIONS_BY_CATEGORY: Record<RecipeCategory, RecipeDefinition[]> = {
  breakfast: [...BREAKFASTS, ...QUICK_BREAKFASTS],
  lunch: [...SOUPS, ...SALADS, ...SANDWICHES_AND_BOWLS, ...QUICK_LUNCHES],
  dinner: [
    ...VEGAN_DINNERS,
    ...POULTRY_DINNERS,
    ...VEGETARIAN_DINNERS,
    ...MEAT_DINNERS,
    ...FISH_DINNERS,
    ...QUICK_DINNERS,
  ],
  side: SIDES,
  snack: [...SNACKS, ...QUICK_SNACKS],
  smoothie: SMOOTHIES,
  dessert: DESSERTS,
};
