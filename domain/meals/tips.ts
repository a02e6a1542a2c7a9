import type { Tip } from '../catalog/schema';
import { countDaysBetween, type DateKey } from '../dates';
import type { PlanProfile } from '../member/profile';
import { getPregnancyStage } from '../pregnancy/stage';

type TipProfile = Pick<PlanProfile, 'diet' | 'avoidedAllergens' | 'pregnancyStatus' | 'dueDate'>;

const STATUS_TIP_INTERVAL_DAYS = 3;

function isTipRelevant(tip: Tip, profile: TipProfile, date: DateKey): boolean {
  const { allergens = [], pregnancyStatuses, lastPregnancyWeek = Infinity } = tip;
  const hasExcludedFood = allergens.some(
    (allergen) =>
      profile.avoidedAllergens.includes(allergen) || (allergen === 'gluten' && profile.diet === 'glutenFree'),
  );
  const matchesStatus = pregnancyStatuses?.includes(profile.pregnancyStatus) ?? true;
  const isPastLastWeek =
    profile.dueDate !== null && getPregnancyStage(profile.dueDate, date).week > lastPregnancyWeek;
  return matchesStatus && !hasExcludedFood && !isPastLastWeek;
}

/** Rotates through the tips for her pregnancy status on every third day from `joinedDate`, and the general tips on the others. */
export function pickTip(
  tips: Tip[],
  profile: TipProfile,
  date: DateKey,
  joinedDate: DateKey,
): Tip | undefined {
  const relevantTips = tips.filter((tip) => isTipRelevant(tip, profile, date));
  const statusTips = relevantTips.filter(({ pregnancyStatuses }) => pregnancyStatuses);
  const generalTips = relevantTips.filter(({ pregnancyStatuses }) => !pregnancyStatuses);
  const dayIndex = Math.max(0, countDaysBetween(joinedDate, date));
  if (statusTips.length === 0) return generalTips[dayIndex % generalTips.length];

  const statusDayIndex = Math.floor(dayIndex / STATUS_TIP_INTERVAL_DAYS);
  return dayIndex % STATUS_TIP_INTERVAL_DAYS === 0
    ? statusTips[statusDayIndex % statusTips.length]
    : generalTips[(dayIndex - statusDayIndex) % generalTips.length];
}
