import Utensils from 'lucide-react-native/icons/utensils';
import { View } from 'react-native';

import { MealList } from '@/components/nutrition/MealList';
import { MealRow } from '@/components/nutrition/MealRow';
import { getMealLabel } from '@/components/nutrition/mealText';
import { IconSquare } from '@/components/ui/display/Icon';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { listMealItems } from '@/domain/meals/items';
import { getDay } from '@/domain/schedule/dayPlan';
import { findNextMeal } from '@/domain/today/nextMeal';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { ItemTick } from './ItemTick';

/** Names her next meal, above a checkbox for each of the day's meals. A day with none lists its empty slots. */
export function MealsCard({ date }: { date: DateKey }) {
  const meals = useMember(({ member, catalog }) => listMealItems(getDay(member, date, catalog)));
  const nextMeal = findNextMeal(meals);
  if (meals.length === 0) return <MealList date={date} Row={MealRow} />;
  return (
    <ListGroup>
      {nextMeal ? (
        <MealRow isNext date={date} item={nextMeal} />
      ) : (
        <ListRow leading={<IconSquare icon={Utensils} accent="streak" />} title={t('today.mealsDone')} />
      )}
      <View className="flex-row flex-wrap">
        {meals.map((item) => (
          <View key={item.id} className="min-w-11 grow">
            <ItemTick date={date} item={item} caption={getMealLabel(item)} />
          </View>
        ))}
      </View>
    </ListGroup>
  );
}
