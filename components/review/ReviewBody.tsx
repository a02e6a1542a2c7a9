import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';

import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { addDays, getWeekEnd, type DateKey } from '@/domain/dates';
import { isRecoveringOn } from '@/domain/pregnancy/recovery';
import {
  getLastWeekStart,
  getWeeklyReview,
  getWeekTotals,
  hasReview,
  isReviewSeen,
  WEEKLY_MINUTES_GUIDELINE,
  type WeeklyReview,
} from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { ChangeTag } from './ChangeTag';
import { ReviewGoal } from './ReviewGoal';
import { ReviewHabits } from './ReviewHabits';
import { SuggestionCard } from './SuggestionCard';
import { WinsCard } from './WinsCard';

/** A week of recovery, or one with no planned workout, shows the workouts that she logged. */
function describeWorkouts(
  { plannedCount, plannedDoneCount, workoutCount }: WeeklyReview,
  isRecovering: boolean,
) {
  if (isRecovering || plannedCount === 0)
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
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const review = getWeeklyReview(summary, weekStart);
  const previousWeekStart = addDays(weekStart, -7);
  const isRecovering = isRecoveringOn(summary, getWeekEnd(weekStart));
  const minutesText = isRecovering
    ? t('review.minuteCount', { count: review.minutes })
    : t('review.minutes', { minutes: review.minutes, guideline: WEEKLY_MINUTES_GUIDELINE });
  const periodsText = describePeriodDays(review);
  const isUnseen = !isReviewSeen(summary, weekStart);

  useEffect(() => {
    if (isUnseen) void dispatch({ type: 'markReview', weekStart, state: 'seen' });
  }, [isUnseen, weekStart, dispatch]);

  return (
    <>
      <WinsCard review={review} />
      {periodsText !== '' && <Text color="muted">{periodsText}</Text>}
      <ReviewGoal weekStart={weekStart} />
      <StatGrid>
        <StatTile icon={Dumbbell} accent="primary" {...describeWorkouts(review, isRecovering)} />
        <StatTile
          icon={Sparkles}
          accent="primary"
          value={review.points}
          label={t('review.points', { count: review.points })}
        />
      </StatGrid>
      <Card className="gap-2 p-4">
        <Text variant="subheading">{minutesText}</Text>
        {!isRecovering && (
          <ProgressBar label={minutesText} accent="calm" ratio={review.minutes / WEEKLY_MINUTES_GUIDELINE} />
        )}
        {hasReview(summary, previousWeekStart, today) && (
          <ChangeTag
            measure="minutes"
            previous={getWeekTotals(summary, previousWeekStart).minutes}
            current={review.minutes}
          />
        )}
        {!isRecovering && (
          <Text variant="small" color="muted">
            {t('review.guideline', { guideline: WEEKLY_MINUTES_GUIDELINE })}
          </Text>
        )}
      </Card>
      <ReviewHabits review={review} />
      {weekStart === getLastWeekStart(today) && (
        <Section title={t('review.suggestionTitle')}>
          <SuggestionCard review={review} />
        </Section>
      )}
    </>
  );
}
