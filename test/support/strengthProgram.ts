import { listSuggestedSets } from '@/dev/seed/simulateSets';
import { listUnique } from '@/domain/collections';

import { catalog } from './catalog';
import { createLocalAction, createLocalMember, getDate } from './localMember';
import { playWorkout } from './playWorkout';

/** Plays `workout`, and confirms every suggested set. Returns the log's id. */
export function playSuggestedSets(member, workout, day) {
  const moment = { day, time: '10:00' };
  const date = getDate(day);
  const moves = listSuggestedSets(member.state, workout, date, catalog);
  const logId = playWorkout(member, workout, moment);
  const startedAt = createLocalAction({}, moment).at;
  member.applyAction({ type: 'saveSets', date, logId, workoutId: workout.id, startedAt, moves }, moment);
  return logId;
}

/** A member who has played each main workout of her first program on three days a week, and their main lifts. */
export function followStrengthProgram(answers, profileChanges = {}) {
  const member = createLocalMember({ trainingDays: { mon: null, wed: null, fri: null }, ...answers });
  member.applyAction({ type: 'updateProfile', changes: profileChanges });
  const mainLiftIds = [];
  for (let day = 0; day < member.summary.enrollment.weeks * 7; day++) {
    const [item] = member.listItems(day, 'workout');
    if (!item) continue;
    const workout = catalog.workouts.find(item.refId);
    playSuggestedSets(member, workout, day);
    mainLiftIds.push(...workout.mainLiftIds);
  }
  return { member, mainLifts: listUnique(mainLiftIds).map((id) => catalog.moves.find(id)) };
}
