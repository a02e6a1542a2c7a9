import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { updateProfile } from '@/test/support/planActions';

describe('a meal that she adds to her plan', () => {
  const meatRecipe = catalog.recipes.list().find((recipe) => !recipe.diets.includes('vegetarian'));
  const payload = { type: 'planMeal', date: getDate(1), slot: 'lunch', recipeId: meatRecipe.id };

  it.each([
    ['stays through a replan', { minutesPerDay: 30 }, true],
    ['goes once it is off her diet', { diet: 'vegan' }, false],
  ])('%s', (_name, changes, isKept) => {
    const member = createLocalMember();
    member.applyAction(payload);
    updateProfile(member, changes);
    expect(member.listItems(1, 'meal')[1].refId === meatRecipe.id).toBe(isKept);
  });

  it('is refused if it is off her diet', () => {
    expect(createLocalMember({ diet: 'vegan' }).tryAction(payload)).toBe('unsuitableRecipe');
  });
});
