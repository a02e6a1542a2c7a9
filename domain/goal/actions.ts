import { z } from 'zod/v3';

import type { ActionContext } from '../actions/context';
import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp, type Stamp } from '../actions/stamp';
import { getLocalDate } from '../dates';
import { findGoalViolation } from './bounds';
import { goalSettingsSchema, goalStartSchema, isMeasureKind } from './schema';
import type { LongTermGoal } from './types';
import type { Member } from '../member/types';
import { getYear } from '../progress/entries';
import type { Measure } from '../progress/measures';
import { createVersion, saveVersion } from '../progress/versions';

function mergeGoal(member: Member, goal: LongTermGoal | null, stamp: Stamp): Member {
  if (!isNewerStamp(stamp, member.summary.goalStamp)) return member;
  return { ...member, summary: { ...member.summary, goal, goalStamp: stamp } };
}

function saveReading(
  member: Member,
  { id, measure, value }: { id: string; measure: Measure; value: number },
  { stamp, today }: ActionContext,
): Member {
  const emptyEntry = { id, date: today, weightKg: null, waistCm: null, hipsCm: null, photoIds: [], note: '' };
  const version = createVersion({ id, stamp, entry: { ...emptyEntry, [measure]: value } }, []);
  return saveVersion(member, today, version, today);
}

/** Sets, changes or replaces her goal. One that is suspended in her stage is stored, and stays inactive. */
export const saveGoal = defineAction({
  type: 'saveGoal',
  fields: {
    goalSettings: goalSettingsSchema,
    /** The start of the goal that this one continues. Defaults to today, at `currentValue` or at 0 workouts. */
    start: goalStartSchema.optional(),
    /** Unless true, the `currentValue` of a weight or measurement is also saved as a progress entry. */
    isCurrentValueLogged: z.boolean().optional(),
  },
  listReadYears: (action) => (isMeasureKind(action.goalSettings.kind) ? [getYear(getLocalDate(action))] : []),
  handleAction(member, action, context) {
    const { catalog, stamp, today } = context;
    const { id, goalSettings: settings, isCurrentValueLogged } = action;
    const { kind, currentValue, targetValue } = settings;
    const start = action.start ?? { date: today, value: kind === 'workouts' ? 0 : currentValue };
    refuseUnless(!findGoalViolation(settings, today, member.summary.profile.units), 'goalOutOfBounds');
    refuseUnless(start.date <= today && start.value !== targetValue, 'invalidAction');
    refuseUnless(settings.kind !== 'lift' || catalog.moves.find(settings.moveId), 'unknownContent');

    const updated = mergeGoal(member, { ...settings, savedDate: today, start }, stamp);
    if (!isMeasureKind(kind) || isCurrentValueLogged) return updated;
    return saveReading(updated, { id, measure: kind, value: currentValue }, context);
  },
});

/** Removes her goal, and with it her height. */
export const endGoal = defineAction({
  type: 'endGoal',
  fields: {},
  handleAction: (member, _action, { stamp }) => mergeGoal(member, null, stamp),
});
