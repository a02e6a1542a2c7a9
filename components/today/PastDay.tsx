import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { DatePeriodNotice } from '@/components/periods/PeriodNotice';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { EmptyState } from '@/components/ui/feedback/States';
import type { DateKey } from '@/domain/dates';
import { getDigest } from '@/domain/member/history';
import { getDayPoints } from '@/domain/rewards/points';
import { useStoredDays } from '@/hooks/data/useStoredDays';
import { useMember } from '@/hooks/member/useMember';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { useReturnToTab } from '@/hooks/navigation/useReturnToTab';
import { t } from '@/locales';

import { DayPlan } from './DayPlan';

export function PastDay({ date }: { date: DateKey }) {
  const isDayLoaded = useMember(({ member }) => date in member.days);
  const points = useMember(({ summary }) => getDayPoints(getDigest(summary, date)));
  const storedDays = useStoredDays(date, date);
  const navigateWhenFocused = useNavigateWhenFocused();
  const returnToTab = useReturnToTab();

  return (
    <>
      <StatGrid>
        <StatTile
          icon={Sparkles}
          accent="primary"
          value={points}
          label={t('points.dayPoints', { count: points })}
        />
      </StatGrid>
      <DatePeriodNotice date={date} />
      {isDayLoaded ? (
        <DayPlan date={date} onPickUp={() => navigateWhenFocused(() => returnToTab('/'))} />
      ) : (
        <RemoteContent remote={storedDays}>
          {() => <EmptyState icon={CalendarOff} title={t('activity.nothingLogged')} />}
        </RemoteContent>
      )}
    </>
  );
}
