import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getRecipe } from '@/test/support/mealActions';

import { getMinDailyKcal, sumKcal } from './energy';
import { isSideMeal, listMealItems, SLOT_BY_CATEGORY } from './items';
import { createMealPlanner } from './mealPlanner';
import { listMealWeekDates } from './week';
import { ALLERGENS, DIETS, PREGNANCY_STATUSES } from '../catalog/vocabulary';
import { listUnique, sumBy } from '../collections';
import { addDays, countDaysBetween } from '../dates';
import { createEmptyDay } from '../member/emptyDay';

const COMMON_ALLERGEN_SETS = [
  [],
  ['peanut', 'treeNut'],
  ['gluten'],
  ['milk', 'egg'],
  ['fish', 'shellfish'],
  ['soy'],
];
const WEEK_COUNT = 3;

const baseSummary = createLocalMember().summary;

function planWeeks(answers, joinedDay) {
  const profile = { ...baseSummary.profile, ...answers };
  const summary = { ...baseSummary, profile, planEvents: [], joinedDate: getDate(joinedDay) };
  const planMeals = createMealPlanner(summary, {}, catalog);
  return Array.from({ length: WEEK_COUNT }, (_, week) => {
    const dates = listMealWeekDates(summary, addDays(summary.joinedDate, week * 7));
    const days = dates.map(createEmptyDay).map(planMeals);
    const meals = days.flatMap((day) => listMealItems(day).map((item) => ({ ...item, date: day.date })));
    return { profile, days, meals };
  });
}

/** One plan per diet, status and allergen set. Join dates are 11 days apart, so they cover every weekday. */
function planCombinations(allergenSets) {
  return DIETS.flatMap((diet) => PREGNANCY_STATUSES.map((pregnancyStatus) => ({ diet, pregnancyStatus })))
    .flatMap((answers) => allergenSets.map((avoidedAllergens) => ({ ...answers, avoidedAllergens })))
    .map((answers, index) =>
      planWeeks({ ...answers, goals: [index % 2 ? 'loseWeight' : 'stress'] }, index * 11),
    );
}

const commonPlans = planCombinations(COMMON_ALLERGEN_SETS);
const rarePlans = planCombinations([['sesame', 'mustard'], ['celery', 'sulphite'], ALLERGENS]);
const allWeeks = [...commonPlans, ...rarePlans].flat();
const fullWeeks = commonPlans.flat().filter(({ days }) => days.length === 7);

const getMean = (values, getValue) => sumBy(values, getValue) / values.length;
const listCookedBatches = ({ meals }) => meals.filter(({ leftoverOf }) => !leftoverOf);
const listCookedDinners = (week) => listCookedBatches(week).filter(({ id }) => id === 'meal:dinner');
const listViolations = (isViolation) =>
  allWeeks.flatMap((week) => week.meals.filter((meal) => isViolation(meal, week)));

describe('safety', () => {
  it('plans no avoided allergen', () => {
    const hasAllergen = (meal, { profile }) =>
      getRecipe(meal).allergens.some((allergen) => profile.avoidedAllergens.includes(allergen));
    expect(listViolations(hasAllergen)).toEqual([]);
  });

  it('plans only recipes of her diet', () => {
    const isOffDiet = (meal, { profile: { diet } }) =>
      diet !== 'none' && !getRecipe(meal).diets.includes(diet);
    expect(listViolations(isOffDiet)).toEqual([]);
  });

  it('plans only pregnancy-safe recipes in pregnancy', () => {
    const isUnsafe = (meal, { profile }) =>
      profile.pregnancyStatus === 'pregnant' && !getRecipe(meal).pregnancySafe;
    expect(listViolations(isUnsafe)).toEqual([]);
  });

  it('plans up to two servings of oily fish a week in pregnancy', () => {
    const weeklyServings = allWeeks
      .filter(({ profile }) => profile.pregnancyStatus === 'pregnant')
      .map(({ meals }) => sumBy(meals, (meal) => (getRecipe(meal).hasOilyFish ? meal.servings : 0)));
    expect(Math.max(...weeklyServings)).toBe(2);
  });

  it('keeps leftovers for at most two days, and rice for one', () => {
    const isExpired = (meal) =>
      meal.leftoverOf &&
      countDaysBetween(meal.leftoverOf.date, meal.date) > (getRecipe(meal).hasRice ? 1 : 2);
    expect(listViolations(isExpired)).toEqual([]);
  });

  it('plans leftovers only of a recipe cooked earlier in the week', () => {
    const hasNoSource = ({ leftoverOf, refId, date }, week) =>
      leftoverOf &&
      !listCookedBatches(week).some(
        (source) =>
          source.date === leftoverOf.date &&
          source.date < date &&
          source.id === leftoverOf.itemId &&
          source.refId === refId,
      );
    expect(listViolations(hasNoSource)).toEqual([]);
  });
});

