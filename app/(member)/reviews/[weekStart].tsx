import { useLocalSearchParams } from 'expo-router';

import { ReviewBody } from '@/components/review/ReviewBody';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { hasReview } from '@/domain/review/weeklyReview';
import { dateKeySchema } from '@/domain/validation';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatWeekRange } from '@/locales/format';

export default function ReviewScreen() {
  const { data: weekStart } = dateKeySchema.safeParse(useLocalSearchParams().weekStart);
  const summary = useMember((state) => state.summary);
  const today = useMember((state) => state.today);
  if (!weekStart || !hasReview(summary, weekStart, today)) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title={t('review.title')} subtitle={formatWeekRange(weekStart)} />}>
      <ReviewBody weekStart={weekStart} />
    </Screen>
  );
}
