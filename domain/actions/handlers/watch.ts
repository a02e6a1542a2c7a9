import { updateFacts } from '../../activity/saveDay';
import { getMatchAnswerId } from '../../activity/watchMatches';
import { listDaysAround, saveDayWithLogs } from '../../activity/workoutLogs';
import { findById, removeById, upsertById } from '../../collections';
import { DAY_MS } from '../../dates';
import { getActiveMs } from '../../health/activeDuration';
import { isUnloadedDay } from '../../member/history';
import { getDay } from '../../schedule/dayPlan';
import type { ActionHandler } from '../context';
import { assertElapsedDate, assertStartMatchesDate } from '../dateRules';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';
import { getLogDay } from './logs';

/** Watches sync late, so a record is accepted however old it is, back to the date she joined. */
export const importWatchRecord: ActionHandler<'importWatchRecord'> = (member, action, context) => {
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
};

export const answerWatchMatch: ActionHandler<'answerWatchMatch'> = (member, action, context) => {
  const day = getLogDay(member, action.date, context);
  const { matchAnswers = [] } = day.facts;
  const id = getMatchAnswerId(action.logId, action.recordId);
  if (!isNewerStamp(context.stamp, findById(matchAnswers, id)?.stamp)) return member;
  const answer = { id, stamp: context.stamp, isSame: action.isSame };
  return saveDayWithLogs(member, updateFacts(day, { matchAnswers: upsertById(matchAnswers, answer) }));
};
