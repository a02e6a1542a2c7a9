import type { RecipeDefinition } from './types';

export const SMOOTHIES: RecipeDefinition[] = [
  {
    id: 'strawberry-silk-smoothie',
    title: 'Strawberry silk smoothie',
    description: 'Silken tofu makes this as creamy as a milkshake.',
    servings: 1,
    prepMinutes: 5,
    ingredients: [
      [150, 'g', 'strawberries'],
      [120, 'g', 'silkenTofu'],
      [180, 'ml', 'soyMilk'],
      [2, 'tsp', 'maple'],
      [0.5, 'tsp', 'vanilla'],
    ],
    steps: [
      'Wash and hull the strawberries and drain the tofu.',
      'Blend with the soya drink, maple syrup and vanilla for 1 minute, until completely smooth.',
    ],
  },
];
