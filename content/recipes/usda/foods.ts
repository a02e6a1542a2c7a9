import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod/v3';

const nutrientAmount = z.string().min(1).pipe(z.coerce.number().nonnegative());

/** Energy and nutrients are per 100 g of edible portion. */
const usdaFoodSchema = z.object({
  id: z.string().regex(/^\d{5}$/),
  description: z.string(),
  kcal: nutrientAmount,
  protein_g: nutrientAmount,
  carbs_g: nutrientAmount,
  fat_g: nutrientAmount,
});

export type UsdaFood = z.infer<typeof usdaFoodSchema>;

const csvText = readFileSync(join(__dirname, 'foods.csv'), 'utf8');

export const usdaFoods: UsdaFood[] = usdaFoodSchema.array().parse(parse(csvText, { columns: true }));

export function getUsdaFood(usdaId: string): UsdaFood {
  const food = usdaFoods.find(({ id }) => id === usdaId);
  if (!food) throw new Error(`usdaId "${usdaId}" has no row in content/recipes/usda/foods.csv`);
  return food;
}
