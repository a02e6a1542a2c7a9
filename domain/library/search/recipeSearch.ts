import { createSearch, type Search } from './createSearch';
import { RECIPE_THESAURUS } from './recipeThesaurus';
import { buildTextIndex, type SearchTexts } from './textIndex';
import type { Catalog } from '../../catalog/catalog';
import type { Recipe } from '../../catalog/schema';
import type { Allergen, RecipeCategory, RecipeDiet } from '../../catalog/vocabulary';

interface RecipeLabels {
  meal: Record<RecipeCategory, string>;
  diet: Record<RecipeDiet, string>;
}

function lacksAllergens(recipe: Recipe, ...allergens: Allergen[]): boolean {
  return !allergens.some((allergen) => recipe.allergens.includes(allergen));
}

const TAG_RULES = Object.entries<(recipe: Recipe) => boolean>({
  recipe: () => true,
  quick: (recipe) => recipe.prepMinutes <= 20,
  'low calorie': (recipe) => recipe.kcal <= 400,
  'low carb': (recipe) => recipe.carbsG <= 20,
  'low fat': (recipe) => recipe.fatG <= 10,
  'pregnancy safe': (recipe) => recipe.pregnancySafe,
  'celery free': (recipe) => lacksAllergens(recipe, 'celery'),
  'dairy free': (recipe) => lacksAllergens(recipe, 'milk'),
  'egg free': (recipe) => lacksAllergens(recipe, 'egg'),
  'fish free': (recipe) => lacksAllergens(recipe, 'fish'),
  'mustard free': (recipe) => lacksAllergens(recipe, 'mustard'),
  'nut free': (recipe) => lacksAllergens(recipe, 'peanut', 'treeNut'),
  'peanut free': (recipe) => lacksAllergens(recipe, 'peanut'),
  'seafood free': (recipe) => lacksAllergens(recipe, 'fish', 'shellfish'),
  'sesame free': (recipe) => lacksAllergens(recipe, 'sesame'),
  'shellfish free': (recipe) => lacksAllergens(recipe, 'shellfish'),
  'soy free': (recipe) => lacksAllergens(recipe, 'soy'),
  'sulphite free': (recipe) => lacksAllergens(recipe, 'sulphite'),
});

/** These describe what to buy and not the recipe: a dish with "gluten-free tamari" may have gluten. */
const INGREDIENT_QUALIFIERS = /\b(?:\w+-free|vegan|vegetarian)\b|\(.*?\)/gi;

function listRecipeTexts(recipe: Recipe, labels: RecipeLabels): SearchTexts {
  return {
    title: [recipe.title],
    category: [labels.meal[recipe.category], ...recipe.diets.map((diet) => labels.diet[diet])],
    tag: [
      String(recipe.prepMinutes),
      ...TAG_RULES.filter(([, appliesTo]) => appliesTo(recipe)).map(([tag]) => tag),
    ],
    part: recipe.ingredients.map(({ name }) => name.replace(INGREDIENT_QUALIFIERS, '')),
  };
}

export function createRecipeSearch(catalog: Catalog, labels: RecipeLabels): Search<Recipe> {
  const recipes = catalog.recipes.list();
  return createSearch({
    entries: recipes,
    buildIndex: () => buildTextIndex(recipes, (recipe) => listRecipeTexts(recipe, labels), RECIPE_THESAURUS),
    quantities: {
      minutes: { getValue: (recipe) => recipe.prepMinutes, defaultComparison: 'maximum' },
      kcal: { getValue: (recipe) => recipe.kcal, defaultComparison: 'maximum' },
    },
  });
}
