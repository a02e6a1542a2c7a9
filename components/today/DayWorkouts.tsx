import BedDouble from 'lucide-react-native/icons/bed-double';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { CompletionCard } from '@/components/program/CompletionCard';
import { PausedNotice } from '@/components/program/PauseControls';
import { Notice } from '@/components/ui/Notice';
import { isReturningFromAbsence } from '@/domain/habits/recovery';
import type { Day } from '@/domain/member/types';
import { findLatestMissedWorkout } from '@/domain/schedule/alternatives';
import { getEnrollmentState, isPausedOn } from '@/domain/schedule/enrollment';
import { useMember } from '@/hooks/useMember';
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

/** The day's workouts, or the reason that it has none. */
export function DayWorkouts({ day, onPickUp }: { day: Day; onPickUp: () => void }) {
  const { summary, today } = useMember();
  const workoutItems = day.items.filter((item) => item.type === 'workout');
  const isToday = day.date === today;
  const state = getEnrollmentState(summary, day.date);
  const isRestDay = workoutItems.length === 0 && state === 'active' && !day.pickedUpCount;

  return (
    <>
      {isPausedOn(summary, day.date) && <PausedNotice canResume={isPausedOn(summary, today)} />}
      {workoutItems.map((item) => (
        <WorkoutCard key={item.id} day={day} item={item} onPickUp={onPickUp} />
      ))}
      {day.pickedUpCount ? <Notice icon={Undo2} accent="calm" message={t('program.pickedUp')} /> : null}
      {isRestDay && (
        <Notice
          icon={BedDouble}
          accent="calm"
          title={t('today.restDayTitle')}
          message={t('today.restDayMessage')}
        />
      )}
      {isRestDay && isToday && !isReturningFromAbsence(summary, today) && <MissedWorkoutNotice />}
      {state === 'completed' && isToday && <CompletionCard />}
    </>
  );
}
