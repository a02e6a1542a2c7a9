import type { RecipeDefinition } from './types';

export const SALADS: RecipeDefinition[] = [
  {
    id: 'edamame-and-quinoa-crunch-salad',
    title: 'Edamame and quinoa crunch salad',
    description: 'A gingery lunchbox salad that stays crisp all morning.',
    servings: 2,
    prepMinutes: 25,
    ingredients: [
      [80, 'g', 'quinoa'],
      [250, 'g', 'edamame'],
      [120, 'g', 'redCabbage'],
      [1, 'each', 'carrot'],
      [10, 'g', 'ginger'],
      [1.5, 'tbsp', 'tamari'],
      [1, 'tbsp', 'riceVinegar'],
      [2, 'tsp', 'sesameOil'],
    ],
    steps: [
      'Rinse the quinoa and boil for 10 minutes. Add the edamame and boil for 5 minutes more. Cool under cold water and drain well.',
      'Shred the cabbage and grate the carrot.',
      'Grate the ginger into the tamari, vinegar and sesame oil, then toss everything together.',
    ],
  },
];
