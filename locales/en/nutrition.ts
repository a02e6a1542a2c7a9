export const nutrition = {
  kcal: '{{kcal}} kcal',
  views: { day: 'Day', week: 'Week', recipes: 'Recipes' },
  tip: 'Today’s tip',
  portionNote:
    'These meals are ideas, and the figures are not a limit. Add sides, seconds and snacks to suit your hunger, especially if you’re pregnant or breastfeeding.',
  search: 'Search recipes or ingredients',
  diets: 'Diets',
  recipeCount_one: '{{count}} recipe',
  recipeCount_other: '{{count}} recipes',
  allergenFreeCount_one: '{{count}} recipe without your allergens',
  allergenFreeCount_other: '{{count}} recipes without your allergens',
  showRecipes_one: 'Show {{count}} recipe',
  showRecipes_other: 'Show {{count}} recipes',
  hideAllergens: 'Hide recipes with my allergens',
  mealsOff: {
    title: 'No meals are planned',
    message: 'Choose the meals you’d like help with, and we’ll plan your week.',
    action: 'Choose meals',
  },
  totals: { planned: 'Planned for today', eaten: 'Eaten so far', remaining: 'Still planned' },
  secondSnack: 'Snack 2',
  emptySlot: {
    skipped: 'Skipped',
    noSuitableRecipe: 'Left empty, as no recipe safely fits this diet and these allergies.',
  },
  swap: {
    title: 'Swap {{meal}}',
    label: 'Swap {{title}}',
    replacesWithLeftovers: 'This replaces {{title}} and its leftovers.',
    more: 'More choices',
    noChoices: 'No other recipe fits this meal',
  },
  skip: {
    action: 'Skip',
    label: 'Skip {{title}}',
    thisMeal: 'Skip this meal',
    undo: 'Undo',
    undoLabel: 'Undo skipping {{meal}}',
  },
  batch: {
    title: 'Make {{servings}}',
    ownPortion: 'Your portion',
    others: 'For the others',
    kept: 'Keep for {{weekday}}’s {{meal}}',
  },
  leftovers: {
    title: 'Leftovers',
    unconfirmed: 'Leftovers, or {{minutes}}',
    tag: 'Makes leftovers',
    source: 'Leftovers from {{weekday}}’s {{meal}}',
    cooling_one:
      'Cool what you’re keeping, cover it and have it in the fridge within two hours. Eat it by the next day.',
    cooling_other:
      'Cool what you’re keeping, cover it and have it in the fridge within two hours. Eat it within {{count}} days.',
    riceCooling:
      'Cool what you’re keeping, cover it and have it in the fridge within an hour. Rice keeps for one day only.',
    reheating:
      'Keep it in the fridge until you eat. If you’re having it hot, reheat it only once, until it’s steaming all the way through.',
    riceReheating:
      'Eat rice within a day of cooking, and keep it in the fridge until then. If you’re having it hot, reheat it only once, until it’s steaming all the way through.',
  },
  freeze: {
    title: 'Buy and freeze',
    message:
      'Freeze the meat or fish on the day you buy it. Move it to the fridge the evening before, and cook it once it has fully thawed.',
  },
  overnight: 'Make ahead',
  prep: {
    title: 'This evening, for tomorrow',
    defrost: '{{title}}: if you froze the meat or fish, move it to the fridge.',
    overnight: '{{title}}: start it tonight, so it’s ready in time.',
  },
  allergenWarning: {
    title: 'Contains {{allergens}}',
    message: 'You’ve told us you avoid this, so it can’t go in your plan.',
  },
  addToPlan: 'Add to plan',
  added: 'Added to your plan',
  meal: 'Meal',
  replaces: 'This replaces {{title}}.',
  alreadyEaten: 'You’ve already eaten {{title}}. Choose another day or meal.',
  unsuitable:
    'Your plan keeps to the diet, allergies and pregnancy status in your Settings, and this recipe doesn’t match them. You can still log it as eaten.',
  oilyFishLimit:
    'That would be more than two servings of oily fish that week, the most advised in pregnancy. Leftovers count too.',
  logAsEaten: 'Log as eaten',
  eaten: 'Eaten',
  eatenToday: 'Eaten today',
  grams: '{{grams}} g',
  perServing: 'Per serving',
  macros: { kcal: 'kcal', proteinG: 'protein', carbsG: 'carbs', fatG: 'fat' },
  ingredients: 'Ingredients',
  method: 'Method',
  allergens: 'Contains {{allergens}}. Check the labels on what you buy too.',
  dietOption: '{{diet}} option',
  freeFrom: 'To make it without {{allergens}}, use {{products}}.',
  noAllergens: 'None of the common allergens. Check the labels on what you buy too.',
  pregnancyWarning: 'This recipe has an ingredient that’s best avoided in pregnancy.',
  source: 'Nutrition is estimated from USDA figures.',
};
