import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWindowDimensions, View } from 'react-native';

import { IconSquare, type IconComponent } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import type { Accent } from '@/constants/colors';
import { getWeekStart, type DateKey } from '@/domain/dates';
import { getWeekTotals } from '@/domain/review/weeklyReview';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

const MIN_COLUMN_WIDTH = 88;

interface StatColumnProps {
  icon: IconComponent;
  accent: Accent;
  value: string | number;
  label: string;
}

function StatColumn({ icon, accent, value, label }: StatColumnProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      className="grow items-center px-1 py-4"
      style={{ flexBasis: MIN_COLUMN_WIDTH * fontScale }}
    >
      <IconSquare icon={icon} accent={accent} />
      <Text variant="heading" className="pt-2">
        {value}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

/** A ratio to the planned count would omit an unplanned workout, so such a week shows its total. */
function describeWeek({ workoutCount, plannedCount, plannedDoneCount }: ReturnType<typeof getWeekTotals>) {
  if (plannedCount === 0 || workoutCount > plannedDoneCount)
    return { value: workoutCount, label: t('player.summary.weekWorkouts', { count: workoutCount }) };
  return {
    value: t('review.workoutRatio', { done: plannedDoneCount, planned: plannedCount }),
    label: t('player.summary.weekWorkouts', { count: plannedCount }),
  };
}

/** The points that a workout earned, the workouts in the week of its `date`, and her streak. */
export function SummaryStats({ date, earnedPoints }: { date: DateKey; earnedPoints: number }) {
  const weekTotals = useMember(({ summary }) => getWeekTotals(summary, getWeekStart(date)));
  const streak = useMember(({ summary, firstOpenDate }) => getCurrentStreak(summary, firstOpenDate));
  return (
    <Card className="flex-row flex-wrap">
      <StatColumn
        icon={Sparkles}
        accent="primary"
        value={`+${earnedPoints}`}
        label={t('player.summary.points', { count: earnedPoints })}
      />
      <StatColumn icon={CalendarCheck} accent="done" {...describeWeek(weekTotals)} />
      <StatColumn icon={Flame} accent="streak" value={streak} label={t('player.summary.streak')} />
    </Card>
  );
}
