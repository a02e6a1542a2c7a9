import { listUnique } from '@/domain/collections';
import type { ResolvedAnswers } from '@/domain/member/defaultAnswers';
import { getWeekdayMinutes, listTrainingWeekdays, WEEKDAYS } from '@/domain/member/trainingDays';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

/** "Mon, Wed · 20 min" if all days have the same minutes, and otherwise "Tue 20 min, Sat 45 min". */
export function describeTrainingDays(
  answers: Pick<ResolvedAnswers, 'trainingDays' | 'minutesPerDay'>,
): string {
  const days = listTrainingWeekdays(answers.trainingDays).map((weekday) => ({
    weekday: t(`plan.shortWeekdays.${weekday}`),
    minutes: getWeekdayMinutes(answers, weekday),
  }));
  const distinctMinutes = listUnique(days.map(({ minutes }) => minutes));
  if (distinctMinutes.length > 1) return days.map((day) => t('plan.days.dayWithMinutes', day)).join(', ');

  const weekdaysText =
    days.length === WEEKDAYS.length ? t('plan.days.everyDay') : days.map(({ weekday }) => weekday).join(', ');
  return joinDetails(weekdaysText, ...distinctMinutes.map(formatMinutes));
}
