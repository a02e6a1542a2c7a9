import { listLoggableDates } from '../actions/dateRules';
import type { ActionPayload } from '../actions/schema';
import { listAttempts, listUncountedLogIds, type Attempt } from '../activity/attempts';
import { listDaysAround } from '../activity/workoutLogs';
import type { Catalog } from '../catalog/catalog';
import { isSameBaseWorkout } from '../catalog/extraRounds';
import type { Workout } from '../catalog/schema';
import { findById } from '../collections';
import { addDays, DAY_MS, getLocalDate, listDates, type DateKey } from '../dates';
import { MAX_BACKDATE_DAYS } from '../limits';
import { getTrainedMinutes, type PlayerSession } from './session';
import { countCompletedSets, listCompletedMoves } from './setEntries';
import { isUnloadedDay } from '../member/history';
import type { Member } from '../member/types';
import { getProgramDay, isEnrollmentItem } from '../schedule/enrollment';
import { listWeekWorkouts } from '../schedule/programOverview';
import { findSetLog } from '../sets/history';

export type DatedAttempt = Attempt & { date: DateKey };

export interface SessionAnswers {
  minutes: number;
  /** True if she said that she did the workout twice. */
  isRepeat: boolean;
}

export interface LogReference {
  date: DateKey;
  logId: string;
}

/**
 * The open item that playing `workoutId` on `date` completes: that date's, or else her program's latest of the
 * last 7 days, or else its next one of the same program week.
 */
export function findOpenItemId(
  member: Member,
  workoutId: string,
  date: DateKey,
  catalog: Catalog,
): string | undefined {
  const { summary } = member;
  const { enrollment } = summary;
  const listOpenItemIds = (dates: DateKey[]) =>
    dates
      .flatMap((itemDate) => member.days[itemDate]?.items ?? [])
      .filter((item) => item.type === 'workout' && isSameBaseWorkout(item.refId, workoutId) && !item.done)
      .map((item) => item.id);

  const { week } = getProgramDay(summary, date);
  const laterDates = listDates(addDays(date, 1), addDays(date, 6)).filter(
    (laterDate) => getProgramDay(summary, laterDate).week === week,
  );
  // These include the workouts that a pause or a move has taken off the week's dates.
  const laterWeekWorkouts = listWeekWorkouts(member, week, catalog).filter(
    (planned) =>
      isSameBaseWorkout(planned.workoutId, workoutId) && (planned.date === null || planned.date > date),
  );
  const programItemIds = [
    ...listOpenItemIds(listLoggableDates(summary, date).reverse()),
    ...listOpenItemIds(laterDates),
    ...laterWeekWorkouts.map((planned) => planned.itemId),
  ].filter(
    (itemId) => isEnrollmentItem(enrollment, itemId) && !findById(enrollment.completedWorkouts, itemId),
  );
  return listOpenItemIds([date])[0] ?? programItemIds[0];
}

/**
 * The logged attempt that `session` may duplicate: one at its workout on its date, or, if no item of that workout
 * is open, an earlier date's tick that she made within a day of starting.
 */
export function findPossibleDuplicate(
  member: Member,
  session: PlayerSession,
  catalog: Catalog,
): DatedAttempt | undefined {
  const date = getLocalDate(session.start);
  const attempts = listLoggableDates(member.summary, date)
    .flatMap((attemptDate) => member.days[attemptDate] ?? [])
    .flatMap((day) =>
      listAttempts(day)
        .filter(({ id }) => !listUncountedLogIds(day).includes(id))
        .map((attempt) => ({ ...attempt, date: day.date })),
    )
    .filter(
      ({ id, workoutId, isRepeat }) =>
        isSameBaseWorkout(workoutId, session.workoutId) && id !== session.logId && !isRepeat,
    );

  const sameDateAttempt = attempts.find((attempt) => attempt.date === date);
  if (sameDateAttempt || findOpenItemId(member, session.workoutId, date, catalog)) return sameDateAttempt;
  return attempts.findLast(({ origin, doneAt }) => origin === 'tick' && doneAt > session.start.at - DAY_MS);
}

