import { refuseUnless } from '../actions/refusal';
import { findById, rankByScore, sumBy } from '../collections';
import { MINUTE_MS } from '../dates';
import { MAX_FACTS_PER_DAY } from '../limits';
import { createDigest, setDigest } from '../member/history';
import type { Day, DayFacts, Enrollment, Member, ScheduleItem } from '../member/types';
import { getDayPoints } from '../rewards/points';
import { isEnrollmentItem } from '../schedule/enrollment';

export const EMPTY_FACTS: DayFacts = {
  ticks: [],
  workoutLogs: [],
  watchRecords: [],
  meditationLogs: [],
  minuteCorrections: [],
  effortRatings: [],
  removedLogIds: [],
  mealChoices: [],
};

export function updateFacts(day: Day, changes: Partial<DayFacts>): Day {
  const facts = { ...day.facts, ...changes };
  refuseUnless(sumBy(Object.values(facts), (list) => list.length) <= MAX_FACTS_PER_DAY, 'limitReached');
  return { ...day, facts };
}

interface PlayedLog {
  id: string;
  completedAt: number;
}

function listContentLogs(facts: DayFacts, item: ScheduleItem): PlayedLog[] {
  const workoutLogs = facts.workoutLogs
    .filter((log) => item.type === 'workout' && log.workoutId === item.refId)
    .map(({ id, startedAt, minutes }) => ({ id, completedAt: (startedAt ?? 0) + minutes * MINUTE_MS }));
  const meditationLogs = facts.meditationLogs.filter(
    (log) => item.type === 'meditation' && log.meditationId === item.refId,
  );
  return [...workoutLogs, ...meditationLogs].filter((log) => !facts.removedLogIds.includes(log.id));
}

/**
 * The logs that she made by playing the content of `item`, wherever she opened it. Items with the same content
 * take logs in turn: first those that a log has completed already, and last those that she has ticked.
 */
export function listPlayedLogs({ facts, items }: Day, item: ScheduleItem): PlayedLog[] {
  const logs = listContentLogs(facts, item);
  const getPriority = ({ id, doneAt }: ScheduleItem) =>
    logs.some((log) => log.completedAt === doneAt) ? 2 : Number(!findById(facts.ticks, id)?.done);
  const sameItems = items.filter(({ type, refId }) => type === item.type && refId === item.refId);
  const itemIndex = rankByScore(sameItems, getPriority).findIndex(({ id }) => id === item.id);
  return logs.filter((_, logIndex) => logIndex % sameItems.length === itemIndex);
}

function getDoneAt(day: Day, item: ScheduleItem): number | null {
  const { facts } = day;
  const [playedLog] = listPlayedLogs(day, item);
  if (playedLog) return playedLog.completedAt;
  const tick = findById(facts.ticks, item.id);
  if (!tick?.done) return null;
  const logId = tick.workoutLog?.id ?? tick.meditationLog?.id ?? tick.watchRecordId;
  return logId !== null && facts.removedLogIds.includes(logId) ? null : tick.at;
}

function recordCompletedWorkouts(enrollment: Enrollment, { date, items }: Day): Enrollment {
  const completedWorkouts = [
    ...enrollment.completedWorkouts.filter((workout) => workout.date < date),
    ...items
      .filter((item) => item.done && isEnrollmentItem(enrollment, item.id))
      .map(({ id }) => ({ id, date })),
    ...enrollment.completedWorkouts.filter((workout) => workout.date > date),
  ];
  return { ...enrollment, completedWorkouts };
}

/** Stores `changedDay`, recomputing from its facts its done flags, its points and its entry in the summary. */
export function saveDay(member: Member, changedDay: Day): Member {
  const { facts } = changedDay;
  const items = changedDay.items.map((item) => {
    const doneAt = getDoneAt(changedDay, item);
    return doneAt === item.doneAt ? item : { ...item, done: doneAt !== null, doneAt };
  });
  const meditationLogs = [
    ...facts.meditationLogs,
    ...facts.ticks.flatMap((tick) => tick.meditationLog ?? []),
  ].filter((log) => !facts.removedLogIds.includes(log.id));
  const digest = createDigest({ ...changedDay, items, meditationLogs });
  const day = { ...changedDay, items, meditationLogs, points: getDayPoints(digest) };

  const summary = setDigest(member.summary, day.date, digest);
  return {
    ...member,
    summary: { ...summary, enrollment: recordCompletedWorkouts(summary.enrollment, day) },
    days: { ...member.days, [day.date]: day },
  };
}
