import { LatestWatchMatchNotice } from '@/components/activity/WatchMatchNotice';
import { HabitOfferNotice, WelcomeBackNotice } from '@/components/habits/HabitNotices';
import { PostnatalCheckNotice } from '@/components/profile/PostnatalCheckNotice';
import { SafetyAdviceSheet } from '@/components/profile/SafetyAdviceSheet';
import { EffortOfferNotice } from '@/components/program/EffortOfferNotice';
import { PauseRow } from '@/components/program/PauseControls';
import { ReviewNotice } from '@/components/review/ReviewNotice';
import { TabHeader } from '@/components/shell/TabHeader';
import { DayPlan } from '@/components/today/DayPlan';
import { ResumeNotice } from '@/components/today/ResumeNotice';
import { SyncStatus } from '@/components/today/SyncStatus';
import { TodayStats } from '@/components/today/TodayStats';
import { WeekNavigator } from '@/components/today/WeekNavigator';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { listLoggableDates } from '@/domain/actions/dateRules';
import { addDays } from '@/domain/dates';
import { SCHEDULE_HORIZON_DAYS } from '@/domain/limits';
import { isPausedOn } from '@/domain/schedule/pauses';
import { useMember } from '@/hooks/member/useMember';
import { useSelectedDate } from '@/hooks/member/useSelectedDate';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';
import { updateOwnProfile } from '@/stores/memberState.store';

export default function TodayScreen() {
  const profile = useMember((state) => state.profile);
  const today = useMember((state) => state.today);
  const minDate = useMember(({ summary }) => listLoggableDates(summary, today)[0] ?? today);
  const isPaused = useMember(({ summary }) => isPausedOn(summary, today));
  const [date, selectDate] = useSelectedDate();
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
        minDate={minDate}
        maxDate={addDays(today, SCHEDULE_HORIZON_DAYS)}
        onSelect={selectDate}
      />
      <TodayStats />
      {isToday && <WelcomeBackNotice />}
      {isToday && <ResumeNotice />}
      <DayPlan
        date={date}
        footer={
          isToday &&
          !isPaused && (
            <Card>
              <PauseRow />
            </Card>
          )
        }
        onPickUp={() => selectDate(today)}
        offers={
          isToday && (
            <>
              <LatestWatchMatchNotice />
              <EffortOfferNotice />
              <ReviewNotice />
              <HabitOfferNotice />
              <PostnatalCheckNotice />
            </>
          )
        }
      />

      {!profile.hasSeenSafetyAdvice && (
        <SafetyAdviceSheet onClose={() => updateOwnProfile({ hasSeenSafetyAdvice: true })} />
      )}
    </Screen>
  );
}
