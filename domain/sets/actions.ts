import { assertOpenedDate } from '../actions/dateRules';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { MAX_FACTS_PER_DAY } from '../limits';
import { getYear } from '../progress/entries';
import { dateKeySchema, idSchema, instantSchema } from '../validation';
import { loggedMovesSchema } from './schema';
import { saveSetLogParts } from './setLogChanges';

/** Stores one part of the sets of workout log `logId`, which may arrive before or after this action. */
export const saveSets = defineAction({
  type: 'saveSets',
  fields: {
    date: dateKeySchema,
    logId: idSchema,
    /** Defaults to `logId`. */
    partId: idSchema.optional(),
    /** The other parts that `moves` supersedes. A part that the author had not seen is kept. */
    replacedPartIds: idSchema.array().max(MAX_FACTS_PER_DAY).optional(),
    workoutId: idSchema,
    /** Orders the workouts of one date. */
    startedAt: instantSchema,
    moves: loggedMovesSchema,
  },
  listReadDates: ({ action }) => [action.date],
  listReadYears: ({ date }) => [getYear(date)],
  handleAction(member, action, { catalog, stamp, today }) {
    const { date, logId, partId = logId, replacedPartIds = [], workoutId, startedAt, moves } = action;
    assertOpenedDate(member.summary, date, today);
    refuseUnless(catalog.workouts.find(workoutId), 'unknownContent');
    refuseUnless(
      moves.every(({ moveId }) => catalog.moves.find(moveId)),
      'unknownContent',
    );
    const part = { id: partId, logId, stamp, date, startedAt, workoutId, moves };
    const tombstones = replacedPartIds.map((id) => ({ ...part, id, logId: id, moves: [] }));
    const isLogRemoved = member.days[date]?.facts.removedLogIds.includes(logId);
    return saveSetLogParts(member, date, isLogRemoved ? tombstones : [...tombstones, part], catalog);
  },
});
