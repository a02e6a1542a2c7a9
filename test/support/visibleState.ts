import { compareStrings } from '@/domain/collections';
import { listDates } from '@/domain/dates';
import { getDigest } from '@/domain/member/history';
import { listProgressEntries } from '@/domain/progress/entries';
import { awardBadges } from '@/domain/rewards/badges';
import { getDay } from '@/domain/schedule/dayPlan';
import { listFinishedProgramIds } from '@/domain/schedule/enrollment';
import { listWeekWorkouts } from '@/domain/schedule/programOverview';
import { listSetLogs } from '@/domain/sets/history';

import { catalog } from './catalog';

const sortById = (entries) => [...entries].sort((first, second) => compareStrings(first.id, second.id));

/**
 * The badges that she holds and that her final history merits. A badge is never revoked, so she can also hold
 * one that only an intermediate state merited, such as that between a tick and another device's untick.
 */
function listMeritedBadgeIds(summary) {
  return awardBadges({ ...summary, badges: [] }, catalog, 0)
    .badges.map(({ id }) => id)
    .filter((id) => summary.badges.some((badge) => badge.id === id));
}

/** All that the screens can show of `member`. Fields are included unless omitted here, so new ones are covered. */
export function getVisibleState(member) {
  const { summary } = member;
  const { attemptDates, otherEnrollments, history, ...summaryFields } = summary;
  const { swaps, moves, ...enrollment } = summary.enrollment;
  return {
    ...summaryFields,
    enrollment,
    replacedWorkoutCounts: otherEnrollments.map(({ id, plannedWorkoutCount }) => ({
      id,
      plannedWorkoutCount,
    })),
    finishedProgramIds: listFinishedProgramIds(summary),
    badges: listMeritedBadgeIds(summary),
    favourites: sortById(summary.favourites),
    declinedHabitIds: new Set(summary.declinedHabitIds),
    skippedDates: new Set(summary.skippedDates),
    programWeeks: Array.from({ length: enrollment.weeks }, (_, index) =>
      listWeekWorkouts(member, index + 1, catalog),
    ),
    days: listDates(summary.joinedDate, summary.scheduledThrough).map((date) => {
      const { facts, pickedUpIds = [], ...day } = getDay(member, date, catalog);
      return { ...day, pickedUpIds, digest: getDigest(summary, date) };
    }),
    progressEntries: listProgressEntries(member.progress),
    setLogs: listSetLogs(member.progress),
  };
}
