import { useLocalSearchParams } from 'expo-router';

import { FavouriteButton } from '@/components/library/FavouriteButton';
import { getMealLabel } from '@/components/nutrition/mealText';
import { RecipeActions } from '@/components/nutrition/RecipeActions';
import { RecipeBody } from '@/components/nutrition/RecipeBody';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { listMealItems } from '@/domain/meals/items';
import { getDay } from '@/domain/schedule/dayPlan';
import { dateKeySchema } from '@/domain/validation';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

/** The `date` and `itemId` parameters identify the planned meal from which she opened the recipe, if any. */
export default function RecipeScreen() {
  const params = useLocalSearchParams<{ id: string; date?: string; itemId?: string }>();
  const today = useMember((state) => state.today);
  const date = dateKeySchema.safeParse(params.date).data ?? today;
  const recipe = useMember(({ catalog }) => catalog.recipes.find(params.id));
  const item = useMember(({ member, catalog }) =>
    listMealItems(getDay(member, date, catalog)).find(
      ({ id, refId }) => id === params.itemId && refId === params.id,
    ),
  );
  if (!recipe) return <NotFoundScreen />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={item ? getMealLabel(item) : t(`terms.meal.${recipe.category}`)}
          subtitle={params.date && formatRelativeDate(date, today)}
          actions={<FavouriteButton kind="recipe" contentId={recipe.id} />}
        />
      }
      footer={<RecipeActions recipe={recipe} date={date} plannedItem={item} />}
    >
      <RecipeBody recipe={recipe} plannedMeal={item && { date, item }} />
    </Screen>
  );
}
