import { saveDay, updateFacts } from '../../activity/saveDay';
import { findById, upsertById } from '../../collections';
import { getDay } from '../../schedule/dayPlan';
import { createMealItem, sortItems } from '../../schedule/items';
import { isRecipeSuitable } from '../../schedule/suitability';
import type { ActionHandler } from '../context';
import { isPlannableDate } from '../dateRules';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

export const planMeal: ActionHandler<'planMeal'> = (
  member,
  { date, slot, recipeId },
  { actor, catalog, stamp, today },
) => {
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
};
