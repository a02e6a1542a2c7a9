import type { DateKey } from '../dates';
import { countEffectiveEvents, mergeEventChanges } from './planEvents';
import type { DayProfile } from './types';
import type { Profile } from '../member/profile';
import { getDayMinutes } from '../member/trainingDays';
import type { Summary } from '../member/types';
import { memoizeByIdentityAndDate } from '../memoize';
import { applyPeriodToProfile, findPeriodKind } from '../periods/periodPlan';
import { getLifeStage } from '../pregnancy/stage';

/** Her settings without the changes that she made after `date`. */
export function getPlanProfileOn({ profile, planEvents }: Summary, date: DateKey): Profile {
  const eventCount = countEffectiveEvents(planEvents, date);
  if (eventCount === planEvents.length) return profile;
  return { ...profile, ...mergeEventChanges(planEvents.slice(0, eventCount)) };
}

export const getDayProfile = memoizeByIdentityAndDate((summary: Summary, date): DayProfile => {
  const profile = getPlanProfileOn(summary, date);
  return applyPeriodToProfile({
    ...profile,
    date,
    minutesPerDay: getDayMinutes(profile, date),
    stage: getLifeStage({ ...summary, profile }, date),
    periodKind: findPeriodKind(summary, date),
  });
});
