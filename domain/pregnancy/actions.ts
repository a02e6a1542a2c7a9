import { z } from 'zod/v3';

import { GENTLE_PROGRAM_ID } from './gentlePlan';
import { listPerinatalHabitIds } from './perinatalHabits';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { applyProfileChanges, profileDecisionsSchema } from '../member/profileChanges';
import { listReplanReadDates } from '../schedule/planEvents';
import { isTodaysWorkoutDone } from '../schedule/programSwitch';

/** Clears her pregnancy or postnatal status and its dates, drops that plan's habits, and starts the gentle plan. */
export const leavePerinatalPlan = defineAction({
  type: 'leavePerinatalPlan',
  fields: {
    resolved: profileDecisionsSchema
      .pick({ droppedHabitIds: true })
      .extend({ startsTomorrow: z.boolean() })
      .optional(),
  },
  listReadDates: listReplanReadDates,
  assertPreconditions({ summary }) {
    refuseUnless(summary.profile.pregnancyStatus !== 'none', 'unsuitableProgram');
  },
  resolveDecisions: ({ summary }, _action, context) => ({
    resolved: {
      startsTomorrow: isTodaysWorkoutDone(summary, context.today),
      droppedHabitIds: listPerinatalHabitIds(summary, context),
    },
  }),
  handleAction(member, { id, resolved: { startsTomorrow, droppedHabitIds } }, context) {
    const replacement = { programId: GENTLE_PROGRAM_ID, startsTomorrow };
    const resolved = {
      isNewStatus: true,
      replacement,
      ordinaryReplacement: null,
      droppedHabitIds,
      makesTodayOptional: false,
    };
    return applyProfileChanges(member, { id, changes: { pregnancyStatus: 'none' }, resolved }, context);
  },
});
