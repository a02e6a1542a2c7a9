import { countDaysBetween, type DateKey } from '@/domain/dates';
import { getFirstName } from '@/domain/member/firstName';
import { HIGH_EFFORT_RATING_COUNT } from '@/domain/roster/alerts';
import type { Alert } from '@/domain/roster/types';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

const MAX_RELATIVE_DAYS = 30;

/** `today` is the member's date. */
export function describeAlert(alert: Alert, today: DateKey): string {
  switch (alert.reason) {
    case 'newMember':
      return t('roster.alerts.newMember');
    case 'inactive':
      return t('roster.alerts.inactive', { days: countDaysBetween(alert.sinceDate, today) });
    case 'missedWorkouts':
      return t('roster.alerts.missedWorkouts', alert);
    case 'highEffort':
      return t('roster.alerts.highEffort', { count: HIGH_EFFORT_RATING_COUNT });
    case 'milestone':
      return t(`roster.milestones.${alert.rule}`, { count: alert.count });
  }
}

export function getSuggestedMessage(alert: Alert, displayName: string): string {
  const name = getFirstName(displayName);
  return alert.reason === 'milestone'
    ? t(`roster.suggestions.milestone.${alert.rule}`, { name, count: alert.count })
    : t(`roster.suggestions.${alert.reason}`, { name });
}

/** `today` is the member's date. */
export function describeLastActive(lastActiveDate: DateKey | null, today: DateKey): string {
  if (!lastActiveDate) return t('roster.lastActive.never');
  const days = countDaysBetween(lastActiveDate, today);
  if (days <= 0) return t('roster.lastActive.today');
  if (days === 1) return t('roster.lastActive.yesterday');
  if (days <= MAX_RELATIVE_DAYS) return t('roster.lastActive.daysAgo', { days });
  return t('roster.lastActive.onDate', { date: formatDate(lastActiveDate, 'withYear') });
}
