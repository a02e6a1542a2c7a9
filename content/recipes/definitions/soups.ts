import type { RecipeDefinition } from './types';

export const SOUPS: RecipeDefinition[] = [
  {
    id: 'turkish-red-lentil-soup',
    title: 'Turkish red lentil soup',
    description: 'Smooth and lemony, with a swirl of paprika oil.',
    servings: 4,
    prepMinutes: 35,
    ingredients: [
      [300, 'g', 'redLentils'],
      [1, 'each', 'onion'],
      [2, 'each', 'carrot'],
      [1.5, 'tbsp', 'oliveOil'],
      [2, 'tbsp', 'tomatoPuree'],
      [2, 'tsp', 'cumin'],
      [1400, 'ml', 'glutenFreeVegetableStock'],
      [1, 'tsp', 'paprika'],
      [2, 'tbsp', 'lemonJuice'],
    ],
    steps: [
      'Chop the onion and carrots and soften in half the oil over a medium heat for 6 minutes. Stir in the tomato purée and cumin.',
      'Add the rinsed lentils and stock. Simmer for 20 minutes, then blend with the lemon juice and season.',
      'Warm the paprika in the remaining oil for 30 seconds and swirl it over each bowl.',
    ],
  },
];
