import type { Ingredient } from './types';

export const PULSES = {
  edamame: {
    name: 'frozen shelled edamame',
    stepKeyword: 'edamame',
    usdaId: '11211',
    origin: 'nonAnimal',
    allergens: ['soy'],
  },
  redLentils: { name: 'dried red lentils', stepKeyword: 'lentils', usdaId: '16144', origin: 'nonAnimal' },
  silkenTofu: {
    name: 'silken tofu',
    stepKeyword: 'tofu',
    usdaId: '16162',
    origin: 'nonAnimal',
    allergens: ['soy'],
  },
  soyMilk: {
    name: 'unsweetened soya drink',
    stepKeyword: 'soya drink',
    usdaId: '16222',
    gramsPerUnit: { ml: 1.02 },
    origin: 'nonAnimal',
    allergens: ['soy'],
  },
  tofu: {
    name: 'extra-firm tofu',
    stepKeyword: 'tofu',
    usdaId: '16426',
    origin: 'nonAnimal',
    allergens: ['soy'],
  },
} satisfies Record<string, Ingredient>;
