import { createTickAction } from '@/domain/actions/payloads';
import type { Catalog } from '@/domain/catalog/catalog';
import { findById } from '@/domain/collections';
import { countDaysBetween, type DateKey } from '@/domain/dates';
import { getHabitSettings, STARTING_HABIT_COUNT } from '@/domain/habits/memberHabits';
import { countDueDaysPerWeek } from '@/domain/habits/settings';
import { getDigest, isActiveDay } from '@/domain/member/history';
import { getDay } from '@/domain/schedule/dayPlan';
import { getEnrollmentState } from '@/domain/schedule/enrollment';
import { findNextProgram } from '@/domain/schedule/programOverview';
import type { ItemType, ScheduleItem } from '@/domain/schedule/types';

import type { ActionRecorder } from './actionRecorder';
import type { SeededRandom } from './seededRandom';
import { applyFatigue, listSuggestedSets } from './simulateSets';

const COMPLETION_PROBABILITIES: Record<ItemType, number> = {
  workout: 0.9,
  habit: 0.85,
  meal: 0.45,
  meditation: 0.4,
};
/** A completed workout that is not played is ticked. */
const PLAY_PROBABILITY = 0.75;
const WALK_PROBABILITY = 0.15;
const DAYS_PER_NEW_HABIT = 21;
const MAX_HABIT_COUNT = 5;

export interface Simulation {
  catalog: Catalog;
  random: SeededRandom;
  recorder: ActionRecorder;
}

function startNextProgramIfDue({ catalog, recorder }: Simulation, date: DateKey): void {
  const { summary } = recorder.getMember();
  if (getEnrollmentState(summary, date) !== 'completed') return;
  // The postnatal program starts only when she records the birth.
  if (summary.profile.pregnancyStatus === 'pregnant') return;
  const program = findNextProgram(summary, catalog);
  if (program) recorder.recordAction({ type: 'startProgram', programId: program.id });
}

function adoptHabitIfDue({ catalog, recorder }: Simulation, date: DateKey): void {
  const { habits, joinedDate } = recorder.getMember().summary;
  const dueCount = STARTING_HABIT_COUNT + Math.floor(countDaysBetween(joinedDate, date) / DAYS_PER_NEW_HABIT);
  if (habits.length >= Math.min(dueCount, MAX_HABIT_COUNT)) return;
  const newHabit = catalog.habits.list().find(({ id }) => !habits.some((habit) => habit.id === id));
  if (newHabit) recorder.recordAction({ type: 'adoptHabit', habitId: newHabit.id });
}

function completeItem({ catalog, random, recorder }: Simulation, date: DateKey, item: ScheduleItem): void {
  const workout = item.type === 'workout' ? catalog.workouts.find(item.refId) : undefined;
  if (!workout || !random.drawBoolean(PLAY_PROBABILITY)) {
    recorder.recordAction(createTickAction(date, item, true));
    return;
  }
  const logId = recorder.createId();
  const startedAt = recorder.getNow();
  const moves = applyFatigue(listSuggestedSets(recorder.getMember(), workout, date, catalog), random);
  recorder.recordAction({ type: 'finishWorkout', logId, workoutId: workout.id, minutes: workout.minutes });
  if (moves.length > 0)
    recorder.recordAction({ type: 'saveSets', date, logId, workoutId: workout.id, startedAt, moves });
  recorder.advanceClockBy(workout.minutes);
  recorder.recordAction({ type: 'rateEffort', date, logId, effort: random.drawInteger(2, 4) });
}

/** A weekly habit is done about as often as it is due. A counted one that is not completed is done in part. */
function simulateItem(simulation: Simulation, date: DateKey, item: ScheduleItem, adherence: number): void {
  const { random, recorder } = simulation;
  const habit = item.type === 'habit' ? findById(recorder.getMember().summary.habits, item.refId) : undefined;
  const settings = habit && getHabitSettings(habit, date);
  const dueFraction = settings ? countDueDaysPerWeek(settings.schedule) / 7 : 1;

  if (random.drawBoolean(COMPLETION_PROBABILITIES[item.type] * adherence * dueFraction)) {
    completeItem(simulation, date, item);
  } else if (settings?.goal.kind === 'count') {
    const { target } = settings.goal;
    for (let count = random.drawInteger(1, target - 1); count > 0; count--) {
      recorder.recordAction({ type: 'changeHabitCount', date, habitId: item.refId, delta: 1, target });
    }
  }
}

function logWalk({ random, recorder }: Simulation, date: DateKey): void {
  recorder.advanceClockTo(date, '18:00');
  const startedAt = recorder.getNow();
  const minutes = 5 * random.drawInteger(3, 9);
  recorder.advanceClockBy(minutes);
  recorder.recordAction({
    type: 'logActivity',
    date,
    logId: recorder.createId(),
    title: 'Walk',
    minutes,
    startedAt,
  });
}

export function announceBadges({ recorder }: Simulation): void {
  const { badges } = recorder.getMember().summary;
  const badgeIds = badges.filter((badge) => !badge.isAnnounced).map((badge) => badge.id);
  if (badgeIds.length > 0) recorder.recordAction({ type: 'markBadgesAnnounced', badgeIds });
}

/** Records a day with at least one activity. `adherence` (0 to 1) scales each item's completion probability. */
export function simulateDay(simulation: Simulation, date: DateKey, adherence: number): void {
  const { catalog, random, recorder } = simulation;
  recorder.advanceClockTo(date, '07:00');
  recorder.advanceClockBy(random.drawInteger(0, 60));
  recorder.recordAction({ type: 'openDay' });
  startNextProgramIfDue(simulation, date);
  adoptHabitIfDue(simulation, date);

  for (const item of getDay(recorder.getMember(), date, catalog).items) {
    recorder.advanceClockBy(random.drawInteger(10, 60));
    simulateItem(simulation, date, item, adherence);
  }

  const isActive = isActiveDay(getDigest(recorder.getMember().summary, date));
  if (!isActive || random.drawBoolean(WALK_PROBABILITY)) logWalk(simulation, date);
  announceBadges(simulation);
}

/** Logs figures that drift slowly down from where she started, with day-to-day noise. */
export function logProgressEntry({ random, recorder }: Simulation, date: DateKey): void {
  const decline = Math.log1p(countDaysBetween(recorder.getMember().summary.joinedDate, date) / 14);
  const drawValue = (startValue: number) =>
    Number((startValue - decline + random.drawInteger(-4, 4) / 10).toFixed(1));
  const entry = {
    id: recorder.createId(),
    date,
    weightKg: drawValue(72),
    waistCm: drawValue(84),
    hipsCm: drawValue(104),
    photoIds: [],
    note: '',
  };
  recorder.recordAction({ type: 'saveProgressEntry', entry });
}
