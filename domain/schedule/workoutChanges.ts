import { getDay } from './dayPlan';
import { getProgramDayIndex } from './enrollment';
import { createWorkoutItem, sortItems } from './items';
import { isWorkoutSafe } from './suitability';
import type { ActionContext } from '../actions/context';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { saveDay } from '../activity/saveDay';
import { findById, upsertById } from '../collections';
import type { DateKey } from '../dates';
import type { Member, ScheduleItem } from '../member/types';

/** True if a later change to this workout, or a later change of program, has been applied. */
export function isSuperseded(
  { summary: { enrollment } }: Member,
  itemId: string,
  { stamp }: ActionContext,
): boolean {
  return !isNewerStamp(stamp, (findById(enrollment.overrides, itemId) ?? enrollment).stamp);
}

export function getUnfinishedWorkout(items: ScheduleItem[], itemId: string): ScheduleItem {
  const item = findById(items, itemId);
  refuseUnless(item?.type === 'workout', 'itemNotFound');
  refuseUnless(!item.done, 'itemAlreadyDone');
  return item;
}

export function createChosenItem(
  member: Member,
  itemId: string,
  workoutId: string,
  context: ActionContext,
): ScheduleItem {
  const workout = context.catalog.workouts.find(workoutId);
  refuseUnless(workout, 'unknownContent');
  refuseUnless(!workout.isRetired, 'retiredContent');
  refuseUnless(isWorkoutSafe(workout, member.summary.profile), 'unsafeWorkout');
  return createWorkoutItem(itemId, workout, context.actor);
}

/** Puts `item` on `date` and records the override that keeps it there through later replans. */
export function scheduleItem(
  member: Member,
  item: ScheduleItem,
  date: DateKey,
  { catalog, stamp }: ActionContext,
): Member {
  const day = getDay(member, date, catalog);
  const { enrollment } = member.summary;
  const override = {
    id: item.id,
    stamp,
    workoutId: item.refId,
    dayIndex: getProgramDayIndex(member.summary, date),
    plannedBy: item.plannedBy,
  };
  const summary = {
    ...member.summary,
    enrollment: {
      ...enrollment,
      overrides: upsertById(enrollment.overrides, override),
    },
  };
  return saveDay({ ...member, summary }, { ...day, items: sortItems(upsertById(day.items, item)) });
}
