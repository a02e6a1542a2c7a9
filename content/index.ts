import path from 'node:path';

import type { CatalogContent } from '@/domain/catalog/schema';

import { badges } from './badges';
import { habits } from './habits';
import { planMeditationAudio, planWorkoutVideo, type JoinPlan } from './join/joinPlan';
import { createMediaLibrary } from './join/mediaLibrary';
import { getMeditationAudioId, getMusicLoopId, getVideoId } from './mediaIds';
import { getMeditationMusicTrack, meditations } from './meditations';
import { moves } from './moves';
import { programs } from './programs';
import { recipes } from './recipes';
import { tips } from './tips';
import { exercises, getExerciseLoopId, getWorkoutMusicTrack, workouts } from './workouts';

export const catalogContent: CatalogContent = {
  moves,
  workouts,
  exercises,
  programs,
  recipes,
  tips,
  meditations,
  habits,
  badges,
};

function buildJoinPlans(): Map<string, JoinPlan> {
  const plansByMediaId = new Map<string, JoinPlan>();
  for (const workout of workouts) {
    const workoutExercises = exercises.filter((exercise) => exercise.workoutId === workout.id);
    if (workout.format === 'video' && workoutExercises.length > 0) {
      const musicId = getMusicLoopId(getWorkoutMusicTrack(workout));
      plansByMediaId.set(
        getVideoId(workout.id),
        planWorkoutVideo(workoutExercises, getExerciseLoopId, musicId),
      );
    }
  }
  for (const meditation of meditations) {
    const musicId = getMusicLoopId(getMeditationMusicTrack(meditation));
    plansByMediaId.set(getMeditationAudioId(meditation.id), planMeditationAudio(meditation.minutes, musicId));
  }
  return plansByMediaId;
}

export const mediaLibrary = createMediaLibrary(path.join(__dirname, 'media'), buildJoinPlans());
