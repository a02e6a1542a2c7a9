import { createStamp } from '../actions/stamp';
import { listAdaptedExercises } from '../body/memberExercises';
import { getMovePreferences, type MovePreferences } from '../body/movePreferences';
import { isLadderStepSuitable } from '../body/moveSuitability';
import { getMoveDisplayFields } from '../body/replaceExercise';
import { listReplacementOptions } from '../body/replacementOptions';
import { listStationAlternatives } from '../body/stationAlternatives';
import type { Catalog } from '../catalog/catalog';
import { listUnique } from '../collections';
import { addDays, listDates, type DateKey } from '../dates';
import { addToggleEvent } from '../member/toggles';
import type { Member, Summary } from '../member/types';
import { toEasierExercise } from '../player/easierOption';
import { listEasierSteps, listHarderSteps } from '../progression/ladderMoves';
import type { ScheduleItem } from '../schedule/types';
import { createWorkoutPlanner } from '../schedule/workoutPlan';
import { isItemTypeEnabled } from '../today/itemTypes';

export interface OfflineMedia {
  /** The files that playing it offline needs. */
  requiredUrls: string[];
  /** The pictures of the moves that the player offers as replacements. */
  optionalUrls: string[];
}

interface PrefetchItem extends Pick<ScheduleItem, 'type' | 'refId'> {
  preferences: MovePreferences;
}

function listMediaUrls(catalog: Catalog, mediaIds: string[]): string[] {
  return listUnique(mediaIds).flatMap((mediaId) => catalog.media.find(mediaId)?.url ?? []);
}

/** Every picture that playing a workout as GIFs can show her, with replacements, ladders and easier options. */
export function getWorkoutMedia(
  catalog: Catalog,
  workoutId: string,
  preferences: MovePreferences,
): OfflineMedia {
  const { profile } = preferences;
  const workout = catalog.workouts.find(workoutId);
  const exercises = workout ? listAdaptedExercises({ ...workout, format: 'gif' }, preferences, catalog) : [];
  const firstSets = exercises.filter(
    (exercise) =>
      exercise ===
      exercises.find(
        ({ defaultMoveId, section }) =>
          defaultMoveId === exercise.defaultMoveId && section === exercise.section,
      ),
  );
  const options = (workout?.isMasterClass ? [] : firstSets)
    .flatMap((exercise) => [
      ...listReplacementOptions(exercise, exercises, profile, catalog),
      ...listStationAlternatives(exercise, exercises, profile, catalog),
    ])
    .map((move) => getMoveDisplayFields(move, profile));
  // She can reach any step of a ladder while she is offline.
  const ladderSteps = (workout?.pacing === 'selfPaced' ? firstSets : [])
    .filter(({ section }) => section === 'main')
    .flatMap(({ defaultMoveId }) => catalog.moves.find(defaultMoveId) ?? [])
    .flatMap((move) => [...listEasierSteps(move, catalog), ...listHarderSteps(move, catalog)])
    .filter((move) => isLadderStepSuitable(move, profile))
    .map((move) => getMoveDisplayFields(move, profile));
  return {
    requiredUrls: listMediaUrls(catalog, [
      ...exercises.map((exercise) => exercise.gifId),
      ...exercises.map((exercise) => exercise.posterId),
      ...exercises.map((exercise) => toEasierExercise(exercise, profile, catalog).gifId),
      ...ladderSteps.flatMap(({ gifId, posterId }) => [gifId, posterId]),
    ]),
    optionalUrls: listMediaUrls(
      catalog,
      options.flatMap(({ posterId, gifId }) => [posterId, gifId]),
    ),
  };
}

/** The coming week's workouts and the meditations of today and tomorrow, in date order. */
export function listPrefetchItems(member: Member, today: DateKey): PrefetchItem[] {
  const tomorrow = addDays(today, 1);
  return listDates(today, addDays(today, 7)).flatMap((date) =>
    (member.days[date]?.items ?? [])
      .filter(({ type }) => isItemTypeEnabled(member.summary.profile, type))
      .filter(({ type }) => type === 'workout' || (type === 'meditation' && date <= tomorrow))
      .map(({ type, refId }) => ({ type, refId, preferences: getMovePreferences(member.summary, date) })),
  );
}

/** The coming week's workouts if she ended her pause on `today`, which she can do offline. */
export function listResumedWorkoutItems(summary: Summary, today: DateKey, catalog: Catalog): PrefetchItem[] {
  const stamp = createStamp({ id: 'preview', at: summary.logicalTime + 1 });
  const pauseEvents = addToggleEvent(summary.pauseEvents, { stamp, date: today, isOn: false });
  const resumed = { ...summary, pauseEvents };
  const planWorkouts = createWorkoutPlanner(resumed, catalog);
  return listDates(today, addDays(today, 7)).flatMap((date) =>
    planWorkouts(date).map(({ type, refId }) => ({
      type,
      refId,
      preferences: getMovePreferences(resumed, date),
    })),
  );
}

function getItemMedia(catalog: Catalog, { type, refId, preferences }: PrefetchItem): OfflineMedia {
  if (type === 'workout') return getWorkoutMedia(catalog, refId, preferences);
  const meditation = catalog.meditations.find(refId);
  return { requiredUrls: meditation ? listMediaUrls(catalog, [meditation.audioId]) : [], optionalUrls: [] };
}

/** The addresses to download for `items`, with every required file ahead of the optional ones. */
export function listPrefetchUrls(catalog: Catalog, items: PrefetchItem[]): string[] {
  const media = items.map((item) => getItemMedia(catalog, item));
  return listUnique([
    ...media.flatMap(({ requiredUrls }) => requiredUrls),
    ...media.flatMap(({ optionalUrls }) => optionalUrls),
  ]);
}

/** The addresses of the few tracks that all workouts share. */
export function listMusicUrls(catalog: Catalog): string[] {
  const musicIds = catalog.workouts.list().flatMap((workout) => workout.musicId ?? []);
  return listMediaUrls(catalog, musicIds);
}
