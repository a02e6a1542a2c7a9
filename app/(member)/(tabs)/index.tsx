import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { SafetyAdviceSheet } from '@/components/profile/SafetyAdviceSheet';
import { EffortOfferNotice } from '@/components/program/EffortOfferNotice';
import { PauseRow } from '@/components/program/PauseControls';
import { TabHeader } from '@/components/shell/TabHeader';
import { DayPlan } from '@/components/today/DayPlan';
import { ResumeNotice } from '@/components/today/ResumeNotice';
import { SyncStatus } from '@/components/today/SyncStatus';
import { WeekNavigator } from '@/components/today/WeekNavigator';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { listLoggableDates } from '@/domain/actions/dateRules';
import { addDays } from '@/domain/dates';
import { SCHEDULE_HORIZON_DAYS } from '@/domain/limits';
import { getDigest } from '@/domain/member/history';
import { getDayPoints } from '@/domain/rewards/points';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { getDay } from '@/domain/schedule/dayPlan';
import { isPausedOn } from '@/domain/schedule/enrollment';
import { useMember } from '@/hooks/useMember';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

const openPoints = () => router.push('/points');

export default function TodayScreen() {
  const { member, summary, profile, catalog, today, dispatch } = useMember();
  const [date, selectDate] = useSelectedDate();
  const day = getDay(member, date, catalog);
  const isToday = date === today;

  return (
    <Screen
      hasTabBar
      header={
        <>
          <TabHeader
            title={formatRelativeDate(date, today)}
            subtitle={t('today.greeting', { name: profile.displayName })}
          />
          <SyncStatus />
        </>
      }
    >
      <WeekNavigator
        selectedDate={date}
        minDate={listLoggableDates(summary, today)[0] ?? today}
        maxDate={addDays(today, SCHEDULE_HORIZON_DAYS)}
        onSelect={selectDate}
      />
      <StatGrid>
        <StatTile
          icon={Flame}
          accent="streak"
          value={getCurrentStreak(summary, today)}
          label={t('today.streak')}
          onPress={openPoints}
        />
        <StatTile
          icon={Sparkles}
          accent="primary"
          value={getDayPoints(getDigest(summary, today))}
          label={t('today.points')}
          onPress={openPoints}
        />
      </StatGrid>
      {isToday && <ResumeNotice day={day} />}
      <DayPlan
        day={day}
        footer={
          isToday &&
          !isPausedOn(summary, today) && (
            <Card>
              <PauseRow />
            </Card>
          )
        }
        onPickUp={() => selectDate(today)}
        offers={isToday && <EffortOfferNotice />}
      />

      {!profile.hasSeenSafetyAdvice && (
        <SafetyAdviceSheet
          onClose={() => dispatch({ type: 'updateProfile', changes: { hasSeenSafetyAdvice: true } })}
        />
      )}
    </Screen>
  );
}
