import { saveDay, updateFacts } from '../../activity/saveDay';
import { createActivityLog, createWorkoutLog, saveDayWithLogs } from '../../activity/workoutLogs';
import { findById, listUnique, upsertById } from '../../collections';
import { addDays, MINUTE_MS, type DateKey } from '../../dates';
import { isUnloadedDay } from '../../member/history';
import type { Correction, Day, Member, ScheduleItem, WorkoutLog } from '../../member/types';
import { getDay } from '../../schedule/dayPlan';
import { MAX_DATE_REWIND_DAYS } from '../../schedule/horizon';
import { createWorkoutItem, restoreItem } from '../../schedule/items';
import { removeMovedCopies } from '../../schedule/movedCopies';
import type { ActionContext, ActionHandler } from '../context';
import { assertElapsedDate, assertLoggableDate, assertStartMatchesDate } from '../dateRules';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

function addWorkoutLog(
  member: Member,
  date: DateKey,
  log: WorkoutLog,
  context: ActionContext,
  item?: ScheduleItem,
): Member {
  assertLoggableDate(member.summary, date, context.today);
  const day = getDay(member, date, context.catalog);
  if (findById(day.facts.workoutLogs, log.id)) return member;
  const items = item ? restoreItem(day.items, item) : day.items;
  return saveDayWithLogs(
    member,
    updateFacts({ ...day, items }, { workoutLogs: [...day.facts.workoutLogs, log] }),
  );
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

export const finishWorkout: ActionHandler<'finishWorkout'> = (member, action, context) => {
  const workout = context.catalog.workouts.find(action.workoutId);
  refuseUnless(workout, 'unknownContent');
  const minutes = Math.min(action.minutes, workout.minutes);
  const log = createWorkoutLog(
    { id: action.logId, origin: 'player', startedAt: action.at, minutes },
    workout,
  );
  const item = action.itemId ? createWorkoutItem(action.itemId, workout, 'member') : undefined;
  const updated = addWorkoutLog(member, context.today, log, context, item);
  return item ? removeMovedCopies(updated, item.id) : updated;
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
  return saveDayWithLogs(member, updateFacts(day, { minuteCorrections }));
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
  return saveDayWithLogs(member, updateFacts(day, { removedLogIds }));
};
