import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';
import { findMeal, listFirstWeekMeals, skipMeal, swapMeal, tickMeal } from '@/test/support/mealActions';
import { updateProfile } from '@/test/support/planActions';

import { getMealItemFor, getMealTarget, isSideMeal, listMealItems } from './items';
import { countOilyFishServings } from './oilyFish';
import { listSwapRecipes, SWAP_CHOICE_COUNT } from './swaps';
import { applyAction } from '../actions/applyAction';
import { createSkipMealAction, createSwapMealAction, createTickAction } from '../actions/payloads';

const DINNER = getMealTarget('dinner');
const MONDAY_DINNER = { date: getDate(0), itemId: DINNER.id };

const findRecipe = (isMatch) => catalog.recipes.list().find(isMatch);
const listMainRecipeIds = (member) =>
  listFirstWeekMeals(member).flatMap((meal) => (isSideMeal(meal) ? [] : meal.refId));

describe('a swap', () => {
  it('replaces the meal and its leftovers, and no other main meal', () => {
    const member = createLocalMember();
    const replacedId = findMeal(member, 0, 'dinner').refId;
    const before = listMainRecipeIds(member);
    const recipe = swapMeal(member, 0, 'dinner');
    expect(listMainRecipeIds(member)).toEqual(before.map((id) => (id === replacedId ? recipe.id : id)));
    expect(findMeal(member, 1, 'lunch')).toMatchObject({ refId: recipe.id, leftoverOf: MONDAY_DINNER });
  });

  it('replaces the leftovers with a fresh meal if the new recipe does not keep', () => {
    const member = createLocalMember();
    const recipe = swapMeal(member, 1, 'dinner', ({ hasRice }) => hasRice);
    expect(findMeal(member, 3, 'dinner').leftoverOf).toBeNull();
    expect(findMeal(member, 3, 'dinner').refId).not.toBe(recipe.id);
  });

  it('makes a leftover a freshly cooked meal', () => {
    const member = createLocalMember();
    const recipe = swapMeal(member, 1, 'lunch');
    expect(findMeal(member, 1, 'lunch')).toMatchObject({ refId: recipe.id, leftoverOf: null });
  });

  it('restores a leftover when she swaps its recipe back', () => {
    const member = createLocalMember();
    const leftover = findMeal(member, 1, 'lunch');
    swapMeal(member, 1, 'lunch');
    member.applyAction(createSwapMealAction(getDate(1), leftover, leftover.refId));
    expect(findMeal(member, 1, 'lunch').leftoverOf).toEqual(MONDAY_DINNER);
  });

  it('persists through a replan', () => {
    const member = createLocalMember();
    swapMeal(member, 0, 'dinner');
    const before = listFirstWeekMeals(member);
    updateProfile(member, { minutesPerDay: 30 });
    expect(listFirstWeekMeals(member)).toEqual(before);
  });

  it('offers recipes that keep for a meal with leftovers', () => {
    const { state } = createLocalMember({ diet: 'vegetarian', avoidedAllergens: ['peanut', 'treeNut'] });
    const choices = listSwapRecipes(state, getDate(1), DINNER, catalog).slice(0, SWAP_CHOICE_COUNT);
    expect(choices.map(({ keepDays }) => keepDays)).toEqual([2, 2, 2, 2]);
  });

  it.each([
    ['member', { avoidedAllergens: ['fish'] }],
    ['coach', { avoidedAllergens: ['fish'] }],
    ['member', { diet: 'vegan' }],
  ])('to fish by the %s is refused for %j', (actor, answers) => {
    const recipe = findRecipe(({ allergens }) => allergens.includes('fish'));
    const action = createSwapMealAction(getDate(1), DINNER, recipe.id);
    expect(createLocalMember(answers).tryAction(action, { actor })).toBe('unsuitableRecipe');
  });

  it.each([
    [13, undefined],
    [14, 'dateNotPlannable'],
  ])('on day %d has the refusal %s', (day, reason) => {
    const action = createSwapMealAction(getDate(day), DINNER, catalog.recipes.list()[0].id);
    expect(createLocalMember().tryAction(action)).toBe(reason);
  });
});

