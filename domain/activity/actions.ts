import { z } from 'zod/v3';

import { assertLoggableDate, assertStartMatchesDate } from '../actions/dateRules';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { findById, listUnique } from '../collections';
import { getGraceDate, getLocalDate, MINUTE_MS } from '../dates';
import { MAX_LOG_MINUTES } from '../limits';
import { getYear } from '../progress/entries';
import { getDay, replanDates } from '../schedule/dayPlan';
import { listPlacementReadDates, placeWorkoutItem } from '../schedule/itemPlacement';
import { createMeditationItem, createWorkoutItem } from '../schedule/items';
import { workoutItemIdSchema } from '../schedule/workoutItemId';
import { removeSetLog } from '../sets/setLogChanges';
import { dateKeySchema, idSchema, instantSchema, titleSchema } from '../validation';
import { addCorrection, addWorkoutLog, getLogDay, listLogChangeReadDates, saveLogChange } from './logChanges';
import { saveDay, updateFacts } from './saveDay';
import { applyTick, saveTick } from './ticks';
import { createActivityLog, createWorkoutLog, listMergeReadDates, saveDayWithLogs } from './workoutLogs';

const logMinutesSchema = z.number().min(0.5).max(MAX_LOG_MINUTES);

export const tickMeditation = defineAction({
  type: 'tickMeditation',
  fields: { date: dateKeySchema, done: z.boolean(), meditationId: idSchema },
  listReadDates: ({ action }) => [action.date],
  handleAction(member, action, context) {
    const meditation = context.catalog.meditations.find(action.meditationId);
    refuseUnless(meditation, 'unknownContent');
    const meditationLog = {
      id: action.id,
      meditationId: meditation.id,
      completedAt: action.at,
      isReplaceable: true,
    };
    return saveTick(member, action, context, createMeditationItem(meditation), { meditationLog });
  },
});

export const tickWorkout = defineAction({
  type: 'tickWorkout',
  fields: {
    date: dateKeySchema,
    done: z.boolean(),
    itemId: workoutItemIdSchema,
    workoutId: idSchema,
    /** A watch record to use instead of a new log, or null if she said that none is this workout. */
    watchRecordId: idSchema.nullish(),
  },
  listReadDates: ({ action, summary }) => [
    ...listMergeReadDates(action.date),
    ...listPlacementReadDates(summary, action.itemId),
  ],
  handleAction(member, action, context) {
    const workout = context.catalog.workouts.find(action.workoutId);
    refuseUnless(workout, 'unknownContent');
    // She ticks after training, so a tick of a date that is still open marks the workout's end.
    const isDateOpen =
      action.date === context.today || (!action.heldDate && action.date === getGraceDate(action));
    const canMerge = isDateOpen && action.watchRecordId !== null;
    const startedAt = canMerge ? action.at - workout.minutes * MINUTE_MS : null;
    const logs = action.watchRecordId
      ? { watchRecordId: action.watchRecordId, watchWorkoutId: workout.id }
      : {
          declinesWatchRecords: action.watchRecordId === null,
          workoutLog: createWorkoutLog(
            { id: action.id, origin: 'tick', startedAt, minutes: workout.minutes },
            workout,
          ),
        };
    const item = createWorkoutItem(action.itemId, workout, 'member');
    const ticked = saveDayWithLogs(member, applyTick(member, action, context, item, logs));
    return placeWorkoutItem(ticked, item.id, action.date, context.catalog);
  },
});

/** Its `at` is the instant she started, which decides the date. */
export const finishWorkout = defineAction({
  type: 'finishWorkout',
  fields: {
    logId: idSchema,
    workoutId: idSchema,
    minutes: logMinutesSchema,
    /** The schedule item that the workout was on her device, on any date. */
    itemId: workoutItemIdSchema.optional(),
    /** True if the log counts beside any other of the workout. Defaults to true only without `itemId`. */
    isRepeat: z.boolean().optional(),
  },
  listReadDates: ({ action, summary }) => [
    ...listMergeReadDates(getLocalDate(action)),
    ...(action.itemId ? listPlacementReadDates(summary, action.itemId) : []),
  ],
  handleAction(member, action, context) {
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
  },
});