/** The action that logs `session`. Null if a longer log stands for it already. */
export function createFinishAction(
  member: Member,
  session: PlayerSession,
  { minutes, isRepeat }: SessionAnswers,
  catalog: Catalog,
): ActionPayload | null {
  const { logId, workoutId, start } = session;
  const duplicate = isRepeat ? undefined : findPossibleDuplicate(member, session, catalog);
  if (duplicate && duplicate.minutes > minutes) return null;
  const itemId = duplicate
    ? duplicate.itemId
    : findOpenItemId(member, workoutId, getLocalDate(start), catalog);
  return { type: 'finishWorkout', logId, workoutId, minutes, isRepeat, ...(itemId && { itemId }) };
}

/**
 * The action that stores the completed sets of `session`, or null if it has none. Their part joins the attempt
 * that it duplicates if that has sets already or is the longer one, so that one workout has one set log.
 */
export function createSessionSetsAction(
  member: Member,
  session: PlayerSession,
  { minutes, isRepeat }: SessionAnswers,
  catalog: Catalog,
): ActionPayload | null {
  const { logId, workoutId, start } = session;
  const moves = listCompletedMoves(session.setEntries);
  if (moves.length === 0) return null;

  const duplicate = isRepeat ? undefined : findPossibleDuplicate(member, session, catalog);
  const storedLog = duplicate && findSetLog(member, duplicate.date, duplicate.id);
  const longestAttempt =
    duplicate && duplicate.minutes > minutes ? duplicate : { id: logId, date: getLocalDate(start) };
  const { id, date } = storedLog ?? longestAttempt;
  return { type: 'saveSets', date, logId: id, partId: logId, workoutId, startedAt: start.at, moves };
}

/** The log that stands for a saved `session`: its own, or the one that it duplicates. */
export function getSessionLog(member: Member, session: PlayerSession, catalog: Catalog): LogReference {
  const date = getLocalDate(session.start);
  const ownLog = findById(member.days[date]?.workoutLogs ?? [], session.logId);
  const duplicate = ownLog ? undefined : findPossibleDuplicate(member, session, catalog);
  return duplicate ? { date: duplicate.date, logId: duplicate.id } : { date, logId: session.logId };
}

/** The attempts at `workoutId` within `MAX_BACKDATE_DAYS` of `date`. */
function listNearbyAttempts(member: Member, workoutId: string, date: DateKey): Attempt[] {
  return listDaysAround(member, date, MAX_BACKDATE_DAYS)
    .flatMap(listAttempts)
    .filter((attempt) => isSameBaseWorkout(attempt.workoutId, workoutId));
}

/** Call when `session` begins, so that `isSessionCovered` can tell later attempts apart without comparing clocks. */
export function recordPriorAttempts(session: PlayerSession, member: Member): PlayerSession {
  const attempts = listNearbyAttempts(member, session.workoutId, getLocalDate(session.start));
  return { ...session, priorAttemptIds: attempts.map(({ id }) => id) };
}

/**
 * True if a tick or a log made since `session` began, on any device, covers the minutes that she trained. Also
 * true once its date has left the phone's mirror, where that cannot be ruled out.
 */
export function isSessionCovered(member: Member, session: PlayerSession, workout: Workout): boolean {
  const date = getLocalDate(session.start);
  if (isUnloadedDay(member, date)) return true;
  const attempts = listNearbyAttempts(member, workout.id, date);
  // No other attempt has the sets that she completed.
  if (countCompletedSets(session.setEntries) > 0) return findById(attempts, session.logId) !== undefined;
  return attempts.some(
    ({ id, minutes }) =>
      !session.priorAttemptIds.includes(id) && minutes >= getTrainedMinutes(session, workout),
  );
}
