import type { DayProfile } from '../schedule/types';

export interface PregnancyPosition {
  status: DayProfile['pregnancyStatus'];
  /** Completed weeks of pregnancy or since the birth. Null in week 0, past her due date, and if she gave no date. */
  week: number | null;
}

export function getPregnancyPosition({
  pregnancyStatus,
  stage,
  dueDate,
  birthDate,
  date,
}: DayProfile): PregnancyPosition {
  const hasKnownWeek =
    (pregnancyStatus === 'pregnant' && dueDate !== null && date <= dueDate) ||
    (pregnancyStatus === 'postnatal' && birthDate !== null);
  return { status: pregnancyStatus, week: hasKnownWeek && stage && stage.week > 0 ? stage.week : null };
}
