export const nutrition = {
  kcal: '{{kcal}} kcal',
  grams: '{{grams}} g',
  servings: 'Serves {{servings}}',
  perServing: 'Per serving',
  macros: { kcal: 'kcal', proteinG: 'protein', carbsG: 'carbs', fatG: 'fat' },
  ingredients: 'Ingredients',
  method: 'Method',
  allergens: 'Contains {{allergens}}. Check the labels on what you buy too.',
  noAllergens: 'None of the common allergens. Check the labels on what you buy too.',
  pregnancyWarning: 'This recipe has an ingredient that’s best avoided in pregnancy.',
  source: 'Nutrition is estimated from USDA figures.',
};
