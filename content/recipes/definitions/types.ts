import type { Plating } from '../illustration';
import type { IngredientId } from '../ingredients';
import type { Unit } from '../ingredients/types';

export type IngredientLine = [quantity: number, unit: Unit, ingredientId: IngredientId];

/** The authored part of a recipe. `buildRecipe` derives the macros, flags and illustration. */
export interface RecipeDefinition {
  /** Meal plans and favourites store this id, so it must not change after publication. */
  id: string;
  title: string;
  description: string;
  servings: number;
  /** Active plus cooking time. Unattended chilling or freezing is excluded and stated in the steps. */
  prepMinutes: number;
  /** Set if a made portion is still good after a day or two in the fridge. */
  keepsAsLeftovers?: true;
  plating: Plating;
  /** A lunch or dinner lists its main ingredient first. Water, and salt and pepper added to taste, appear only in the steps. */
  ingredients: IngredientLine[];
  steps: string[];
}
