import { GymGuideLink } from '@/components/workouts/GymGuideLink';
import type { DateKey } from '@/domain/dates';
import { isStyleHidden } from '@/domain/pregnancy/gentlePlan';
import { getEnrollmentState } from '@/domain/schedule/enrollment';
import { isFirstGymVisit } from '@/domain/schedule/firstGymVisit';
import type { DayNotice } from '@/domain/today/notices';
import { useDayItems } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { useOpenInvitations } from '@/hooks/together/useInvitations';

import { NoWorkoutCard } from './NoWorkoutCard';
import { ProgramEndCard } from './ProgramEndCard';
import { WorkoutCard } from './WorkoutCard';

export interface DayWorkoutsProps {
  date: DateKey;
  /** The notice that the screen shows. */
  notice?: DayNotice;
  /** Called after she has brought this day's missed workout to today. */
  onPickUp: () => void;
}

/** The day's workouts, or the reason that it has none. The offer of a missed workout replaces that reason. */
export function DayWorkouts({ date, notice, onPickUp }: DayWorkoutsProps) {
  const workoutItems = useDayItems(date, 'workout');
  const isToday = useMember(({ today }) => date === today);
  const state = useMember(({ summary }) => getEnrollmentState(summary, date));
  const shownItems = useMember(({ summary, catalog }) =>
    workoutItems.filter(({ refId }) => !isStyleHidden(catalog.workouts.find(refId)?.style ?? null, summary)),
  );
  const showsGymGuide = useMember(({ summary, catalog }) => isFirstGymVisit(summary, workoutItems, catalog));
  const isRestDay = workoutItems.length === 0 && state === 'active';
  const hasInvitations = useOpenInvitations().length > 0;
  const isBelowNotice = notice?.position === 'beforeWorkout' || (isToday && hasInvitations);

  return (
    <>
      {shownItems.map((item) => (
        <WorkoutCard
          key={item.id}
          date={date}
          item={item}
          isBelowNotice={isBelowNotice}
          onPickUp={onPickUp}
        />
      ))}
      {showsGymGuide && <GymGuideLink />}
      {isRestDay && notice?.kind !== 'missedWorkout' && <NoWorkoutCard date={date} />}
      {state === 'completed' && isToday && <ProgramEndCard />}
    </>
  );
}
