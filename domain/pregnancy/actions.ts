import { z } from 'zod/v3';

import { GENTLE_PROGRAM_ID } from './gentlePlan';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { applyProfileChanges } from '../member/profileChanges';
import { listReplanReadDates } from '../schedule/planEvents';
import { isTodaysWorkoutDone } from '../schedule/programSwitch';

/** Clears her pregnancy or postnatal status and its dates, and starts the gentle plan. */
export const leavePerinatalPlan = defineAction({
  type: 'leavePerinatalPlan',
  fields: { resolved: z.object({ startsTomorrow: z.boolean() }).strict().optional() },
  listReadDates: listReplanReadDates,
  assertPreconditions({ summary }) {
    refuseUnless(summary.profile.pregnancyStatus !== 'none', 'unsuitableProgram');
  },
  resolveDecisions: ({ summary }, _action, { today }) => ({
    resolved: { startsTomorrow: isTodaysWorkoutDone(summary, today) },
  }),
  handleAction(member, { id, resolved: { startsTomorrow } }, context) {
    const replacement = { programId: GENTLE_PROGRAM_ID, startsTomorrow };
    const resolved = { isNewStatus: true, replacement, ordinaryReplacement: null };
    return applyProfileChanges(member, { id, changes: { pregnancyStatus: 'none' }, resolved }, context);
  },
});
