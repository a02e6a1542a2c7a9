import type { Ingredient } from './types';

export const GRAINS = {
  cornflour: {
    name: 'cornflour',
    stepKeyword: 'cornflour',
    usdaId: '20027',
    gramsPerUnit: { tbsp: 8 },
    origin: 'nonAnimal',
  },
  glutenFreeOats: {
    name: 'gluten-free porridge oats',
    stepKeyword: 'oats',
    usdaId: '08120',
    origin: 'nonAnimal',
  },
  oats: {
    name: 'porridge oats',
    stepKeyword: 'oats',
    usdaId: '08120',
    origin: 'nonAnimal',
    allergens: ['gluten'],
  },
  quinoa: { name: 'quinoa', stepKeyword: 'quinoa', usdaId: '20035', origin: 'nonAnimal' },
  rice: { name: 'basmati rice', stepKeyword: 'rice', usdaId: '20444', origin: 'nonAnimal' },
} satisfies Record<string, Ingredient>;
