import type { PlanProfile } from '@/domain/member/profile';
import type { Summary } from '@/domain/member/types';
import { getPregnancyPosition, type PregnancyPosition } from '@/domain/pregnancy/position';
import type { LifeStage } from '@/domain/pregnancy/types';
import { getDayProfile } from '@/domain/schedule/dayProfile';
import { getProgramDayDate } from '@/domain/schedule/enrollment';
import type { DayProfile } from '@/domain/schedule/types';
import { t } from '@/locales';
import { formatDate, joinDetails } from '@/locales/format';

function describePositionWeek({ status, week }: PregnancyPosition): string | undefined {
  if (week === null) return undefined;
  return t(status === 'pregnant' ? 'pregnancy.weeksPregnant' : 'pregnancy.weeksAfterBirth', { count: week });
}

export function describePregnancyPosition(position: PregnancyPosition): string | undefined {
  if (position.status === 'none') return undefined;
  return describePositionWeek(position) ?? t(`terms.pregnancyStatus.${position.status}`);
}

function describeStageWeek(profile: DayProfile): string | undefined {
  return describePositionWeek(getPregnancyPosition(profile));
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
