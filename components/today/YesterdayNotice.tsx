import Moon from 'lucide-react-native/icons/moon';
import { useEffect } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { hasUnfinishedItems } from '@/domain/activity/lateActivity';
import type { DateKey } from '@/domain/dates';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { setFinishingYesterday } from '@/stores/sessionStart';

/** While it is mounted, whatever she plays counts for yesterday. */
function FinishingYesterdayNotice() {
  useEffect(() => {
    setFinishingYesterday(true);
    return () => setFinishingYesterday(false);
  }, []);
  return <Notice icon={Moon} accent="calm" message={t('today.yesterday.finishing')} />;
}

interface YesterdayNoticeProps {
  selectedDate: DateKey;
  onSelect: (date: DateKey) => void;
}

/** Offers to finish yesterday while that date is still open. */
export function YesterdayNotice({ selectedDate, onSelect }: YesterdayNoticeProps) {
  const today = useMember((state) => state.today);
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const isYesterdayOpen = firstOpenDate < today;
  const isUnfinished = useMember(
    ({ member }) => isYesterdayOpen && hasUnfinishedItems(member, firstOpenDate),
  );

  if (isYesterdayOpen && selectedDate === firstOpenDate) return <FinishingYesterdayNotice />;
  if (!isUnfinished || selectedDate !== today) return null;
  return (
    <Notice
      icon={Moon}
      accent="calm"
      message={t('today.yesterday.offer')}
      actions={[{ label: t('today.yesterday.finish'), onPress: () => onSelect(firstOpenDate) }]}
    />
  );
}
