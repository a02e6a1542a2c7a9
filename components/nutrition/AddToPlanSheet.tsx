import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import type { Recipe } from '@/domain/catalog/schema';
import { MEAL_SLOTS } from '@/domain/catalog/vocabulary';
import { findById } from '@/domain/collections';
import { addDays, listDates } from '@/domain/dates';
import { getDay } from '@/domain/schedule/dayPlan';
import { getMealItemId, SLOT_BY_CATEGORY } from '@/domain/meals/items';
import { isRecipeSuitable } from '@/domain/meals/suitability';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';
import { showToast } from '@/stores/toast.store';

export function AddToPlanSheet({ recipe, onClose }: { recipe: Recipe; onClose: () => void }) {
  const profile = useMember((state) => state.profile);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const [date, setDate] = useState(today);
  const [slot, setSlot] = useState(SLOT_BY_CATEGORY[recipe.category]);
  const replacedItem = useMember(({ member }) =>
    findById(getDay(member, date, catalog).items, getMealItemId(slot)),
  );

  async function addToPlan(): Promise<void> {
    onClose();
    if (await dispatch({ type: 'planMeal', date, slot, recipeId: recipe.id }))
      showToast({ kind: 'success', title: t('nutrition.added') });
  }

  if (!isRecipeSuitable(recipe, profile)) {
    return (
      <Sheet title={t('nutrition.addToPlan')} onClose={onClose}>
        <Text color="muted">{t('nutrition.unsuitable')}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('nutrition.addToPlan')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isDisabled={replacedItem?.done} onPress={addToPlan} />}
    >
      <ChipGroup
        label={t('today.chooseDay')}
        options={listDates(today, addDays(today, 6))}
        selection={date}
        getLabel={(option) => formatRelativeDate(option, today)}
        onPress={setDate}
      />
      <ChipGroup
        label={t('nutrition.meal')}
        options={MEAL_SLOTS}
        selection={slot}
        getLabel={(option) => t(`terms.meal.${option}`)}
        onPress={setSlot}
      />
      {replacedItem && (
        <Text variant="small" color="muted">
          {t(replacedItem.done ? 'nutrition.alreadyEaten' : 'nutrition.replaces', {
            title: replacedItem.title,
          })}
        </Text>
      )}
    </Sheet>
  );
}
