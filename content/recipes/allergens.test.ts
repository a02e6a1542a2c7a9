import { recipes } from '.';
import { INGREDIENTS } from './ingredients';
import { tips } from '../tips';

/** The names of foods that contain each allergen. This list is independent of the ingredient table's tags. */
const ALLERGEN_PATTERNS = Object.entries({
  gluten:
    /\b(wheat|wholewheat|wholemeal|barley|rye|oats?|flour|bread|breadcrumbs|sourdough|croutons|pittas?|tortillas?|bulgur|couscous|pasta|penne|spaghetti|macaroni|orzo|lasagne|noodles|soy sauce|miso|hoisin|oyster sauce|stock|baking powder)\b/,
  milk: /\b(milk|butter|cream|yogurt|cheese|cheddar|feta|halloumi|mozzarella|paneer|parmesan|ricotta|brie|ghee|pesto)\b/,
  egg: /\b(eggs?|yolks?|mayonnaise)\b/,
  fish: /\b(fish|anchov\w+|cod|haddock|mackerel|salmon|sardines|bass|swordfish|trout|tuna|worcestershire|kimchi)\b/,
  shellfish: /\b(prawns?|shrimp|crab|oyster|mussels|kimchi|curry paste)\b/,
  peanut: /\b(peanuts?|groundnut|satay)\b/,
  treeNut: /\b(nuts|almonds?|cashews?|hazelnuts?|pecans?|pistachios?|walnuts?|pesto)\b/,
  soy: /\b(soya?|tofu|tempeh|edamame|tamari|miso|hoisin)\b/,
  sesame: /\b(sesame|tahini|hummus|hoisin)\b/,
  mustard: /\b(mustard|mayonnaise|curry powder|garam masala)\b/,
  celery: /\b(celery|celeriac|stock|curry powder|garam masala)\b/,
  sulphite: /\b(wine|vinegar|raisins|apricots|desiccated|sun-dried|capers|dijon|prawns)\b/,
});

/** Phrases that contain an allergen's name and not the allergen. */
const FALSE_POSITIVES =
  /\w+-free|not in vinegar|butter beans|(?<=peanut |almond )butter|(?<=coconut )milk|(?<=soya )yogurt/g;
const GLUTEN_FREE_PRODUCT = /gluten-free|rice noodles/;

function findFoodNames(text, pattern) {
  return text.toLowerCase().replace(FALSE_POSITIVES, '').match(new RegExp(pattern, 'g')) ?? [];
}

describe.each(ALLERGEN_PATTERNS)('%s', (allergen, pattern) => {
  test('is tagged on every ingredient whose name implies it', () => {
    const untaggedNames = Object.values(INGREDIENTS)
      .filter(({ name }) => findFoodNames(name, pattern).length > 0)
      .filter(({ name }) => !(allergen === 'gluten' && GLUTEN_FREE_PRODUCT.test(name)))
      .filter(({ allergens = [] }) => !allergens.includes(allergen))
      .map(({ name }) => name);

    expect(untaggedNames).toEqual([]);
  });

  test('is not introduced by a step of a recipe that is free of it', () => {
    const unlistedFoods = recipes
      .filter(({ allergens }) => !allergens.includes(allergen))
      .flatMap(({ id, steps, ingredients }) =>
        findFoodNames(steps.join(' '), pattern)
          .filter(
            (food) =>
              !ingredients.some(
                ({ name }) => GLUTEN_FREE_PRODUCT.test(name) && name.includes(food.replace(/s$/, '')),
              ),
          )
          .map((food) => `${id}: ${food}`),
      );

    expect(unlistedFoods).toEqual([]);
  });

  test('is tagged on every tip that names a food containing it', () => {
    const untaggedTips = tips.filter(
      ({ text, allergens = [] }) => findFoodNames(text, pattern).length > 0 && !allergens.includes(allergen),
    );

    expect(untaggedTips).toEqual([]);
  });
});

test.each([
  ['bread', 'soy'],
  ['breadcrumbs', 'soy'],
  ['bun', 'sesame'],
  ['chickenStock', 'milk'],
  ['chickpeas', 'sulphite'],
  ['chocolate', 'soy'],
  ['coconutMilk', 'sulphite'],
  ['fishSauce', 'shellfish'],
  ['hoisin', 'peanut'],
  ['kimchi', 'gluten'],
  ['oysterSauce', 'fish'],
  ['pesto', 'egg'],
  ['redWine', 'egg'],
  ['vegetableStock', 'soy'],
])('%s is tagged with %s, which only some brands contain', (ingredientId, allergen) => {
  expect(INGREDIENTS[ingredientId].allergens).toContain(allergen);
});