describe('a skip', () => {
  it('replaces the item with an empty slot', () => {
    const member = createLocalMember();
    skipMeal(member, 0, 'dinner');
    expect(findMeal(member, 0, 'dinner')).toBeUndefined();
    expect(member.readDay(0).emptyMealSlots).toEqual([{ ...DINNER, reason: 'skipped' }]);
  });

  it('changes no other meal of the day', () => {
    const member = createLocalMember({ pregnancyStatus: 'pregnant' });
    const otherMeals = member.listItems(0, 'meal').filter(({ slot }) => slot !== 'lunch');
    skipMeal(member, 0, 'lunch');
    expect(member.listItems(0, 'meal')).toEqual(otherMeals);
  });

  it('of dinner removes its side', () => {
    const member = createLocalMember({ pregnancyStatus: 'pregnant' });
    const listDinnerItems = () => member.listItems(0, 'meal').filter(({ slot }) => slot === 'dinner');
    expect(listDinnerItems()).toHaveLength(2);
    skipMeal(member, 0, 'dinner');
    expect(listDinnerItems()).toEqual([]);
  });

  it('moves the cooking to the slot of its leftovers', () => {
    const member = createLocalMember();
    const { refId } = findMeal(member, 1, 'dinner');
    skipMeal(member, 1, 'dinner');
    expect(findMeal(member, 3, 'dinner')).toMatchObject({ refId, leftoverOf: null });
  });

  it('of a swapped meal moves the chosen recipe to the slot of its leftovers', () => {
    const member = createLocalMember();
    const recipe = swapMeal(member, 0, 'dinner');
    skipMeal(member, 0, 'dinner');
    expect(findMeal(member, 1, 'lunch')).toMatchObject({ refId: recipe.id, leftoverOf: null });
  });

  it('of a swapped meal without leftovers keeps the meal that replaced them', () => {
    const member = createLocalMember();
    swapMeal(member, 1, 'dinner', ({ hasRice }) => hasRice);
    const replacement = findMeal(member, 3, 'dinner');
    skipMeal(member, 1, 'dinner');
    expect(findMeal(member, 3, 'dinner')).toEqual(replacement);
  });

  it('is undone to the swapped week', () => {
    const member = createLocalMember();
    swapMeal(member, 0, 'dinner');
    const before = listFirstWeekMeals(member);
    skipMeal(member, 0, 'dinner');
    skipMeal(member, 0, 'dinner', false);
    expect(listFirstWeekMeals(member)).toEqual(before);
  });

  it('is ended by a later swap', () => {
    const member = createLocalMember();
    skipMeal(member, 0, 'dinner');
    const recipe = swapMeal(member, 0, 'dinner');
    expect(findMeal(member, 0, 'dinner').refId).toBe(recipe.id);
  });

  it('is refused for an eaten meal', () => {
    const member = createLocalMember();
    tickMeal(member, 0, findMeal(member, 0, 'dinner'));
    expect(member.tryAction(createSkipMealAction(getDate(0), DINNER, true))).toBe('itemAlreadyDone');
  });
});

