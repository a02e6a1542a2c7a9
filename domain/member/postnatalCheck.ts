import { countDaysBetween, type DateKey } from '../dates';
import type { Summary } from './types';

const ASK_AFTER_DAYS = 28;

export function shouldAskAboutPostnatalCheck({ profile, enrollment }: Summary, today: DateKey): boolean {
  const isAwaitingCheck = profile.pregnancyStatus === 'postnatal' && !profile.hasHadPostnatalCheck;
  return isAwaitingCheck && countDaysBetween(enrollment.startDate, today) >= ASK_AFTER_DAYS;
}
