import { findById, sumBy, upsertById } from '../../collections';
import { listActiveHabits } from '../../habits/memberHabits';
import { MAX_ACTIVE_HABITS, MAX_TOGGLE_EVENTS } from '../../limits';
import { addToggleEvent } from '../../member/toggles';
import type { Member, MemberHabit } from '../../member/types';
import { replanWith } from '../../schedule/dayPlan';
import type { ActionContext, ActionHandler } from '../context';
import { refuseUnless } from '../refusal';

function toggleHabit(member: Member, habit: MemberHabit, isOn: boolean, context: ActionContext): Member {
  const events = addToggleEvent(habit.events, { stamp: context.stamp, date: context.today, isOn });
  const habits = upsertById(member.summary.habits, { ...habit, events });
  return replanWith(member, { habits }, context.today, context.catalog);
}

export const adoptHabit: ActionHandler<'adoptHabit'> = (member, { habitId, customTitle }, context) => {
  const storedHabit = findById(member.summary.habits, habitId);
  const title = storedHabit?.title ?? context.catalog.habits.find(habitId)?.title ?? customTitle;
  refuseUnless(title, 'unknownContent');

  const updated = toggleHabit(member, storedHabit ?? { id: habitId, title, events: [] }, true, context);
  const { summary } = updated;
  refuseUnless(
    listActiveHabits(summary, summary.scheduledThrough).length <= MAX_ACTIVE_HABITS,
    'tooManyHabits',
  );
  refuseUnless(sumBy(summary.habits, (habit) => habit.events.length) <= MAX_TOGGLE_EVENTS, 'limitReached');
  return updated;
};

export const dropHabit: ActionHandler<'dropHabit'> = (member, action, context) => {
  const habit = findById(member.summary.habits, action.habitId);
  refuseUnless(habit, 'itemNotFound');
  return toggleHabit(member, habit, false, context);
};
