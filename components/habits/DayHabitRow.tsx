import { router } from 'expo-router';
import { memo } from 'react';

import { ItemTick } from '@/components/today/ItemTick';
import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import type { HabitEntry } from '@/domain/habits/dueItems';
import { getHabitSettings, getHabitTitle, isHabitDeleted } from '@/domain/habits/memberHabits';
import { getHabitPercent } from '@/domain/habits/strength';
import { getHabitWeek } from '@/domain/habits/weeks';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { HabitCounter } from './HabitCounter';
import { getHabitIcon } from './habitIcons';
import { describeCue, describeStrength, describeWeeklyProgress, getTwoMinuteVersion } from './habitText';

interface DayHabitRowProps extends HabitEntry {
  date: DateKey;
  hasTwoMinuteHint: boolean;
}

export const DayHabitRow = memo(function DayHabitRow({
  date,
  habit,
  item,
  hasTwoMinuteHint,
}: DayHabitRowProps) {
  const catalog = useMember((state) => state.catalog);
  const percent = useMember(({ summary, firstOpenDate }) =>
    getHabitPercent(summary, habit.id, firstOpenDate),
  );
  const title = getHabitTitle(habit, catalog);
  const { goal, schedule } = getHabitSettings(habit, date);
  const weeklyProgress = useMember(
    ({ summary }) => schedule.kind === 'weekly' && describeWeeklyProgress(getHabitWeek(summary, habit, date)),
  );
  const note = joinDetails(
    goal.kind === 'avoid' && t(item.done ? 'habits.avoided' : 'habits.avoidPrompt'),
    weeklyProgress,
    hasTwoMinuteHint && t('habits.keepItSmall', { version: getTwoMinuteVersion(habit.id, catalog) }),
  );

  return (
    <>
      <ListRow
        leading={
          <IconSquare icon={getHabitIcon(title, catalog.habits.find(habit.id)?.category)} accent="done" />
        }
        title={title}
        subtitle={habit.plan?.cue ? describeCue(habit.plan.cue) : describeStrength(percent)}
        trailing={<ItemTick date={date} item={{ ...item, title }} />}
        onPress={isHabitDeleted(habit) ? undefined : () => router.push(`/habits/${habit.id}`)}
      >
        {note !== '' && (
          <Text variant="small" color="done">
            {note}
          </Text>
        )}
      </ListRow>
      {goal.kind === 'count' && <HabitCounter date={date} habit={habit} goal={goal} />}
    </>
  );
});
