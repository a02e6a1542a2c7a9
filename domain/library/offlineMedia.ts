import { listExercises, type Catalog } from '../catalog/catalog';
import { listUnique } from '../collections';
import { addDays, listDates, type DateKey } from '../dates';
import type { Member } from '../member/types';
import { toEasierExercise } from '../player/easierOption';

/** The addresses of every picture that playing a workout as GIFs can show, its easier options included. */
export function listWorkoutPictureUrls(catalog: Catalog, workoutId: string): string[] {
  const exercises = listExercises(catalog, workoutId);
  const mediaIds = [
    ...exercises.map((exercise) => exercise.gifId),
    ...exercises.map((exercise) => exercise.posterId),
    ...exercises.map((exercise) => toEasierExercise(exercise, catalog).gifId),
  ];
  return listUnique(mediaIds).flatMap((mediaId) => catalog.media.find(mediaId)?.url ?? []);
}

export function listComingWeekWorkoutIds(member: Member, today: DateKey): string[] {
  return listDates(today, addDays(today, 7))
    .flatMap((date) => member.days[date]?.items ?? [])
    .filter((item) => item.type === 'workout')
    .map((item) => item.refId);
}
