import { listAttempts } from './attempts';
import { updateFacts } from './saveDay';
import type { Correction, WorkoutLog } from './types';
import { listMergeReadDates, saveDayWithLogs } from './workoutLogs';
import type { ActionContext } from '../actions/context';
import { assertElapsedDate, assertLoggableDate } from '../actions/dateRules';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { findById, upsertById } from '../collections';
import { addDays, type DateKey } from '../dates';
import { isUnloadedDay } from '../member/history';
import type { Day, DayFacts, Member, Summary } from '../member/types';
import { getDay } from '../schedule/dayPlan';
import { MAX_DATE_REWIND_DAYS } from '../schedule/horizon';
import { listAttemptedItemIds, listPlacementReadDates, placeWorkoutItem } from '../schedule/itemPlacement';

export function addWorkoutLog(
  member: Member,
  date: DateKey,
  log: WorkoutLog,
  context: ActionContext,
): Member {
  assertLoggableDate(member.summary, date, context.today);
  const day = getDay(member, date, context.catalog);
  if (findById(day.facts.workoutLogs, log.id)) return member;
  return saveDayWithLogs(member, updateFacts(day, { workoutLogs: [...day.facts.workoutLogs, log] }));
}

/** The day of a log that is being changed. After a flight west, its date can lie ahead of today. */
export function getLogDay(member: Member, date: DateKey, context: ActionContext): Day {
  assertElapsedDate(member.summary, date, addDays(context.today, MAX_DATE_REWIND_DAYS));
  // A phone that no longer holds an old day leaves the change to the server, which always loads it.
  refuseUnless(!isUnloadedDay(member, date), 'itemNotFound');
  return getDay(member, date, context.catalog);
}

export function addCorrection(corrections: Correction[], correction: Correction): Correction[] {
  const isNewer = isNewerStamp(correction.stamp, findById(corrections, correction.id)?.stamp);
  return isNewer ? upsertById(corrections, correction) : corrections;
}

/** Saves the `changes` that correct or remove log `logId`, which can complete or reopen a workout item. */
export function saveLogChange(
  member: Member,
  day: Day,
  logId: string,
  changes: Partial<DayFacts>,
  { catalog }: ActionContext,
): Member {
  const itemIds = findById(listAttempts(day), logId) ? listAttemptedItemIds(member.summary, day.date) : [];
  return itemIds.reduce(
    (updated, itemId) => placeWorkoutItem(updated, itemId, day.date, catalog),
    saveDayWithLogs(member, updateFacts(day, changes)),
  );
}

/** The dates that `saveLogChange` reads for a log of `date`. */
export function listLogChangeReadDates(summary: Summary, date: DateKey): DateKey[] {
  return [
    ...listMergeReadDates(date),
    ...listAttemptedItemIds(summary, date).flatMap((itemId) => listPlacementReadDates(summary, itemId)),
  ];
}
