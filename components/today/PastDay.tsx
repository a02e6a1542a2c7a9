import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { EmptyState, LoadingState, UnreachableState } from '@/components/ui/feedback/States';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import type { DateKey } from '@/domain/dates';
import { getDigest } from '@/domain/member/history';
import { getDayPoints } from '@/domain/rewards/points';
import { useMember } from '@/hooks/member/useMember';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { useStoredDays } from '@/hooks/data/useStoredDays';
import { t } from '@/locales';

import { DayPlan } from './DayPlan';

export function PastDay({ date }: { date: DateKey }) {
  const { member, summary } = useMember();
  const { isReady, hasFailed, retry } = useStoredDays(date, date);
  const navigateWhenFocused = useNavigateWhenFocused();
  const day = member.days[date];

  return (
    <>
      <StatGrid>
        <StatTile
          icon={Sparkles}
          accent="primary"
          value={getDayPoints(getDigest(summary, date))}
          label={t('points.dayPoints', { count: getDayPoints(getDigest(summary, date)) })}
        />
      </StatGrid>
      {day && <DayPlan day={day} onPickUp={() => navigateWhenFocused(() => router.dismissTo('/'))} />}
      {!day && isReady && <EmptyState icon={CalendarOff} title={t('activity.nothingLogged')} />}
      {!day && !isReady && (hasFailed ? <UnreachableState onRetry={retry} /> : <LoadingState />)}
    </>
  );
}
