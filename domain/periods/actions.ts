import { z } from 'zod/v3';

import type { ActionContext } from '../actions/context';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { addDays, type DateKey } from '../dates';
import { PERIOD_HORIZON_DAYS } from '../limits';
import type { Member } from '../member/types';
import { replanWith } from '../schedule/dayPlan';
import { excuseDate, resolvePauseEnd } from '../schedule/optionalDates';
import { listReplanReadDates } from '../schedule/planEvents';
import { dateKeySchema, idSchema } from '../validation';
import { addPeriodEvent } from './periodEvents';
import { PERIOD_KINDS, type PeriodSettings } from './types';

/** The length of a UUID. */
const periodIdSchema = idSchema.max(36);

const periodSettingsSchema = z
  .object({ kind: z.enum(PERIOD_KINDS), fromDate: dateKeySchema, toDate: dateKeySchema.nullable() })
  .strict();

const decisionsSchema = z.object({ excusesToday: z.boolean() }).strict();

function hasValidDates({ kind, fromDate, toDate }: PeriodSettings, today: DateKey): boolean {
  if (toDate === null && kind !== 'pause') return false;
  const lastDate = toDate ?? fromDate;
  return today <= fromDate && fromDate <= lastDate && lastDate <= addDays(today, PERIOD_HORIZON_DAYS);
}

function applyPeriodSettings(
  member: Member,
  { periodId: id, resolved }: { periodId: string; resolved: z.infer<typeof decisionsSchema> },
  settings: PeriodSettings | null,
  context: ActionContext,
): Member {
  const { actor, stamp, today } = context;
  const event = { id, stamp, date: today, settings, isByCoach: actor === 'coach' };
  const summary = resolved.excusesToday ? excuseDate(member.summary, today) : member.summary;
  return replanWith(
    member,
    { ...summary, periodEvents: addPeriodEvent(summary.periodEvents, event) },
    context,
  );
}

/** Creates period `periodId`, or replaces its dates from today onwards. */
export const savePeriod = defineAction({
  type: 'savePeriod',
  fields: { periodId: periodIdSchema, settings: periodSettingsSchema, resolved: decisionsSchema.optional() },
  isAllowedForCoach: true,
  listReadDates: listReplanReadDates,
  resolveDecisions: ({ summary }, _action, context) => ({ resolved: resolvePauseEnd(summary, context) }),
  handleAction(member, action, context) {
    refuseUnless(hasValidDates(action.settings, context.today), 'invalidPeriodDates');
    return applyPeriodSettings(member, action, action.settings, context);
  },
});

/** Removes the dates of period `periodId` from today onwards. */
export const cancelPeriod = defineAction({
  type: 'cancelPeriod',
  fields: { periodId: periodIdSchema, resolved: decisionsSchema.optional() },
  isAllowedForCoach: true,
  listReadDates: listReplanReadDates,
  resolveDecisions: ({ summary }, _action, context) => ({ resolved: resolvePauseEnd(summary, context) }),
  handleAction: (member, action, context) => applyPeriodSettings(member, action, null, context),
});