/** Its `at` is the instant she started, which decides the date. */
export const finishMeditation = defineAction({
  type: 'finishMeditation',
  fields: {
    logId: idSchema,
    meditationId: idSchema,
    resolved: z.object({ isScheduled: z.boolean() }).strict().optional(),
  },
  listReadDates: ({ action }) => [getLocalDate(action)],
  resolveDecisions(member, { meditationId }, { catalog, today }) {
    const item = getDay(member, today, catalog).items.find(({ type }) => type === 'meditation');
    return { resolved: { isScheduled: item?.refId === meditationId } };
  },
  handleAction(member, action, { catalog, today }) {
    const meditation = catalog.meditations.find(action.meditationId);
    refuseUnless(meditation, 'unknownContent');
    assertLoggableDate(member.summary, today, today);
    const day = getDay(member, today, catalog);
    if (findById(day.facts.meditationLogs, action.logId)) return member;
    const log = {
      id: action.logId,
      meditationId: meditation.id,
      completedAt: action.at + meditation.minutes * MINUTE_MS,
      isScheduled: action.resolved.isScheduled,
    };
    const logged = saveDay(member, updateFacts(day, { meditationLogs: [...day.facts.meditationLogs, log] }));
    return replanDates(logged, [today], catalog, ['meditation']);
  },
});

export const logActivity = defineAction({
  type: 'logActivity',
  fields: {
    date: dateKeySchema,
    logId: idSchema,
    title: titleSchema,
    minutes: logMinutesSchema,
    startedAt: instantSchema.nullable(),
    /** True if she left `startedAt` at the form's default. */
    isStartEstimated: z.boolean().optional(),
  },
  listReadDates: ({ action }) => listMergeReadDates(action.date),
  handleAction(member, action, context) {
    const { logId, date, startedAt, minutes, title, isStartEstimated = false } = action;
    if (startedAt !== null) assertStartMatchesDate(startedAt, date);
    const log = createActivityLog({ id: logId, origin: 'manual', startedAt, minutes }, title);
    return addWorkoutLog(member, date, { ...log, isStartEstimated }, context);
  },
});

export const correctLogMinutes = defineAction({
  type: 'correctLogMinutes',
  fields: { date: dateKeySchema, logId: idSchema, minutes: logMinutesSchema },
  listReadDates: ({ action, summary }) => listLogChangeReadDates(summary, action.date),
  handleAction(member, action, context) {
    // A correction can add points, so it has the same limit as a new log.
    if (action.date <= context.today) assertLoggableDate(member.summary, action.date, context.today);
    const day = getLogDay(member, action.date, context);
    const correction = { id: action.logId, stamp: context.stamp, value: action.minutes };
    const minuteCorrections = addCorrection(day.facts.minuteCorrections, correction);
    return saveLogChange(member, day, action.logId, { minuteCorrections }, context);
  },
});

export const rateEffort = defineAction({
  type: 'rateEffort',
  fields: { date: dateKeySchema, logId: idSchema, effort: z.number().int().min(1).max(5) },
  listReadDates: ({ action }) => listMergeReadDates(action.date),
  handleAction(member, action, context) {
    const day = getLogDay(member, action.date, context);
    const rating = { id: action.logId, stamp: context.stamp, value: action.effort };
    return saveDayWithLogs(
      member,
      updateFacts(day, { effortRatings: addCorrection(day.facts.effortRatings, rating) }),
    );
  },
});

/** Removes a workout log with its sets, a watch record or a meditation log. The id stays removed even if it arrives later. */
export const removeLog = defineAction({
  type: 'removeLog',
  fields: { date: dateKeySchema, logId: idSchema },
  listReadDates: ({ action, summary }) => listLogChangeReadDates(summary, action.date),
  listReadYears: ({ date }) => [getYear(date)],
  handleAction(member, action, context) {
    const day = getLogDay(member, action.date, context);
    const removedLogIds = listUnique([...day.facts.removedLogIds, action.logId]);
    const withoutSets = removeSetLog(member, action.date, action.logId, context.catalog);
    const removed = saveLogChange(withoutSets, day, action.logId, { removedLogIds }, context);
    return day.meditationLogs.length > 0
      ? replanDates(removed, [day.date], context.catalog, ['meditation'])
      : removed;
  },
});
