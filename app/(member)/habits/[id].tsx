import { useLocalSearchParams } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';

import { HabitHistory } from '@/components/habits/HabitHistory';
import { HabitPlanSection } from '@/components/habits/HabitPlanSection';
import { getTwoMinuteVersion } from '@/components/habits/habitText';
import { ItemTick } from '@/components/today/ItemTick';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ListRow } from '@/components/ui/layout/List';
import { Notice } from '@/components/ui/feedback/Notice';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { findById } from '@/domain/collections';
import { getHabitTitle } from '@/domain/habits/memberHabits';
import { isToggledOn } from '@/domain/member/toggles';
import { useDayItems } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function HabitScreen() {
  const { id: habitId } = useLocalSearchParams<{ id: string }>();
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const habit = useMember(({ summary }) => findById(summary.habits, habitId));
  const item = useDayItems(today, 'habit').find(({ refId }) => refId === habitId);
  const [isConfirmingDrop, setIsConfirmingDrop] = useState(false);
  if (!habit) return <NotFoundScreen />;

  const title = getHabitTitle(habit, catalog);
  const isActive = isToggledOn(habit.events, today);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        !isActive && (
          <Button label={t('habits.takeUpAgain')} onPress={() => dispatch({ type: 'adoptHabit', habitId })} />
        )
      }
    >
      <PageIntro title={title} message={catalog.habits.find(habitId)?.reason} />
      {item && (
        <Card>
          <ListRow title={t('habits.doneToday')} trailing={<ItemTick date={today} item={item} />} />
        </Card>
      )}
      <Notice
        icon={Timer}
        accent="done"
        title={t('today.twoMinuteVersion')}
        message={getTwoMinuteVersion(habitId, catalog)}
      />
      <HabitPlanSection habit={habit} />
      <HabitHistory habit={habit} isActive={isActive} />
      {isActive && (
        <Button variant="plain" label={t('habits.drop')} onPress={() => setIsConfirmingDrop(true)} />
      )}
      {isConfirmingDrop && (
        <ConfirmSheet
          title={t('habits.dropTitle', { title })}
          message={t('habits.dropMessage')}
          confirmLabel={t('habits.dropConfirm')}
          onConfirm={() => dispatch({ type: 'dropHabit', habitId })}
          onClose={() => setIsConfirmingDrop(false)}
        />
      )}
    </Screen>
  );
}
