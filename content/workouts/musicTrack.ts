import type { Workout } from '@/domain/catalog/schema';
import type { WorkoutStyle } from '@/domain/catalog/vocabulary';

import type { MusicTrack } from '../mediaIds';

const MUSIC_TRACK_BY_STYLE: Record<WorkoutStyle, MusicTrack> = {
  danceCardio: 'upbeat',
  kickboxing: 'upbeat',
  hiit: 'upbeat',
  tabata: 'upbeat',
  toning: 'steady',
  sculpting: 'steady',
  strength: 'steady',
  dumbbell: 'steady',
  barre: 'steady',
  walking: 'steady',
  yoga: 'calm',
  stretching: 'calm',
  meditation: 'calm',
  pregnancy: 'calm',
  postnatal: 'calm',
};

export function getWorkoutMusicTrack(workout: Pick<Workout, 'style' | 'isMasterClass'>): MusicTrack {
  return workout.isMasterClass ? 'calm' : MUSIC_TRACK_BY_STYLE[workout.style];
}
