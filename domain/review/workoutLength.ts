import { createStamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { sumBy } from '../collections';
import { listWeekDates, type DateKey } from '../dates';
import { MINUTES_PER_DAY_OPTIONS } from '../limits';
import type { Member, Summary } from '../member/types';
import { getDay } from '../schedule/dayPlan';
import { addPlanEvent } from '../schedule/planEvents';
import { deriveEnrollments } from '../schedule/planHistory';
import type { ScheduleItem } from '../schedule/types';
import { createWorkoutPlanner } from '../schedule/workoutPlan';

const MAX_SUGGESTED_MINUTES_PER_DAY = 30;
const MAX_INCREASE_MINUTES = 10;

function listRemainingWorkouts(
  today: DateKey,
  listItems: (date: DateKey) => ScheduleItem[],
  catalog: Catalog,
) {
  return listWeekDates(today)
    .filter((date) => date >= today)
    .flatMap(listItems)
    .filter((item) => item.type === 'workout' && !item.done)
    .flatMap((item) => catalog.workouts.find(item.refId) ?? []);
}

function listScheduledWorkouts(member: Member, today: DateKey, catalog: Catalog) {
  return listRemainingWorkouts(today, (date) => getDay(member, date, catalog).items, catalog);
}

/** `summary` as it would be if she saved `minutesPerDay` on `today`. */
function previewMinutes(summary: Summary, minutesPerDay: number, today: DateKey, catalog: Catalog): Summary {
  const stamp = createStamp({ id: 'preview', at: summary.logicalTime + 1 });
  const changed = { ...summary, profile: { ...summary.profile, minutesPerDay } };
  return deriveEnrollments(addPlanEvent(changed, { minutesPerDay }, { stamp, today }), catalog);
}

/** How many minutes the rest of this week's workouts would gain if her profile had `minutesPerDay`. */
function measureMinuteChange(
  member: Member,
  minutesPerDay: number,
  today: DateKey,
  catalog: Catalog,
): number {
  const summary = previewMinutes(member.summary, minutesPerDay, today, catalog);
  const replanned = listRemainingWorkouts(today, createWorkoutPlanner(summary, catalog), catalog);
  const scheduled = listScheduledWorkouts(member, today, catalog);
  return sumBy(replanned, ({ minutes }) => minutes) - sumBy(scheduled, ({ minutes }) => minutes);
}

/** The highest daily minutes, below her longest remaining workout, that shorten the rest of this week. */
export function findShorterMinutes(member: Member, today: DateKey, catalog: Catalog): number | undefined {
  const longestMinutes = Math.max(
    0,
    ...listScheduledWorkouts(member, today, catalog).map(({ minutes }) => minutes),
  );
  return MINUTES_PER_DAY_OPTIONS.filter((minutes) => minutes < longestMinutes).findLast(
    (minutes) => measureMinuteChange(member, minutes, today, catalog) < 0,
  );
}

/** The lowest daily minutes, a small step above hers, that lengthen the rest of this week. */
export function findLongerMinutes(member: Member, today: DateKey, catalog: Catalog): number | undefined {
  const { minutesPerDay } = member.summary.profile;
  const maxMinutes = Math.min(minutesPerDay + MAX_INCREASE_MINUTES, MAX_SUGGESTED_MINUTES_PER_DAY);
  return MINUTES_PER_DAY_OPTIONS.filter((minutes) => minutes > minutesPerDay && minutes <= maxMinutes).find(
    (minutes) => measureMinuteChange(member, minutes, today, catalog) > 0,
  );
}
