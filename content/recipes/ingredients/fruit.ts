import type { Ingredient } from './types';

export const FRUIT = {
  apple: {
    name: 'apple',
    pluralName: 'apples',
    stepKeyword: 'apple',
    usdaId: '09003',
    gramsPerUnit: { each: 150 },
    origin: 'nonAnimal',
  },
  blackberries: { name: 'blackberries', stepKeyword: 'blackberries', usdaId: '09042', origin: 'nonAnimal' },
  lemonJuice: {
    name: 'fresh lemon juice',
    stepKeyword: 'lemon juice',
    usdaId: '09152',
    gramsPerUnit: { tbsp: 15 },
    origin: 'nonAnimal',
  },
  limeJuice: {
    name: 'fresh lime juice',
    stepKeyword: 'lime juice',
    usdaId: '09160',
    gramsPerUnit: { tsp: 5 },
    origin: 'nonAnimal',
  },
  raisins: {
    name: 'raisins',
    stepKeyword: 'raisins',
    usdaId: '09298',
    origin: 'nonAnimal',
    allergens: ['sulphite'],
  },
  strawberries: { name: 'strawberries', stepKeyword: 'strawberries', usdaId: '09316', origin: 'nonAnimal' },
} satisfies Record<string, Ingredient>;
