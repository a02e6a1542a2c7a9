import type { PlayerSession } from './session';
import type { ActionPayload } from '../actions/schema';
import type { Workout } from '../catalog/schema';
import { getMasterClassResult } from '../library/masterClasses';

/** The actions that store the result of `session`. */
export function listMasterClassActions(session: PlayerSession, masterClass: Workout): ActionPayload[] {
  const { logId, workoutId } = session;
  const { minutes, isWatched } = getMasterClassResult(session, masterClass);
  const actions: ActionPayload[] = [];
  if (minutes > 0) actions.push({ type: 'finishWorkout', logId, workoutId, minutes });
  if (isWatched) actions.push({ type: 'markMasterClassWatched', workoutId });
  return actions;
}
