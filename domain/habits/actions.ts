import { z } from 'zod/v3';

import type { ActionContext } from '../actions/context';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { saveTick } from '../activity/ticks';
import { findById, listUnique, removeById, upsertById } from '../collections';
import { MAX_ACTIVE_HABITS, MAX_STORED_HABITS } from '../limits';
import type { Member } from '../member/types';
import { replanDates } from '../schedule/dayPlan';
import { createHabitItem } from '../schedule/items';
import { listAffectedDates, listReplanReadDates } from '../schedule/planEvents';
import { dateKeySchema, idSchema, titleSchema } from '../validation';
import { addHabitEvent, getHabitTitle, isBeforeAdoption, listActiveHabits } from './memberHabits';
import { habitPlanSchema } from './plan';

function toggleHabit(
  member: Member,
  habit: { id: string; title: string },
  isOn: boolean,
  context: ActionContext,
): Member {
  const { catalog, stamp, today } = context;
  const habits = addHabitEvent(member.summary.habits, habit, { stamp, date: today, isOn });
  const summary = { ...member.summary, habits };
  return replanDates({ ...member, summary }, listAffectedDates(summary, context), catalog, ['habit']);
}

export const adoptHabit = defineAction({
  type: 'adoptHabit',
  fields: { habitId: idSchema, customTitle: titleSchema.optional() },
  listReadDates: listReplanReadDates,
  // Two devices can each adopt the last habit that fits, and she then keeps both.
  assertPreconditions({ summary }, { habitId }) {
    const otherHabits = removeById(listActiveHabits(summary, summary.scheduledThrough), habitId);
    refuseUnless(otherHabits.length < MAX_ACTIVE_HABITS, 'tooManyHabits');
  },
  handleAction(member, { habitId, customTitle }, context) {
    const storedHabit = findById(member.summary.habits, habitId);
    const title = storedHabit?.title ?? context.catalog.habits.find(habitId)?.title ?? customTitle;
    refuseUnless(title, 'unknownContent');

    const updated = toggleHabit(member, { id: habitId, title }, true, context);
    refuseUnless(updated.summary.habits.length <= MAX_STORED_HABITS, 'limitReached');
    return updated;
  },
});

export const dropHabit = defineAction({
  type: 'dropHabit',
  fields: { habitId: idSchema },
  listReadDates: listReplanReadDates,
  handleAction(member, action, context) {
    const habit = findById(member.summary.habits, action.habitId);
    refuseUnless(habit, 'itemNotFound');
    return toggleHabit(member, habit, false, context);
  },
});

export const declineHabit = defineAction({
  type: 'declineHabit',
  fields: { habitId: idSchema },
  handleAction(member, { habitId }, { catalog }) {
    refuseUnless(catalog.habits.find(habitId), 'unknownContent');
    const declinedHabitIds = listUnique([...member.summary.declinedHabitIds, habitId]);
    return { ...member, summary: { ...member.summary, declinedHabitIds } };
  },
});

export const setHabitPlan = defineAction({
  type: 'setHabitPlan',
  fields: { habitId: idSchema, plan: habitPlanSchema },
  handleAction(member, action, { stamp }) {
    const habit = findById(member.summary.habits, action.habitId);
    refuseUnless(habit, 'itemNotFound');
    if (!isNewerStamp(stamp, habit.plan?.stamp)) return member;
    const habits = upsertById(member.summary.habits, { ...habit, plan: { ...action.plan, stamp } });
    return { ...member, summary: { ...member.summary, habits } };
  },
});

export const tickHabit = defineAction({
  type: 'tickHabit',
  fields: { date: dateKeySchema, done: z.boolean(), habitId: idSchema },
  listReadDates: ({ action }) => [action.date],
  handleAction(member, action, context) {
    const habit = findById(member.summary.habits, action.habitId);
    refuseUnless(habit, 'itemNotFound');
    refuseUnless(!action.done || !isBeforeAdoption(habit, action.date), 'itemNotFound');
    const item = createHabitItem({ id: habit.id, title: getHabitTitle(habit, context.catalog) });
    return saveTick(member, action, context, item);
  },
});
