import type { Exercise, Workout } from '@/domain/catalog/schema';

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
const loopIdByExerciseId = new Map(clips.map((clip) => [clip.exercise.id, clip.loopId]));

export const workouts: Workout[] = builtWorkouts.map((builtWorkout) => builtWorkout.workout);
export const exercises: Exercise[] = clips.map((clip) => clip.exercise);

/** Returns the media id of the loop that the video joiner plays during `exercise`. */
export function getExerciseLoopId(exercise: Pick<Exercise, 'id'>): string {
  const loopId = loopIdByExerciseId.get(exercise.id);
  if (!loopId) throw new Error(`Unknown exercise id "${exercise.id}"`);
  return loopId;
}
