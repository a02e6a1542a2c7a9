import { refuseUnless } from '../actions/refusal';
import { findById, listUnique, sumBy } from '../collections';
import { listItemAttempts } from './attempts';
import { getHabitProgress } from '../habits/dayProgress';
import { MAX_ATTEMPTED_ITEMS_PER_DAY, MAX_FACTS_PER_DAY } from '../limits';
import { computeMeditationLogs, listPlayedMeditationLogs } from './meditationLogs';
import { createDigest, setDigest } from '../member/history';
import type { Day, DayFacts, Member, Summary } from '../member/types';
import { getDayPoints } from '../rewards/points';
import { isEnrollmentItem, mapEnrollments } from '../schedule/enrollment';
import type { Enrollment, ScheduleItem } from '../schedule/types';
import { isWorkoutItemId } from '../schedule/workoutItemId';

function countAttemptedItems({ ticks, workoutLogs }: DayFacts): number {
  const itemIds = [...ticks.map((tick) => tick.id), ...workoutLogs.flatMap((log) => log.itemId ?? [])];
  return listUnique(itemIds).filter(isWorkoutItemId).length;
}

export function updateFacts(day: Day, changes: Partial<DayFacts>): Day {
  const facts = { ...day.facts, ...changes };
  refuseUnless(sumBy(Object.values(facts), (list) => list.length) <= MAX_FACTS_PER_DAY, 'limitReached');
  refuseUnless(countAttemptedItems(facts) <= MAX_ATTEMPTED_ITEMS_PER_DAY, 'limitReached');
  return { ...day, facts };
}

/** The logs made in a player that complete `item`, wherever she opened its content. */
export function listPlayedLogs(day: Day, item: ScheduleItem): { id: string }[] {
  if (item.type === 'meditation') return listPlayedMeditationLogs(day.facts, item.refId);
  if (item.type !== 'workout') return [];
  return listItemAttempts(day, item).filter(({ origin, isComplete }) => origin === 'player' && isComplete);
}

function getDoneAt(summary: Summary, day: Day, item: ScheduleItem): number | null {
  const habit = item.type === 'habit' && findById(summary.habits, item.refId);
  if (habit) return getHabitProgress(habit, day).doneAt;
  if (item.type === 'workout')
    return listItemAttempts(day, item).find(({ isComplete }) => isComplete)?.doneAt ?? null;
  const { facts } = day;
  const [playedLog] = item.type === 'meditation' ? listPlayedMeditationLogs(facts, item.refId) : [];
  if (playedLog) return playedLog.completedAt;
  const tick = findById(facts.ticks, item.id);
  if (!tick?.done) return null;
  return tick.meditationLog && facts.removedLogIds.includes(tick.meditationLog.id) ? null : tick.at;
}

function recordCompletedWorkouts(enrollment: Enrollment, { date, items }: Day): Enrollment {
  const completedWorkouts = [
    ...enrollment.completedWorkouts.filter((workout) => workout.date < date),
    ...items
      .filter((item) => item.done && isEnrollmentItem(enrollment, item.id))
      .map(({ id, refId }) => ({ id, date, workoutId: refId })),
    ...enrollment.completedWorkouts.filter((workout) => workout.date > date),
  ];
  return { ...enrollment, completedWorkouts };
}

/** Stores `changedDay`, recomputing from its facts its done flags, its points and its entry in the summary. */
export function saveDay(member: Member, changedDay: Day): Member {
  const items = changedDay.items.map((item) => {
    const doneAt = getDoneAt(member.summary, changedDay, item);
    return doneAt === item.doneAt ? item : { ...item, done: doneAt !== null, doneAt };
  });
  const meditationLogs = computeMeditationLogs(changedDay.facts);
  const digest = createDigest({ ...changedDay, items, meditationLogs });
  const day = { ...changedDay, items, meditationLogs, points: getDayPoints(digest) };

  const summary = setDigest(member.summary, day.date, digest);
  return {
    ...member,
    summary: mapEnrollments(summary, (enrollment) => recordCompletedWorkouts(enrollment, day)),
    days: { ...member.days, [day.date]: day },
  };
}
