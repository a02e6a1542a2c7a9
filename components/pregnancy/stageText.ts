import type { PlanProfile } from '@/domain/member/profile';
import type { Summary } from '@/domain/member/types';
import type { LifeStage } from '@/domain/pregnancy/types';
import { getDayProfile } from '@/domain/schedule/dayProfile';
import { getProgramDayDate } from '@/domain/schedule/enrollment';
import type { DayProfile } from '@/domain/schedule/types';
import { t } from '@/locales';
import { formatDate, joinDetails } from '@/locales/format';

/** Counts weeks only from a date that she gave, and never past a due date. */
export function describeStageWeek({
  stage,
  pregnancyStatus,
  dueDate,
  birthDate,
  date,
}: DayProfile): string | undefined {
  if (!stage || stage.week === 0) return undefined;
  if (pregnancyStatus === 'pregnant' && dueDate !== null && date <= dueDate)
    return t('pregnancy.weeksPregnant', { count: stage.week });
  if (pregnancyStatus === 'postnatal' && birthDate !== null)
    return t('pregnancy.weeksAfterBirth', { count: stage.week });
  return undefined;
}

export function describeStage({ kind }: LifeStage, profile: DayProfile): string {
  if (profile.pregnancyStatus === 'pregnant' && profile.dueDate === null)
    return t('terms.pregnancyStatus.pregnant');
  return joinDetails(t(`pregnancy.stages.${kind}`), describeStageWeek(profile));
}

/** Her week of pregnancy or recovery on the first day of program week `week`. */
export function describeProgramWeekStage(summary: Summary, week: number): string | undefined {
  const date = getProgramDayDate(summary, (week - 1) * 7);
  return date ? describeStageWeek(getDayProfile(summary, date)) : undefined;
}

/** The answers that her stage rests on, for her coach. */
export function describeStageAnswers(profile: PlanProfile): string | undefined {
  const { pregnancyStatus, dueDate, birthDate, hadCaesarean, hasHadPostnatalCheck } = profile;
  if (pregnancyStatus === 'none') return undefined;
  if (pregnancyStatus === 'pregnant')
    return dueDate
      ? t('pregnancy.coach.dueDate', { date: formatDate(dueDate, 'withYear') })
      : t('pregnancy.coach.noDueDate');
  const knownBirthKind = hadCaesarean ? 'caesarean' : 'vaginal';
  return joinDetails(
    birthDate
      ? t('pregnancy.coach.birthDate', { date: formatDate(birthDate, 'withYear') })
      : t('pregnancy.coach.noBirthDate'),
    t(`pregnancy.coach.birthKinds.${hadCaesarean === null ? 'unknown' : knownBirthKind}`),
    t(hasHadPostnatalCheck ? 'pregnancy.coach.checkDone' : 'pregnancy.coach.checkPending'),
  );
}
