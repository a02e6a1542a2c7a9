import { LatestWatchMatchNotice } from '@/components/activity/WatchMatchNotice';
import { HabitOfferNotice, WelcomeBackNotice } from '@/components/habits/HabitNotices';
import { PeriodList } from '@/components/periods/PeriodList';
import { StageNotice } from '@/components/pregnancy/StageNotice';
import { SafetyAdviceSheet } from '@/components/profile/SafetyAdviceSheet';
import { EffortOfferNotice } from '@/components/program/EffortOfferNotice';
import { ReviewNotice } from '@/components/review/ReviewNotice';
import { TabHeader } from '@/components/shell/TabHeader';
import { DayPlan } from '@/components/today/DayPlan';
import { PlanIntro } from '@/components/today/PlanIntro';
import { ResumeNotice } from '@/components/today/ResumeNotice';
import { SyncStatus } from '@/components/today/SyncStatus';
import { TodayStats } from '@/components/today/TodayStats';
import { WeekNavigator } from '@/components/today/WeekNavigator';
import { YesterdayNotice } from '@/components/today/YesterdayNotice';
import { Screen } from '@/components/ui/layout/Screen';
import { listLoggableDates } from '@/domain/actions/dateRules';
import { addDays } from '@/domain/dates';
import { SCHEDULE_HORIZON_DAYS } from '@/domain/limits';
import { useMember } from '@/hooks/member/useMember';
import { useSelectedDate } from '@/hooks/member/useSelectedDate';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';
import { updateOwnProfile } from '@/stores/memberState.store';

export default function TodayScreen() {
  const profile = useMember((state) => state.profile);
  const today = useMember((state) => state.today);
  const minDate = useMember(({ summary }) => listLoggableDates(summary, today)[0] ?? today);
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
      <YesterdayNotice selectedDate={date} onSelect={selectDate} />
      {isToday && <WelcomeBackNotice />}
      {isToday && <ResumeNotice />}
      <DayPlan
        date={date}
        footer={date >= today && <PeriodList />}
        onPickUp={() => selectDate(today)}
        offers={
          isToday && (
            <>
              <PlanIntro />
              <StageNotice />
              <LatestWatchMatchNotice />
              <EffortOfferNotice />
              <ReviewNotice />
              <HabitOfferNotice />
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
