import { listDatesAround, MERGE_RADIUS_DAYS } from '../activity/workoutLogs';
import { listUnique } from '../collections';
import { addDays, getLaterDate, getLocalDate, listDates, type DateKey } from '../dates';
import type { Action } from './schema';
import type { Summary } from '../member/types';
import { getYear } from '../progress/entries';
import { getProgramDay, getWorkoutSlotDate } from '../schedule/enrollment';
import { getLatestOpenedDate, MAX_DATE_REWIND_DAYS } from '../schedule/horizon';
import { listAttemptedItemIds, listItemDates } from '../schedule/itemPlacement';
import { PLAN_FIELDS } from '../schedule/suitability';

/** A replan reads the earlier days of the program week, to avoid repeating their workouts. */
const REPLAN_LOOKBACK_DAYS = MAX_DATE_REWIND_DAYS + 6;

function listTargetDates(action: Action): DateKey[] {
  switch (action.type) {
    case 'tickHabit':
    case 'tickMeal':
    case 'tickMeditation':
    case 'swapWorkout':
    case 'planMeal':
      return [action.date];
    case 'moveWorkout':
      return [action.date, action.toDate];
    case 'finishMeditation':
      return [getLocalDate(action)];
    case 'finishWorkout':
      return listDatesAround(getLocalDate(action), MERGE_RADIUS_DAYS);
    case 'tickWorkout':
    case 'logActivity':
    case 'answerWatchMatch':
    case 'correctLogMinutes':
    case 'rateEffort':
    case 'removeLog':
      return listDatesAround(action.date, MERGE_RADIUS_DAYS);
    case 'importWatchRecord':
      return [action.date, action.previousDate ?? action.date].flatMap((date) =>
        listDatesAround(date, MERGE_RADIUS_DAYS + 1),
      );
    default:
      return [];
  }
}

/** The workout items that `action` can complete or reopen, and so move to another date. */
function listPlacedItemIds(action: Action, summary: Summary): string[] {
  switch (action.type) {
    case 'tickWorkout':
    case 'finishWorkout':
      return action.itemId ? [action.itemId] : [];
    case 'correctLogMinutes':
    case 'removeLog':
      return listAttemptedItemIds(summary, action.date);
    default:
      return [];
  }
}

function listPlacementDates(action: Action, summary: Summary): DateKey[] {
  return listPlacedItemIds(action, summary)
    .flatMap((itemId) => listItemDates(summary, itemId))
    .flatMap((date) => listDatesAround(date, MERGE_RADIUS_DAYS));
}

/** True for an action that can make an item that was done or past an unfinished one of today. */
export function canReopenItems(action: Action, summary: Summary): boolean {
  if (action.type === 'tickWorkout' || action.type === 'tickMeal') return !action.done;
  if (action.type === 'openDay') return action.utcOffsetMinutes !== summary.profile.utcOffsetMinutes;
  return action.type === 'removeLog' || action.type === 'correctLogMinutes';
}

function canReplan(action: Action, isCatalogChanged: boolean): boolean {
  switch (action.type) {
    case 'openDay':
      return isCatalogChanged;
    case 'updateProfile':
      return PLAN_FIELDS.some((field) => field in action.changes);
    case 'completeOnboarding':
    case 'startProgram':
    case 'setPaused':
    case 'answerEffortOffer':
    case 'adoptHabit':
    case 'dropHabit':
      return true;
    default:
      return false;
  }
}

/** The dates of the program week that contains `date`. A pause can spread them over any length of time. */
function listProgramWeekDates(summary: Summary, date: DateKey): DateKey[] {
  const { week } = getProgramDay(summary, date);
  if (week > summary.enrollment.weeks) return [];
  return [...Array(7).keys()].flatMap((offset) => getWorkoutSlotDate(summary, (week - 1) * 7 + offset) ?? []);
}

/** After an absence, the schedule's last program week is completed around those of its days that have passed. */
function listExtensionDates(summary: Summary, actions: Action[]): DateKey[] {
  const openedDate = getLatestOpenedDate(summary);
  const today = actions.map(getLocalDate).reduce(getLaterDate, openedDate);
  if (today === openedDate) return [];
  return listProgramWeekDates(summary, addDays(summary.scheduledThrough, 1)).filter((date) => date < today);
}

/** The dates whose stored days the server must load before it applies `actions`. */
export function listRequiredDates(
  summary: Summary | null,
  actions: Action[],
  catalogVersion: string,
): DateKey[] {
  if (!summary) return [];
  const dates = [
    ...actions.flatMap(listTargetDates),
    ...actions.flatMap((action) => listPlacementDates(action, summary)),
    ...listExtensionDates(summary, actions),
  ];
  if (
    actions.some(
      (action) =>
        canReopenItems(action, summary) || canReplan(action, summary.catalogVersion !== catalogVersion),
    )
  ) {
    const firstDate = addDays(getLatestOpenedDate(summary), -REPLAN_LOOKBACK_DAYS);
    dates.push(
      ...listProgramWeekDates(summary, firstDate),
      ...listDates(firstDate, summary.scheduledThrough),
    );
  }
  // No day is stored before she joined or beyond the schedule's end.
  return listUnique(dates).filter((date) => date >= summary.joinedDate && date <= summary.scheduledThrough);
}

/** The years whose progress entries the server must load before it applies `actions`. */
export function listRequiredYears(actions: Action[]): string[] {
  const dates = actions.flatMap((action) => {
    if (action.type === 'saveProgressEntry')
      return [action.entry.date, action.previousDate ?? action.entry.date];
    return action.type === 'removeProgressEntry' ? [action.date] : [];
  });
  return listUnique(dates.map(getYear));
}
