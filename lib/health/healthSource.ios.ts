import { parseISO } from 'date-fns/parseISO';

import { findById } from '@/domain/collections';
import { SECOND_MS } from '@/domain/dates';
import type { HealthWorkout } from '@/domain/health/imports';
import type { HealthSource } from '@/types/health';

import { getActivityTitle, type WatchActivity } from './activityTitle';
import {
  isHealthKitAvailable,
  queryWorkoutDurations,
  queryWorkoutSamples,
  requestWorkoutAuthorization,
  type WorkoutSample,
} from './healthKitModule';

const ACTIVITY_BY_NAME: Record<string, WatchActivity> = {
  Barre: 'barre',
  Boxing: 'boxing',
  CardioDance: 'dance',
  CoreTraining: 'core',
  Cycling: 'cycling',
  Dance: 'dance',
  Elliptical: 'elliptical',
  Flexibility: 'stretch',
  FunctionalStrengthTraining: 'strength',
  HighIntensityIntervalTraining: 'hiit',
  Hiking: 'hike',
  Pilates: 'pilates',
  Rowing: 'rowing',
  Running: 'run',
  SocialDance: 'dance',
  StairClimbing: 'stairs',
  Stairs: 'stairs',
  Swimming: 'swim',
  Tennis: 'tennis',
  TraditionalStrengthTraining: 'strength',
  Walking: 'walk',
  Yoga: 'yoga',
};

function convertSample(sample: WorkoutSample, activeSeconds: number | undefined): HealthWorkout {
  // The UTC offset has no colon (+0100), so the result of `Date.parse` would be engine-dependent.
  const startedAt = parseISO(sample.start).getTime();
  const endedAt = parseISO(sample.end).getTime();
  const spanSeconds = (endedAt - startedAt) / SECOND_MS;
  return {
    id: sample.id,
    sourceId: sample.sourceId,
    title: getActivityTitle(ACTIVITY_BY_NAME[sample.activityName]),
    startedAt,
    endedAt,
    pausedSeconds: activeSeconds ? Math.max(0, Math.round(spanSeconds - activeSeconds)) : 0,
  };
}

export const healthSource: HealthSource = {
  async requestPermission() {
    if (!(await isHealthKitAvailable())) return 'unavailable';
    await requestWorkoutAuthorization();
    return 'granted';
  },

  getPermission: async () => ((await isHealthKitAvailable()) ? 'granted' : 'unavailable'),

  async readWorkouts(since) {
    const samples = await queryWorkoutSamples(since);
    const durations = await queryWorkoutDurations(since);
    return samples.map((sample) => convertSample(sample, findById(durations, sample.id)?.duration));
  },
};
