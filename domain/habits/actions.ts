import { z } from 'zod/v3';

import type { MemberHabit } from './types';
import type { ActionContext } from '../actions/context';
import { assertLoggableDate } from '../actions/dateRules';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp, sortByStamp } from '../actions/stamp';
import { saveDay, updateFacts } from '../activity/saveDay';
import { saveTick } from '../activity/ticks';
import { findById, listUnique, removeById, upsertById } from '../collections';
import { MAX_ACTIVE_HABITS, MAX_COUNT_CHANGES_PER_DAY, MAX_HABIT_EDITS, MAX_STORED_HABITS } from '../limits';
import type { Member } from '../member/types';
import { getDay, replanDates } from '../schedule/dayPlan';
import { createHabitItem, getHabitItemId } from '../schedule/items';
import { listAffectedDates, listAffectedReadDates } from '../schedule/planEvents';
import { dateKeySchema, idSchema, titleSchema } from '../validation';
import {
  addHabitEdit,
  addHabitEvent,
  findDuplicateHabit,
  getHabitTitle,
  getHabitTitleOn,
  isBeforeAdoption,
  isHabitDeleted,
  listActiveHabits,
} from './memberHabits';
import { habitPlanSchema } from './plan';
import { habitSettingsSchema, habitTargetSchema, type HabitSettings } from './settings';

function requireHabit({ summary }: Member, habitId: string): MemberHabit {
  const habit = findById(summary.habits, habitId);
  refuseUnless(habit, 'itemNotFound');
  return habit;
}

function setHabits(member: Member, habits: MemberHabit[]): Member {
  return { ...member, summary: { ...member.summary, habits } };
}

function saveHabit(member: Member, habit: MemberHabit): Member {
  return setHabits(member, upsertById(member.summary.habits, habit));
}

function toggleHabit(
  member: Member,
  habit: { id: string; title: string },
  isOn: boolean,
  { stamp, today }: ActionContext,
): Member {
  return setHabits(member, addHabitEvent(member.summary.habits, habit, { stamp, date: today, isOn }));
}

function saveHabitEdit(
  member: Member,
  habitId: string,
  changes: Partial<HabitSettings>,
  { stamp, today }: ActionContext,
): Member {
  const edited = saveHabit(
    member,
    addHabitEdit(requireHabit(member, habitId), { stamp, date: today, changes }),
  );
  refuseUnless(edited.summary.habits.flatMap(({ edits }) => edits).length <= MAX_HABIT_EDITS, 'limitReached');
  return edited;
}

function replanHabits(member: Member, context: ActionContext): Member {
  return replanDates(member, listAffectedDates(member.summary, context), context.catalog, ['habit']);
}

export const adoptHabit = defineAction({
  type: 'adoptHabit',
  fields: {
    habitId: idSchema,
    customTitle: titleSchema.optional(),
    settings: habitSettingsSchema.omit({ title: true }).partial().optional(),
  },
  listReadDates: listAffectedReadDates,
  // Two devices can each adopt the last habit that fits, or one with the same title, and she then keeps both.
  assertPreconditions({ summary }, { habitId, customTitle }, { catalog }) {
    const otherHabits = removeById(listActiveHabits(summary, summary.scheduledThrough), habitId);
    refuseUnless(otherHabits.length < MAX_ACTIVE_HABITS, 'tooManyHabits');

    const storedHabit = findById(summary.habits, habitId);
    if (storedHabit && !isHabitDeleted(storedHabit)) return;
    const title = storedHabit
      ? getHabitTitle(storedHabit, catalog)
      : (catalog.habits.find(habitId)?.title ?? customTitle);
    refuseUnless(!title || !findDuplicateHabit(summary, { id: habitId, title }, catalog), 'duplicateHabit');
  },
  handleAction(member, { habitId, customTitle, settings }, context) {
    const storedHabit = findById(member.summary.habits, habitId);
    const title = storedHabit?.title ?? context.catalog.habits.find(habitId)?.title ?? customTitle;
    refuseUnless(title, 'unknownContent');

    const adopted = toggleHabit(member, { id: habitId, title }, true, context);
    refuseUnless(adopted.summary.habits.length <= MAX_STORED_HABITS, 'limitReached');
    return replanHabits(settings ? saveHabitEdit(adopted, habitId, settings, context) : adopted, context);
  },
});

