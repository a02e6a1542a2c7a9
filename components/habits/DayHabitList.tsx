import { Text } from '@/components/ui/display/Text';
import { ListGroup } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { listVisibleHabitEntries } from '@/domain/habits/dueItems';
import { findTwoMinuteHintHabit } from '@/domain/habits/recovery';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { DayHabitRow } from './DayHabitRow';

export function DayHabitList({ date }: { date: DateKey }) {
  const entries = useMember(({ member, summary, catalog, today }) =>
    listVisibleHabitEntries(summary, getDay(member, date, catalog), today),
  );
  const hintHabitId = useMember(({ member, summary, catalog, today, firstOpenDate }) =>
    date === today
      ? findTwoMinuteHintHabit(summary, getDay(member, date, catalog), firstOpenDate)?.id
      : undefined,
  );
  if (entries.length === 0) return <Text color="muted">{t('habits.noneDue')}</Text>;

  return (
    <ListGroup>
      {entries.map(({ habit, item }) => (
        <DayHabitRow
          key={habit.id}
          date={date}
          habit={habit}
          item={item}
          hasTwoMinuteHint={habit.id === hintHabitId}
        />
      ))}
    </ListGroup>
  );
}