describe('a full week', () => {
  const countRecipes = ({ meals }) => listUnique(meals.map(({ refId }) => refId)).length;
  const countIngredients = ({ meals }) =>
    listUnique(meals.flatMap((meal) => getRecipe(meal).ingredients.map(({ id }) => id))).length;
  const getDailyMinutes = (week) => sumBy(listCookedBatches(week), (meal) => getRecipe(meal).prepMinutes) / 7;

  describe.each(DIETS)('on diet %s', (diet) => {
    const weeks = fullWeeks.filter(({ profile }) => profile.diet === diet);

    it.each([
      ['recipes', getMean(weeks, countRecipes), 14],
      ['ingredients', getMean(weeks, countIngredients), 58],
      ['cooking minutes a day', getMean(weeks, getDailyMinutes), 40],
    ])('has a mean of %s (%d) of at most %d', (_name, mean, target) => {
      expect(mean).toBeLessThanOrEqual(target);
    });

    it('has about five cooked dinners', () => {
      expect(getMean(weeks, (week) => listCookedDinners(week).length)).toBeCloseTo(5, 0);
    });
  });

  it('repeats under a quarter of the dinners of the week before', () => {
    const repeatFlags = commonPlans.flatMap(([, previous, week]) =>
      listCookedDinners(week).map(({ refId }) => previous.meals.some((meal) => meal.refId === refId)),
    );
    expect(getMean(repeatFlags, Number)).toBeLessThan(0.25);
  });

  it('has at most one dinner recipe with corn tortillas', () => {
    const countTortillaRecipes = (week) =>
      listUnique(listCookedDinners(week).map(getRecipe)).filter(({ ingredients }) =>
        ingredients.some(({ id }) => id === 'cornTortilla'),
      ).length;
    expect(Math.max(...fullWeeks.map(countTortillaRecipes))).toBe(1);
  });

  it('has no empty slot for a common allergen set', () => {
    expect(fullWeeks.flatMap(({ days }) => days.flatMap((day) => day.emptyMealSlots))).toEqual([]);
  });

  it('has no overnight recipe or dessert', () => {
    expect(
      listViolations((meal) => getRecipe(meal).isOvernight || getRecipe(meal).category === 'dessert'),
    ).toEqual([]);
  });

  it('cooks each recipe at the slot of its category', () => {
    const isMisplaced = (meal) =>
      !meal.leftoverOf && SLOT_BY_CATEGORY[getRecipe(meal).category] !== meal.slot;
    expect(listViolations(isMisplaced)).toEqual([]);
  });
});

describe('energy', () => {
  const surpluses = fullWeeks.flatMap(({ days, profile }) =>
    days.map((day) => sumKcal(listMealItems(day), catalog) - getMinDailyKcal(profile)),
  );

  it.each([
    [1500, { goals: ['loseWeight'], pregnancyStatus: 'none' }],
    [1800, { goals: ['buildMuscle'], pregnancyStatus: 'none' }],
    [2000, { goals: ['loseWeight'], pregnancyStatus: 'pregnant' }],
    [2000, { goals: ['loseWeight'], pregnancyStatus: 'postnatal' }],
  ])('has a floor of %d kcal for %j', (minKcal, profile) => {
    expect(getMinDailyKcal(profile)).toBe(minKcal);
  });

  it('reaches the floor every day', () => {
    expect(Math.min(...surpluses)).toBeGreaterThanOrEqual(0);
  });

  it('exceeds the floor by under 150 kcal on average', () => {
    expect(getMean(surpluses, Number)).toBeLessThan(150);
  });

  it('plans no portion over 1.5 servings', () => {
    expect(listViolations(({ servings }) => servings > 1.5)).toEqual([]);
  });

  it('adds a side or snack before it increases a portion', () => {
    const isPremature = ({ servings, date }, { meals }) =>
      servings > 1 && !meals.some((meal) => meal.date === date && isSideMeal(meal));
    expect(listViolations(isPremature)).toEqual([]);
  });
});
