import path from 'node:path';

import type { CatalogContent, Workout } from '@/domain/catalog/schema';
import { groupByKey } from '@/domain/collections';
import { hashString } from '@/domain/hash';

import { SCORES } from './audio/scores';
import { getSectionStartSeconds } from './audio/scoreTiming';
import { badges } from './badges';
import { habits } from './habits';
import { planMeditationAudio, planWorkoutVideo, type JoinPlan, type MusicCue } from './join/joinPlan';
import { createMediaLibrary } from './join/mediaLibrary';
import { getMeditationAudioId, getMusicLoopId, getVideoId } from './mediaIds';
import { getMeditationMusicTrack, meditations } from './meditations';
import { moves } from './moves';
import { programs } from './programs';
import { ingredients, recipes } from './recipes';
import { tips } from './tips';
import { exercises, getExerciseLoopId, getWorkoutMusicTrack, workouts } from './workouts';

export const catalogContent: CatalogContent = {
  moves,
  workouts,
  exercises,
  programs,
  recipes,
  ingredients,
  tips,
  meditations,
  habits,
  badges,
};

/** Videos that share a track start in different sections of it. */
function getMusicCue(workout: Workout): MusicCue {
  const track = getWorkoutMusicTrack(workout);
  const sectionIndex = hashString(workout.id) % SCORES[track].sections.length;
  return { musicId: getMusicLoopId(track), seconds: getSectionStartSeconds(SCORES[track], sectionIndex) };
}

function buildJoinPlans(): Map<string, JoinPlan> {
  const plansByMediaId = new Map<string, JoinPlan>();
  const exercisesByWorkoutId = groupByKey(exercises, ({ workoutId }) => workoutId);
  for (const workout of workouts) {
    const workoutExercises = exercisesByWorkoutId.get(workout.id) ?? [];
    if (workout.format === 'video' && workoutExercises.length > 0) {
      plansByMediaId.set(
        getVideoId(workout.id),
        planWorkoutVideo(workoutExercises, getExerciseLoopId, getMusicCue(workout)),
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
