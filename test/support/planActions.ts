import { getWorkoutRole } from '@/domain/schedule/workoutItemId';

import { catalog } from './catalog';
import { getDate } from './localMember';

// These act on a local member, whose default program has workouts on days 0, 2 and 4 of its first week.

export const getWorkoutItem = (member, day) => member.listItems(day, 'workout')[0];

export const getWorkout = (member, day) => catalog.workouts.find(getWorkoutItem(member, day).refId);

export const updateProfile = (member, changes, options) =>
  member.applyAction({ type: 'updateProfile', changes }, options);

export const swapWorkout = (member, day, workoutId, options) =>
  member.tryAction(
    { type: 'swapWorkout', date: getDate(day), itemId: getWorkoutItem(member, day).id, workoutId },
    options,
  );

export const moveWorkout = (member, day, toDay, options) =>
  member.tryAction(
    {
      type: 'moveWorkout',
      date: getDate(day),
      itemId: getWorkoutItem(member, day).id,
      toDate: getDate(toDay),
    },
    options,
  );

/** Leaves out additional workouts. */
export const countWorkouts = (member, days) =>
  days.map(
    (day) => member.listItems(day, 'workout').filter((item) => getWorkoutRole(item) !== 'additional').length,
  );
