import { refuseUnless } from '../actions/refusal';
import { findById, sumBy } from '../collections';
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

/** The logs that she made by playing the content of `item`, wherever she opened it. */
export function listPlayedLogs(facts: DayFacts, item: ScheduleItem): { id: string; completedAt: number }[] {
  const workoutLogs = facts.workoutLogs
    .filter((log) => item.type === 'workout' && log.workoutId === item.refId)
    .map(({ id, startedAt, minutes }) => ({ id, completedAt: (startedAt ?? 0) + minutes * MINUTE_MS }));
  const meditationLogs = facts.meditationLogs.filter(
    (log) => item.type === 'meditation' && log.meditationId === item.refId,
  );
  return [...workoutLogs, ...meditationLogs].filter((log) => !facts.removedLogIds.includes(log.id));
}

function getDoneAt(facts: DayFacts, item: ScheduleItem): number | null {
  const [playedLog] = listPlayedLogs(facts, item);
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
    const doneAt = getDoneAt(facts, item);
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
