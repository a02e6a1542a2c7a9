import type { CatalogContent } from '@/domain/catalog/schema';

import type { Problem } from './problem';

function getIdSet(entries: { id: string }[]): Set<string> {
  return new Set(entries.map((entry) => entry.id));
}

function findDuplicates<Entry>(entries: Entry[], getKey: (entry: Entry) => string): Entry[] {
  const seenKeys = new Set<string>();
  return entries.filter((entry) => {
    const isDuplicate = seenKeys.has(getKey(entry));
    seenKeys.add(getKey(entry));
    return isDuplicate;
  });
}

function* checkUniqueIds(content: CatalogContent): Generator<Problem> {
  for (const [section, entries] of Object.entries<{ id: string }[]>(content)) {
    for (const { id } of findDuplicates(entries, (entry) => entry.id)) {
      yield { section, entryId: id, field: 'id', message: 'Duplicate id' };
    }
  }
}

function* checkMoves({ moves, workouts }: CatalogContent): Generator<Problem> {
  const moveIds = getIdSet(moves);
  const masterClassIds = getIdSet(workouts.filter((workout) => workout.isMasterClass));
  for (const { id, easierOption, masterClassId } of moves) {
    const entry = { section: 'moves', entryId: id };
    if (easierOption.moveId && !moveIds.has(easierOption.moveId)) {
      yield { ...entry, field: 'easierOption.moveId', message: `Unknown move "${easierOption.moveId}"` };
    }
    if (masterClassId && !masterClassIds.has(masterClassId)) {
      yield { ...entry, field: 'masterClassId', message: `Unknown master class "${masterClassId}"` };
    }
  }
}

function* checkWorkouts({ workouts, exercises }: CatalogContent): Generator<Problem> {
  for (const { id, format, mediaIds } of workouts) {
    const entry = { section: 'workouts', entryId: id };
    if (format === 'video' && mediaIds.length !== 1) {
      yield { ...entry, field: 'mediaIds', message: `Expected 1 video, received ${mediaIds.length}` };
    }
    if (format === 'gif') {
      const gifIds = exercises.filter(({ workoutId }) => workoutId === id).map(({ gifId }) => gifId);
      if (gifIds.length === 0) {
        yield { ...entry, field: 'format', message: 'A GIF workout needs at least 1 exercise' };
      }
      for (const gifId of new Set(gifIds)) {
        if (!mediaIds.includes(gifId)) {
          yield { ...entry, field: 'mediaIds', message: `Missing exercise GIF ${gifId}` };
        }
      }
    }
  }
}

function* checkExercises({ exercises, workouts, moves }: CatalogContent): Generator<Problem> {
  const workoutIds = getIdSet(workouts);
  const moveIds = getIdSet(moves);
  for (const { id, workoutId, moveId } of exercises) {
    const entry = { section: 'exercises', entryId: id };
    if (!workoutIds.has(workoutId)) {
      yield { ...entry, field: 'workoutId', message: `Unknown workout "${workoutId}"` };
    }
    if (!moveIds.has(moveId)) {
      yield { ...entry, field: 'moveId', message: `Unknown move "${moveId}"` };
    }
  }
  for (const { id, order } of findDuplicates(exercises, (entry) => `${entry.workoutId}/${entry.order}`)) {
    yield { section: 'exercises', entryId: id, field: 'order', message: `Duplicate order ${order}` };
  }
}

function* checkPrograms({ programs, habits }: CatalogContent): Generator<Problem> {
  const knownHabitIds = getIdSet(habits);
  for (const { id, habitIds, weeks, days } of programs) {
    const entry = { section: 'programs', entryId: id };
    for (const habitId of habitIds) {
      if (!knownHabitIds.has(habitId)) {
        yield { ...entry, field: 'habitIds', message: `Unknown habit "${habitId}"` };
      }
    }
    for (const [index, { week }] of days.entries()) {
      if (week > weeks) {
        yield {
          ...entry,
          field: `days.${index}.week`,
          message: `Expected at most ${weeks}, received ${week}`,
        };
      }
    }
  }
}

/** Checks what the schema cannot: uniqueness, and the references between entries. */
export function findIntegrityProblems(content: CatalogContent): Problem[] {
  return [
    ...checkUniqueIds(content),
    ...checkMoves(content),
    ...checkWorkouts(content),
    ...checkExercises(content),
    ...checkPrograms(content),
  ];
}
