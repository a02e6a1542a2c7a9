import { z } from 'zod/v3';

import { isGymOnly } from '../catalog/places';
import type { Equipment, LoadKind, Place } from '../catalog/vocabulary';
import { createLoadTextSchema, MAX_HANDHELD_WEIGHT_KG } from '../input/setForm';
import { MAX_OWNED_WEIGHTS } from '../limits';
import type { Units } from '../progress/measures';
import { toDisplayWeight, toWeightKg } from '../sets/weight';

const OWNED_WEIGHT_EQUIPMENT = ['dumbbells', 'kettlebell'] as const;
export type OwnedWeightEquipment = (typeof OWNED_WEIGHT_EQUIPMENT)[number];

const ownedWeightSchema = z
  .number({ message: 'setWeightInvalid' })
  .positive('ownedWeightZero')
  .max(MAX_HANDHELD_WEIGHT_KG, 'handheldWeightRange');
const weightListSchema = ownedWeightSchema.array().max(MAX_OWNED_WEIGHTS, 'ownedWeightCount');

/** An empty list means that she has not said which weights she owns. */
export const ownedWeightsSchema = z
  .object({ dumbbells: weightListSchema, kettlebell: weightListSchema })
  .strict();

export type OwnedWeights = z.infer<typeof ownedWeightsSchema>;

export function createOwnedWeightFormSchema(units: Units) {
  return z.object({ weightKg: createLoadTextSchema(units).pipe(ownedWeightSchema) });
}

export const EMPTY_OWNED_WEIGHTS: OwnedWeights = { dumbbells: [], kettlebell: [] };

const EQUIPMENT_BY_LOAD_KIND: Partial<Record<LoadKind, OwnedWeightEquipment>> = {
  dumbbell: 'dumbbells',
  dumbbellPair: 'dumbbells',
  kettlebell: 'kettlebell',
};

/** Display values of the sizes that are commonly sold. */
const COMMON_WEIGHTS: Record<OwnedWeightEquipment, Record<Units, number[]>> = {
  dumbbells: {
    metric: [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16],
    imperial: [2, 3, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40],
  },
  kettlebell: {
    metric: [4, 6, 8, 10, 12, 16, 20, 24],
    imperial: [10, 15, 20, 25, 30, 35, 40, 45],
  },
};

/** The equipment whose weights she can list. Empty if she trains only at the gym. */
export function listOwnedWeightEquipment(profile: {
  places: Place[];
  equipment: Equipment[];
}): OwnedWeightEquipment[] {
  return isGymOnly(profile.places)
    ? []
    : OWNED_WEIGHT_EQUIPMENT.filter((item) => profile.equipment.includes(item));
}

export function listOwnedWeightsKg(ownedWeightsKg: OwnedWeights, loadKind: LoadKind): number[] {
  const equipment = EQUIPMENT_BY_LOAD_KIND[loadKind];
  return equipment ? ownedWeightsKg[equipment] : [];
}

/** Appends each of `addedKg` that is not displayed as the same value as one of `weightsKg`, and sorts ascending. */
export function mergeWeights(weightsKg: number[], addedKg: number[], units: Units): number[] {
  const displayValues = weightsKg.map((weightKg) => toDisplayWeight(weightKg, units));
  const newWeightsKg = addedKg.filter(
    (weightKg) => !displayValues.includes(toDisplayWeight(weightKg, units)),
  );
  return [...weightsKg, ...newWeightsKg].sort((first, second) => first - second);
}

export function listCommonWeightsKg(equipment: OwnedWeightEquipment, units: Units): number[] {
  return COMMON_WEIGHTS[equipment][units].map((value) => toWeightKg(value, units));
}
