import { getProductUsage, type Product, type ProductUsage } from './products';
import { isQuantitySufficient, roundUpToPurchase } from './purchases';
import { listWeekTicks, type ShoppingTick } from './ticks';
import type { Catalog } from '../catalog/catalog';
import { AISLES, type Aisle } from '../catalog/ingredientSchema';
import type { Recipe } from '../catalog/schema';
import { compareStrings, groupByKey, listUnique, sumBy } from '../collections';
import { measureWeight, type Amount } from '../cooking/amounts';
import { getNameForCount } from '../cooking/ingredients';
import { countDaysBetween, getEarlierDate, getLaterDate, getWeekEnd, type DateKey } from '../dates';
import type { DietaryRestrictions } from '../meals/restrictions';
import { isFreezingRequired } from '../meals/storage';
import type { Units } from '../progress/measures';

export interface ShoppingItem {
  product: Product;
  name: string;
  amount: Amount;
  /** The quantity that a tick records, in the product's base unit. */
  quantity: number;
  /** The date that a tick records. A shortfall keeps that of the first purchase. */
  purchaseDate: DateKey;
  isTicked: boolean;
  /** Set if her meals need more than the amount that she ticked. */
  shortfall: Amount | null;
  /** The dates until which it would not keep in the fridge, and their share. A null `amount` is all of it. */
  freezing: { dates: DateKey[]; amount: Amount | null } | null;
}

export interface ShoppingAisle {
  aisle: Aisle;
  items: ShoppingItem[];
}

export interface ShoppingList {
  firstDate: DateKey;
  lastDate: DateKey;
  aisles: ShoppingAisle[];
}

interface ShoppingListInput {
  weekStart: DateKey;
  /** The batches that are cooked in the week, in date order. */
  cookedMeals: { date: DateKey; recipe: Recipe; servings: number }[];
  ticks: ShoppingTick[];
  today: DateKey;
  units: Units;
  restrictions: DietaryRestrictions;
  catalog: Catalog;
}

type DatedUsage = ProductUsage & { date: DateKey };

/** A byproduct comes from the same packs as the main use, so the larger of the two totals covers both. */
function sumUsages(usages: ProductUsage[]): number {
  return Math.max(
    sumBy(usages, ({ quantity, isByproduct }) => (isByproduct ? 0 : quantity)),
    sumBy(usages, ({ quantity, isByproduct }) => (isByproduct ? quantity : 0)),
  );
}

function findFreezing(
  product: Product,
  usages: DatedUsage[],
  purchaseDate: DateKey,
  units: Units,
): ShoppingItem['freezing'] {
  const lateUsages = usages.filter(({ date }) =>
    isFreezingRequired(product, countDaysBetween(purchaseDate, date)),
  );
  if (lateUsages.length === 0) return null;
  const dates = listUnique(lateUsages.map(({ date }) => date));
  if (lateUsages.length === usages.length) return { dates, amount: null };
  // A weight is not rounded up, which would leave too little for the earlier meals.
  const quantity = sumUsages(lateUsages);
  const amount = product.pack
    ? roundUpToPurchase(product, quantity, units).amount
    : measureWeight(quantity, units);
  return { dates, amount };
}

function buildShoppingItem(
  product: Product,
  usages: DatedUsage[],
  tick: ShoppingTick | undefined,
  { today, units }: ShoppingListInput,
): ShoppingItem {
  const purchaseDate = tick?.date ?? today;
  const requiredQuantity = sumUsages(usages);
  const { amount, quantity } = roundUpToPurchase(product, requiredQuantity, units);
  const ownedQuantity = tick?.quantity ?? 0;
  const isTicked = isQuantitySufficient(product, ownedQuantity, requiredQuantity);
  const extraPurchase =
    tick && !isTicked ? roundUpToPurchase(product, requiredQuantity - ownedQuantity, units) : null;
  return {
    product,
    name: getNameForCount(product, amount.quantity),
    amount,
    quantity: extraPurchase ? ownedQuantity + extraPurchase.quantity : quantity,
    purchaseDate,
    isTicked,
    shortfall: extraPurchase?.amount ?? null,
    freezing: findFreezing(product, usages, purchaseDate, units),
  };
}

/** True if the meals before today used all that she ticked, and later ones need more. */
function isPurchaseConsumed(
  product: Product,
  usages: DatedUsage[],
  tick: ShoppingTick,
  { today, units }: ShoppingListInput,
): boolean {
  const usagesSinceTick = usages.filter(({ date }) => date >= tick.date);
  if (isQuantitySufficient(product, tick.quantity, sumUsages(usagesSinceTick))) return false;
  const usedQuantity = sumUsages(usagesSinceTick.filter(({ date }) => date < today));
  return usedQuantity > 0 && roundUpToPurchase(product, usedQuantity, units).quantity >= tick.quantity;
}

function groupByAisle(items: ShoppingItem[]): ShoppingAisle[] {
  const sortedItems = [...items].sort((first, second) =>
    compareStrings(first.product.name.toLowerCase(), second.product.name.toLowerCase()),
  );
  return AISLES.map((aisle) => ({
    aisle,
    items: sortedItems.filter(({ product }) => product.aisle === aisle),
  })).filter((group) => group.items.length > 0);
}

/** A ticked product covers the meals since its purchase, and any other those from today on. */
export function buildShoppingList(input: ShoppingListInput): ShoppingList {
  const { weekStart, cookedMeals, today, restrictions, catalog } = input;
  const ticks = listWeekTicks(input.ticks, weekStart);
  const usages = cookedMeals.flatMap(({ date, recipe, servings }) =>
    recipe.ingredients.map((line) => ({
      ...getProductUsage(line, servings / recipe.servings, catalog, restrictions),
      date,
    })),
  );
  const productsById = new Map(usages.map(({ product }) => [product.id, product]));
  const usagesByProductId = groupByKey(usages, ({ product }) => product.id);
  const items = [...productsById.values()].flatMap((product) => {
    const productUsages = usagesByProductId.get(product.id) ?? [];
    const tick = ticks.find(
      (candidate) =>
        candidate.productId === product.id && !isPurchaseConsumed(product, productUsages, candidate, input),
    );
    const firstDate = getEarlierDate(tick?.date ?? today, today);
    const coveredUsages = productUsages.filter(({ date }) => date >= firstDate);
    return coveredUsages.length > 0 ? buildShoppingItem(product, coveredUsages, tick, input) : [];
  });
  return {
    firstDate: getLaterDate(weekStart, today),
    lastDate: getWeekEnd(weekStart),
    aisles: groupByAisle(items),
  };
}
