import { listUnique } from '@/domain/collections';
import type { ResolvedAnswers } from '@/domain/member/defaultAnswers';
import {
  getWeekdayMinutes,
  listTrainingWeekdays,
  WEEKDAYS,
  type Weekday,
} from '@/domain/member/trainingDays';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function describeWeekdays(weekdays: Weekday[]): string {
  if (weekdays.length === WEEKDAYS.length) return t('plan.days.everyDay');
  return weekdays.map((weekday) => t(`plan.shortWeekdays.${weekday}`)).join(', ');
}

/** Groups the days by their minutes, as in "Mon, Wed: 20 min · Sat: 45 min". */
export function describeTrainingDays(
  answers: Pick<ResolvedAnswers, 'trainingDays' | 'minutesPerDay'>,
): string {
  const weekdays = listTrainingWeekdays(answers.trainingDays);
  const getMinutes = (weekday: Weekday) => getWeekdayMinutes(answers, weekday);
  const groupTexts = listUnique(weekdays.map(getMinutes)).map((minutes) => {
    const group = weekdays.filter((weekday) => getMinutes(weekday) === minutes);
    return t('plan.days.withMinutes', { weekdays: describeWeekdays(group), minutes });
  });
  return joinDetails(...groupTexts);
}
