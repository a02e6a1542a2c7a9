import { z } from 'zod/v3';

import { ALLERGENS } from './vocabulary';

/** In the order of the shopping list. */
export const AISLES = [
  'produce',
  'meatAndFish',
  'chilled',
  'bakery',
  'dryGoods',
  'tinsAndJars',
  'nutsAndDriedFruit',
  'frozen',
  'other',
  'storeCupboard',
] as const;
export type Aisle = (typeof AISLES)[number];

const PACK_KINDS = ['piece', 'tin', 'jar', 'bunch', 'bulb', 'head', 'loaf', 'cube'] as const;

const text = z.string().trim().min(1);
const grams = z.number().positive();

export const ingredientIdSchema = text.max(80);

const packSchema = z.object({
  kind: z.enum(PACK_KINDS),
  /** The grams of the ingredient that one pack yields, after draining, peeling or juicing. */
  grams,
  /** The net weight on the label. */
  labelGrams: grams.optional(),
});

const productSchema = z.object({
  /** Shared by ingredients that come from one product, such as eggs and egg whites. Defaults to the ingredient's. */
  id: ingredientIdSchema.optional(),
  name: text,
  pluralName: text.optional(),
  pack: packSchema.optional(),
  /** Taken from packs that also yield another ingredient, as zest is from a juiced lemon. */
  isByproduct: z.boolean().optional(),
});

export const ingredientSchema = z.object({
  id: ingredientIdSchema,
  /** Singular for a counted ingredient. States any condition that a flag relies on, such as "pasteurised". */
  name: text,
  /** Displayed when the ingredient is counted and the quantity exceeds 1. */
  pluralName: text.optional(),
  /** The allergens that `name` rules out, as in "gluten-free". The ordinary product must differ only in these. */
  freeFrom: z.enum(ALLERGENS).array().optional(),
  aisle: z.enum(AISLES),
  /** Edible grams in one of each unit other than `g`. */
  gramsPerUnit: z.object({ ml: grams, tsp: grams, tbsp: grams, each: grams }).partial().optional(),
  /** Set for a weighed ingredient that US recipes measure by volume. */
  gramsPerCup: grams.optional(),
  /** Set for fresh meat and fish: the days after purchase for which it keeps unfrozen. */
  fridgeDays: z.number().int().positive().optional(),
  /** Set when shops sell it under another name, or in packs. */
  product: productSchema.optional(),
});

/** `unit` is empty for a counted ingredient. */
export const ingredientLineSchema = z.object({
  id: ingredientIdSchema,
  name: text,
  qty: z.number().positive(),
  unit: z.enum(['', 'g', 'kg', 'ml', 'l', 'tsp', 'tbsp']),
});

export type Pack = z.infer<typeof packSchema>;
export type CatalogIngredient = z.infer<typeof ingredientSchema>;
export type RecipeIngredient = z.infer<typeof ingredientLineSchema>;
