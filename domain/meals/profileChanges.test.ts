import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { findMeal, getRecipe, listFirstWeekMeals, swapMeal, tickMeal } from '@/test/support/mealActions';

import { getMealTarget, isSideMeal } from './items';
import { isRecipeSuitable } from './suitability';

const changeProfile = (member, changes, options) =>
  member.applyAction({ type: 'updateProfile', changes }, options);
const hasMilk = ({ allergens }) => allergens.includes('milk');

describe.each([
  { avoidedAllergens: ['gluten'] },
  { avoidedAllergens: ['milk', 'peanut', 'treeNut'] },
  { diet: 'vegan', pregnancyStatus: 'pregnant' },
])('a change to %j on Tuesday', (changes) => {
  const member = createLocalMember();
  const before = listFirstWeekMeals(member);
  changeProfile(member, changes, { day: 1 });
  const after = listFirstWeekMeals(member);
  const isSuitable = (meal) => isRecipeSuitable(getRecipe(meal), member.summary.profile);
  const isOnMonday = ({ date }) => date === getDate(0);

  it('replaces every unsuitable meal from Tuesday on', () => {
    const isViolation = (meal) => !isOnMonday(meal) && !isSuitable(meal);
    expect(before.filter(isViolation)).not.toEqual([]);
    expect(after.filter(isViolation)).toEqual([]);
  });

  it('keeps every suitable main meal', () => {
    const kept = before.filter((meal) => isSuitable(meal) && !isSideMeal(meal));
    expect(after).toEqual(
      expect.arrayContaining(kept.map(({ date, id, refId }) => expect.objectContaining({ date, id, refId }))),
    );
  });

  it('does not change Monday', () => {
    expect(after.filter(isOnMonday)).toEqual(before.filter(isOnMonday));
  });
});

describe('a new allergy', () => {
  it.each(['member', 'coach'])('replaces a meal chosen by the %s, and its leftovers', (actor) => {
    const member = createLocalMember();
    swapMeal(member, 2, 'dinner', hasMilk, { actor });
    changeProfile(member, { avoidedAllergens: ['milk'] });
    expect(listFirstWeekMeals(member).map(getRecipe).filter(hasMilk)).toEqual([]);
  });

  it('replaces the leftovers of an eaten meal with a fresh meal', () => {
    const member = createLocalMember();
    swapMeal(member, 0, 'dinner', hasMilk);
    tickMeal(member, 0, findMeal(member, 0, 'dinner'));
    changeProfile(member, { avoidedAllergens: ['milk'] });
    expect(findMeal(member, 1, 'lunch').leftoverOf).toBeNull();
    expect(hasMilk(getRecipe(findMeal(member, 1, 'lunch')))).toBe(false);
  });

  it("keeps next week's suitable dinners if she reports it at the weekend", () => {
    const member = createLocalMember();
    const listDinners = (days) => days.map((day) => getRecipe(findMeal(member, day, 'dinner')));
    const days = [7, 8, 9, 10, 11, 12, 13].filter((day) => !listDinners([day]).some(hasMilk));
    const before = listDinners(days);
    changeProfile(member, { avoidedAllergens: ['milk'] }, { day: 5 });
    expect(listDinners(days)).toEqual(before);
  });

  it('does not change her workouts', () => {
    const member = createLocalMember();
    const before = member.listItems(0, 'workout');
    changeProfile(member, { avoidedAllergens: ['milk'] });
    expect(member.listItems(0, 'workout')).toEqual(before);
  });
});

describe('with few suitable breakfasts', () => {
  function createMemberWithBreakfasts(suitableIds) {
    const recipes = catalog.recipes.list().map((recipe) => {
      const isUnsuitable =
        ['breakfast', 'smoothie'].includes(recipe.category) && !suitableIds.includes(recipe.id);
      return { ...recipe, allergens: isUnsuitable ? ['celery'] : [] };
    });
    const table = { list: () => recipes, find: (id) => recipes.find((recipe) => recipe.id === id) };
    const member = createLocalMember();
    changeProfile(member, { avoidedAllergens: ['celery'] }, { catalog: { ...catalog, recipes: table } });
    return member;
  }

  it('repeats the only one', () => {
    const { id } = catalog.recipes
      .list()
      .find(({ category, isOvernight }) => category === 'smoothie' && !isOvernight);
    const breakfasts = listFirstWeekMeals(createMemberWithBreakfasts([id])).filter(
      ({ slot }) => slot === 'breakfast',
    );
    expect(breakfasts.map(({ refId }) => refId)).toEqual(Array(7).fill(id));
  });

  it('leaves the slot empty with a reason if there is none', () => {
    const member = createMemberWithBreakfasts([]);
    expect(findMeal(member, 0, 'breakfast')).toBeUndefined();
    expect(member.readDay(0).emptyMealSlots).toEqual([
      { ...getMealTarget('breakfast'), reason: 'noSuitableRecipe' },
    ]);
  });
});

describe('plannedMealSlots', () => {
  it('plans only those slots, with no energy floor', () => {
    const member = createLocalMember({ plannedMealSlots: ['dinner'], pregnancyStatus: 'pregnant' });
    expect(listFirstWeekMeals(member)).toMatchObject(Array(7).fill({ id: 'meal:dinner', servings: 1 }));
  });

  it('plans only lunch recipes for lunch without dinners', () => {
    const meals = listFirstWeekMeals(createLocalMember({ plannedMealSlots: ['lunch'] }));
    expect(meals.map((meal) => getRecipe(meal).category)).toEqual(Array(7).fill('lunch'));
  });
});
