import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { countMealServings, type CookedMeal } from '@/domain/meals/cooking';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { formatServings } from './amountText';
import type { MealProps } from './MealRow';
import { getMealLabel } from './mealText';

function getMealTextValues({ date, item }: Pick<CookedMeal, 'date' | 'item'>) {
  return { weekday: formatDate(date, 'weekday'), meal: getMealLabel(item).toLowerCase() };
}

/** How the servings of `cookedMeal` are divided. `item` is that meal or one of its leftovers. */
export function BatchSummary({ date, item, cookedMeal }: MealProps & { cookedMeal: CookedMeal }) {
  const profile = useMember((state) => state.profile);
  const isLeftover = date !== cookedMeal.date;
  const keptMeals = isLeftover ? [] : cookedMeal.leftovers;
  const othersServings = countMealServings(item, profile) - item.servings;

  return (
    <Section
      title={
        isLeftover
          ? t('nutrition.leftovers.source', getMealTextValues(cookedMeal))
          : t('nutrition.batch.title', { servings: formatServings(cookedMeal.servings) })
      }
    >
      <ListGroup>
        <ListRow title={t('nutrition.batch.ownPortion')} value={formatServings(item.servings)} />
        {othersServings > 0 && (
          <ListRow title={t('nutrition.batch.others')} value={formatServings(othersServings)} />
        )}
        {keptMeals.map((keptMeal) => (
          <ListRow
            key={`${keptMeal.date}/${keptMeal.item.id}`}
            title={t('nutrition.batch.kept', getMealTextValues(keptMeal))}
            value={formatServings(countMealServings(keptMeal.item, profile))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
