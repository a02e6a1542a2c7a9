import { isNewerStamp, type Stamp } from '../actions/stamp';
import { compareStrings } from '../collections';
import { addDays, getLaterDate, type DateKey } from '../dates';

/** Her latest tick or untick of one product in one week's list. */
export interface ShoppingTick {
  weekStart: DateKey;
  productId: string;
  /** How much she has, in the product's base unit. Zero after an untick. */
  quantity: number;
  /** The date of purchase, or of the first one if `quantity` sums several. */
  date: DateKey;
  stamp: Stamp;
}

export const MAX_SHOPPING_TICKS = 400;

/** The ticks of one week's list, without those that she has unticked. */
export function listWeekTicks(ticks: ShoppingTick[], weekStart: DateKey): ShoppingTick[] {
  return ticks.filter((tick) => tick.weekStart === weekStart && tick.quantity > 0);
}

/**
 * Keeps the ticks of the latest week and the one before it, so the summary does not grow with her history. The
 * result is sorted and truncated independently of the order of arrival.
 */
export function mergeShoppingTick(ticks: ShoppingTick[], newTick: ShoppingTick): ShoppingTick[] {
  const storedTick = ticks.find(
    ({ weekStart, productId }) => weekStart === newTick.weekStart && productId === newTick.productId,
  );
  if (!isNewerStamp(newTick.stamp, storedTick?.stamp)) return ticks;

  const merged = [...ticks.filter((tick) => tick !== storedTick), newTick];
  const earliestWeekStart = addDays(merged.map(({ weekStart }) => weekStart).reduce(getLaterDate), -7);
  return merged
    .filter(({ weekStart }) => weekStart >= earliestWeekStart)
    .sort(
      (first, second) =>
        compareStrings(first.weekStart, second.weekStart) || compareStrings(first.stamp, second.stamp),
    )
    .slice(-MAX_SHOPPING_TICKS);
}
