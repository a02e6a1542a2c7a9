import { describePeriodOn } from '@/components/periods/periodText';
import { isGymOnly } from '@/domain/catalog/places';
import type { Program } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';
import type { Summary } from '@/domain/member/types';
import { isOnGentlePlan } from '@/domain/pregnancy/gentlePlan';
import { getEnrollmentState, getProgramDay } from '@/domain/schedule/enrollment';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function describeProgramPosition(summary: Summary, date: DateKey): string {
  if (isOnGentlePlan(summary)) return t('pregnancy.stages.gentlePlan');
  const state = getEnrollmentState(summary, date);
  if (state === 'completed') return t('today.programComplete');
  const { week } = getProgramDay(summary, date);
  return joinDetails(
    t('today.programWeek', { week, weeks: summary.enrollment.weeks }),
    describePeriodOn(summary, date),
  );
}

export function describeProgram({ weeks, level, goals, places, pregnancyStatus }: Program): string {
  return joinDetails(
    // The length of a pregnancy or postnatal program follows her dates.
    pregnancyStatus === 'none' && t('program.weekCount', { weeks }),
    t(`terms.level.${level}`),
    isGymOnly(places) && t('terms.place.gym'),
    goals.map((goal) => t(`terms.goal.${goal}`)).join(', '),
  );
}
