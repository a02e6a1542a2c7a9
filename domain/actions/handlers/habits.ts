import { findById, listUnique, upsertById } from '../../collections';
import { listActiveHabits } from '../../habits/memberHabits';
import { MAX_ACTIVE_HABITS, MAX_STORED_HABITS } from '../../limits';
import { addToggleEvent } from '../../member/toggles';
import type { Member, MemberHabit } from '../../member/types';
import { replanExceptWorkouts } from '../../schedule/dayPlan';
import type { ActionContext, ActionHandler } from '../context';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

function toggleHabit(member: Member, habit: MemberHabit, isOn: boolean, context: ActionContext): Member {
  const events = addToggleEvent(habit.events, { stamp: context.stamp, date: context.today, isOn });
  const habits = upsertById(member.summary.habits, { ...habit, events });
  return replanExceptWorkouts(member, { habits }, context.today, context.catalog);
}

export const adoptHabit: ActionHandler<'adoptHabit'> = (member, { habitId, customTitle }, context) => {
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
};

export const dropHabit: ActionHandler<'dropHabit'> = (member, action, context) => {
  const habit = findById(member.summary.habits, action.habitId);
  refuseUnless(habit, 'itemNotFound');
  return toggleHabit(member, habit, false, context);
};

export const setHabitPlan: ActionHandler<'setHabitPlan'> = (member, action, { stamp }) => {
  const habit = findById(member.summary.habits, action.habitId);
  refuseUnless(habit, 'itemNotFound');
  if (!isNewerStamp(stamp, habit.plan?.stamp)) return member;
  const habits = upsertById(member.summary.habits, { ...habit, plan: { ...action.plan, stamp } });
  return { ...member, summary: { ...member.summary, habits } };
};

export const declineHabit: ActionHandler<'declineHabit'> = (member, { habitId }, { catalog }) => {
  refuseUnless(catalog.habits.find(habitId), 'unknownContent');
  const declinedHabitIds = listUnique([...member.summary.declinedHabitIds, habitId]);
  return { ...member, summary: { ...member.summary, declinedHabitIds } };
};
