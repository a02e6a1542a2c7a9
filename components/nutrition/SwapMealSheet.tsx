import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { EmptyState } from '@/components/ui/feedback/States';
import { ListGroup } from '@/components/ui/layout/List';
import { createSkipMealAction, createSwapMealAction } from '@/domain/actions/payloads';
import type { ActionPayload } from '@/domain/actions/schema';
import { findCookedMeal } from '@/domain/meals/cooking';
import { listSwapRecipes, SWAP_CHOICE_COUNT } from '@/domain/meals/swaps';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import type { MealProps } from './MealRow';
import { getMealLabel } from './mealText';
import { RecipeRow } from './RecipeRow';

interface SwapMealSheetProps extends MealProps {
  /** Called once a swap or skip has been accepted. */
  onChanged?: () => void;
  onClose: () => void;
}

export function SwapMealSheet({ date, item, onChanged, onClose }: SwapMealSheetProps) {
  const dispatch = useMember((state) => state.dispatch);
  const canSkip = useMember(({ actor }) => actor === 'member');
  const recipes = useMember(({ member, catalog }) => listSwapRecipes(member, date, item, catalog));
  const cookedMeal = useMember(({ member, catalog }) => findCookedMeal(member, date, item.id, catalog));
  const [shownCount, setShownCount] = useState(SWAP_CHOICE_COUNT);
  const makesLeftovers = !item.leftoverOf && cookedMeal !== undefined && cookedMeal.leftovers.length > 0;

  async function changeMeal(action: ActionPayload): Promise<void> {
    onClose();
    if (await dispatch(action)) onChanged?.();
  }

  return (
    <Sheet
      title={t('nutrition.swap.title', { meal: getMealLabel(item).toLowerCase() })}
      onClose={onClose}
      footer={
        canSkip && (
          <Button
            variant="neutral"
            label={t('nutrition.skip.thisMeal')}
            onPress={() => changeMeal(createSkipMealAction(date, item, true))}
          />
        )
      }
    >
      <Text variant="small" color="muted">
        {t(makesLeftovers ? 'nutrition.swap.replacesWithLeftovers' : 'nutrition.replaces', {
          title: item.title,
        })}
      </Text>
      <ListGroup>
        {recipes.slice(0, shownCount).map((recipe) => (
          <RecipeRow
            key={recipe.id}
            recipe={recipe}
            hasChevron={false}
            onPress={() => changeMeal(createSwapMealAction(date, item, recipe.id))}
          />
        ))}
      </ListGroup>
      {recipes.length > shownCount && (
        <Button
          variant="plain"
          size="compact"
          label={t('nutrition.swap.more')}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
      {recipes.length === 0 && <EmptyState icon={SearchX} title={t('nutrition.swap.noChoices')} />}
    </Sheet>
  );
}
