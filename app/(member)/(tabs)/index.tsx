import { LatestWatchMatchNotice } from '@/components/activity/WatchMatchNotice';
import { HabitOfferNotice, WelcomeBackNotice } from '@/components/habits/HabitNotices';
import { PostnatalCheckNotice } from '@/components/profile/PostnatalCheckNotice';
import { SafetyAdviceSheet } from '@/components/profile/SafetyAdviceSheet';
import { EffortOfferNotice } from '@/components/program/EffortOfferNotice';
import { PauseRow } from '@/components/program/PauseControls';
import { ReviewNotice } from '@/components/review/ReviewNotice';
import { TabHeader } from '@/components/shell/TabHeader';
import { DayPlan } from '@/components/today/DayPlan';
import { OverviewPlaceholder } from '@/components/today/OverviewPlaceholder';
import { ResumeNotice } from '@/components/today/ResumeNotice';
import { SyncStatus } from '@/components/today/SyncStatus';
import { TodayStats } from '@/components/today/TodayStats';
import { WeekNavigator } from '@/components/today/WeekNavigator';
import { Card } from '@/components/ui/layout/Card';
import { AfterFirstDraw } from '@/components/ui/layout/FirstDraw';
import { Screen } from '@/components/ui/layout/Screen';
import { listLoggableDates } from '@/domain/actions/dateRules';
import { addDays } from '@/domain/dates';
import { SCHEDULE_HORIZON_DAYS } from '@/domain/limits';
import { getDay } from '@/domain/schedule/dayPlan';
import { isPausedOn } from '@/domain/schedule/enrollment';
import { useMember } from '@/hooks/member/useMember';
import { useSelectedDate } from '@/hooks/member/useSelectedDate';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

export default function TodayScreen() {
  const { member, summary, profile, catalog, today, updateProfile } = useMember();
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
      <AfterFirstDraw placeholder={<OverviewPlaceholder />}>
        <WeekNavigator
          selectedDate={date}
          minDate={listLoggableDates(summary, today)[0] ?? today}
          maxDate={addDays(today, SCHEDULE_HORIZON_DAYS)}
          onSelect={selectDate}
        />
        <TodayStats />
      </AfterFirstDraw>
      {isToday && <WelcomeBackNotice />}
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
        <SafetyAdviceSheet onClose={() => updateProfile({ hasSeenSafetyAdvice: true })} />
      )}
    </Screen>
  );
}
