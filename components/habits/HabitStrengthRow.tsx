import { router } from 'expo-router';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import { getHabitStage } from '@/domain/habits/insights';
import { getHabitSettings, getHabitTitle } from '@/domain/habits/memberHabits';
import { getHabitPercent } from '@/domain/habits/strength';
import type { MemberHabit } from '@/domain/habits/types';
import { useMember } from '@/hooks/member/useMember';
import { joinDetails } from '@/locales/format';

import { HabitPlant } from './HabitPlant';
import { describeGoal, describeSchedule, describeStrength } from './habitText';

export function HabitStrengthRow({ habit, isReadOnly }: { habit: MemberHabit; isReadOnly?: boolean }) {
  const catalog = useMember((state) => state.catalog);
  const { goal, schedule } = useMember(({ today }) => getHabitSettings(habit, today));
  const percent = useMember(({ summary, firstOpenDate }) =>
    getHabitPercent(summary, habit.id, firstOpenDate),
  );
  return (
    <ListRow
      leading={<HabitPlant habitId={habit.id} stage={getHabitStage(percent)} size={48} />}
      title={getHabitTitle(habit, catalog)}
      subtitle={joinDetails(describeGoal(goal), describeSchedule(schedule))}
      onPress={isReadOnly ? undefined : () => router.push(`/habits/${habit.id}`)}
    >
      <Text variant="small" color="done">
        {describeStrength(percent)}
      </Text>
      <View aria-hidden className="pt-1">
        <ProgressBar label={describeStrength(percent)} ratio={percent / 100} />
      </View>
    </ListRow>
  );
}
