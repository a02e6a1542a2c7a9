import type { Profile } from '../member/profile';
import type { Summary } from '../member/types';
import { memoizeByIdentityAndDate } from '../memoize';
import { countEffectiveEvents, mergeEventChanges } from '../schedule/planEvents';

/** The profile fields that decide which recipes and products she can eat. */
export type DietaryRestrictions = Pick<Profile, 'diet' | 'avoidedAllergens' | 'pregnancyStatus'>;

/** A `date` before she joined gives her onboarding answers, which the first event holds. */
export const getRestrictionsOn = memoizeByIdentityAndDate((summary: Summary, date): DietaryRestrictions => {
  const { profile, planEvents } = summary;
  const changes = mergeEventChanges(planEvents.slice(0, Math.max(countEffectiveEvents(planEvents, date), 1)));
  return {
    diet: changes.diet ?? profile.diet,
    avoidedAllergens: changes.avoidedAllergens ?? profile.avoidedAllergens,
    pregnancyStatus: changes.pregnancyStatus ?? profile.pregnancyStatus,
  };
});
