import { z } from 'zod/v3';

import { recordStaffEdits } from './edits';
import { TRAINING_FIELDS, trainingSettingsSchema } from './trainingSettings';
import type { StaffEditField } from './types';
import { defineAction } from '../actions/definition';
import { isNewerStamp } from '../actions/stamp';
import {
  applyProfileChanges,
  profileDecisionsSchema,
  resolveProfileDecisions,
} from '../member/profileChanges';
import { listReplanReadDates } from '../schedule/planEvents';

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
  },
  isBookkeeping: true,
  handleAction(member, { editStamp }) {
    if (!isNewerStamp(editStamp, member.summary.seenStaffEditStamp)) return member;
    return { ...member, summary: { ...member.summary, seenStaffEditStamp: editStamp } };
  },
});
