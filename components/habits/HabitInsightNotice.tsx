import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { Notice } from '@/components/ui/feedback/Notice';
import { listOftenMissedWeekdays, listUsualWeekdays } from '@/domain/habits/insights';
import { getHabitSettings } from '@/domain/habits/memberHabits';
import type { MemberHabit } from '@/domain/habits/types';
import type { Weekday } from '@/domain/member/trainingDays';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import type { MemberState } from '@/stores/memberState.store';

function formatWeekdays(weekdays: Weekday[]): string {
  return weekdays.map((weekday) => t(`habits.weekdays.${weekday}`)).join(', ');
}

function describeWeekdayPattern(habit: MemberHabit, { summary, today, firstOpenDate }: MemberState): string {
  const { goal, schedule } = getHabitSettings(habit, today);
  if (schedule.kind === 'weekly') {
    const weekdays = formatWeekdays(listUsualWeekdays(summary, habit, firstOpenDate));
    return weekdays ? t('habits.usualWeekdays', { weekdays }) : t('habits.noUsualWeekdays');
  }
  const weekdays = formatWeekdays(listOftenMissedWeekdays(summary, habit, firstOpenDate));
  return weekdays ? t(`habits.missedWeekdays.${goal.kind}`, { weekdays }) : t('habits.noMissedWeekdays');
}

export function HabitInsightNotice({ habit }: { habit: MemberHabit }) {
  const message = useMember((state) => describeWeekdayPattern(habit, state));
  return <Notice icon={Lightbulb} accent="calm" message={message} />;
}
