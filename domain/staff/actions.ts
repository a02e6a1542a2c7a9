import { z } from 'zod/v3';

import { recordStaffEdits } from './edits';
import { TRAINING_FIELDS, trainingSettingsSchema } from './trainingSettings';
import type { StaffEditField } from './types';
import { listRevisableDates, listUnseenWorkoutDates } from './unseenWorkouts';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import { getLocalDate } from '../dates';
import { MAX_REPLAN_DAYS } from '../limits';
import {
  applyProfileChanges,
  profileDecisionsSchema,
  resolveProfileDecisions,
} from '../member/profileChanges';
import { replanDates } from '../schedule/dayPlan';
import { addOptionalWorkoutDates } from '../schedule/optionalDates';
import { listReplanReadDates } from '../schedule/planEvents';
import { alignEnrollments } from '../schedule/programRevision';
import { dateKeySchema } from '../validation';

/** Exceeds an ISO 8601 instant, a separator and the longest action id. */
const MAX_STAMP_LENGTH = 100;

/** `updateProfile`, restricted to the fields that her staff may change. */
export const adjustTraining = defineAction({
  type: 'adjustTraining',
  fields: {
    settings: trainingSettingsSchema,
    /** True keeps her program where another matches `settings` better. */
    keepsProgram: z.boolean(),
    resolved: profileDecisionsSchema.optional(),
  },
  isAllowedForCoach: true,
  listReadDates: listReplanReadDates,
  resolveDecisions: ({ summary }, { id, settings, keepsProgram }, context) => ({
    resolved: resolveProfileDecisions(summary, { id, changes: settings, keepsProgram }, context),
  }),
  handleAction(member, { id, settings, resolved }, context) {
    const fields: StaffEditField[] = TRAINING_FIELDS.filter((field) => settings[field] !== undefined);
    if (resolved.replacement) fields.push('program');
    const summary = recordStaffEdits(member.summary, fields, context);
    return applyProfileChanges({ ...member, summary }, { id, changes: settings, resolved }, context);
  },
});

export const markStaffEditsSeen = defineAction({
  type: 'markStaffEditsSeen',
  fields: {
    /** The highest stamp among the edits on her screen. */
    editStamp: z.string().max(MAX_STAMP_LENGTH),
    resolved: z
      .object({ optionalDates: dateKeySchema.array().max(MAX_REPLAN_DAYS) })
      .strict()
      .optional(),
  },
  isBookkeeping: true,
  listReadDates: ({ action }) => action.resolved?.optionalDates ?? listRevisableDates(getLocalDate(action)),
  resolveDecisions: ({ summary }, _action, { today }) => ({
    resolved: { optionalDates: listUnseenWorkoutDates(summary, today) },
  }),
  handleAction(member, { editStamp, resolved: { optionalDates } }, { catalog, today }) {
    refuseUnless(
      optionalDates.every((date) => listRevisableDates(today).includes(date)),
      'invalidAction',
    );
    const storedStamp = member.summary.seenStaffEditStamp;
    const seenStaffEditStamp = isNewerStamp(editStamp, storedStamp) ? editStamp : storedStamp;
    const summary = addOptionalWorkoutDates({ ...member.summary, seenStaffEditStamp }, optionalDates);
    return replanDates(
      { ...member, summary: alignEnrollments(summary, false, catalog) },
      optionalDates,
      catalog,
      ['workout'],
    );
  },
});
