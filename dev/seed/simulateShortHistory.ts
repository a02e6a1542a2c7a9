import { createTickAction } from '@/domain/actions/payloads';
import { addDays, listDates, type DateKey } from '@/domain/dates';
import { getDay } from '@/domain/schedule/dayPlan';

import { announceBadges, type Simulation } from './simulateDay';
import { simulateGoal } from './simulateGoal';
import { startSimulation, type History, type HistoryOptions } from './simulateHistory';

export interface Behaviour {
  /** She has no action on this many days before today. */
  inactiveDayCount?: number;
  /** True if she pauses her plan for the inactive days. */
  isPaused?: boolean;
  /** Otherwise she is active only on days with a workout. */
  isActiveDaily?: boolean;
  missesWorkouts?: boolean;
  /** Her rating of every workout. */
  effort?: number;
}

export type ShortHistoryOptions = Omit<HistoryOptions, 'pattern'> & Behaviour;

function simulateBriefDay(
  { catalog, recorder }: Simulation,
  date: DateKey,
  { isActiveDaily, missesWorkouts, effort = 3 }: Behaviour,
): void {
  const { items } = getDay(recorder.getMember(), date, catalog);
  const habitItem = items.find(({ type }) => type === 'habit');
  const workoutItem = items.find(({ type }) => type === 'workout');
  const workout = workoutItem && catalog.workouts.find(workoutItem.refId);
  if (!workout && !isActiveDaily) return;

  recorder.advanceClockTo(date, '07:00');
  if (habitItem) recorder.recordAction(createTickAction(date, habitItem, true));
  if (!workout || missesWorkouts) return;
  const logId = recorder.createId();
  recorder.recordAction({ type: 'finishWorkout', logId, workoutId: workout.id, minutes: workout.minutes });
  recorder.recordAction({ type: 'rateEffort', date, logId, effort });
}

/** Generates at most three actions a day, with no randomness, so that `Behaviour` alone decides her alerts. */
export function simulateShortHistory(options: ShortHistoryOptions): History {
  const { dayCount, today, goalKind, inactiveDayCount = 0, isPaused } = options;
  const simulation = startSimulation(options);
  const { recorder } = simulation;
  const joinedDate = addDays(today, -dayCount);
  const firstInactiveDate = addDays(today, -inactiveDayCount);

  if (goalKind) simulateGoal(simulation, goalKind, joinedDate);
  for (const date of listDates(joinedDate, addDays(firstInactiveDate, -1))) {
    simulateBriefDay(simulation, date, options);
  }
  if (isPaused) {
    const settings = { kind: 'pause', fromDate: firstInactiveDate, toDate: null } as const;
    recorder.recordAction({ type: 'savePeriod', periodId: recorder.createId(), settings });
  }
  announceBadges(simulation);
  return { actions: recorder.actions, member: recorder.getMember() };
}