describe('an eaten meal', () => {
  it.each([
    [{ goals: ['loseWeight'] }, { pregnancyStatus: 'postnatal' }],
    [{ pregnancyStatus: 'postnatal' }, { pregnancyStatus: 'none', goals: ['loseWeight'] }],
    [{}, { diet: 'vegan', avoidedAllergens: ['gluten'] }],
    [{}, { plannedMealSlots: [] }],
  ])('planned for %j is unchanged by %j', (answers, changes) => {
    const member = createLocalMember(answers);
    member.listItems(0, 'meal').forEach((meal) => tickMeal(member, 0, meal));
    const eatenMeals = member.listItems(0, 'meal');
    updateProfile(member, changes);
    expect(member.listItems(0, 'meal').filter(({ done }) => done)).toEqual(eatenMeals);
  });

  it('is unchanged by a swap of another meal', () => {
    const member = createLocalMember({ pregnancyStatus: 'postnatal' });
    tickMeal(member, 0, findMeal(member, 0, 'snack'));
    const snack = findMeal(member, 0, 'snack');
    member.applyAction(createSwapMealAction(getDate(0), DINNER, findRecipe(({ kcal }) => kcal < 150).id));
    expect(findMeal(member, 0, 'snack')).toEqual(snack);
  });

  it('has the servings that the ticking device showed', () => {
    const member = createLocalMember({ goals: ['loseWeight'] });
    const tick = createLocalAction({
      ...createTickAction(getDate(0), findMeal(member, 0, 'breakfast'), true),
      resolved: { servings: 1.5, leftoverOf: null },
    });
    const { days } = applyAction(member.state, tick, { catalog, actor: 'member' });
    expect(listMealItems(days[getDate(0)])[0]).toMatchObject({ done: true, servings: 1.5 });
  });

  it('changes no other meal at the next replan', () => {
    const member = createLocalMember({ pregnancyStatus: 'pregnant' });
    tickMeal(member, 0, findMeal(member, 0, 'dinner'));
    const before = listFirstWeekMeals(member);
    updateProfile(member, { minutesPerDay: 30 });
    expect(listFirstWeekMeals(member)).toEqual(before);
  });
});

describe('oily fish in pregnancy', () => {
  const isSafeOilyFish = ({ hasOilyFish, pregnancySafe, keepDays }) =>
    hasOilyFish && pregnancySafe && keepDays > 0;
  const oilyFish = findRecipe(isSafeOilyFish);
  const countServings = (member) => countOilyFishServings(listFirstWeekMeals(member), catalog);

  /** Her week has only the meals that a test adds. */
  function createUnplannedMember(pregnancyStatus, oilyFishDays) {
    const member = createLocalMember({ pregnancyStatus, plannedMealSlots: [] });
    oilyFishDays.forEach((day) =>
      member.applyAction(createSwapMealAction(getDate(day), DINNER, oilyFish.id)),
    );
    return member;
  }

  it.each(['member', 'coach'])('refuses a third serving from the %s', (actor) => {
    const member = createUnplannedMember('pregnant', [1, 2]);
    const action = createSwapMealAction(getDate(0), DINNER, oilyFish.id);
    expect(member.tryAction(action, { actor })).toBe('oilyFishLimit');
  });

  it('offers no third serving', () => {
    const { state } = createUnplannedMember('pregnant', [1, 2]);
    expect(listSwapRecipes(state, getDate(3), DINNER, catalog).filter(isSafeOilyFish)).toEqual([]);
  });

  it('counts the leftovers that a swap would make', () => {
    const member = createLocalMember({ pregnancyStatus: 'pregnant', diet: 'vegan' });
    updateProfile(member, { diet: 'none' });
    member.applyAction(createSwapMealAction(getDate(6), DINNER, oilyFish.id));
    expect(member.tryAction(createSwapMealAction(getDate(0), DINNER, oilyFish.id))).toBe('oilyFishLimit');
  });

  it('drops a planned serving after she logs an extra one', () => {
    const member = createUnplannedMember('pregnant', [1, 2]);
    tickMeal(member, 0, getMealItemFor(member.readDay(0), oilyFish));
    expect(countServings(member)).toBe(2);
  });

  it('counts the servings eaten before she reported the pregnancy', () => {
    const member = createUnplannedMember('none', [0, 2, 3, 4]);
    tickMeal(member, 0, findMeal(member, 0, 'dinner'));
    member.applyAction({ type: 'updateProfile', changes: { pregnancyStatus: 'pregnant' } }, { day: 1 });
    expect(countServings(member)).toBe(2);
  });
});
