import type { Recipe } from '@/domain/catalog/schema';

import type { RecipeDefinition } from './definitions/types';
import type { Ingredient } from './ingredients/types';

type PlanningFlags = Pick<Recipe, 'keepDays' | 'hasRice' | 'isOvernight' | 'hasOilyFish'>;

const LEFTOVER_KEEP_DAYS = 2;
const RICE_KEEP_DAYS = 1;
const UNATTENDED_WAIT_PATTERN = /\b(chill|freeze|soak|marinate)\b[^.]*\b(overnight|hours?)\b/i;

export function derivePlanningFlags(definition: RecipeDefinition, ingredients: Ingredient[]): PlanningFlags {
  const hasRice = ingredients.some(({ foodGroup }) => foodGroup === 'rice');
  const maxKeepDays = hasRice ? RICE_KEEP_DAYS : LEFTOVER_KEEP_DAYS;
  return {
    keepDays: definition.keepsAsLeftovers ? maxKeepDays : 0,
    hasRice,
    isOvernight: definition.steps.some((step) => UNATTENDED_WAIT_PATTERN.test(step)),
    hasOilyFish: ingredients.some(({ foodGroup }) => foodGroup === 'oilyFish'),
  };
}
