import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { CompletionCard } from '@/components/program/CompletionCard';
import { PausedNotice } from '@/components/program/PauseControls';
import { Notice } from '@/components/ui/feedback/Notice';
import { isReturningFromAbsence } from '@/domain/habits/recovery';
import { countPickedUpWorkouts } from '@/domain/member/history';
import type { Day } from '@/domain/member/types';
import { findLatestMissedWorkout } from '@/domain/schedule/alternatives';
import { getEnrollmentState, isPausedOn } from '@/domain/schedule/enrollment';
import { findOtherCompletionDate } from '@/domain/schedule/itemProgress';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { WorkoutCard } from './WorkoutCard';

function MissedWorkoutNotice() {
  const { member, catalog, today, dispatch } = useMember();
  const missed = findLatestMissedWorkout(member, today, catalog);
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
function NoWorkoutNotice({ day }: { day: Day }) {
  const completionDate = findOtherCompletionDate(useMember().summary, day.date);
  if (completionDate) {
    const message = t('today.doneOnOtherDate', { date: formatDate(completionDate, 'long') });
    return <Notice icon={CalendarCheck} accent="done" message={message} />;
  }
  if (countPickedUpWorkouts(day) > 0)
    return <Notice icon={Undo2} accent="calm" message={t('program.pickedUp')} />;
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
export function DayWorkouts({ day, onPickUp }: { day: Day; onPickUp: () => void }) {
  const { summary, today } = useMember();
  const workoutItems = day.items.filter((item) => item.type === 'workout');
  const isToday = day.date === today;
  const state = getEnrollmentState(summary, day.date);
  const isRestDay = workoutItems.length === 0 && state === 'active';

  return (
    <>
      {isPausedOn(summary, day.date) && <PausedNotice canResume={isPausedOn(summary, today)} />}
      {workoutItems.map((item) => (
        <WorkoutCard key={item.id} day={day} item={item} onPickUp={onPickUp} />
      ))}
      {isRestDay && <NoWorkoutNotice day={day} />}
      {isRestDay && isToday && !isReturningFromAbsence(summary, today) && <MissedWorkoutNotice />}
      {state === 'completed' && isToday && <CompletionCard />}
    </>
  );
}
