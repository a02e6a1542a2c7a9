import type { Ingredient } from './types';

export const DAIRY_AND_EGGS = {
  milk: {
    name: 'semi-skimmed milk',
    stepKeyword: 'milk',
    usdaId: '01079',
    gramsPerUnit: { ml: 1.03 },
    origin: 'livingAnimal',
    allergens: ['milk'],
  },
  yogurt: {
    name: 'natural yogurt',
    stepKeyword: 'yogurt',
    usdaId: '01116',
    origin: 'livingAnimal',
    allergens: ['milk'],
  },
} satisfies Record<string, Ingredient>;
