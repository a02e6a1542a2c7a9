import type { MoveSets, SetLogPart } from './types';
import type { SetMeasure } from '../catalog/vocabulary';

// A set takes about 10 bytes as a JSON tuple, and over 30 as a Firestore map.

type EncodedSet = [amount: number, weightKg: number | null];
type EncodedMoveSets = [moveId: string, measure: SetMeasure, sets: EncodedSet[]];
type EncodedPart = [
  id: string,
  stamp: string,
  date: string,
  startedAt: number,
  workoutId: string,
  moves: EncodedMoveSets[],
  /** Omitted if it equals `id`. */
  logId?: string,
];

function encodeMoveSets({ moveId, measure, sets }: MoveSets): EncodedMoveSets {
  return [moveId, measure, sets.map(({ amount, weightKg }) => [amount, weightKg])];
}

function decodeMoveSets([moveId, measure, sets]: EncodedMoveSets): MoveSets {
  return { moveId, measure, sets: sets.map(([amount, weightKg]) => ({ amount, weightKg })) };
}

function encodePart({ id, logId, stamp, date, startedAt, workoutId, moves }: SetLogPart): EncodedPart {
  const fields = [id, stamp, date, startedAt, workoutId, moves.map(encodeMoveSets)] as const;
  return logId === id ? [...fields] : [...fields, logId];
}

function decodePart([id, stamp, date, startedAt, workoutId, moves, logId = id]: EncodedPart): SetLogPart {
  return { id, logId, stamp, date, startedAt, workoutId, moves: moves.map(decodeMoveSets) };
}

export function encodeSetLogs(parts: SetLogPart[]): string {
  return JSON.stringify(parts.map(encodePart));
}

export function decodeSetLogs(json: string): SetLogPart[] {
  const encodedParts: EncodedPart[] = JSON.parse(json);
  return encodedParts.map(decodePart);
}
