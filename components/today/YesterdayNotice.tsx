import Moon from 'lucide-react-native/icons/moon';
import { useEffect } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { GRACE_PERIOD_END_TIME, type DateKey } from '@/domain/dates';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatTimeOfDay } from '@/locales/timeFormat';
import { setFinishingYesterday } from '@/stores/sessionStart';

/** While it is mounted, whatever she plays counts for yesterday. */
function FinishingYesterdayNotice() {
  useEffect(() => {
    setFinishingYesterday(true);
    return () => setFinishingYesterday(false);
  }, []);
  return (
    <Notice
      icon={Moon}
      accent="calm"
      message={t('today.yesterday.finishing', { time: formatTimeOfDay(GRACE_PERIOD_END_TIME) })}
    />
  );
}

interface YesterdayNoticeProps {
  /** The date that Today shows. */
  date: DateKey;
  onSelectDate: (date: DateKey) => void;
}

/** Offers to finish yesterday while that date is still open. */
export function YesterdayNotice({ date, onSelectDate }: YesterdayNoticeProps) {
  const yesterday = useMember((state) => state.firstOpenDate);
  if (date === yesterday) return <FinishingYesterdayNotice />;
  return (
    <Notice
      icon={Moon}
      accent="calm"
      message={t('today.yesterday.offer', { time: formatTimeOfDay(GRACE_PERIOD_END_TIME) })}
      actions={[{ label: t('today.yesterday.finish'), onPress: () => onSelectDate(yesterday) }]}
    />
  );
}
