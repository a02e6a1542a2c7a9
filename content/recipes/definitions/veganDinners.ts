import type { RecipeDefinition } from './types';

export const VEGAN_DINNERS: RecipeDefinition[] = [
  {
    id: 'sticky-ginger-tofu-with-broccoli',
    title: 'Sticky ginger tofu with broccoli',
    description: 'Crisp-edged tofu in a glossy sauce, quicker than a takeaway.',
    servings: 4,
    prepMinutes: 30,
    ingredients: [
      [700, 'g', 'tofu'],
      [200, 'g', 'rice'],
      [2, 'tbsp', 'cornflour'],
      [1.5, 'tbsp', 'rapeseedOil'],
      [400, 'g', 'broccoli'],
      [25, 'g', 'ginger'],
      [3, 'each', 'garlic'],
      [4, 'tbsp', 'tamari'],
      [2, 'tbsp', 'maple'],
    ],
    steps: [
      'Boil the rice for 10–12 minutes, then drain. Meanwhile, pat the tofu dry, cube it and toss in the cornflour.',
      'Fry the tofu in the oil over a medium-high heat for 10 minutes, turning until golden. Lift it out.',
      'Add the broccoli and 100 ml water to the pan, cover and steam for 3 minutes.',
      'Grate in the ginger and garlic, add the tamari, maple syrup and tofu, and bubble for 2 minutes until sticky. Serve on the rice.',
    ],
  },
];
