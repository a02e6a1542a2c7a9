import type { RecipeDefinition } from './types';

export const DESSERTS: RecipeDefinition[] = [
  {
    id: 'apple-and-blackberry-crumble',
    title: 'Apple and blackberry crumble',
    description: 'Bubbling fruit under a nutty oat topping.',
    servings: 6,
    prepMinutes: 50,
    ingredients: [
      [4, 'each', 'apple'],
      [250, 'g', 'blackberries'],
      [100, 'g', 'glutenFreeOats'],
      [60, 'g', 'groundAlmonds'],
      [50, 'g', 'brownSugar'],
      [3, 'tbsp', 'coconutOil'],
      [1, 'tsp', 'cinnamon'],
    ],
    steps: [
      'Heat the oven to 180°C (160°C fan). Peel, core and thinly slice the apples. Put them in a baking dish with the blackberries and 3 tbsp water.',
      'Rub the oats, ground almonds, sugar, coconut oil and cinnamon together until clumpy.',
      'Scatter over the fruit and bake for 35–40 minutes, until golden and bubbling.',
    ],
  },
];
