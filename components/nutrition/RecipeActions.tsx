import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { isLoggableDate } from '@/domain/actions/dateRules';
import { createTickAction } from '@/domain/actions/payloads';
import type { Recipe } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';
import { getMealItemFor } from '@/domain/meals/items';
import type { MealItem } from '@/domain/meals/types';
import { isMealChangeDate } from '@/domain/meals/week';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t } from '@/locales';

import { AddToPlanSheet } from './AddToPlanSheet';
import type { MealProps } from './MealRow';
import { SwapMealButton } from './SwapMealButton';

function AddToPlanButton({ recipe }: { recipe: Recipe }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        className="shrink grow"
        variant="neutral"
        label={t('nutrition.addToPlan')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddToPlanSheet recipe={recipe} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function LogMealButton({ date, item }: MealProps) {
  const dispatch = useMember((state) => state.dispatch);
  const isLoggable = useMember(({ summary, today }) => isLoggableDate(summary, date, today));
  const eatenLabel = useMember(({ today }) => t(date === today ? 'nutrition.eatenToday' : 'nutrition.eaten'));
  if (!isLoggable) return null;
  return (
    <Button
      className="shrink grow"
      variant={item.done ? 'tinted' : 'filled'}
      icon={item.done ? Check : undefined}
      label={item.done ? eatenLabel : t('nutrition.logAsEaten')}
      onPress={() => dispatch(createTickAction(date, item, !item.done))}
    />
  );
}

interface RecipeActionsProps {
  recipe: Recipe;
  /** The date on which "Log as eaten" logs. */
  date: DateKey;
  plannedItem?: MealItem;
}

export function RecipeActions({ recipe, date, plannedItem }: RecipeActionsProps) {
  const navigateWhenFocused = useNavigateWhenFocused();
  const item = useMember(
    ({ member, catalog }) => plannedItem ?? getMealItemFor(getDay(member, date, catalog), recipe),
  );
  const isChangeDate = useMember(({ summary, today }) => isMealChangeDate(summary, date, today));
  return (
    <View className="flex-row gap-2">
      {plannedItem && !plannedItem.done && isChangeDate ? (
        <SwapMealButton
          date={date}
          item={plannedItem}
          button={{ variant: 'neutral', className: 'shrink grow' }}
          onChanged={() => navigateWhenFocused(router.back)}
        />
      ) : (
        <AddToPlanButton recipe={recipe} />
      )}
      <LogMealButton date={date} item={item} />
    </View>
  );
}
