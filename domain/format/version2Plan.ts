import { getStampLogicalTime, sortByStamp } from '../actions/stamp';
import { findById } from '../collections';
import { fromEpochDay, getLaterDate, type DateKey } from '../dates';
import { PLAN_FIELDS } from '../member/profile';
import type { StoredDay, StoredSummary } from '../member/storedFormat';
import { listOnRanges } from '../member/toggles';
import { parseItemDayIndex } from '../schedule/enrollment';
import { getLatestOpenedDate } from '../schedule/horizon';
import type { Enrollment, PlanEvent, WorkoutChoice, WorkoutOverride } from '../schedule/types';

// Version 1 stores only the outcome of her plan changes. These functions restate it as the facts that version 2
// derives the same plan from.

type Version1Override = WorkoutOverride & WorkoutChoice;

/** The latest date on which version 1 gave her weekdays: her latest opened date, or the start of her open pause. */
function getWeekdayAnchorDate(summary: StoredSummary): DateKey {
  const lastPause = listOnRanges(summary.pauseEvents).at(-1);
  const date = lastPause?.end === Infinity ? fromEpochDay(lastPause.start) : getLatestOpenedDate(summary);
  return getLaterDate(date, summary.enrollment.startDate);
}

function migrateEnrollment(summary: StoredSummary): Enrollment {
  const { enrollment } = summary;
  const overrides = enrollment.overrides as Version1Override[];
  const isMoved = ({ id, dayIndex }: Version1Override) => dayIndex !== parseItemDayIndex(id);
  return {
    ...enrollment,
    createdDate: enrollment.startDate,
    startsLate: false,
    weekdayAnchorDate: getWeekdayAnchorDate(summary),
    revisionDate: enrollment.startDate,
    unplannedDoneIndexes: [],
    swaps: overrides.filter((override) => !isMoved(override)).map(({ dayIndex, ...swap }) => swap),
    // With the earliest date, a move adds nothing to the `pickedUpCount` that version 1 stored for it.
    moves: sortByStamp(overrides.filter(isMoved)).map((move) => ({ ...move, date: enrollment.startDate })),
    carriedMoves: [],
    overrides: overrides.map(({ stamp, ...override }) => override),
    completedWorkouts: enrollment.completedWorkouts.map((workout) => ({ ...workout, workoutId: null })),
  };
}

function listPlanEvents({
  joinedDate: date,
  profile,
  profileStamps,
  enrollment,
}: StoredSummary): PlanEvent[] {
  const { stamp, intensityChange } = enrollment;
  return sortByStamp([
    ...PLAN_FIELDS.map((field) => ({
      stamp: profileStamps[field] ?? stamp,
      date,
      changes: { [field]: profile[field] },
    })),
    ...(intensityChange ? [{ stamp, date, changes: { intensityChange } }] : []),
  ]);
}

function getLatestLogicalTime({
  profileStamps,
  enrollment,
  pauseEvents,
  habits,
  favourites,
}: StoredSummary): number {
  const stampedFacts = [
    enrollment,
    ...(enrollment.overrides as Version1Override[]),
    ...pauseEvents,
    ...habits.flatMap((habit) => habit.events),
    ...favourites,
  ];
  const stamps = [...Object.values(profileStamps), ...stampedFacts.map(({ stamp }) => stamp)];
  return Math.max(...stamps.map(getStampLogicalTime));
}

export function addSummaryPlanFacts(summary: StoredSummary): StoredSummary {
  const { enrollment } = summary;
  return {
    ...summary,
    logicalTime: getLatestLogicalTime(summary),
    planEvents: listPlanEvents(summary),
    enrollment: migrateEnrollment(summary),
    otherEnrollments: [],
    latestCoachStamp: enrollment.adjustedByCoach ? enrollment.stamp : null,
  };
}

export function addDayPlanFacts(day: StoredDay): StoredDay {
  const { items, facts } = day;
  const mealChoices = facts.mealChoices.flatMap((choice) => {
    const item = findById(items, choice.id);
    if (!item?.slot || item.plannedBy === 'program') return [];
    return { ...choice, slot: item.slot, recipeId: item.refId, plannedBy: item.plannedBy };
  });
  const scheduledId = items.find(({ type }) => type === 'meditation')?.refId;
  const meditationLogs = facts.meditationLogs.map((log) => ({
    ...log,
    isScheduled: log.meditationId === scheduledId,
  }));
  return { ...day, facts: { ...facts, mealChoices, meditationLogs } };
}
