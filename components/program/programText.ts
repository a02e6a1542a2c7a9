import { isGymOnly } from '@/domain/catalog/places';
import type { Program } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';
import type { Summary } from '@/domain/member/types';
import { getProgramPosition, type ProgramPosition } from '@/domain/schedule/programPosition';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function formatProgramPosition(position: ProgramPosition): string {
  if (position.kind === 'gentlePlan') return t('pregnancy.stages.gentlePlan');
  if (position.kind === 'completed') return t('today.programComplete');
  const { week, weeks, periodKind } = position;
  return joinDetails(
    t('today.programWeek', { week, weeks }),
    periodKind && t(`periods.states.${periodKind}`),
  );
}

export function describeProgramPosition(summary: Summary, date: DateKey): string {
  return formatProgramPosition(getProgramPosition(summary, date));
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
