import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Icon } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/List';
import { createSkipMealAction } from '@/domain/actions/payloads';
import type { DateKey } from '@/domain/dates';
import type { EmptyMealSlot } from '@/domain/meals/types';
import { isMealChangeDate } from '@/domain/meals/week';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { getMealLabel } from './mealText';

export function EmptySlotRow({ date, emptySlot }: { date: DateKey; emptySlot: EmptyMealSlot }) {
  const dispatch = useMember((state) => state.dispatch);
  const canUndoSkip = useMember(
    ({ actor, summary, today }) => actor === 'member' && isMealChangeDate(summary, date, today),
  );
  const mealLabel = getMealLabel(emptySlot);
  const undoButton = (
    <Button
      variant="plain"
      size="compact"
      label={t('nutrition.skip.undo')}
      accessibilityLabel={t('nutrition.skip.undoLabel', { meal: mealLabel.toLowerCase() })}
      onPress={() => dispatch(createSkipMealAction(date, emptySlot, false))}
    />
  );
  return (
    <ListRow
      leading={
        <View className="h-12 w-12 items-center justify-center rounded-2xl bg-surface">
          <Icon icon={UtensilsCrossed} color="muted" />
        </View>
      }
      title={mealLabel}
      titleColor="muted"
      subtitle={t(`nutrition.emptySlot.${emptySlot.reason}`)}
      trailing={emptySlot.reason === 'skipped' && canUndoSkip && undoButton}
    />
  );
}
