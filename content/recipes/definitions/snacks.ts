import type { RecipeDefinition } from './types';

export const SNACKS: RecipeDefinition[] = [
  {
    id: 'chilli-and-lime-edamame',
    title: 'Chilli and lime edamame',
    description: 'Warm, salty and sharp, straight from the freezer.',
    servings: 2,
    prepMinutes: 7,
    ingredients: [
      [200, 'g', 'edamame'],
      [2, 'tsp', 'limeJuice'],
      [0.25, 'tsp', 'chilliFlakes'],
      [0.25, 'tsp', 'salt'],
    ],
    steps: [
      'Boil the edamame for 5 minutes and drain well.',
      'Toss with the lime juice, chilli flakes and salt, and eat warm.',
    ],
  },
];
