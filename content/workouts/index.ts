import type { Exercise, Workout } from '@/domain/catalog/schema';

import { getLoopId, type Shot } from '../mediaIds';
import { buildMasterClass } from './buildMasterClass';
import { buildWorkout } from './buildWorkout';
import { masterClassDefinitions } from './masterClasses';
import { workoutDefinitions } from './styles';

export { getWorkoutMusicTrack } from './musicTrack';

const builtWorkouts = [
  ...workoutDefinitions.map(buildWorkout),
  ...masterClassDefinitions.map(buildMasterClass),
];
const clips = builtWorkouts.flatMap((builtWorkout) => builtWorkout.clips);
const shotByExerciseId = new Map(clips.map((clip) => [clip.exercise.id, clip.shot]));

export const workouts: Workout[] = builtWorkouts.map((builtWorkout) => builtWorkout.workout);
export const exercises: Exercise[] = clips.map((clip) => clip.exercise);
/** The shot of each exercise of each video, with repeats. */
export const videoShots: Shot[] = builtWorkouts
  .filter((builtWorkout) => builtWorkout.workout.format === 'video')
  .flatMap((builtWorkout) => builtWorkout.clips.map((clip) => clip.shot));

/** Returns the media id of the loop that the video joiner plays during `exercise`. */
export function getExerciseLoopId(exercise: Pick<Exercise, 'id'>): string {
  const shot = shotByExerciseId.get(exercise.id);
  if (!shot) throw new Error(`Unknown exercise id "${exercise.id}"`);
  return getLoopId(shot);
}
