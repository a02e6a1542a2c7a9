import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { catalog, createTestCatalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember } from '@/test/support/localMember';
import { findMeal, getRecipe, swapMeal } from '@/test/support/mealActions';

import { applyActions } from '../actions/applyAction';

const recipes = catalog.recipes.list();
const quickerCopies = recipes.map((recipe) => ({ ...recipe, id: `new-${recipe.id}`, prepMinutes: 1 }));
const retiredRecipes = recipes.map((recipe) => ({ ...recipe, isRetired: true }));
const publishRecipes = (newRecipes) => createTestCatalog({ recipes: newRecipes }, 'republished');
const extendedCatalog = publishRecipes([...recipes, ...quickerCopies]);

const listFortnightMeals = (member) => Array.from({ length: 14 }, (_, day) => member.listItems(day, 'meal'));
const addAllergy = (member, allergen, day) =>
  member.applyAction({ type: 'updateProfile', changes: { avoidedAllergens: [allergen] } }, { day });

describe('a catalogue published on Wednesday', () => {
  it.each([
    ['adds', extendedCatalog],
    ['edits', publishRecipes(recipes.map((recipe, index) => ({ ...recipe, prepMinutes: 1 + (index % 90) })))],
    ['retires', publishRecipes([...retiredRecipes, ...quickerCopies])],
  ])('that %s recipes changes neither this week nor the next', (_name, newCatalog) => {
    const member = createLocalMember();
    addAllergy(member, 'milk', 1);
    const before = listFortnightMeals(member);
    member.applyAction({ type: 'openDay' }, { day: 2, catalog: newCatalog });
    expect(listFortnightMeals(member)).toEqual(before);
  });

  it('does not change the result of a swap that the server applies before openDay', () => {
    const [onPhone, onServer] = [catalog, extendedCatalog].map((swapCatalog) => {
      const member = createLocalMember();
      swapMeal(member, 2, 'dinner', undefined, { day: 2, catalog: swapCatalog });
      return listFortnightMeals(member);
    });
    expect(onServer).toEqual(onPhone);
  });

  it('applies from the week after next', () => {
    const member = createLocalMember();
    const newCatalog = publishRecipes([...retiredRecipes, ...quickerCopies]);
    member.applyAction({ type: 'openDay' }, { day: 2, catalog: newCatalog });
    expect(findMeal(member, 14, 'dinner').refId).toMatch(/^new-/);
  });

  it('replaces a recipe that it tags with her allergen', () => {
    const member = createLocalMember({ avoidedAllergens: ['sesame'] });
    const { refId } = findMeal(member, 4, 'dinner');
    const corrected = recipes.map((recipe) =>
      recipe.id === refId ? { ...recipe, allergens: ['sesame'] } : recipe,
    );
    member.applyAction({ type: 'openDay' }, { day: 2, catalog: publishRecipes(corrected) });
    expect(findMeal(member, 4, 'dinner').refId).not.toBe(refId);
  });
});

it.each(['milk', 'gluten', 'sulphite'])(
  "keeps next week's suitable dinners after a %s allergy on Thursday",
  (allergen) => {
    const member = createLocalMember();
    const getDinner = (day) => getRecipe(findMeal(member, day, 'dinner'));
    const days = [7, 8, 9, 10, 11, 12, 13].filter((day) => !getDinner(day).allergens.includes(allergen));
    const before = days.map(getDinner);
    addAllergy(member, allergen, 3);
    expect(days.map(getDinner)).toEqual(before);
  },
);

it('stores the menus of three weeks, whatever the length of her history', () => {
  const member = createLocalMember();
  [7, 14, 21, 60].forEach((day) => member.applyAction({ type: 'openDay' }, { day }));
  expect(member.summary.menus).toHaveLength(3);
});

it('stores the same menus for either order of two onboardings on different dates', () => {
  const payload = { type: 'completeOnboarding', answers: buildOnboardingAnswers() };
  const [earlier, later] = [0, 1].map((day) => createLocalAction(payload, { day }));
  const listMenus = (actions) =>
    applyActions(null, actions, { catalog, actor: 'member' }).member.summary.menus;
  expect(listMenus([later, earlier])).toEqual(listMenus([earlier, later]));
});
