import { z } from 'zod/v3';

import { getActiveMs } from './activeDuration';
import { assertElapsedDate, assertStartMatchesDate } from '../actions/dateRules';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { getLogDay } from '../activity/logChanges';
import { updateFacts } from '../activity/saveDay';
import { getMatchAnswerId } from '../activity/watchMatches';
import {
  listDatesAround,
  listDaysAround,
  listMergeReadDates,
  saveDayWithLogs,
} from '../activity/workoutLogs';
import { findById, removeById, upsertById } from '../collections';
import { DAY_MS } from '../dates';
import { isUnloadedDay } from '../member/history';
import { getDay } from '../schedule/dayPlan';
import { dateKeySchema, idSchema, instantSchema, titleSchema } from '../validation';

/** Watches sync late, so a record is accepted however old it is, back to the date she joined. */
export const importWatchRecord = defineAction({
  type: 'importWatchRecord',
  fields: {
    date: dateKeySchema,
    recordId: idSchema,
    title: titleSchema,
    startedAt: instantSchema,
    endedAt: instantSchema,
    pausedSeconds: z.number().int().min(0).optional(),
    /** True if the health store has deleted or superseded the record. */
    isRetracted: z.boolean().optional(),
    /** Where an earlier version of the record is stored, if the device knows of one. */
    previousDate: dateKeySchema.optional(),
  },
  listReadDates: ({ action }) =>
    [action.date, action.previousDate ?? action.date]
      .flatMap((date) => listDatesAround(date, 1))
      .flatMap(listMergeReadDates),
  handleAction(member, action, context) {
    const { recordId, title, startedAt, endedAt, pausedSeconds = 0, isRetracted = false } = action;
    refuseUnless(getActiveMs(action) > 0 && endedAt - startedAt <= DAY_MS, 'invalidAction');
    assertStartMatchesDate(startedAt, action.date);
    // The action is still sent, and the server always loads the day.
    if (isUnloadedDay(member, action.date)) return member;

    // Read again in another time zone, the same record can arrive with an adjacent date.
    const nearbyDays = listDaysAround(member, action.previousDate ?? action.date, 1);
    if (nearbyDays.some((day) => day.facts.removedLogIds.includes(recordId))) return member;
    const storedDay = nearbyDays.find((day) => findById(day.facts.watchRecords, recordId));
    const storedRecord = storedDay && findById(storedDay.facts.watchRecords, recordId);
    if (!isNewerStamp(context.stamp, storedRecord?.stamp)) return member;

    const keepsStoredDate = storedDay && storedRecord?.startedAt === startedAt;
    if (!keepsStoredDate) assertElapsedDate(member.summary, action.date, context.today);
    const withoutRecord = storedDay
      ? saveDayWithLogs(
          member,
          updateFacts(storedDay, { watchRecords: removeById(storedDay.facts.watchRecords, recordId) }),
        )
      : member;
    const day = getDay(withoutRecord, keepsStoredDate ? storedDay.date : action.date, context.catalog);
    const record = {
      id: recordId,
      title,
      startedAt,
      endedAt,
      pausedSeconds,
      isRetracted,
      stamp: context.stamp,
    };
    return saveDayWithLogs(
      withoutRecord,
      updateFacts(day, { watchRecords: upsertById(day.facts.watchRecords, record) }),
    );
  },
});

export const answerWatchMatch = defineAction({
  type: 'answerWatchMatch',
  fields: { date: dateKeySchema, logId: idSchema, recordId: idSchema, isSame: z.boolean() },
  listReadDates: ({ action }) => listMergeReadDates(action.date),
  handleAction(member, action, context) {
    const day = getLogDay(member, action.date, context);
    const { matchAnswers } = day.facts;
    const id = getMatchAnswerId(action.logId, action.recordId);
    if (!isNewerStamp(context.stamp, findById(matchAnswers, id)?.stamp)) return member;
    const answer = { id, stamp: context.stamp, isSame: action.isSame };
    return saveDayWithLogs(member, updateFacts(day, { matchAnswers: upsertById(matchAnswers, answer) }));
  },
});
