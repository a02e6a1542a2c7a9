import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';

import { Notice } from '@/components/ui/feedback/Notice';
import { getLastWeekStart, hasReview, isReviewSeen } from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Offers last week's review from Monday until she has opened it. */
export function ReviewNotice() {
  const { summary, today } = useMember();
  const weekStart = getLastWeekStart(today);
  if (!hasReview(summary, weekStart, today) || isReviewSeen(summary, weekStart)) return null;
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
