import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { CustomHabitSheet } from '@/components/habits/CustomHabitSheet';
import { getHabitIcon } from '@/components/habits/habitIcons';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { IconSquare } from '@/components/ui/display/Icon';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { HABIT_CATEGORIES, type HabitCategory } from '@/domain/catalog/vocabulary';
import { findById } from '@/domain/collections';
import { listActiveHabits } from '@/domain/habits/memberHabits';
import { MAX_ACTIVE_HABITS } from '@/domain/limits';
import { useMember } from '@/hooks/member/useMember';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t } from '@/locales';

export default function AddHabitScreen() {
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const navigateWhenFocused = useNavigateWhenFocused();
  const [category, setCategory] = useState<HabitCategory>('movement');
  const [isWriting, setIsWriting] = useState(false);
  const activeHabits = useMember(({ summary }) => listActiveHabits(summary, today));
  const isFull = activeHabits.length >= MAX_ACTIVE_HABITS;
  const options = catalog.habits
    .list()
    .filter((habit) => habit.category === category && !findById(activeHabits, habit.id));

  function openHabit(habitId: string): void {
    navigateWhenFocused(() => router.replace(`/habits/${habitId}`));
  }

  async function adoptHabit(habitId: string): Promise<void> {
    if (await dispatch({ type: 'adoptHabit', habitId })) openHabit(habitId);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('habits.add')} />}
      footer={
        <Button
          variant="tinted"
          icon={PenLine}
          label={t('habits.writeOwn')}
          isDisabled={isFull}
          onPress={() => setIsWriting(true)}
        />
      }
    >
      {isFull && <Notice icon={Info} accent="streak" message={t('habits.full')} />}
      <ChipGroup
        isLabelHidden
        label={t('habits.title')}
        options={HABIT_CATEGORIES}
        selection={category}
        getLabel={(option) => t(`terms.habitCategory.${option}`)}
        onPress={setCategory}
      />
      <ListGroup>
        {options.map(({ id, title, reason }) => (
          <ListRow
            key={id}
            leading={<IconSquare icon={getHabitIcon(title, category)} accent="done" />}
            title={title}
            subtitle={reason}
            trailing={
              <IconButton
                variant="surface"
                icon={Plus}
                color="primary"
                label={t('habits.addNamed', { title })}
                isDisabled={isFull}
                onPress={() => adoptHabit(id)}
              />
            }
          />
        ))}
      </ListGroup>
      {isWriting && <CustomHabitSheet onAdopted={openHabit} onClose={() => setIsWriting(false)} />}
    </Screen>
  );
}
