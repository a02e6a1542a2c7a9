import type { MoveSets, SetLog } from './types';
import type { SetMeasure } from '../catalog/vocabulary';

// A set takes about 10 bytes as a JSON tuple, and over 30 as a Firestore map.

type EncodedSet = [amount: number, weightKg: number | null];
type EncodedMoveSets = [moveId: string, measure: SetMeasure, sets: EncodedSet[]];
type EncodedSetLog = [
  id: string,
  stamp: string,
  date: string,
  startedAt: number,
  workoutId: string,
  moves: EncodedMoveSets[],
];

function encodeMoveSets({ moveId, measure, sets }: MoveSets): EncodedMoveSets {
  return [moveId, measure, sets.map(({ amount, weightKg }) => [amount, weightKg])];
}

function decodeMoveSets([moveId, measure, sets]: EncodedMoveSets): MoveSets {
  return { moveId, measure, sets: sets.map(([amount, weightKg]) => ({ amount, weightKg })) };
}

function encodeSetLog({ id, stamp, date, startedAt, workoutId, moves }: SetLog): EncodedSetLog {
  return [id, stamp, date, startedAt, workoutId, moves.map(encodeMoveSets)];
}

function decodeSetLog([id, stamp, date, startedAt, workoutId, moves]: EncodedSetLog): SetLog {
  return { id, stamp, date, startedAt, workoutId, moves: moves.map(decodeMoveSets) };
}

export function encodeSetLogs(setLogs: SetLog[]): string {
  return JSON.stringify(setLogs.map(encodeSetLog));
}

export function decodeSetLogs(json: string): SetLog[] {
  const encodedLogs: EncodedSetLog[] = JSON.parse(json);
  return encodedLogs.map(decodeSetLog);
}
