import { countDaysBetween, type DateKey } from '../dates';
import type { Profile } from './profile';
import type { Summary } from './types';

const ASK_AFTER_DAYS = 28;

export function isAwaitingPostnatalCheck(profile: Profile): boolean {
  return profile.pregnancyStatus === 'postnatal' && !profile.hasHadPostnatalCheck;
}

export function shouldAskAboutPostnatalCheck({ profile, enrollment }: Summary, today: DateKey): boolean {
  return isAwaitingPostnatalCheck(profile) && countDaysBetween(enrollment.startDate, today) >= ASK_AFTER_DAYS;
}
