import { View } from 'react-native';

import { HabitPlant } from '@/components/habits/HabitPlant';
import { describeHabitWeek, describeStrength } from '@/components/habits/habitText';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { rankByScore } from '@/domain/collections';
import { getHabitStage } from '@/domain/habits/insights';
import { getHabitTitle } from '@/domain/habits/memberHabits';
import type { WeeklyReview } from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { ChangeTag } from './ChangeTag';

/** The habits of the reviewed week, by descending `weightedDayCount`. */
export function ReviewHabits({ review }: { review: WeeklyReview }) {
  const catalog = useMember((state) => state.catalog);
  if (review.habits.length === 0) return null;
  return (
    <Section title={t('habits.title')}>
      <ListGroup>
        {rankByScore(review.habits, ({ weightedDayCount }) => weightedDayCount).map((row) => (
          <ListRow
            key={row.habit.id}
            leading={<HabitPlant habitId={row.habit.id} stage={getHabitStage(row.percent)} size={48} />}
            title={getHabitTitle(row.habit, catalog)}
            subtitle={joinDetails(describeHabitWeek(row), describeStrength(row.percent))}
          >
            <View className="pt-1">
              <ChangeTag measure="strength" previous={row.percent - row.change} current={row.percent} />
            </View>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
