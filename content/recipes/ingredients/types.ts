import type { CatalogIngredient } from '@/domain/catalog/ingredientSchema';
import type { Allergen } from '@/domain/catalog/vocabulary';

/** `each` counts whole items and is published as an empty unit. */
export type Unit = 'g' | 'ml' | 'tsp' | 'tbsp' | 'each';

/**
 * - `nonAnimal`: vegan.
 * - `livingAnimal`: vegetarian but not vegan (milk, eggs, honey).
 * - `slaughteredAnimal`: not vegetarian. Includes foods usually made with animal rennet, fish or finings.
 */
export type Origin = 'nonAnimal' | 'livingAnimal' | 'slaughteredAnimal';

export type PregnancyRisk =
  | 'alcohol'
  | 'coldSmokedFish'
  | 'highMercuryFish'
  | 'liver'
  | 'mouldRipenedSoftCheese'
  | 'rawSprouts'
  | 'undercookedEgg'
  | 'undercookedFish'
  | 'undercookedMeat';

/** One form of a food. A form with a different pregnancy risk, such as a runny egg, is a separate entry. */
export interface Ingredient extends Omit<CatalogIngredient, 'id'> {
  /** Text that must occur in the steps of every recipe that lists the ingredient. */
  stepKeyword: string;
  /** The SR28 row for the food in the state in which it is measured (raw, dry, cooked or drained). */
  usdaId: string;
  /** The food that `usdaId` describes, set when SR28 has no row for the ingredient itself. */
  usdaSubstitute?: string;
  origin: Origin;
  /** Allergens that ordinary UK brands contain. `gluten` also excludes the gluten-free diet. */
  allergens?: readonly Allergen[];
  pregnancyRisk?: PregnancyRisk;
  /** Set for a food that has its own storage rule or weekly limit. */
  foodGroup?: 'rice' | 'oilyFish';
}

export interface MeasuredIngredient {
  ingredient: Ingredient;
  quantity: number;
  unit: Unit;
}
