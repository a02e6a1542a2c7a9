import type { Recipe } from '@/domain/catalog/schema';
import type { RecipeCategory } from '@/domain/catalog/vocabulary';

import type { IngredientLine, RecipeDefinition } from './definitions/types';
import { deriveAllergens, deriveDiets, isPregnancySafe } from './flags';
import { INGREDIENTS } from './ingredients';
import type { MeasuredIngredient } from './ingredients/types';
import { computeMacrosPerServing } from './macros';

function resolveIngredientLine([quantity, unit, ingredientId]: IngredientLine): MeasuredIngredient {
  return { ingredient: INGREDIENTS[ingredientId], quantity, unit };
}

function formatIngredient({ ingredient, quantity, unit }: MeasuredIngredient): Recipe['ingredients'][number] {
  const { name, pluralName = name } = ingredient;
  if (unit !== 'each') return { name, qty: quantity, unit };
  return { name: quantity > 1 ? pluralName : name, qty: quantity, unit: '' };
}

export function buildRecipe(definition: RecipeDefinition, category: RecipeCategory): Recipe {
  const measuredIngredients = definition.ingredients.map(resolveIngredientLine);
  const ingredients = measuredIngredients.map(({ ingredient }) => ingredient);
  const macros = computeMacrosPerServing(measuredIngredients, definition.servings);
  return {
    ...definition,
    ...macros,
    category,
    ingredients: measuredIngredients.map(formatIngredient),
    diets: deriveDiets(ingredients, macros),
    allergens: deriveAllergens(ingredients),
    pregnancySafe: isPregnancySafe(ingredients),
  };
}
