import type { DietaryRestrictions } from './restrictions';
import { isFreezingRequired, listCookingDayIndexes } from './storage';
import { isRecipeSuitable } from './suitability';
import type { Course } from './weekTemplate';
import type { Catalog } from '../catalog/catalog';
import type { Recipe } from '../catalog/schema';
import type { RecipeCategory } from '../catalog/vocabulary';
import { findById, rankByScore } from '../collections';
import { toEpochDay, type DateKey } from '../dates';
import { hashString } from '../hash';
import { memoizeByIdentity } from '../memoize';

export interface WeekContext {
  catalog: Catalog;
  profile: DietaryRestrictions;
  /** With `weekStart`, it seeds the ranking. */
  joinedDate: DateKey;
  weekStart: DateKey;
}

interface RecipeRequest {
  course: Course;
  /** The days of the meal week on which the recipe will be eaten, ascending. */
  dayIndexes: number[];
  /** The recipes that the week already has. */
  weekRecipes: Recipe[];
}

/** Desserts are in the library for her to choose, and are never planned. */
const CATEGORIES_BY_COURSE: Record<Course, RecipeCategory[]> = {
  breakfast: ['breakfast', 'smoothie'],
  lunch: ['lunch'],
  dinner: ['dinner'],
  snack: ['snack'],
  side: ['side'],
};

/** Weights, in units of one more ingredient to buy. docs/meals.md has the figures that they give. */
const COSTS = {
  cookingMinute: 0.15,
  repeatedRecipe: 40,
  noLeftovers: 20,
  repeatedMainIngredient: 6,
  repeatedBakeryItem: 15,
  outOfRotation: 8,
  freezing: 1,
  missingKcal: 0.06,
  unusedServing: 0.5,
  maxJitter: 6,
};

/** A lighter recipe makes sides and larger portions more likely. */
const TARGET_KCAL_BY_COURSE: Record<Course, number> = {
  breakfast: 400,
  lunch: 450,
  dinner: 480,
  snack: 220,
  side: 200,
};

/** The recipes are hashed into this many groups, and each week prefers the next group. */
const ROTATION_WEEK_COUNT = 3;

function listCourseRecipes(course: Course, { catalog, profile }: WeekContext): Recipe[] {
  return catalog.recipes
    .list()
    .filter((recipe) => CATEGORIES_BY_COURSE[course].includes(recipe.category))
    .filter((recipe) => !recipe.isOvernight && isRecipeSuitable(recipe, profile));
}

function isMainCourse(course: Course): boolean {
  return course === 'lunch' || course === 'dinner';
}

function getCookingCost(recipe: Recipe, { course, dayIndexes }: RecipeRequest, catalog: Catalog): number {
  const cookingDayIndexes = listCookingDayIndexes(recipe, dayIndexes);
  const storageDays = cookingDayIndexes.at(-1) ?? 0;
  const needsFreezing = recipe.ingredients.some(({ id }) =>
    isFreezingRequired(catalog.ingredients.find(id), storageDays),
  );
  return (
    recipe.prepMinutes * cookingDayIndexes.length * COSTS.cookingMinute +
    (isMainCourse(course) && cookingDayIndexes.length > 1 ? COSTS.noLeftovers : 0) +
    (needsFreezing ? COSTS.freezing : 0)
  );
}

/** A recipe lists its main ingredient first. */
function getRepetitionCost(recipe: Recipe, weekRecipes: Recipe[]): number {
  const repeats = weekRecipes.filter(({ id }) => id === recipe.id);
  const similar = weekRecipes.filter(({ ingredients }) => ingredients[0]?.id === recipe.ingredients[0]?.id);
  return repeats.length * COSTS.repeatedRecipe + similar.length * COSTS.repeatedMainIngredient;
}

/** A dinner is scaled for her household, so two that share tortillas or rolls would need dozens of them. */
function getBakeryCost({ category, ingredients }: Recipe, weekRecipes: Recipe[], catalog: Catalog): number {
  if (category !== 'dinner') return 0;
  const repeatedLines = ingredients.filter(
    ({ id }) =>
      catalog.ingredients.find(id)?.aisle === 'bakery' &&
      weekRecipes.some((other) => other.category === 'dinner' && findById(other.ingredients, id)),
  );
  return repeatedLines.length * COSTS.repeatedBakeryItem;
}

/** Prefers a recipe that has its course's energy and needs little scaling down. */
function getPortionCost({ kcal, servings }: Recipe, { course, dayIndexes }: RecipeRequest): number {
  return (
    Math.max(0, TARGET_KCAL_BY_COURSE[course] - kcal) * COSTS.missingKcal +
    Math.max(0, servings - dayIndexes.length) * COSTS.unusedServing
  );
}

const hashRecipeId = memoizeByIdentity(({ id }: Recipe) => ({ hash: hashString(id) }));

/** Returns the pseudorandom cost of a recipe, which varies her menu from week to week. */
function createRotationCost({ joinedDate, weekStart }: WeekContext): (recipe: Recipe) => number {
  const preferredGroup =
    (Math.floor(toEpochDay(weekStart) / 7) + hashString(joinedDate)) % ROTATION_WEEK_COUNT;
  // Multiplying by an odd number permutes the 32-bit hashes.
  const multiplier = hashString(`${weekStart}/${joinedDate}`) | 1;
  return (recipe) => {
    const { hash } = hashRecipeId(recipe);
    const jitter = (Math.imul(hash, multiplier) >>> 0) / 2 ** 32;
    return (
      (hash % ROTATION_WEEK_COUNT === preferredGroup ? 0 : COSTS.outOfRotation) + jitter * COSTS.maxJitter
    );
  };
}

/** Every recipe of the course that suits her profile, lowest cost first. */
export function rankRecipes(request: RecipeRequest, context: WeekContext): Recipe[] {
  const { course, weekRecipes } = request;
  const getRotationCost = createRotationCost(context);
  const weekIngredientIds = new Set(
    weekRecipes.flatMap(({ ingredients }) => ingredients.map(({ id }) => id)),
  );
  const getCost = (recipe: Recipe) =>
    recipe.ingredients.filter(({ id }) => !weekIngredientIds.has(id)).length +
    getCookingCost(recipe, request, context.catalog) +
    getRepetitionCost(recipe, weekRecipes) +
    getBakeryCost(recipe, weekRecipes, context.catalog) +
    getPortionCost(recipe, request) +
    getRotationCost(recipe);
  return rankByScore(listCourseRecipes(course, context), (recipe) => -getCost(recipe));
}