export const editHabit = defineAction({
  type: 'editHabit',
  fields: { habitId: idSchema, changes: habitSettingsSchema.partial() },
  listReadDates: listAffectedReadDates,
  assertPreconditions({ summary }, { habitId, changes: { title } }, { catalog }) {
    refuseUnless(!title || !findDuplicateHabit(summary, { id: habitId, title }, catalog), 'duplicateHabit');
  },
  handleAction(member, { habitId, changes }, context) {
    return replanHabits(saveHabitEdit(member, habitId, changes, context), context);
  },
});

export const dropHabit = defineAction({
  type: 'dropHabit',
  fields: { habitId: idSchema },
  listReadDates: listAffectedReadDates,
  handleAction(member, { habitId }, context) {
    return replanHabits(toggleHabit(member, requireHabit(member, habitId), false, context), context);
  },
});

/** Drops and hides the habit. Its ticks stay, so her points and streak are unchanged. */
export const deleteHabit = defineAction({
  type: 'deleteHabit',
  fields: { habitId: idSchema },
  listReadDates: listAffectedReadDates,
  handleAction(member, { habitId }, context) {
    const habit = requireHabit(member, habitId);
    const deletionStamp = isNewerStamp(context.stamp, habit.deletionStamp)
      ? context.stamp
      : habit.deletionStamp;
    const deleted = saveHabit(member, { ...habit, deletionStamp });
    return replanHabits(toggleHabit(deleted, habit, false, context), context);
  },
});

export const reorderHabits = defineAction({
  type: 'reorderHabits',
  fields: { habitIds: z.array(idSchema).max(MAX_STORED_HABITS) },
  handleAction(member, { habitIds }, { stamp }) {
    if (!isNewerStamp(stamp, member.summary.habitOrder?.stamp)) return member;
    return { ...member, summary: { ...member.summary, habitOrder: { stamp, habitIds } } };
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
  handleAction(member, { habitId, plan }, { stamp }) {
    const habit = requireHabit(member, habitId);
    if (!isNewerStamp(stamp, habit.plan?.stamp)) return member;
    return saveHabit(member, { ...habit, plan: { ...plan, stamp } });
  },
});

export const tickHabit = defineAction({
  type: 'tickHabit',
  fields: { date: dateKeySchema, done: z.boolean(), habitId: idSchema },
  listReadDates: ({ action }) => [action.date],
  handleAction(member, action, context) {
    const habit = requireHabit(member, action.habitId);
    refuseUnless(!action.done || !isBeforeAdoption(habit, action.date), 'itemNotFound');
    const item = createHabitItem({
      id: habit.id,
      title: getHabitTitleOn(habit, action.date, context.catalog),
    });
    return saveTick(member, action, context, item);
  },
});

export const changeHabitCount = defineAction({
  type: 'changeHabitCount',
  fields: {
    date: dateKeySchema,
    habitId: idSchema,
    delta: z.union([z.literal(1), z.literal(-1)]),
    target: habitTargetSchema,
  },
  listReadDates: ({ action }) => [action.date],
  handleAction(member, { at, date, habitId, delta, target }, { catalog, stamp, today }) {
    assertLoggableDate(member.summary, date, today);
    refuseUnless(!isBeforeAdoption(requireHabit(member, habitId), date), 'itemNotFound');
    const day = getDay(member, date, catalog);
    const countChanges = sortByStamp([
      ...day.facts.countChanges.filter((change) => change.stamp !== stamp),
      { id: getHabitItemId(habitId), stamp, at, delta, target },
    ]);
    refuseUnless(countChanges.length <= MAX_COUNT_CHANGES_PER_DAY, 'limitReached');
    return replanDates(saveDay(member, updateFacts(day, { countChanges })), [date], catalog, ['habit']);
  },
});
