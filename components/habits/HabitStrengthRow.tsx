import { router } from 'expo-router';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/List';
import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { getHabitTitle } from '@/domain/habits/memberHabits';
import { getHabitPercent } from '@/domain/habits/strength';
import type { MemberHabit } from '@/domain/member/types';
import { useMember } from '@/hooks/member/useMember';

import { getHabitIcon } from './habitIcons';
import { describeStrength } from './habitText';

export function HabitStrengthRow({ habit, isReadOnly }: { habit: MemberHabit; isReadOnly?: boolean }) {
  const catalog = useMember((state) => state.catalog);
  const percent = useMember(({ summary, firstOpenDate }) =>
    getHabitPercent(summary, habit.id, firstOpenDate),
  );
  return (
    <ListRow
      leading={<IconSquare icon={getHabitIcon(catalog.habits.find(habit.id))} accent="done" />}
      title={getHabitTitle(habit, catalog)}
      subtitle={describeStrength(percent)}
      onPress={isReadOnly ? undefined : () => router.push(`/habits/${habit.id}`)}
    >
      <View aria-hidden className="pt-1">
        <ProgressBar label={describeStrength(percent)} ratio={percent / 100} />
      </View>
    </ListRow>
  );
}
