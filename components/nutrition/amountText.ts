import type { Amount } from '@/domain/cooking/amounts';
import { t } from '@/locales';
import { capitalizeFirstLetter, formatQuantity } from '@/locales/format';

/** A fraction below 1 takes the singular, as in "½ cup". */
function getPluralCount(quantity: number): number {
  return Math.max(1, quantity);
}

export function formatAmount({ quantity, unit, remainder }: Amount): string {
  const isDecimal = unit === 'kg' || unit === 'l';
  const first = t(`cooking.units.${unit}`, {
    count: getPluralCount(quantity),
    quantity: isDecimal ? String(quantity) : formatQuantity(quantity),
  });
  if (!remainder) return first;
  const second = formatAmount(remainder);
  return unit === 'lb' ? `${first} ${second}` : t('cooking.sum', { first, second });
}

export function formatServings(servings: number): string {
  return t('cooking.servings', { count: getPluralCount(servings), quantity: formatQuantity(servings) });
}

export function formatIngredientName(name: string): string {
  return capitalizeFirstLetter(name);
}
