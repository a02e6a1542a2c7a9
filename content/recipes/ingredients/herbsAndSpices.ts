import type { Ingredient } from './types';

export const HERBS_AND_SPICES = {
  chilliFlakes: {
    name: 'chilli flakes',
    stepKeyword: 'chilli flakes',
    usdaId: '02031',
    usdaSubstitute: 'Cayenne pepper',
    gramsPerUnit: { tsp: 1.8 },
    origin: 'nonAnimal',
  },
  cinnamon: {
    name: 'ground cinnamon',
    stepKeyword: 'cinnamon',
    usdaId: '02010',
    gramsPerUnit: { tsp: 2.6 },
    origin: 'nonAnimal',
  },
  cumin: {
    name: 'ground cumin',
    stepKeyword: 'cumin',
    usdaId: '02014',
    gramsPerUnit: { tsp: 2.1 },
    origin: 'nonAnimal',
  },
  oregano: {
    name: 'dried oregano',
    stepKeyword: 'oregano',
    usdaId: '02027',
    gramsPerUnit: { tsp: 1 },
    origin: 'nonAnimal',
  },
  paprika: {
    name: 'smoked paprika',
    stepKeyword: 'paprika',
    usdaId: '02028',
    usdaSubstitute: 'Unsmoked paprika',
    gramsPerUnit: { tsp: 2.3 },
    origin: 'nonAnimal',
  },
  salt: {
    name: 'fine salt',
    stepKeyword: 'salt',
    usdaId: '02047',
    gramsPerUnit: { tsp: 6 },
    origin: 'nonAnimal',
  },
  turmeric: {
    name: 'ground turmeric',
    stepKeyword: 'turmeric',
    usdaId: '02043',
    gramsPerUnit: { tsp: 3 },
    origin: 'nonAnimal',
  },
} satisfies Record<string, Ingredient>;
