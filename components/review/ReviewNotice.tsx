import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';

import { Notice } from '@/components/ui/feedback/Notice';
import { getLastWeekStart, hasReview, isReviewSeen } from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Offers last week's review from Monday until she has opened it. */
export function ReviewNotice() {
  const today = useMember((state) => state.today);
  const weekStart = getLastWeekStart(today);
  const isOffered = useMember(
    ({ summary }) => hasReview(summary, weekStart, today) && !isReviewSeen(summary, weekStart),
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
