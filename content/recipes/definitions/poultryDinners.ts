import type { RecipeDefinition } from './types';

export const POULTRY_DINNERS: RecipeDefinition[] = [
  {
    id: 'greek-lemon-chicken-traybake',
    title: 'Greek lemon chicken traybake',
    description: 'One tin, with potatoes that soak up all the juices.',
    servings: 4,
    prepMinutes: 55,
    ingredients: [
      [600, 'g', 'chickenThigh'],
      [750, 'g', 'newPotatoes'],
      [2, 'each', 'redOnion'],
      [2, 'tbsp', 'oliveOil'],
      [4, 'each', 'garlic'],
      [3, 'tbsp', 'lemonJuice'],
      [2, 'tsp', 'oregano'],
      [200, 'g', 'cherryTomatoes'],
      [50, 'g', 'olives'],
    ],
    steps: [
      'Heat the oven to 200°C (180°C fan). Halve the potatoes, cut the onions into wedges, toss with half the oil and roast for 15 minutes.',
      'Crush the garlic and mix with the chicken, lemon juice, oregano and remaining oil. Season.',
      'Add to the tin with the tomatoes and olives. Roast for 30 minutes, until the chicken is cooked through with no pink left.',
    ],
  },
];
