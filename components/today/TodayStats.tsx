import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';

import { StreakTile } from '@/components/points/StreakTile';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { findStrongestHabit, isReturningFromAbsence } from '@/domain/habits/recovery';
import { getDigest } from '@/domain/member/history';
import { getDayPoints } from '@/domain/rewards/points';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

const openPoints = () => router.push('/points');

export function TodayStats() {
  const points = useMember(({ summary, today }) => getDayPoints(getDigest(summary, today)));

  // After a break, she sees the strength that she kept instead of a streak of zero.
  const keptPercent = useMember(({ summary, firstOpenDate }) =>
    isReturningFromAbsence(summary, firstOpenDate)
      ? (findStrongestHabit(summary, firstOpenDate)?.percent ?? 0)
      : 0,
  );

  return (
    <StatGrid>
      {keptPercent > 0 ? (
        <StatTile
          icon={Sprout}
          accent="done"
          value={t('habits.percent', { percent: keptPercent })}
          label={t('habits.strengthKept')}
          onPress={() => router.push('/habits')}
        />
      ) : (
        <StreakTile onPress={openPoints} />
      )}
      <StatTile
        icon={Sparkles}
        accent="primary"
        value={points}
        label={t('today.points', { count: points })}
        onPress={openPoints}
      />
    </StatGrid>
  );
}
