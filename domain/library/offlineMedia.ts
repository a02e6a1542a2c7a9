import { listExercises, type Catalog } from '../catalog/catalog';
import { listUnique } from '../collections';
import { addDays, listDates, type DateKey } from '../dates';
import type { Member, ScheduleItem } from '../member/types';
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

/** The coming week's workouts and the meditations of today and tomorrow, in date order. */
export function listPrefetchItems(member: Member, today: DateKey): ScheduleItem[] {
  const tomorrow = addDays(today, 1);
  return listDates(today, addDays(today, 7)).flatMap((date) =>
    (member.days[date]?.items ?? []).filter(
      ({ type }) => type === 'workout' || (type === 'meditation' && date <= tomorrow),
    ),
  );
}

/** The addresses of the files that a workout or meditation `item` needs to play offline. */
export function listItemMediaUrls(catalog: Catalog, item: ScheduleItem): string[] {
  if (item.type === 'workout') return listWorkoutPictureUrls(catalog, item.refId);
  const meditation = catalog.meditations.find(item.refId);
  const audio = meditation && catalog.media.find(meditation.audioId);
  return audio ? [audio.url] : [];
}
