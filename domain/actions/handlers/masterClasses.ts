import { listUnique } from '../../collections';
import type { ActionHandler } from '../context';
import { refuseUnless } from '../refusal';

export const markMasterClassWatched: ActionHandler<'markMasterClassWatched'> = (
  member,
  { workoutId },
  { catalog },
) => {
  refuseUnless(catalog.workouts.find(workoutId)?.isMasterClass, 'unknownContent');
  // Sorted, so that the result does not depend on the order of arrival.
  const watchedMasterClassIds = listUnique([
    ...(member.summary.watchedMasterClassIds ?? []),
    workoutId,
  ]).sort();
  return { ...member, summary: { ...member.summary, watchedMasterClassIds } };
};
