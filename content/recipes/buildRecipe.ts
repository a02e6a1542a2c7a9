import type { RecipeIngredient } from '@/domain/catalog/ingredientSchema';
import type { Recipe } from '@/domain/catalog/schema';
import type { RecipeCategory } from '@/domain/catalog/vocabulary';

import type { IngredientLine, RecipeDefinition } from './definitions/types';
import { deriveAllergens, deriveDiets, isPregnancySafe } from './flags';
import { drawIllustration } from './illustration';
import { INGREDIENTS } from './ingredients';
import type { Ingredient, MeasuredIngredient } from './ingredients/types';
import { computeMacrosPerServing } from './macros';
import { derivePlanningFlags } from './planningFlags';

function resolveIngredientLine([quantity, unit, ingredientId]: IngredientLine): MeasuredIngredient {
  return { ingredient: INGREDIENTS[ingredientId], quantity, unit };
}

function formatIngredientLine([qty, unit, id]: IngredientLine): RecipeIngredient {
  const { name, pluralName = name }: Ingredient = INGREDIENTS[id];
  if (unit !== 'each') return { id, name, qty, unit };
  return { id, name: qty > 1 ? pluralName : name, qty, unit: '' };
}

export function buildRecipe(definition: RecipeDefinition, category: RecipeCategory): Recipe {
  const { id, title, description, servings, prepMinutes, steps } = definition;
  const measuredIngredients = definition.ingredients.map(resolveIngredientLine);
  const ingredients = measuredIngredients.map(({ ingredient }) => ingredient);
  const macros = computeMacrosPerServing(measuredIngredients, servings);
  return {
    id,
    title,
    description,
    servings,
    prepMinutes,
    steps,
    ...macros,
    ...derivePlanningFlags(definition, ingredients),
    category,
    ingredients: definition.ingredients.map(formatIngredientLine),
    diets: deriveDiets(ingredients, macros),
    allergens: deriveAllergens(ingredients),
    pregnancySafe: isPregnancySafe(ingredients),
    illustration: drawIllustration(id, definition.plating),
  };
}
