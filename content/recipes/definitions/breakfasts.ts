import type { RecipeDefinition } from './types';

export const BREAKFASTS: RecipeDefinition[] = [
  {
    id: 'turmeric-tofu-scramble',
    title: 'Turmeric tofu scramble',
    description: 'Soft, golden and savoury, with spinach folded through.',
    servings: 2,
    prepMinutes: 12,
    ingredients: [
      [300, 'g', 'tofu'],
      [2, 'tsp', 'oliveOil'],
      [2, 'each', 'springOnion'],
      [150, 'g', 'cherryTomatoes'],
      [0.5, 'tsp', 'turmeric'],
      [80, 'g', 'spinach'],
      [2, 'tsp', 'tamari'],
    ],
    steps: [
      'Slice the spring onions, halve the tomatoes and fry both in the oil over a medium heat for 3 minutes.',
      'Crumble in the tofu, add the turmeric and 3 tbsp water, and stir for 4 minutes.',
      'Fold in the spinach and tamari and cook for 1 minute, until wilted.',
    ],
  },
  {
    id: 'apple-and-hazelnut-bircher-muesli',
    title: 'Apple and hazelnut Bircher muesli',
    description: 'Five minutes tonight, and breakfast is waiting tomorrow.',
    servings: 2,
    prepMinutes: 5,
    ingredients: [
      [80, 'g', 'oats'],
      [1, 'each', 'apple'],
      [150, 'g', 'yogurt'],
      [120, 'ml', 'milk'],
      [20, 'g', 'raisins'],
      [25, 'g', 'hazelnuts'],
    ],
    steps: [
      'Coarsely grate the apple, skin and all.',
      'Stir it with the oats, yogurt, milk and raisins. Cover and chill overnight, or for at least 4 hours.',
      'Chop the hazelnuts and scatter them over just before eating.',
    ],
  },
];
