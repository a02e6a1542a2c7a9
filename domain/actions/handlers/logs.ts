import { listAttempts } from '../../activity/attempts';
import { saveDay, updateFacts } from '../../activity/saveDay';
import { createActivityLog, createWorkoutLog, saveDayWithLogs } from '../../activity/workoutLogs';
import { findById, listUnique, upsertById } from '../../collections';
import { addDays, MINUTE_MS, type DateKey } from '../../dates';
import { isUnloadedDay } from '../../member/history';
import type { Correction, Day, DayFacts, Member, WorkoutLog } from '../../member/types';
import { getDay } from '../../schedule/dayPlan';
import { MAX_DATE_REWIND_DAYS } from '../../schedule/horizon';
import { listAttemptedItemIds, placeWorkoutItem } from '../../schedule/itemPlacement';
import type { ActionContext, ActionHandler } from '../context';
import { assertElapsedDate, assertLoggableDate, assertStartMatchesDate } from '../dateRules';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

function addWorkoutLog(member: Member, date: DateKey, log: WorkoutLog, context: ActionContext): Member {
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

function addCorrection(corrections: Correction[], correction: Correction): Correction[] {
  const isNewer = isNewerStamp(correction.stamp, findById(corrections, correction.id)?.stamp);
  return isNewer ? upsertById(corrections, correction) : corrections;
}

/** Saves the `changes` that correct or remove log `logId`, which can complete or reopen a workout item. */
function saveLogChange(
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

export const finishWorkout: ActionHandler<'finishWorkout'> = (member, action, context) => {
  const { catalog, today } = context;
  const workout = catalog.workouts.find(action.workoutId);
  refuseUnless(workout, 'unknownContent');
  const minutes = Math.min(action.minutes, workout.minutes);
  const itemId = workout.isMasterClass ? null : (action.itemId ?? null);
  const log = {
    ...createWorkoutLog({ id: action.logId, origin: 'player', startedAt: action.at, minutes }, workout),
    itemId,
    isRepeat: action.isRepeat ?? itemId === null,
  };
  const updated = addWorkoutLog(member, today, log, context);
  return itemId ? placeWorkoutItem(updated, itemId, today, catalog) : updated;
};

export const logActivity: ActionHandler<'logActivity'> = (member, action, context) => {
  const { logId, date, startedAt, minutes, title, isStartEstimated = false } = action;
  if (startedAt !== null) assertStartMatchesDate(startedAt, date);
  const log = createActivityLog({ id: logId, origin: 'manual', startedAt, minutes }, title);
  return addWorkoutLog(member, date, { ...log, isStartEstimated }, context);
};

export const finishMeditation: ActionHandler<'finishMeditation'> = (member, action, { catalog, today }) => {
  const meditation = catalog.meditations.find(action.meditationId);
  refuseUnless(meditation, 'unknownContent');
  assertLoggableDate(member.summary, today, today);
  const day = getDay(member, today, catalog);
  const log = {
    id: action.logId,
    meditationId: meditation.id,
    completedAt: action.at + meditation.minutes * MINUTE_MS,
  };
  return saveDay(member, updateFacts(day, { meditationLogs: upsertById(day.facts.meditationLogs, log) }));
};

export const correctLogMinutes: ActionHandler<'correctLogMinutes'> = (member, action, context) => {
  // A correction can add points, so it has the same limit as a new log.
  if (action.date <= context.today) assertLoggableDate(member.summary, action.date, context.today);
  const day = getLogDay(member, action.date, context);
  const correction = { id: action.logId, stamp: context.stamp, value: action.minutes };
  const minuteCorrections = addCorrection(day.facts.minuteCorrections, correction);
  return saveLogChange(member, day, action.logId, { minuteCorrections }, context);
};

export const rateEffort: ActionHandler<'rateEffort'> = (member, action, context) => {
  const day = getLogDay(member, action.date, context);
  const rating = { id: action.logId, stamp: context.stamp, value: action.effort };
  return saveDayWithLogs(
    member,
    updateFacts(day, { effortRatings: addCorrection(day.facts.effortRatings, rating) }),
  );
};

/** Removes a workout log, a watch record or a meditation log. The id stays removed even if it arrives later. */
export const removeLog: ActionHandler<'removeLog'> = (member, action, context) => {
  const day = getLogDay(member, action.date, context);
  const removedLogIds = listUnique([...day.facts.removedLogIds, action.logId]);
  return saveLogChange(member, day, action.logId, { removedLogIds }, context);
};
