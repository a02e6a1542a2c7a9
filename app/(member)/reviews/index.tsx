import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';

import { EmptyState } from '@/components/ui/feedback/States';
import { CardList } from '@/components/ui/layout/CardList';
import { ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { addDays, type DateKey } from '@/domain/dates';
import { getFirstReviewWeekStart, getWeekTotals, listReviewWeekStarts } from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate, formatMinutes, formatWeekRange, joinDetails } from '@/locales/format';

export default function ReviewsScreen() {
  const summary = useMember((state) => state.summary);
  const today = useMember((state) => state.today);
  const firstReviewDate = addDays(getFirstReviewWeekStart(summary), 7);

  function renderWeek(weekStart: DateKey) {
    const { minutes, points } = getWeekTotals(summary, weekStart);
    return (
      <ListRow
        title={formatWeekRange(weekStart)}
        subtitle={joinDetails(formatMinutes(minutes), t('review.pointCount', { count: points }))}
        onPress={() => router.push(`/reviews/${weekStart}`)}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('review.listTitle')} />}>
      <CardList
        items={listReviewWeekStarts(summary, today)}
        getKey={String}
        renderRow={renderWeek}
        emptyState={
          <EmptyState
            icon={NotebookText}
            title={t('review.emptyTitle', { date: formatDate(firstReviewDate, 'long') })}
            message={t('review.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
