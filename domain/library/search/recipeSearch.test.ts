import { terms } from '@/locales/en/terms';
import { catalog, createTestCatalog } from '@/test/support/catalog';

import { createRecipeSearch } from './recipeSearch';

const recipes = catalog.recipes.list();
const search = createRecipeSearch(catalog, terms);

const listTitles = (entries) => entries.map(({ title }) => title).sort();
const findTitles = (query) => listTitles(search.findEntries(query));
const hasIngredient = (pattern) => (recipe) => recipe.ingredients.some(({ name }) => pattern.test(name));
const hasTitleOrIngredient = (pattern) => (recipe) =>
  pattern.test(recipe.title) || hasIngredient(pattern)(recipe);
const lacksAllergens =
  (...allergens) =>
  (recipe) =>
    allergens.every((allergen) => !recipe.allergens.includes(allergen));
const isPasta = hasIngredient(/lasagne|macaroni|orzo|pasta|penne|spaghetti/);

function expectExactMatches(query, isExpected) {
  const expectedTitles = listTitles(recipes.filter(isExpected));
  expect(expectedTitles).not.toEqual([]);
  expect(findTitles(query)).toEqual(expectedTitles);
}

describe('recipe search', () => {
  it.each([
    ['pies', ({ title }) => /\bpie\b/.test(title)],
    ['peas', hasIngredient(/\bpeas\b/)],
    ['pea', hasIngredient(/\bpeas\b/)],
    ['apple', hasIngredient(/^apple/)],
  ])('matches %j as a whole word', expectExactMatches);

  it.each([
    ['olives', hasIngredient(/olives/)],
    ['cherries', hasIngredient(/cherries/)],
    ['chicken', hasIngredient(/chicken (?!stock)/)],
  ])('does not match %j to the first word of a compound', expectExactMatches);

  it.each([
    ['red onion', hasIngredient(/red onion/)],
    ['onion red', hasIngredient(/red onion/)],
    ['olive oil', hasIngredient(/olive oil/)],
    ['cherry tom', hasIngredient(/cherry tomatoes/)],
    ['green beans', hasIngredient(/green beans/)],
    ['sweet potato', hasIngredient(/sweet potato/)],
  ])('matches %j within one ingredient', expectExactMatches);

  it.each([
    ['eggplant', 'aubergine', 3],
    ['zucchini', 'courgette', 4],
    ['shrimp', 'prawn', 5],
    ['chili', 'chilli', 25],
    ['yoghurt', 'yogurt', 36],
    ['cilantro', 'fresh coriander', 5],
    ['ground beef', 'beef mince', 4],
    ['green onions', 'spring onion', 18],
  ])('matches %j to its synonym %j in %i recipes', (query, synonym, count) => {
    expect(findTitles(query)).toHaveLength(count);
    expectExactMatches(query, hasTitleOrIngredient(new RegExp(synonym)));
  });

  it.each([
    ['pasta', isPasta],
    ['berries', hasIngredient(/berries/)],
    ['penne', hasIngredient(/penne/)],
  ])('matches %j to its hyponyms but not its hypernym', expectExactMatches);

  it.each([
    ['dessert', ({ category }) => category === 'dessert'],
    ['vegan', ({ diets }) => diets.includes('vegan')],
    ['veggie', ({ diets }) => diets.includes('vegetarian')],
    ['gluten fr', ({ diets }) => diets.includes('glutenFree')],
    ['gluten free dinner', ({ diets, category }) => diets.includes('glutenFree') && category === 'dinner'],
    ['high protein snacks', ({ diets, category }) => diets.includes('highProtein') && category === 'snack'],
  ])('matches %j by the category and diets of the recipe', expectExactMatches);

  it.each([
    ['dairy free', lacksAllergens('milk')],
    ['nut-free', lacksAllergens('peanut', 'treeNut')],
    ['tree nut free', lacksAllergens('peanut', 'treeNut')],
    ['without eggs', lacksAllergens('egg')],
    ['no dairy or eggs', lacksAllergens('milk', 'egg')],
    ['no fish', lacksAllergens('fish')],
    ['pasta without mushrooms', (recipe) => isPasta(recipe) && !hasIngredient(/mushroom/)(recipe)],
  ])('excludes what %j negates', expectExactMatches);

  it.each([
    ['under 20 minutes', ({ prepMinutes }) => prepMinutes <= 20],
    ['30 minute meals', ({ prepMinutes }) => prepMinutes <= 30],
    ['under 300 calories', ({ kcal }) => kcal <= 300],
    ['under 300 cals in 10 mins', ({ kcal, prepMinutes }) => kcal <= 300 && prepMinutes <= 10],
  ])('parses %j as a maximum', expectExactMatches);

  it('splits "stirfry" into the two words of the catalogue', () => {
    expectExactMatches('stirfry', hasTitleOrIngredient(/stir-fry/));
  });

  it.each([
    ['zucc', 'courgette'],
    ['zuchini', 'courgette'],
    ['brocoli', 'broccoli'],
    ['chikcen', 'chicken'],
    ['desert', 'dessert'],
    ['chick peas', 'chickpeas'],
    ['glutenfree', 'gluten free'],
  ])('resolves %j to %j', (query, cleanQuery) => {
    expect(findTitles(cleanQuery)).not.toEqual([]);
    expect(findTitles(query)).toEqual(findTitles(cleanQuery));
  });

  it.each([
    ['spag bol', 'Spaghetti bolognese'],
    ['mac n cheese', 'Cauliflower macaroni cheese'],
    ['fish & chips', 'Oven fish and chips'],
    ['greek salad with butter', 'Greek salad with butter beans'],
    ['veggie lasagna', 'Spinach and ricotta lasagne'],
    ['  NICOISE ', 'Salade niçoise'],
    ["goat's cheese", 'Beetroot, lentil and goat’s cheese salad'],
    ['ＨＡＲＩＲＡ', 'Harira'],
  ])('matches %j to %j only', (query, title) => {
    expect(findTitles(query)).toEqual([title]);
  });

  it('matches either operand of "or"', () => {
    expectExactMatches('lamb or turkey', hasIngredient(/lamb|turkey/));
  });

  it.each(['brod', 'rugbrod', 'Rugbrød'])('matches %j to the title "Rugbrød"', (query) => {
    const ryeBread = { ...recipes[0], id: 'rugbrod', title: 'Rugbrød' };
    const extendedCatalog = createTestCatalog({ recipes: [...recipes, ryeBread] });

    expect(createRecipeSearch(extendedCatalog, terms).findEntries(query)).toEqual([ryeBread]);
  });

  it.each(['veal', 'vegan chicken', 'no caffeine', 'constructor'])('has no match for %j', (query) => {
    expect(findTitles(query)).toEqual([]);
  });

  it('ranks title matches above ingredient matches', () => {
    const titleMatches = recipes.filter(({ title }) => /\bpeas?\b/i.test(title));

    const topResults = search.findEntries('peas').slice(0, titleMatches.length);

    expect(listTitles(topResults)).toEqual(listTitles(titleMatches));
  });
});
