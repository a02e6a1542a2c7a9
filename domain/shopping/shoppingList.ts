import type { Catalog } from '../catalog/catalog';
import { AISLES, type Aisle } from '../catalog/ingredientSchema';
import type { Recipe } from '../catalog/schema';
import { compareStrings, groupByKey, listUnique, sumBy } from '../collections';
import { measureWeight, type Amount } from '../cooking/amounts';
import { getNameForCount } from '../cooking/ingredients';
import { addDays, countDaysBetween, getEarlierDate, getLaterDate, type DateKey } from '../dates';
import { isFreezingRequired } from '../meals/storage';
import type { Units } from '../progress/measures';
import {
  getProductUsage,
  isQuantitySufficient,
  roundUpToPurchase,
  type Product,
  type ProductUsage,
} from './products';
import { listWeekTicks, type ShoppingTick } from './ticks';

export interface ShoppingItem {
  product: Product;
  name: string;
  amount: Amount;
  /** The quantity that a tick records, in the product's base unit. */
  quantity: number;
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

function buildItem(
  product: Product,
  usages: DatedUsage[],
  tick: ShoppingTick | undefined,
  { today, units }: ShoppingListInput,
): ShoppingItem {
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
    isTicked,
    shortfall: extraPurchase?.amount ?? null,
    freezing: findFreezing(product, usages, tick?.date ?? today, units),
  };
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

/** Covers the rest of the week from the date of her first tick, or from today if she has ticked nothing. */
export function buildShoppingList(input: ShoppingListInput): ShoppingList {
  const { weekStart, cookedMeals, today, catalog } = input;
  const ticks = listWeekTicks(input.ticks, weekStart);
  const firstDate = getLaterDate(weekStart, ticks.map(({ date }) => date).reduce(getEarlierDate, today));

  const usages = cookedMeals
    .filter(({ date }) => date >= firstDate)
    .flatMap(({ date, recipe, servings }) =>
      recipe.ingredients.map((line) => ({
        ...getProductUsage(line, servings / recipe.servings, catalog),
        date,
      })),
    );
  const productsById = new Map(usages.map(({ product }) => [product.id, product]));
  const usagesByProductId = groupByKey(usages, ({ product }) => product.id);
  const items = [...productsById.values()].map((product) => {
    const tick = ticks.find(({ productId }) => productId === product.id);
    return buildItem(product, usagesByProductId.get(product.id) ?? [], tick, input);
  });
  return { firstDate, lastDate: addDays(weekStart, 6), aisles: groupByAisle(items) };
}
