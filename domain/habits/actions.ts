import { z } from 'zod/v3';

import type { ActionContext } from '../actions/context';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { saveDay } from '../activity/saveDay';
import { applyTick } from '../activity/ticks';
import { findById, listUnique, upsertById } from '../collections';
import { MAX_ACTIVE_HABITS, MAX_STORED_HABITS } from '../limits';
import { addToggleEvent } from '../member/toggles';
import type { Member, MemberHabit } from '../member/types';
import { replanExceptWorkouts } from '../schedule/dayPlan';
import { createHabitItem } from '../schedule/items';
import { listReplanReadDates } from '../schedule/readDates';
import { dateKeySchema, idSchema, titleSchema } from '../validation';
import { getHabitTitle, listActiveHabits } from './memberHabits';
import { habitPlanSchema } from './plan';

function toggleHabit(member: Member, habit: MemberHabit, isOn: boolean, context: ActionContext): Member {
  const events = addToggleEvent(habit.events, { stamp: context.stamp, date: context.today, isOn });
  const habits = upsertById(member.summary.habits, { ...habit, events });
  return replanExceptWorkouts(member, { habits }, context.today, context.catalog);
}

export const adoptHabit = defineAction({
  type: 'adoptHabit',
  fields: { habitId: idSchema, customTitle: titleSchema.optional() },
  listReadDates: ({ summary }) => listReplanReadDates(summary),
  handleAction(member, { habitId, customTitle }, context) {
    const storedHabit = findById(member.summary.habits, habitId);
    const title = storedHabit?.title ?? context.catalog.habits.find(habitId)?.title ?? customTitle;
    refuseUnless(title, 'unknownContent');

    const updated = toggleHabit(
      member,
      storedHabit ?? { id: habitId, title, plan: null, events: [] },
      true,
      context,
    );
    const { summary } = updated;
    refuseUnless(
      listActiveHabits(summary, summary.scheduledThrough).length <= MAX_ACTIVE_HABITS,
      'tooManyHabits',
    );

    refuseUnless(summary.habits.length <= MAX_STORED_HABITS, 'limitReached');
    return updated;
  },
});

export const dropHabit = defineAction({
  type: 'dropHabit',
  fields: { habitId: idSchema },
  listReadDates: ({ summary }) => listReplanReadDates(summary),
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
    const item = createHabitItem({ id: habit.id, title: getHabitTitle(habit, context.catalog) });
    return saveDay(member, applyTick(member, action, context, item));
  },
});
