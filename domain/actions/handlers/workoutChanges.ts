import { saveDay } from '../../activity/saveDay';
import { findById, removeById, upsertById } from '../../collections';
import { getWeekStart, type DateKey } from '../../dates';
import type { Member, ScheduleItem } from '../../member/types';
import { getDay } from '../../schedule/dayPlan';
import { getProgramDayIndex, isEnrollmentItem, isPausedOn } from '../../schedule/enrollment';
import { markPickedUp } from '../../schedule/itemPlacement';
import { createWorkoutItem, sortItems } from '../../schedule/items';
import { isWorkoutSafe } from '../../schedule/suitability';
import type { ActionContext, ActionHandler } from '../context';
import { isLoggableDate, isPlannableDate } from '../dateRules';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

/** True if a later change to this workout, or a later change of program, has been applied. */
function isSuperseded(
  { summary: { enrollment } }: Member,
  itemId: string,
  { stamp }: ActionContext,
): boolean {
  return !isNewerStamp(stamp, (findById(enrollment.overrides, itemId) ?? enrollment).stamp);
}

function getUnfinishedWorkout(items: ScheduleItem[], itemId: string): ScheduleItem {
  const item = findById(items, itemId);
  refuseUnless(item?.type === 'workout', 'itemNotFound');
  refuseUnless(!item.done, 'itemAlreadyDone');
  return item;
}

function createChosenItem(
  member: Member,
  itemId: string,
  workoutId: string,
  context: ActionContext,
): ScheduleItem {
  const workout = context.catalog.workouts.find(workoutId);
  refuseUnless(workout && !workout.isRetired, 'unknownContent');
  refuseUnless(isWorkoutSafe(workout, member.summary.profile), 'unsafeWorkout');
  return createWorkoutItem(itemId, workout, context.actor);
}

/** Puts `item` on `date` and records the override that keeps it there through later replans. */
function scheduleItem(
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

export const swapWorkout: ActionHandler<'swapWorkout'> = (member, { date, itemId, workoutId }, context) => {
  if (isSuperseded(member, itemId, context)) return member;
  refuseUnless(isPlannableDate(member.summary, date, context.today), 'dateNotPlannable');
  const { id } = getUnfinishedWorkout(getDay(member, date, context.catalog).items, itemId);

  return scheduleItem(member, createChosenItem(member, id, workoutId, context), date, context);
};

export const moveWorkout: ActionHandler<'moveWorkout'> = (member, { date, itemId, toDate }, context) => {
  const { summary } = member;
  const { today } = context;
  if (isSuperseded(member, itemId, context)) return member;
  refuseUnless(isEnrollmentItem(summary.enrollment, itemId), 'itemNotFound');
  refuseUnless(!findById(summary.enrollment.completedWorkouts, itemId), 'itemAlreadyDone');
  refuseUnless(
    isLoggableDate(summary, date, today) || isPlannableDate(summary, date, today),
    'dateNotPlannable',
  );
  refuseUnless(isPlannableDate(summary, toDate, today) && !isPausedOn(summary, toDate), 'dateNotPlannable');

  const fromDay = getDay(member, date, context.catalog);
  const storedItem = getUnfinishedWorkout(fromDay.items, itemId);
  const item = createChosenItem(member, itemId, storedItem.refId, context);
  const plannedBy = storedItem.plannedBy === 'coach' ? 'coach' : item.plannedBy;
  const sourceDay = { ...fromDay, items: removeById(fromDay.items, itemId) };
  const withoutItem = saveDay(
    member,
    date < getWeekStart(today) ? markPickedUp(sourceDay, itemId) : sourceDay,
  );
  return scheduleItem(withoutItem, { ...item, plannedBy }, toDate, context);
};
