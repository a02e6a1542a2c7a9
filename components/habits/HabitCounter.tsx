import * as Haptics from 'expo-haptics';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { isLoggableDate } from '@/domain/actions/dateRules';
import type { DateKey } from '@/domain/dates';
import { getHabitProgress } from '@/domain/habits/dayProgress';
import { getHabitTitle } from '@/domain/habits/memberHabits';
import type { CountGoal } from '@/domain/habits/settings';
import type { MemberHabit } from '@/domain/habits/types';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { CountStepper } from './CountStepper';
import { describeTarget } from './habitText';

interface HabitCounterProps {
  date: DateKey;
  habit: MemberHabit;
  goal: CountGoal;
}

export function HabitCounter({ date, habit, goal }: HabitCounterProps) {
  const dispatch = useMember((state) => state.dispatch);
  const title = useMember(({ catalog }) => getHabitTitle(habit, catalog));
  const isEnabled = useMember(({ summary, today }) => isLoggableDate(summary, date, today));
  const count = useMember(
    ({ member, catalog }) => getHabitProgress(habit, getDay(member, date, catalog)).count,
  );
  const valueText = t('habits.countProgress', { done: count, target: describeTarget(goal) });

  function changeCount(delta: 1 | -1): void {
    void dispatch({ type: 'changeHabitCount', date, habitId: habit.id, delta, target: goal.target });
    if (delta > 0) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }

  return (
    <View className="pb-3 pl-3 pr-2">
      <CountStepper
        label={title}
        valueText={valueText}
        canDecrease={isEnabled && count > 0}
        canIncrease={isEnabled && count < goal.target}
        onStep={changeCount}
      >
        <View aria-hidden>
          <ProgressBar label={valueText} ratio={count / goal.target} />
        </View>
      </CountStepper>
    </View>
  );
}
