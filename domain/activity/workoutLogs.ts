import type { Workout } from '../catalog/schema';
import { compareStrings, findById } from '../collections';
import { addDays, listDates, MINUTE_MS, type DateKey } from '../dates';
import { listUncountedLogIds } from './attempts';
import { saveDay } from './saveDay';
import type { WatchRecord, WorkoutLog } from './types';
import { applyConfirmedStart, isDeclinedMatch, markPendingMatches } from './watchMatches';
import { listMerges } from './watchMerge';
import { getActiveMs } from '../health/activeDuration';
import type { Day, DayFacts, Member } from '../member/types';

/** A merge can cross midnight, so a change reaches the adjacent dates, which depend on theirs in turn. */
const MERGE_RADIUS_DAYS = 2;

type LogFields = Pick<WorkoutLog, 'id' | 'origin' | 'startedAt' | 'minutes'>;

export function createActivityLog(fields: LogFields, title: string): WorkoutLog {
  const source = fields.origin === 'import' ? 'watch' : 'app';
  return { ...fields, title, source, workoutId: null, style: null, effort: null, mergedRecordIds: [] };
}

export function createWorkoutLog(fields: LogFields, workout: Workout): WorkoutLog {
  return {
    ...createActivityLog(fields, workout.title),
    workoutId: workout.id,
    style: workout.style,
    listedMinutes: workout.minutes,
    ...(workout.isMasterClass && { isMasterClass: true }),
  };
}

function createWatchLog(record: WatchRecord): WorkoutLog {
  const { id, title, startedAt } = record;
  return createActivityLog(
    { id, origin: 'import', startedAt, minutes: getActiveMs(record) / MINUTE_MS },
    title,
  );
}

export function listDatesAround(date: DateKey, radiusDays: number): DateKey[] {
  return listDates(addDays(date, -radiusDays), addDays(date, radiusDays));
}

export function listDaysAround(member: Member, date: DateKey, radiusDays: number): Day[] {
  return listDatesAround(date, radiusDays).flatMap((nearbyDate) => member.days[nearbyDate] ?? []);
}

function applyCorrections(facts: DayFacts, log: WorkoutLog): WorkoutLog {
  return {
    ...log,
    minutes: findById(facts.minuteCorrections, log.id)?.value ?? log.minutes,
    effort: findById(facts.effortRatings, log.id)?.value ?? null,
  };
}

function listAppLogs(facts: DayFacts): WorkoutLog[] {
  return [...facts.workoutLogs, ...facts.ticks.flatMap((tick) => tick.workoutLog ?? [])].map((log) =>
    applyConfirmedStart(facts, applyCorrections(facts, log)),
  );
}

function listCurrentRecords(facts: DayFacts): WatchRecord[] {
  return facts.watchRecords.filter((record) => !record.isRetracted);
}

/** The logs of `day` after removals, deduplication, watch merges and corrections. `nearbyDays` includes `day`. */
function computeWorkoutLogs({ facts }: Day, nearbyDays: Day[]): WorkoutLog[] {
  const excludedIds = new Set(
    nearbyDays.flatMap((nearby) => [...nearby.facts.removedLogIds, ...listUncountedLogIds(nearby)]),
  );
  const isKept = ({ id }: { id: string }) => !excludedIds.has(id);
  const merges = listMerges(
    nearbyDays.flatMap((nearby) => listAppLogs(nearby.facts)).filter(isKept),
    nearbyDays.flatMap((nearby) => listCurrentRecords(nearby.facts)).filter(isKept),
    (logId, record) => nearbyDays.some((nearby) => isDeclinedMatch(nearby.facts, logId, record)),
  );
  const mergedRecordIds = new Set(merges.flatMap((merge) => merge.recordIds));
  const watchLogs = listCurrentRecords(facts)
    .filter((record) => !mergedRecordIds.has(record.id))
    .map((record) => applyCorrections(facts, createWatchLog(record)));

  return [...listAppLogs(facts), ...watchLogs]
    .filter(isKept)
    .map((log) => {
      const merge = findById(merges, log.id);
      return {
        ...log,
        minutes: Math.round(log.minutes) + (merge?.extraMinutes ?? 0),
        mergedRecordIds: merge?.recordIds ?? [],
      };
    })
    .sort(
      (first, second) =>
        (first.startedAt ?? 0) - (second.startedAt ?? 0) || compareStrings(first.id, second.id),
    );
}

/** The dates that `saveDayWithLogs` reads for the day of `date`. */
export function listMergeReadDates(date: DateKey): DateKey[] {
  return listDatesAround(date, MERGE_RADIUS_DAYS);
}

/** Saves `day`, then recomputes the workout logs of it and of its stored adjacent days. */
export function saveDayWithLogs(member: Member, day: Day): Member {
  const updated = { ...member, days: { ...member.days, [day.date]: day } };
  return listDaysAround(updated, day.date, 1)
    .map((nearby) => ({
      ...nearby,
      workoutLogs: markPendingMatches(
        nearby.facts,
        computeWorkoutLogs(nearby, listDaysAround(updated, nearby.date, 1)),
      ),
    }))
    .reduce(saveDay, updated);
}

/** The logs of the loaded days from `from` to `to`, latest first. */
export function listLogsBetween(member: Member, from: DateKey, to: DateKey): { day: Day; log: WorkoutLog }[] {
  return Object.values(member.days)
    .filter(({ date }) => date >= from && date <= to)
    .sort((first, second) => compareStrings(first.date, second.date))
    .flatMap((day) => day.workoutLogs.map((log) => ({ day, log })))
    .reverse();
}
