import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';

import { HabitStrengthRow } from '@/components/habits/HabitStrengthRow';
import { ReorderHabitsSheet } from '@/components/habits/ReorderHabitsSheet';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { EmptyState } from '@/components/ui/feedback/States';
import { ListGroup } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { listActiveHabits, listHabits } from '@/domain/habits/memberHabits';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function HabitsScreen() {
  const summary = useMember((state) => state.summary);
  const today = useMember((state) => state.today);
  const [isReordering, setIsReordering] = useState(false);
  const activeHabits = listActiveHabits(summary, today);
  const droppedHabits = listHabits(summary).filter((habit) => !activeHabits.includes(habit));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('habits.title')}
          actions={
            activeHabits.length > 1 && (
              <Button
                variant="plain"
                size="compact"
                label={t('habits.reorder')}
                onPress={() => setIsReordering(true)}
              />
            )
          }
        />
      }
      footer={<Button icon={Plus} label={t('habits.add')} onPress={() => router.push('/habits/add')} />}
    >
      <Text color="muted">{t('habits.intro')}</Text>
      <ListGroup>
        {activeHabits.map((habit) => (
          <HabitStrengthRow key={habit.id} habit={habit} />
        ))}
      </ListGroup>
      {activeHabits.length === 0 && (
        <EmptyState icon={Sprout} title={t('habits.emptyTitle')} message={t('habits.emptyMessage')} />
      )}
      {droppedHabits.length > 0 && (
        <Section title={t('habits.dropped')}>
          <ListGroup>
            {droppedHabits.map((habit) => (
              <HabitStrengthRow key={habit.id} habit={habit} />
            ))}
          </ListGroup>
        </Section>
      )}
      {isReordering && <ReorderHabitsSheet onClose={() => setIsReordering(false)} />}
    </Screen>
  );
}
