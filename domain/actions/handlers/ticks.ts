import { saveDay, updateFacts } from '../../activity/saveDay';
import { createWorkoutLog, saveDayWithLogs } from '../../activity/workoutLogs';
import { findById, removeById, upsertById } from '../../collections';
import { MINUTE_MS, type DateKey } from '../../dates';
import { getHabitTitle } from '../../habits/memberHabits';
import type { Day, Member, ScheduleItem, Tick } from '../../member/types';
import { getDay } from '../../schedule/dayPlan';
import { placeWorkoutItem } from '../../schedule/itemPlacement';
import {
  createExtraMealItem,
  createHabitItem,
  createMealItem,
  createMeditationItem,
  createWorkoutItem,
  isExtraMeal,
  restoreItem,
} from '../../schedule/items';
import type { ActionContext, ActionHandler } from '../context';
import { assertLoggableDate } from '../dateRules';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

interface TickAction {
  at: number;
  date: DateKey;
  done: boolean;
}

function updateTickedItems(items: ScheduleItem[], item: ScheduleItem, done: boolean): ScheduleItem[] {
  if (done) return restoreItem(items, item);
  return isExtraMeal(item) ? removeById(items, item.id) : items;
}

function applyTick(
  member: Member,
  { at, date, done }: TickAction,
  { catalog, stamp, today }: ActionContext,
  item: ScheduleItem,
  logs: Partial<Pick<Tick, 'workoutLog' | 'meditationLog' | 'watchRecordId' | 'declinesWatchRecords'>> = {},
): Day {
  assertLoggableDate(member.summary, date, today);
  const day = getDay(member, date, catalog);
  if (!isNewerStamp(stamp, findById(day.facts.ticks, item.id)?.stamp)) return day;

  const untick: Tick = {
    id: item.id,
    stamp,
    at,
    done: false,
    workoutLog: null,
    meditationLog: null,
    watchRecordId: null,
  };
  const tick = done ? { ...untick, ...logs, done } : untick;
  return {
    ...updateFacts(day, { ticks: upsertById(day.facts.ticks, tick) }),
    items: updateTickedItems(day.items, item, done),
  };
}

export const tickHabit: ActionHandler<'tickHabit'> = (member, action, context) => {
  const habit = findById(member.summary.habits, action.habitId);
  refuseUnless(habit, 'itemNotFound');
  const item = createHabitItem({ id: habit.id, title: getHabitTitle(habit, context.catalog) });
  return saveDay(member, applyTick(member, action, context, item));
};

export const tickMeal: ActionHandler<'tickMeal'> = (member, action, context) => {
  const recipe = context.catalog.recipes.find(action.recipeId);
  refuseUnless(recipe, 'unknownContent');
  const item = action.isExtra
    ? createExtraMealItem(action.slot, recipe)
    : createMealItem(action.slot, recipe, 'member');
  return saveDay(member, applyTick(member, action, context, item));
};

export const tickMeditation: ActionHandler<'tickMeditation'> = (member, action, context) => {
  const meditation = context.catalog.meditations.find(action.meditationId);
  refuseUnless(meditation, 'unknownContent');
  const meditationLog = {
    id: action.id,
    meditationId: meditation.id,
    completedAt: action.at,
    isReplaceable: true,
  };
  return saveDay(
    member,
    applyTick(member, action, context, createMeditationItem(meditation), { meditationLog }),
  );
};

export const tickWorkout: ActionHandler<'tickWorkout'> = (member, action, context) => {
  const workout = context.catalog.workouts.find(action.workoutId);
  refuseUnless(workout, 'unknownContent');
  // She ticks after training, so a tick on the same date marks the workout's end.
  const canMerge = action.date === context.today && action.watchRecordId !== null;
  const startedAt = canMerge ? action.at - workout.minutes * MINUTE_MS : null;
  const logs = action.watchRecordId
    ? { watchRecordId: action.watchRecordId }
    : {
        declinesWatchRecords: action.watchRecordId === null,
        workoutLog: createWorkoutLog(
          { id: action.id, origin: 'tick', startedAt, minutes: workout.minutes },
          workout,
        ),
      };
  const item = createWorkoutItem(action.itemId, workout, 'member');
  const ticked = saveDayWithLogs(member, applyTick(member, action, context, item, logs));
  return placeWorkoutItem(ticked, item.id, action.date, context.catalog);
};
