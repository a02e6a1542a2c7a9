import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { SafetyAdviceSheet } from '@/components/profile/SafetyAdviceSheet';
import { TabHeader } from '@/components/shell/TabHeader';
import { DayPlan } from '@/components/today/DayPlan';
import { WeekStrip } from '@/components/today/WeekStrip';
import { Screen } from '@/components/ui/Screen';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { getDigest } from '@/domain/member/history';
import { getDayPoints } from '@/domain/rewards/points';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

export default function TodayScreen() {
  const { member, summary, profile, catalog, today, dispatch } = useMember();
  const [date, setDate] = useState(today);

  return (
    <Screen
      hasTabBar
      header={
        <TabHeader
          title={formatRelativeDate(date, today)}
          subtitle={t('today.greeting', { name: profile.displayName })}
        />
      }
    >
      <WeekStrip
        selectedDate={date}
        minDate={summary.joinedDate}
        maxDate={summary.scheduledThrough}
        onSelect={setDate}
      />
      <StatGrid>
        <StatTile
          icon={Flame}
          accent="streak"
          value={getCurrentStreak(summary, today)}
          label={t('today.streak')}
        />
        <StatTile
          icon={Sparkles}
          accent="primary"
          value={getDayPoints(getDigest(summary, today))}
          label={t('today.points')}
        />
      </StatGrid>
      <DayPlan day={getDay(member, date, catalog)} />
      {!profile.hasSeenSafetyAdvice && (
        <SafetyAdviceSheet
          onClose={() => dispatch({ type: 'updateProfile', changes: { hasSeenSafetyAdvice: true } })}
        />
      )}
    </Screen>
  );
}
