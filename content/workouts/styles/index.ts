import type { WorkoutDefinition } from '../types';
import { bandWorkouts } from './band';
import { barreWorkouts } from './barre';
import { bodyweightWorkouts } from './bodyweight';
import { danceCardioWorkouts } from './danceCardio';
import { dumbbellWorkouts } from './dumbbell';
import { dumbbellSplitWorkouts } from './dumbbellSplits';
import { gentleWorkouts } from './gentle';
import { gymAdvancedWorkouts } from './gymAdvanced';
import { gymBeginnerWorkouts } from './gymBeginner';
import { gymIntermediateWorkouts } from './gymIntermediate';
import { hiitWorkouts } from './hiit';
import { kettlebellWorkouts } from './kettlebell';
import { kickboxingWorkouts } from './kickboxing';
import { lowLoadWorkouts } from './lowLoad';
import { meditationWorkouts } from './meditation';
import { pelvicFloorWorkouts } from './pelvicFloor';
import { postnatalWorkouts } from './postnatal';
import { pregnancyWorkouts } from './pregnancy';
import { sculptingWorkouts } from './sculpting';
import { strengthWorkouts } from './strength';
import { stretchingWorkouts } from './stretching';
import { tabataWorkouts } from './tabata';
import { toningWorkouts } from './toning';
import { walkingWorkouts } from './walking';
import { yogaWorkouts } from './yoga';

export const workoutDefinitions: WorkoutDefinition[] = [
  ...toningWorkouts,
  ...sculptingWorkouts,
  ...strengthWorkouts,
  ...bodyweightWorkouts,
  ...dumbbellWorkouts,
  ...dumbbellSplitWorkouts,
  ...kettlebellWorkouts,
  ...bandWorkouts,
  ...barreWorkouts,
  ...danceCardioWorkouts,
  ...kickboxingWorkouts,
  ...hiitWorkouts,
  ...tabataWorkouts,
  ...yogaWorkouts,
  ...stretchingWorkouts,
  ...meditationWorkouts,
  ...gymBeginnerWorkouts,
  ...gymIntermediateWorkouts,
  ...gymAdvancedWorkouts,
  ...lowLoadWorkouts,
  ...pregnancyWorkouts,
  ...postnatalWorkouts,
  ...pelvicFloorWorkouts,
  ...gentleWorkouts,
  ...walkingWorkouts,
];
