import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/nutrition/categoryIcons';
import { IconSquare } from '@/components/ui/display/Icon';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { findById } from '@/domain/collections';
import type { DateKey } from '@/domain/dates';
import { findNextMeal } from '@/domain/today/nextMeal';
import { useDayItems, useDayPortions } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import type { ItemProps } from './ItemRow';
import { ItemTick } from './ItemTick';
import { describeMeal, getMealSlot } from './mealText';

function NextMealRow({ date, item }: ItemProps) {
  const recipe = useMember(({ catalog }) => catalog.recipes.find(item.refId));
  const servings = findById(useDayPortions(date), item.id)?.servings;
  return (
    <ListRow
      leading={<IconSquare icon={CATEGORY_ICONS[getMealSlot(item)]} accent="streak" />}
      title={item.title}
      subtitle={t('today.nextMeal', { details: describeMeal(item, recipe, servings) })}
      onPress={() => router.push(`/recipes/${item.refId}`)}
    />
  );
}

/** Names her next meal, above a checkbox for each of the day's meals. */
export function MealsCard({ date }: { date: DateKey }) {
  const meals = useDayItems(date, 'meal');
  const nextMeal = findNextMeal(meals);
  if (meals.length === 0) return null;
  return (
    <ListGroup>
      {nextMeal ? (
        <NextMealRow date={date} item={nextMeal} />
      ) : (
        <ListRow leading={<IconSquare icon={Utensils} accent="streak" />} title={t('today.mealsDone')} />
      )}
      <View className="flex-row flex-wrap">
        {meals.map((item) => (
          <View key={item.id} className="w-1/4">
            <ItemTick date={date} item={item} caption={t(`terms.meal.${getMealSlot(item)}`)} />
          </View>
        ))}
      </View>
    </ListGroup>
  );
}
