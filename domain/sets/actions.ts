import { assertOpenedDate } from '../actions/dateRules';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { getYear } from '../progress/entries';
import { dateKeySchema, idSchema, instantSchema } from '../validation';
import { loggedMovesSchema } from './schema';
import { saveSetLog } from './setLogChanges';

/** Replaces all the sets of workout log `logId`, which may arrive before or after this action. */
export const saveSets = defineAction({
  type: 'saveSets',
  fields: {
    date: dateKeySchema,
    logId: idSchema,
    workoutId: idSchema,
    /** Orders the workouts of one date. */
    startedAt: instantSchema,
    moves: loggedMovesSchema,
  },
  listReadDates: ({ action }) => [action.date],
  listReadYears: ({ date }) => [getYear(date)],
  handleAction(member, { date, logId, workoutId, startedAt, moves }, { catalog, stamp, today }) {
    assertOpenedDate(member.summary, date, today);
    refuseUnless(catalog.workouts.find(workoutId), 'unknownContent');
    refuseUnless(
      moves.every(({ moveId }) => catalog.moves.find(moveId)),
      'unknownContent',
    );
    if (member.days[date]?.facts.removedLogIds.includes(logId)) return member;
    return saveSetLog(member, { id: logId, stamp, date, startedAt, workoutId, moves }, catalog);
  },
});
