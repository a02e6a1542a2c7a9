import { z } from 'zod/v3';

import { defineAction } from '../actions/definition';
import { getStampInstant } from '../actions/stamp';
import { listUnique } from '../collections';
import { addDays, getLocalDate, type DateKey } from '../dates';
import { createMember } from './createMember';
import { editableProfileSchema, onboardingAnswersSchema } from './profile';
import { applyProfileChanges, mergeProfile } from './profileChanges';
import type { Summary } from './types';
import { replanWith } from '../schedule/dayPlan';
import { listReplanReadDates } from '../schedule/readDates';
import { PLAN_FIELDS } from '../schedule/suitability';

/** A forward jump of the UTC offset by more than this means that she crossed the date line westwards. */
const DATE_LINE_OFFSET_JUMP_MINUTES = 12 * 60;

/** For a member who already exists, such as after onboarding on two devices, the later answers win. */
export const completeOnboarding = defineAction({
  type: 'completeOnboarding',
  fields: { answers: onboardingAnswersSchema },
  listReadDates: ({ summary }) => listReplanReadDates(summary),
  createMember,
  handleAction: (member, { id, answers }, context) =>
    applyProfileChanges(member, { id, changes: answers }, context),
});

export const updateProfile = defineAction({
  type: 'updateProfile',
  fields: {
    changes: editableProfileSchema.partial(),
    /** True keeps her program where another matches `changes` better. An unsafe one is always replaced. */
    keepsProgram: z.boolean().optional(),
  },
  listReadDates: ({ action, summary }) =>
    PLAN_FIELDS.some((field) => field in action.changes) ? listReplanReadDates(summary) : [],
  listPhotoIds: ({ changes }) => ({ keptIds: changes.photoId ? [changes.photoId] : [], removedIds: [] }),
  // An undefined `photoId` keeps her current photo, which null would remove.
  mapPhotoIds: ({ changes }, mapIds) =>
    changes.photoId ? { changes: { ...changes, photoId: mapIds([changes.photoId])[0] } } : {},
  handleAction: applyProfileChanges,
});

/** True if she has crossed the date line westwards, which cost her all or most of yesterday. */
function hasSkippedYesterday(
  { profile, profileStamps }: Summary,
  newOffsetMinutes: number,
  today: DateKey,
): boolean {
  const { utcOffsetMinutes } = profile;
  if (!profileStamps.utcOffsetMinutes || newOffsetMinutes - utcOffsetMinutes <= DATE_LINE_OFFSET_JUMP_MINUTES)
    return false;
  const lastOpenedAt = getStampInstant(profileStamps.utcOffsetMinutes);
  return getLocalDate({ at: lastOpenedAt, utcOffsetMinutes }) < today;
}

/** Sent when the date, the zone or the catalogue has changed since her last action. */
export const openDay = defineAction({
  type: 'openDay',
  fields: {},
  isBookkeeping: true,
  listReadDates: ({ summary, catalogVersion }) =>
    summary.catalogVersion === catalogVersion ? [] : listReplanReadDates(summary),
  canReopenItems: ({ utcOffsetMinutes }, { profile }) => utcOffsetMinutes !== profile.utcOffsetMinutes,
  handleAction(member, { zone, utcOffsetMinutes }, { catalog, stamp, today }) {
    const merged = mergeProfile(member.summary, { timezone: zone, utcOffsetMinutes }, stamp);
    const skippedDates = hasSkippedYesterday(member.summary, merged.profile.utcOffsetMinutes, today)
      ? listUnique([...merged.skippedDates, addDays(today, -1)])
      : merged.skippedDates;
    const updated = { ...member, summary: { ...merged, skippedDates } };
    return merged.catalogVersion === catalog.version ? updated : replanWith(updated, {}, today, catalog);
  },
});
