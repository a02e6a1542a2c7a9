import { ItemTick } from '@/components/today/ItemTick';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { isHabitDue } from '@/domain/habits/dueItems';
import { getHabitSettings } from '@/domain/habits/memberHabits';
import type { MemberHabit } from '@/domain/habits/types';
import { getHabitWeek, getWeeklyTarget } from '@/domain/habits/weeks';
import { isToggledOn } from '@/domain/member/toggles';
import type { Summary } from '@/domain/member/types';
import { useDayItems } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { HabitCounter } from './HabitCounter';
import { describeWeeklyProgress } from './habitText';

function describeScheduleStatus(summary: Summary, habit: MemberHabit, today: DateKey): string | undefined {
  if (!isToggledOn(habit.events, today)) return t('habits.dropped');

  const { schedule } = getHabitSettings(habit, today);
  if (schedule.kind !== 'weekly')
    return isHabitDue(summary, habit, today) ? undefined : t('habits.notDueToday');

  const week = getHabitWeek(summary, habit, today);
  const target = getWeeklyTarget(week);
  return joinDetails(
    describeWeeklyProgress(week),
    target > 0 && target < schedule.timesPerWeek && t('habits.shortWeek', { target }),
  );
}

export function HabitTodayCard({ habit }: { habit: MemberHabit }) {
  const today = useMember((state) => state.today);
  const statusText = useMember(({ summary }) => describeScheduleStatus(summary, habit, today));
  const item = useDayItems(today, 'habit').find(({ refId }) => refId === habit.id);
  if (!item) return null;

  const { goal } = getHabitSettings(habit, today);
  return (
    <Card>
      <ListRow
        title={t(goal.kind === 'avoid' ? 'habits.avoidedToday' : 'habits.doneToday')}
        subtitle={statusText}
        trailing={<ItemTick date={today} item={item} />}
      />
      {goal.kind === 'count' && <HabitCounter date={today} habit={habit} goal={goal} />}
    </Card>
  );
}
