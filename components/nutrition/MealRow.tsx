import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '@/components/ui/display/Tag';
import { ListRow } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { findCookedMeal } from '@/domain/meals/cooking';
import type { MealItem } from '@/domain/meals/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { describeMeal } from './mealText';
import { RecipeIllustration } from './RecipeIllustration';

export interface MealProps {
  date: DateKey;
  item: MealItem;
}

interface MealRowProps extends MealProps {
  isNext?: boolean;
  trailing?: ReactNode;
  /** Drawn under the subtitle. */
  children?: ReactNode;
}

/** Opens the recipe for this meal, except for a coach, whose routes have no recipe screen. */
export function MealRow({ date, item, isNext, trailing, children }: MealRowProps) {
  const recipe = useMember(({ catalog }) => catalog.recipes.find(item.refId));
  const canOpenRecipe = useMember(({ actor }) => actor === 'member');
  const isCookedOnDate = useMember(
    ({ member, catalog }) =>
      item.leftoverOf !== null && findCookedMeal(member, date, item.id, catalog)?.date === date,
  );
  const details = describeMeal(item, recipe, isCookedOnDate);

  function openRecipe(): void {
    router.push({ pathname: '/recipes/[id]', params: { id: item.refId, date, itemId: item.id } });
  }

  return (
    <ListRow
      leading={recipe && <RecipeIllustration recipe={recipe} size={48} />}
      title={item.title}
      subtitle={isNext ? t('today.nextMeal', { details }) : details}
      trailing={trailing}
      onPress={canOpenRecipe ? openRecipe : undefined}
    >
      {item.plannedBy !== 'program' && item.plannedBy !== 'member' && (
        <View className="pt-1">
          <Tag accent="calm" label={t(`staffEdits.mealTags.${item.plannedBy}`)} />
        </View>
      )}
      {children}
    </ListRow>
  );
}
