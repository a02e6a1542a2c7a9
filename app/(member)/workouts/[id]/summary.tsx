import { useLocalSearchParams } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { LockedBadgeRow } from '@/components/badges/BadgeRow';
import { EffortScale } from '@/components/player/EffortScale';
import { SummaryStats } from '@/components/player/SummaryStats';
import { Improvements } from '@/components/progression/Improvements';
import { SetLogRow, showSets } from '@/components/sets/SetLogRow';
import { TogetherSummary } from '@/components/together/TogetherSummary';
import { Button } from '@/components/ui/controls/Button';
import { Celebration } from '@/components/ui/display/Celebration';
import { Notice } from '@/components/ui/feedback/Notice';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { findById } from '@/domain/collections';
import { getDigest } from '@/domain/member/history';
import { DAILY_POINTS_CAP, getPointsFromLog } from '@/domain/rewards/points';
import { useBadgeGallery } from '@/hooks/member/useBadgeGallery';
import { useMember } from '@/hooks/member/useMember';
import { useReturnToTab } from '@/hooks/navigation/useReturnToTab';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

export default function WorkoutSummaryScreen() {
  const { date, logId } = useLocalSearchParams<{ date: string; logId: string }>();
  const member = useMember((state) => state.member);
  const summary = useMember((state) => state.summary);
  const [nearestBadge] = useBadgeGallery().nearest;
  const dispatch = useMember((state) => state.dispatch);
  const returnToTab = useReturnToTab();
  const day = member.days[date];
  const log = day && findById(day.workoutLogs, logId);
  if (!log) return <NotFoundScreen />;

  const earnedPoints = getPointsFromLog(getDigest(summary, date), log.minutes);
  const close = () => returnToTab('/');

  return (
    <Screen footer={<Button label={t('common.done')} onPress={close} />}>
      <Celebration
        title={t('player.summary.title')}
        message={joinDetails(log.title, formatMinutes(log.minutes))}
      />
      <TogetherSummary logId={logId} />
      <SummaryStats date={date} earnedPoints={earnedPoints} />
      {earnedPoints < log.minutes && (
        <Notice
          icon={Sparkles}
          accent="streak"
          message={t('player.summary.capReached', { cap: DAILY_POINTS_CAP })}
        />
      )}
      <Section title={t('player.summary.effortTitle')}>
        <EffortScale
          value={log.effort}
          onChange={(effort) => dispatch({ type: 'rateEffort', date, logId, effort })}
        />
      </Section>
      <Improvements date={date} logId={logId} />
      <SetLogRow date={date} logId={logId} onPress={() => showSets({ date, logId })} />
      {nearestBadge && (
        <Section title={t('badges.next')}>
          <Card>
            <LockedBadgeRow status={nearestBadge} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
