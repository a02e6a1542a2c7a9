import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';

import { TrendChart } from '@/components/progress/TrendChart';
import { MonthCalendar } from '@/components/ui/calendar/MonthCalendar';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { isLoggableDate } from '@/domain/actions/dateRules';
import type { DateKey } from '@/domain/dates';
import { getHabitDayStatus, listStrengthTrend } from '@/domain/habits/insights';
import { isBeforeAdoption } from '@/domain/habits/memberHabits';
import { getHabitRuns } from '@/domain/habits/runs';
import { getHabitPercent } from '@/domain/habits/strength';
import type { MemberHabit } from '@/domain/habits/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { HabitInsightNotice } from './HabitInsightNotice';
import { describeStrength } from './habitText';

export function HabitHistory({ habit, isActive }: { habit: MemberHabit; isActive: boolean }) {
  const summary = useMember((state) => state.summary);
  const today = useMember((state) => state.today);
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const dispatch = useMember((state) => state.dispatch);
  const trend = listStrengthTrend(summary, habit.id, firstOpenDate);
  const runs = getHabitRuns(summary, habit, firstOpenDate);
  const getStatus = (date: DateKey) => getHabitDayStatus(summary, habit, date);
  const isSelectable = (date: DateKey) =>
    isActive && isLoggableDate(summary, date, today) && !isBeforeAdoption(habit, date);

  return (
    <>
      <Section title={t('habits.trendTitle')}>
        <Card className="gap-2 p-4">
          <Text variant="subheading" color="done">
            {describeStrength(getHabitPercent(summary, habit.id, firstOpenDate))}
          </Text>
          <TrendChart title={t('habits.trendTitle')} accent="done" points={trend} />
          {trend.length === 0 && <Text color="muted">{t('habits.trendEmpty')}</Text>}
        </Card>
      </Section>
      <StatGrid>
        <StatTile
          icon={Flame}
          accent="streak"
          value={runs.current}
          label={t(`habits.currentRun.${runs.unit}`)}
        />
        <StatTile icon={Trophy} accent="streak" value={runs.best} label={t('habits.bestRun')} />
      </StatGrid>
      <Section title={t('habits.calendarTitle')}>
        {isActive && (
          <Text variant="small" color="muted">
            {t('habits.calendarHelp')}
          </Text>
        )}
        <MonthCalendar
          today={today}
          minDate={summary.joinedDate}
          maxDate={today}
          getStatus={getStatus}
          isSelectable={isSelectable}
          onSelect={(date) =>
            dispatch({ type: 'tickHabit', date, habitId: habit.id, done: getStatus(date) !== 'active' })
          }
        />
      </Section>
      <HabitInsightNotice habit={habit} />
    </>
  );
}
