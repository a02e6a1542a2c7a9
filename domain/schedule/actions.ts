import { z } from 'zod/v3';

import { isLoggableDate, isPlannableDate } from '../actions/dateRules';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { createStamp, isNewerStamp } from '../actions/stamp';
import { saveDay, updateFacts } from '../activity/saveDay';
import { MEAL_SLOTS } from '../catalog/vocabulary';
import { findById, removeById, upsertById } from '../collections';
import { getLocalDate, getWeekStart } from '../dates';
import { addToggleEvent } from '../member/toggles';
import { dateKeySchema, idSchema } from '../validation';
import { getDay, replanWith } from './dayPlan';
import { createIntensityChange } from './effortOffer';
import { isEnrollmentItem, isPausedOn } from './enrollment';
import { markPickedUp } from './itemPlacement';
import { createMealItem, sortItems } from './items';
import { getProgramSwitchChanges } from './programSwitch';
import { listReplanReadDates } from './readDates';
import { isProgramSafe, isRecipeSuitable } from './suitability';
import { createChosenItem, getUnfinishedWorkout, isSuperseded, scheduleItem } from './workoutChanges';

export const startProgram = defineAction({
  type: 'startProgram',
  fields: { programId: idSchema },
  isAllowedForCoach: true,
  listReadDates: ({ summary }) => listReplanReadDates(summary),
  handleAction(member, action, context) {
    const { summary } = member;
    const { actor, catalog, stamp, today } = context;
    if (!isNewerStamp(stamp, summary.enrollment.stamp)) return member;
    const program = catalog.programs.find(action.programId);
    refuseUnless(program, 'unknownContent');
    refuseUnless(isProgramSafe(program, summary.profile), 'unsuitableProgram');
    // Choosing a program herself ends a pause. A coach's assignment waits until she resumes.
    const pauseEvents =
      actor === 'member' && isPausedOn(summary, today)
        ? addToggleEvent(summary.pauseEvents, { stamp, date: today, isOn: false })
        : summary.pauseEvents;
    return replanWith(
      member,
      { ...getProgramSwitchChanges(summary, action.id, program, context), pauseEvents },
      today,
      catalog,
    );
  },
});

export const setPaused = defineAction({
  type: 'setPaused',
  fields: { isPaused: z.boolean() },
  listReadDates({ action, summary }) {
    const event = { stamp: createStamp(action), date: getLocalDate(action), isOn: action.isPaused };
    return listReplanReadDates({ ...summary, pauseEvents: addToggleEvent(summary.pauseEvents, event) });
  },
  handleAction(member, { isPaused }, { catalog, stamp, today }) {
    const pauseEvents = addToggleEvent(member.summary.pauseEvents, { stamp, date: today, isOn: isPaused });
    return replanWith(member, { pauseEvents }, today, catalog);
  },
});

export const answerEffortOffer = defineAction({
  type: 'answerEffortOffer',
  fields: {
    answer: z.enum(['easier', 'harder', 'keep']),
    ratedWorkoutIds: z.array(idSchema).max(2).optional(),
  },
  listReadDates: ({ summary }) => listReplanReadDates(summary),
  handleAction(member, { answer, ratedWorkoutIds = [], at }, { catalog, today }) {
    const { enrollment, profile, effortAnsweredAt } = member.summary;
    if (at <= effortAnsweredAt) return member;
    refuseUnless(answer !== 'harder' || profile.pregnancyStatus === 'none', 'unsafeWorkout');
    const intensityChange =
      answer === 'keep' || enrollment.assignedByCoach
        ? enrollment.intensityChange
        : createIntensityChange(answer, ratedWorkoutIds, today);
    return replanWith(
      member,
      { effortAnsweredAt: at, enrollment: { ...enrollment, intensityChange } },
      today,
      catalog,
    );
  },
});

export const swapWorkout = defineAction({
  type: 'swapWorkout',
  fields: { date: dateKeySchema, itemId: idSchema, workoutId: idSchema },
  isAllowedForCoach: true,
  listReadDates: ({ action }) => [action.date],
  handleAction(member, { date, itemId, workoutId }, context) {
    if (isSuperseded(member, itemId, context)) return member;
    refuseUnless(isPlannableDate(member.summary, date, context.today), 'dateNotPlannable');
    const { id } = getUnfinishedWorkout(getDay(member, date, context.catalog).items, itemId);

    return scheduleItem(member, createChosenItem(member, id, workoutId, context), date, context);
  },
});

export const moveWorkout = defineAction({
  type: 'moveWorkout',
  fields: { date: dateKeySchema, itemId: idSchema, toDate: dateKeySchema },
  isAllowedForCoach: true,
  listReadDates: ({ action }) => [action.date, action.toDate],
  handleAction(member, { date, itemId, toDate }, context) {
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
  },
});

export const planMeal = defineAction({
  type: 'planMeal',
  fields: { date: dateKeySchema, slot: z.enum(MEAL_SLOTS), recipeId: idSchema },
  isAllowedForCoach: true,
  listReadDates: ({ action }) => [action.date],
  handleAction(member, { date, slot, recipeId }, { actor, catalog, stamp, today }) {
    const recipe = catalog.recipes.find(recipeId);
    refuseUnless(recipe, 'unknownContent');
    refuseUnless(isPlannableDate(member.summary, date, today), 'dateNotPlannable');

    const day = getDay(member, date, catalog);
    const item = createMealItem(slot, recipe, actor);
    if (!isNewerStamp(stamp, findById(day.facts.mealChoices, item.id)?.stamp)) return member;
    refuseUnless(isRecipeSuitable(recipe, member.summary.profile), 'unsuitableRecipe');
    refuseUnless(!findById(day.items, item.id)?.done, 'itemAlreadyDone');

    const mealChoices = upsertById(day.facts.mealChoices, { id: item.id, stamp });
    return saveDay(member, {
      ...updateFacts(day, { mealChoices }),
      items: sortItems(upsertById(day.items, item)),
    });
  },
});
