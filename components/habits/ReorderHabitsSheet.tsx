import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { getHabitTitle, listActiveHabits } from '@/domain/habits/memberHabits';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Each move is saved at once, so closing the sheet discards nothing. */
export function ReorderHabitsSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useMember((state) => state.dispatch);
  const habits = useMember(({ summary, today, catalog }) =>
    listActiveHabits(summary, today).map((habit) => ({ id: habit.id, title: getHabitTitle(habit, catalog) })),
  );

  function moveHabit(habitId: string, newIndex: number): void {
    const otherIds = habits.map(({ id }) => id).filter((id) => id !== habitId);
    const habitIds = [...otherIds.slice(0, newIndex), habitId, ...otherIds.slice(newIndex)];
    void dispatch({ type: 'reorderHabits', habitIds });
  }

  return (
    <Sheet
      title={t('habits.reorder')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text color="muted">{t('habits.reorderHelp')}</Text>
      <ListGroup>
        {habits.map(({ id, title }, index) => (
          <ListRow
            key={id}
            title={title}
            trailing={
              <>
                <IconButton
                  isRepeatable
                  icon={ArrowUp}
                  label={t('habits.moveUp', { title })}
                  isDisabled={index === 0}
                  onPress={() => moveHabit(id, index - 1)}
                />
                <IconButton
                  isRepeatable
                  icon={ArrowDown}
                  label={t('habits.moveDown', { title })}
                  isDisabled={index === habits.length - 1}
                  onPress={() => moveHabit(id, index + 1)}
                />
              </>
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
