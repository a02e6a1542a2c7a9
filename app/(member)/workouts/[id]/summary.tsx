import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';

import { LockedBadgeRow } from '@/components/badges/BadgeRow';
import { EffortScale } from '@/components/player/EffortScale';
import { StreakTile } from '@/components/points/StreakTile';
import { Improvements } from '@/components/progression/Improvements';
import { SetLogRow, showSets } from '@/components/sets/SetLogRow';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Celebration } from '@/components/ui/display/Celebration';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { findById } from '@/domain/collections';
import { getDigest } from '@/domain/member/history';
import { findNearestBadge } from '@/domain/rewards/badges';
import { DAILY_POINTS_CAP, getDayPoints, getPointsFromLog } from '@/domain/rewards/points';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function WorkoutSummaryScreen() {
  const { date, logId } = useLocalSearchParams<{ date: string; logId: string }>();
  const member = useMember((state) => state.member);
  const summary = useMember((state) => state.summary);
  const catalog = useMember((state) => state.catalog);
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const dispatch = useMember((state) => state.dispatch);
  const day = member.days[date];
  const log = day && findById(day.workoutLogs, logId);
  if (!log) return <NotFoundScreen />;

  const digest = getDigest(summary, date);
  const earnedPoints = getPointsFromLog(digest, log.minutes);
  const nearestBadge = findNearestBadge(summary, firstOpenDate, catalog);
  const close = () => router.dismissTo('/');

  return (
    <Screen footer={<Button label={t('common.done')} onPress={close} />}>
      <Celebration title={t('player.summary.title')} message={log.title} />
      <StatGrid>
        <StatTile
          icon={Clock}
          accent="calm"
          value={log.minutes}
          label={t('player.summary.minutes', { count: log.minutes })}
        />
        <StatTile
          icon={Sparkles}
          accent="primary"
          value={`+${earnedPoints}`}
          label={t('player.summary.points', { count: earnedPoints })}
        />
        <StreakTile />
        <StatTile
          icon={Sun}
          accent="done"
          value={getDayPoints(digest)}
          label={t('player.summary.dayPoints')}
        />
      </StatGrid>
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
            <LockedBadgeRow {...nearestBadge} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
