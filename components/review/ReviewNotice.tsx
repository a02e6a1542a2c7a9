import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';

import { Notice } from '@/components/ui/feedback/Notice';
import { isOnGentlePlan } from '@/domain/pregnancy/gentlePlan';
import { getLastWeekStart, hasReview, isReviewSeen } from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Offers last week's review from 03:00 on Monday until she has opened it. */
export function ReviewNotice() {
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const weekStart = getLastWeekStart(firstOpenDate);
  const isOffered = useMember(
    ({ summary }) =>
      !isOnGentlePlan(summary) &&
      hasReview(summary, weekStart, firstOpenDate) &&
      !isReviewSeen(summary, weekStart),
  );
  if (!isOffered) return null;
  return (
    <Notice
      icon={NotebookText}
      accent="calm"
      title={t('review.readyTitle')}
      message={t('review.readyMessage')}
      actions={[{ label: t('review.open'), onPress: () => router.push(`/reviews/${weekStart}`) }]}
    />
  );
}
