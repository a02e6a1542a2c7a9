import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { FieldError } from '@/components/ui/fields/TextField';
import { createSwapMealAction } from '@/domain/actions/payloads';
import type { Recipe } from '@/domain/catalog/schema';
import { MEAL_SLOTS } from '@/domain/catalog/vocabulary';
import { findById } from '@/domain/collections';
import { addDays, getLaterDate, listDates } from '@/domain/dates';
import { getMealTarget, SLOT_BY_CATEGORY } from '@/domain/meals/items';
import { findMealRefusal } from '@/domain/meals/swaps';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';
import { showToast } from '@/stores/toast.store';

export function AddToPlanSheet({ recipe, onClose }: { recipe: Recipe; onClose: () => void }) {
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const [selectedDate, setSelectedDate] = useState(today);
  // The sheet can stay open past midnight.
  const date = getLaterDate(selectedDate, today);
  const [slot, setSlot] = useState(SLOT_BY_CATEGORY[recipe.category]);
  const target = getMealTarget(slot, recipe.category === 'side' && slot === 'dinner');
  const replacedItem = useMember(({ member, catalog }) =>
    findById(getDay(member, date, catalog).items, target.id),
  );
  const refusal = useMember(({ member, catalog }) => findMealRefusal(member, date, target, recipe, catalog));

  async function addToPlan(): Promise<void> {
    onClose();
    if (await dispatch(createSwapMealAction(date, target, recipe.id)))
      showToast({ kind: 'success', title: t('nutrition.added') });
  }

  if (refusal === 'unsuitableRecipe') {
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
      footer={
        <>
          {refusal === 'oilyFishLimit' && <FieldError message={t('nutrition.oilyFishLimit')} />}
          {refusal !== 'oilyFishLimit' && replacedItem && (
            <Text variant="small" color="muted">
              {t(replacedItem.done ? 'nutrition.alreadyEaten' : 'nutrition.replaces', {
                title: replacedItem.title,
              })}
            </Text>
          )}
          <Button label={t('common.save')} isDisabled={refusal !== null} onPress={addToPlan} />
        </>
      }
    >
      <ChipGroup
        label={t('today.chooseDay')}
        options={listDates(today, addDays(today, 6))}
        selection={date}
        getLabel={(option) => formatRelativeDate(option, today)}
        onPress={setSelectedDate}
      />
      <ChipGroup
        label={t('nutrition.meal')}
        options={MEAL_SLOTS}
        selection={slot}
        getLabel={(option) => t(`terms.meal.${option}`)}
        onPress={setSlot}
      />
    </Sheet>
  );
}
