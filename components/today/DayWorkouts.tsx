import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { PeriodNotice } from '@/components/periods/PeriodNotice';
import { CompletionCard } from '@/components/program/CompletionCard';
import { Notice } from '@/components/ui/feedback/Notice';
import { GymGuideLink } from '@/components/workouts/GymGuideLink';
import type { DateKey } from '@/domain/dates';
import { isReturningFromAbsence } from '@/domain/habits/recovery';
import { countPickedUpWorkouts } from '@/domain/member/history';
import { findPeriodOn } from '@/domain/periods/periods';
import { isOnGentlePlan, isStyleHidden } from '@/domain/pregnancy/gentlePlan';
import { findLatestMissedWorkout } from '@/domain/schedule/alternatives';
import { getDay } from '@/domain/schedule/dayPlan';
import { getEnrollmentState } from '@/domain/schedule/enrollment';
import { isFirstGymVisit } from '@/domain/schedule/firstGymVisit';
import { findOtherCompletionDate } from '@/domain/schedule/itemProgress';
import { useDayItems } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { WorkoutCard } from './WorkoutCard';

function MissedWorkoutNotice() {
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const missed = useMember(({ member, catalog }) => findLatestMissedWorkout(member, today, catalog));
  if (!missed) return null;
  const { day, item } = missed;
  return (
    <Notice
      icon={Undo2}
      accent="primary"
      title={t('program.missedTitle')}
      message={t('program.missedMessage', { title: item.title, date: formatDate(day.date, 'long') })}
      actions={[
        {
          label: t('program.doToday'),
          onPress: () => dispatch({ type: 'moveWorkout', date: day.date, itemId: item.id, toDate: today }),
        },
      ]}
    />
  );
}

/** Why a day of her active program has no workout. */
function NoWorkoutNotice({ date }: { date: DateKey }) {
  const completionDate = useMember(({ summary }) => findOtherCompletionDate(summary, date));
  const pickedUpCount = useMember(({ member, catalog }) =>
    countPickedUpWorkouts(getDay(member, date, catalog)),
  );
  if (completionDate) {
    const message = t('today.doneOnOtherDate', { date: formatDate(completionDate, 'long') });
    return <Notice icon={CalendarCheck} accent="done" message={message} />;
  }
  if (pickedUpCount > 0) return <Notice icon={Undo2} accent="calm" message={t('program.pickedUp')} />;
  return (
    <Notice
      icon={BedDouble}
      accent="calm"
      title={t('today.restDayTitle')}
      message={t('today.restDayMessage')}
    />
  );
}

/** The day's workouts, or the reason that it has none. */
export function DayWorkouts({ date, onPickUp }: { date: DateKey; onPickUp: () => void }) {
  const workoutItems = useDayItems(date, 'workout');
  const isToday = useMember(({ today }) => date === today);
  const state = useMember(({ summary }) => getEnrollmentState(summary, date));
  const period = useMember(({ summary }) => findPeriodOn(summary, date));
  const canOfferCatchUp = useMember(
    ({ summary, today, firstOpenDate }) =>
      !period &&
      !isOnGentlePlan(summary) &&
      firstOpenDate === today &&
      !isReturningFromAbsence(summary, today),
  );
  const shownItems = useMember(({ summary, catalog }) =>
    workoutItems.filter(({ refId }) => !isStyleHidden(catalog.workouts.find(refId)?.style ?? null, summary)),
  );
  const showsGymGuide = useMember(({ summary, catalog }) => isFirstGymVisit(summary, workoutItems, catalog));
  const isRestDay = workoutItems.length === 0 && state === 'active';

  return (
    <>
      {shownItems.map((item) => (
        <WorkoutCard key={item.id} date={date} item={item} onPickUp={onPickUp} />
      ))}
      {showsGymGuide && <GymGuideLink />}
      {isRestDay && <NoWorkoutNotice date={date} />}
      {period && <PeriodNotice period={period} />}
      {isRestDay && isToday && canOfferCatchUp && <MissedWorkoutNotice />}
      {state === 'completed' && isToday && <CompletionCard />}
    </>
  );
}
