import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { PeriodList } from '@/components/periods/PeriodList';
import { SafetyAdviceSheet } from '@/components/profile/SafetyAdviceSheet';
import { CustomiseButton } from '@/components/today/CustomiseButton';
import { DayCompleteCard } from '@/components/today/DayCompleteCard';
import { DayPlan } from '@/components/today/DayPlan';
import { TodayHeader } from '@/components/today/TodayHeader';
import { TodayNotice } from '@/components/today/TodayNotice';
import { WeekNavigator } from '@/components/today/WeekNavigator';
import { TodayInvitations } from '@/components/together/TodayInvitations';
import { Screen } from '@/components/ui/layout/Screen';
import { listLoggableDates } from '@/domain/actions/dateRules';
import { addDays } from '@/domain/dates';
import { SCHEDULE_HORIZON_DAYS } from '@/domain/limits';
import { useReducedMotion } from '@/hooks/device/useReducedMotion';
import { useMember } from '@/hooks/member/useMember';
import { useSelectedDate } from '@/hooks/member/useSelectedDate';
import { useTopNotice } from '@/hooks/member/useTopNotice';
import { updateOwnProfile } from '@/stores/memberState.store';

export default function TodayScreen() {
  const hasSeenSafetyAdvice = useMember(({ profile }) => profile.hasSeenSafetyAdvice);
  const today = useMember((state) => state.today);
  const minDate = useMember(({ summary }) => listLoggableDates(summary, today)[0] ?? today);
  const [date, selectDate] = useSelectedDate();
  const notice = useTopNotice(date);
  const noticeElement = notice && <TodayNotice kind={notice.kind} date={date} onSelectDate={selectDate} />;
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });

  return (
    <Screen hasTabBar header={<TodayHeader date={date} />} scrollRef={scrollRef}>
      <WeekNavigator
        selectedDate={date}
        minDate={minDate}
        maxDate={addDays(today, SCHEDULE_HORIZON_DAYS)}
        onSelect={selectDate}
      />
      <DayCompleteCard key={date} date={date} onCelebrate={scrollToTop} />
      {notice?.position === 'beforeWorkout' && noticeElement}
      {date === today && <TodayInvitations />}
      <DayPlan
        date={date}
        notice={notice}
        afterHabits={notice?.position === 'afterHabits' && noticeElement}
        onPickUp={() => selectDate(today)}
      />
      {date >= today && <PeriodList />}
      <CustomiseButton />

      {!hasSeenSafetyAdvice && (
        <SafetyAdviceSheet onClose={() => updateOwnProfile({ hasSeenSafetyAdvice: true })} />
      )}
    </Screen>
  );
}
