import { formatAmount, formatIngredientName } from '@/components/nutrition/amountText';
import { measureWeight } from '@/domain/cooking/amounts';
import type { Units } from '@/domain/progress/measures';
import type { ShoppingItem, ShoppingList } from '@/domain/shopping/shoppingList';
import { t } from '@/locales';
import { formatDate, joinDetails } from '@/locales/format';

export function formatListRange({ firstDate, lastDate }: ShoppingList): string {
  const to = formatDate(lastDate, 'medium');
  return firstDate === lastDate ? to : t('shopping.range', { from: formatDate(firstDate, 'medium'), to });
}

export function formatAmountToBuy({ amount, shortfall }: ShoppingItem): string {
  return shortfall ? t('shopping.shortfall', { amount: formatAmount(shortfall) }) : formatAmount(amount);
}

export function formatPackSize({ product, amount }: ShoppingItem, units: Units): string | undefined {
  const labelGrams = product.pack?.labelGrams;
  if (!labelGrams) return undefined;
  return t('shopping.packSize', {
    count: amount.quantity,
    size: formatAmount(measureWeight(labelGrams, units)),
  });
}

export function formatFreezing({ freezing }: ShoppingItem): string | undefined {
  if (!freezing) return undefined;
  const days = freezing.dates.map((date) => formatDate(date, 'weekdayShort')).join(', ');
  return freezing.amount
    ? t('shopping.freezePart', { amount: formatAmount(freezing.amount), days })
    : t('shopping.freezeAll', { days });
}

function formatSharedLine(item: ShoppingItem, units: Units): string {
  const details = joinDetails(formatAmountToBuy(item), formatPackSize(item, units), formatFreezing(item));
  return t('shopping.shareLine', { name: formatIngredientName(item.name), details });
}

/** The unticked items as plain text, under their aisles. */
export function formatSharedList(list: ShoppingList, units: Units): string {
  const sections = list.aisles.flatMap(({ aisle, items }) => {
    const lines = items.filter(({ isTicked }) => !isTicked).map((item) => formatSharedLine(item, units));
    return lines.length > 0 ? [[t(`shopping.aisles.${aisle}`), ...lines].join('\n')] : [];
  });
  return [t('shopping.shareHeading', { range: formatListRange(list) }), ...sections].join('\n\n');
}
