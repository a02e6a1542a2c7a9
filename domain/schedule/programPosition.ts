import type { DateKey } from '../dates';
import { getEnrollmentState, getProgramDay } from './enrollment';
import type { Summary } from '../member/types';
import { findPeriodOn } from '../periods/periods';
import type { PeriodKind } from '../periods/types';
import { isOnGentlePlan } from '../pregnancy/gentlePlan';

export type ProgramPosition =
  | { kind: 'gentlePlan' }
  | { kind: 'completed' }
  | { kind: 'inProgress'; week: number; weeks: number; periodKind: PeriodKind | null };

export function getProgramPosition(summary: Summary, date: DateKey): ProgramPosition {
  if (isOnGentlePlan(summary)) return { kind: 'gentlePlan' };
  if (getEnrollmentState(summary, date) === 'completed') return { kind: 'completed' };
  return {
    kind: 'inProgress',
    week: getProgramDay(summary, date).week,
    weeks: summary.enrollment.weeks,
    periodKind: findPeriodOn(summary, date)?.kind ?? null,
  };
}
