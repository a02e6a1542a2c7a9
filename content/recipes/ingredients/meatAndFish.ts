import type { Ingredient } from './types';

export const MEAT_AND_FISH = {
  chickenThigh: {
    name: 'skinless, boneless chicken thighs',
    stepKeyword: 'chicken',
    usdaId: '05096',
    origin: 'slaughteredAnimal',
  },
} satisfies Record<string, Ingredient>;
