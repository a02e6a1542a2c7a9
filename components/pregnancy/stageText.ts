import type { PlanProfile } from '@/domain/member/profile';
import type { LifeStage } from '@/domain/pregnancy/types';
import type { DayProfile } from '@/domain/schedule/types';
import { t } from '@/locales';
import { formatDate, joinDetails } from '@/locales/format';

/** Names her stage. It counts weeks only from a date that she gave, and never past a due date. */
export function describeStage(
  { kind, week }: LifeStage,
  { pregnancyStatus, dueDate, birthDate, date }: DayProfile,
): string {
  const name = t(`pregnancy.stages.${kind}`);
  if (pregnancyStatus !== 'pregnant')
    return joinDetails(
      name,
      pregnancyStatus === 'postnatal' &&
        birthDate !== null &&
        week > 0 &&
        t('pregnancy.weeksAfterBirth', { count: week }),
    );
  if (dueDate === null) return t('terms.pregnancyStatus.pregnant');
  return joinDetails(name, date <= dueDate && week > 0 && t('pregnancy.weeksPregnant', { count: week }));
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
