import type { DateKey } from '@/domain/dates';
import type { Summary } from '@/domain/member/types';
import { findPeriodOn } from '@/domain/periods/periods';
import type { PeriodSettings } from '@/domain/periods/types';
import { t } from '@/locales';
import { formatDate, formatRelativeDate } from '@/locales/format';

export function describePeriodOn(summary: Summary, date: DateKey): string | undefined {
  const period = findPeriodOn(summary, date);
  return period && t(`periods.states.${period.kind}`);
}

export function describePeriodDates({ fromDate, toDate }: PeriodSettings, today: DateKey): string {
  const from = formatDate(fromDate, 'medium');
  const hasBegun = fromDate <= today;
  if (toDate === null) return hasBegun ? t('periods.noEndDate') : t('periods.dates.open', { from });
  if (toDate === fromDate || toDate === today) return formatRelativeDate(toDate, today);
  const to = formatDate(toDate, 'medium');
  return hasBegun ? t('periods.dates.until', { to }) : t('periods.dates.range', { from, to });
}
