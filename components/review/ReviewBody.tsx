import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect } from 'react';

import { describeStrength } from '@/components/habits/habitText';
import { Card } from '@/components/ui/layout/Card';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Notice } from '@/components/ui/feedback/Notice';
import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Section } from '@/components/ui/layout/Section';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { Text } from '@/components/ui/display/Text';
import { findById } from '@/domain/collections';
import type { DateKey } from '@/domain/dates';
import { getHabitTitle } from '@/domain/habits/memberHabits';
import {
  findWeeklyWin,
  getLastWeekStart,
  getWeeklyReview,
  isReviewSeen,
  WEEKLY_MINUTES_GUIDELINE,
  type WeeklyReview,
} from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatChange, joinDetails } from '@/locales/format';

import { SuggestionCard } from './SuggestionCard';

/** A week with no planned workout, such as a paused one, shows the workouts that she logged. */
function describeWorkouts({ plannedCount, plannedDoneCount, workoutCount }: WeeklyReview) {
  if (plannedCount === 0)
    return { value: workoutCount, label: t('review.workouts', { count: workoutCount }) };
  return {
    value: t('review.workoutRatio', { done: plannedDoneCount, planned: plannedCount }),
    label: t('review.plannedWorkouts'),
  };
}

function describePeriodDays(review: WeeklyReview): string {
  return (['paused', 'away', 'lowEnergy'] as const)
    .filter((state) => review[`${state}DayCount`] > 0)
    .map((state) => t(`review.${state}Days`, { count: review[`${state}DayCount`] }))
    .join(' ');
}

export function ReviewBody({ weekStart }: { weekStart: DateKey }) {
  const summary = useMember((state) => state.summary);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const review = getWeeklyReview(summary, weekStart);
  const win = findWeeklyWin(review);
  const winHabit = win.kind === 'habit' ? findById(summary.habits, win.habitId) : undefined;
  const winTitle = winHabit && getHabitTitle(winHabit, catalog);
  const minutesText = t('review.minutes', { minutes: review.minutes, guideline: WEEKLY_MINUTES_GUIDELINE });
  const periodsText = describePeriodDays(review);
  const isUnseen = !isReviewSeen(summary, weekStart);

  useEffect(() => {
    if (isUnseen) void dispatch({ type: 'markReview', weekStart, state: 'seen' });
  }, [isUnseen, weekStart, dispatch]);

  return (
    <>
      <Notice
        icon={Trophy}
        accent="streak"
        title={t('review.winTitle')}
        message={t(`review.wins.${win.kind}`, { count: win.count, title: winTitle })}
      />
      {periodsText !== '' && <Text color="muted">{periodsText}</Text>}
      <StatGrid>
        <StatTile icon={Dumbbell} accent="primary" {...describeWorkouts(review)} />
        <StatTile
          icon={Sparkles}
          accent="primary"
          value={review.points}
          label={t('review.points', { count: review.points })}
        />
      </StatGrid>
      <Card className="gap-2 p-4">
        <Text variant="subheading">{minutesText}</Text>
        <ProgressBar label={minutesText} accent="calm" ratio={review.minutes / WEEKLY_MINUTES_GUIDELINE} />
        <Text variant="small" color="muted">
          {t('review.guideline', { guideline: WEEKLY_MINUTES_GUIDELINE })}
        </Text>
      </Card>
      {review.habits.length > 0 && (
        <Section title={t('habits.title')}>
          <ListGroup>
            {review.habits.map(({ habit, tickCount, dayCount, percent, change }) => (
              <ListRow
                key={habit.id}
                title={getHabitTitle(habit, catalog)}
                subtitle={joinDetails(
                  t('review.habitDays', { days: tickCount, count: dayCount }),
                  describeStrength(percent),
                )}
                value={formatChange(change)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {weekStart === getLastWeekStart(today) && (
        <Section title={t('review.suggestionTitle')}>
          <SuggestionCard review={review} />
        </Section>
      )}
    </>
  );
}
