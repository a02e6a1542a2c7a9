import { z } from 'zod/v3';

import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { listUnique } from '../collections';
import { addDays, getLocalDate, type DateKey } from '../dates';
import { applyOnboarding, createMember } from './createMember';
import { extendHistoryBack } from './history';
import { editableProfileSchema, onboardingAnswersSchema } from './profile';
import {
  applyProfileChanges,
  hasPlanField,
  mergeProfile,
  profileDecisionsSchema,
  resolveProfileDecisions,
} from './profileChanges';
import type { Summary } from './types';
import { replanWith } from '../schedule/dayPlan';
import { getLatestOpenedDate } from '../schedule/horizon';
import { addPlanEvent, isDateRewound, listReplanReadDates } from '../schedule/planEvents';

/** A forward jump of the UTC offset by more than this means that she crossed the date line westwards. */
const DATE_LINE_OFFSET_JUMP_MINUTES = 12 * 60;

function refuseFutureBirthDate(birthDate: DateKey | null | undefined, actionDate: DateKey): void {
  refuseUnless(!birthDate || birthDate <= actionDate, 'futureDate');
}

export const completeOnboarding = defineAction({
  type: 'completeOnboarding',
  fields: {
    answers: onboardingAnswersSchema,
    /** The units of the device's region. A format version 1 action lacks this field. */
    deviceUnits: editableProfileSchema.shape.units.optional(),
  },
  listReadDates: listReplanReadDates,
  createMember,
  handleAction(member, action, context) {
    refuseFutureBirthDate(action.answers.birthDate, getLocalDate(action));
    return applyOnboarding(member, action, context);
  },
});

export const updateProfile = defineAction({
  type: 'updateProfile',
  fields: {
    changes: editableProfileSchema.partial(),
    /** True keeps her program where another matches `changes` better. An unsafe one is always replaced. */
    keepsProgram: z.boolean().optional(),
    resolved: profileDecisionsSchema.optional(),
  },
  listReadDates: (input) => (hasPlanField(input.action.changes) ? listReplanReadDates(input) : []),
  listPhotoIds: ({ changes }) => ({ keptIds: changes.photoId ? [changes.photoId] : [], removedIds: [] }),
  // An undefined `photoId` keeps her current photo, which null would remove.
  mapPhotoIds: ({ changes }, mapIds) =>
    changes.photoId ? { changes: { ...changes, photoId: mapIds([changes.photoId])[0] } } : {},
  resolveDecisions: ({ summary }, action, context) => ({
    resolved: resolveProfileDecisions(summary, action, context),
  }),
  handleAction(member, action, context) {
    refuseFutureBirthDate(action.changes.birthDate, getLocalDate(action));
    return applyProfileChanges(member, action, context);
  },
});

/** True if she has crossed the date line westwards, which cost her all or most of yesterday. */
function hasSkippedYesterday(summary: Summary, newOffsetMinutes: number, today: DateKey): boolean {
  const jumpMinutes = newOffsetMinutes - summary.profile.utcOffsetMinutes;
  return jumpMinutes > DATE_LINE_OFFSET_JUMP_MINUTES && getLatestOpenedDate(summary) < today;
}

/** Sent when the date, the zone or the catalogue has changed since her last action. */
export const openDay = defineAction({
  type: 'openDay',
  fields: {
    resolved: z.object({ skipsYesterday: z.boolean(), rewindsDate: z.boolean() }).strict().optional(),
  },
  isBookkeeping: true,
  listReadDates({ action, summary, catalogVersion }) {
    const canRewindDate = action.resolved?.rewindsDate ?? isDateRewound(summary, getLocalDate(action));
    const isReplanned = canRewindDate || summary.catalogVersion !== catalogVersion;
    return isReplanned ? listReplanReadDates({ action, summary }) : [];
  },
  resolveDecisions: ({ summary }, { logicalTime, utcOffsetMinutes }, { today }) => ({
    resolved: {
      skipsYesterday: hasSkippedYesterday(summary, utcOffsetMinutes, today),
      // A format version 1 action is resolved in mid-batch, after the server has chosen the days to load.
      rewindsDate: logicalTime !== undefined && isDateRewound(summary, today),
    },
  }),
  handleAction(member, { zone, utcOffsetMinutes, resolved }, context) {
    const { catalog, stamp, today } = context;
    const merged = mergeProfile(member.summary, { timezone: zone, utcOffsetMinutes }, stamp);
    const skippedDates = resolved.skipsYesterday
      ? listUnique([...merged.skippedDates, addDays(today, -1)])
      : merged.skippedDates;
    const summary = { ...merged, skippedDates };
    // An empty plan event brings the earlier ones forward to today.
    if (resolved.rewindsDate)
      return replanWith(member, addPlanEvent(extendHistoryBack(summary, today), {}, context), context);
    return summary.catalogVersion === catalog.version
      ? { ...member, summary }
      : replanWith(member, summary, context);
  },
});
