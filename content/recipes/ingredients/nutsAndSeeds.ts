import type { Ingredient } from './types';

export const NUTS_AND_SEEDS = {
  groundAlmonds: {
    name: 'ground almonds',
    stepKeyword: 'ground almonds',
    usdaId: '12062',
    usdaSubstitute: 'Blanched almonds',
    origin: 'nonAnimal',
    allergens: ['treeNut'],
  },
  hazelnuts: {
    name: 'hazelnuts',
    stepKeyword: 'hazelnuts',
    usdaId: '12120',
    origin: 'nonAnimal',
    allergens: ['treeNut'],
  },
} satisfies Record<string, Ingredient>;
