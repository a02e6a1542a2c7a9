import { parseISO } from 'date-fns/parseISO';

import type { HealthWorkout } from '@/domain/health/imports';
import type { HealthSource } from '@/types/health';

import { getActivityTitle, type WatchActivity } from './activityTitle';
import {
  isHealthKitAvailable,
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

function convertSample(sample: WorkoutSample): HealthWorkout {
  return {
    id: sample.id,
    sourceId: sample.sourceId,
    title: getActivityTitle(ACTIVITY_BY_NAME[sample.activityName]),
    // The UTC offset has no colon (+0100), so the result of `Date.parse` would be engine-dependent.
    startedAt: parseISO(sample.start).getTime(),
    endedAt: parseISO(sample.end).getTime(),
  };
}

export const healthSource: HealthSource = {
  async requestPermission() {
    if (!(await isHealthKitAvailable())) return 'unavailable';
    await requestWorkoutAuthorization();
    return 'granted';
  },

  async readWorkouts(since) {
    const samples = await queryWorkoutSamples(since);
    return samples.map(convertSample);
  },
};
