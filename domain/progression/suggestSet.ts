import type { Catalog } from '../catalog/catalog';
import type { Exercise } from '../catalog/schema';
import type { DateKey } from '../dates';
import type { SetSuggestion } from './types';
import type { Member } from '../member/types';
import { listMoveSessions } from '../sets/history';

const FIRST_WEIGHT_KG = 2;

export function suggestSet(
  member: Member,
  { exercise, date }: { exercise: Exercise; date: DateKey },
  catalog: Catalog,
): SetSuggestion {
  const amount = exercise.reps ?? exercise.seconds ?? 1;
  const lastSession = listMoveSessions(member.progress, exercise.moveId).findLast(
    (session) => session.date <= date,
  );
  const lastSet = lastSession?.sets[0];
  if (lastSet) return { amount, weightKg: lastSet.weightKg, reason: { kind: 'repeat' } };
  const isLoaded = catalog.moves.find(exercise.moveId)?.equipment.some((item) => item !== 'resistanceBand');
  return { amount, weightKg: isLoaded ? FIRST_WEIGHT_KG : null, reason: { kind: 'firstTime' } };
}
