import { z } from 'zod/v3';

import { createMealItem, getExtraMealTarget, getMealTarget, listMealItems } from './items';
import { findMealRefusal } from './swaps';
import type { MealTarget } from './types';
import { isMealChangeDate } from './week';
import { SIDE_TARGETS } from './weekTemplate';
import { defineAction } from '../actions/definition';
import { ActionRefusedError, refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { saveDay, updateFacts } from '../activity/saveDay';
import { saveTick } from '../activity/ticks';
import { MEAL_SLOTS, type MealSlot } from '../catalog/vocabulary';
import { findById, upsertById } from '../collections';
import { listWeekDates } from '../dates';
import { MAX_VERSION_1_SERVINGS } from '../format/version2Portions';
import { getDay, replanMeals } from '../schedule/dayPlan';
import { dateKeySchema, idSchema } from '../validation';

const TARGET_FIELDS = {
  date: dateKeySchema,
  slot: z.enum(MEAL_SLOTS),
  /** True for dinner's side or the second snack. */
  isSide: z.boolean().optional(),
};

const portionSchema = z
  .object({
    servings: z.number().min(1).max(MAX_VERSION_1_SERVINGS),
    leftoverOf: z
      .object({ date: dateKeySchema, itemId: z.string().max(32) })
      .strict()
      .nullable(),
  })
  .strict();

function getActionTarget({ slot, isSide }: { slot: MealSlot; isSide?: boolean }): MealTarget {
  const target = getMealTarget(slot, isSide);
  refuseUnless(!isSide || findById(SIDE_TARGETS, target.id), 'itemNotFound');
  return target;
}

function getTickTarget(action: {
  slot: MealSlot;
  recipeId: string;
  isSide?: boolean;
  isExtra?: boolean;
}): MealTarget {
  return action.isExtra ? getExtraMealTarget(action.slot, action.recipeId) : getActionTarget(action);
}

export const tickMeal = defineAction({
  type: 'tickMeal',
  fields: {
    ...TARGET_FIELDS,
    done: z.boolean(),
    recipeId: idSchema,
    /** True for a recipe eaten in addition to the slot's planned one. */
    isExtra: z.boolean().optional(),
    /** The portion that her device showed. */
    resolved: portionSchema.optional(),
  },
  listReadDates: ({ action }) => listWeekDates(action.date),
  resolveDecisions(member, action, { catalog }) {
    const meals = listMealItems(getDay(member, action.date, catalog));
    const meal = findById(meals, getTickTarget(action).id);
    const { servings, leftoverOf } =
      meal?.refId === action.recipeId ? meal : { servings: 1, leftoverOf: null };
    return { resolved: { servings, leftoverOf } };
  },
  handleAction(member, action, context) {
    const recipe = context.catalog.recipes.find(action.recipeId);
    refuseUnless(recipe, 'unknownContent');
    const item = { ...createMealItem(getTickTarget(action), recipe, 'member'), ...action.resolved };
    return saveTick(member, action, context, item);
  },
});

export const planMeal = defineAction({
  type: 'planMeal',
  fields: { ...TARGET_FIELDS, recipeId: idSchema },
  isAllowedForCoach: true,
  affectsOnlyMeals: true,
  listReadDates: ({ action }) => listWeekDates(action.date),
  assertPreconditions(member, action, { catalog }) {
    const recipe = catalog.recipes.find(action.recipeId);
    const reason = recipe && findMealRefusal(member, action.date, getActionTarget(action), recipe, catalog);
    if (reason) throw new ActionRefusedError(reason);
  },
  handleAction(member, action, { actor, staffAuthor, catalog, stamp, today }) {
    const { date, recipeId } = action;
    refuseUnless(catalog.recipes.find(recipeId), 'unknownContent');
    refuseUnless(isMealChangeDate(member.summary, date, today), 'dateNotPlannable');

    const day = getDay(member, date, catalog);
    const choice = {
      ...getActionTarget(action),
      stamp,
      recipeId,
      plannedBy: staffAuthor?.specialty ?? actor,
    };
    if (!isNewerStamp(stamp, findById(day.facts.mealChoices, choice.id)?.stamp)) return member;
    const mealChoices = upsertById(day.facts.mealChoices, choice);
    return replanMeals(saveDay(member, updateFacts(day, { mealChoices })), date, catalog);
  },
});

export const skipMeal = defineAction({
  type: 'skipMeal',
  fields: { ...TARGET_FIELDS, isSkipped: z.boolean() },
  listReadDates: ({ action }) => listWeekDates(action.date),
  assertPreconditions(member, action, { catalog }) {
    const meal = findById(getDay(member, action.date, catalog).items, getActionTarget(action).id);
    refuseUnless(!meal?.done, 'itemAlreadyDone');
  },
  handleAction(member, action, { catalog, stamp, today }) {
    const { date, isSkipped } = action;
    refuseUnless(isMealChangeDate(member.summary, date, today), 'dateNotPlannable');

    const day = getDay(member, date, catalog);
    const skip = { id: getActionTarget(action).id, stamp, isSkipped };
    if (!isNewerStamp(stamp, findById(day.facts.mealSkips, skip.id)?.stamp)) return member;
    const mealSkips = upsertById(day.facts.mealSkips, skip);
    return replanMeals(saveDay(member, updateFacts(day, { mealSkips })), date, catalog);
  },
});
