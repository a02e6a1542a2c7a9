import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';

import { Notice } from '@/components/ui/feedback/Notice';
import { getLastWeekStart } from '@/domain/review/weeklyReview';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function ReviewNotice() {
  const weekStart = useMember(({ firstOpenDate }) => getLastWeekStart(firstOpenDate));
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
