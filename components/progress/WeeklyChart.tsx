import { useState } from 'react';

import { Chart } from '@/components/ui/charts/Chart';
import { getWeekStart, type DateKey } from '@/domain/dates';
import { findRecentAverage, listWeeklyValues, type WeeklyFigure } from '@/domain/progress/weeks';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { ChartCard } from './ChartCard';

const ACCENTS = { workoutCount: 'primary', minutes: 'calm' } as const;

export function WeeklyChart({ figure }: { figure: WeeklyFigure }) {
  const weeks = useMember(({ summary, today }) => listWeeklyValues(summary, figure, today));
  const average = useMember(({ summary, today }) => findRecentAverage(summary, figure, today));
  const currentWeekStart = useMember(({ today }) => getWeekStart(today));
  const [pickedWeekStart, setPickedWeekStart] = useState<DateKey>();
  const selectedWeek = weeks.find(({ weekStart }) => weekStart === pickedWeekStart) ?? weeks.at(-1);
  const [firstWeek] = weeks;
  if (!firstWeek || !selectedWeek) return null;

  const title = t(`progress.weekly.${figure}.title`);
  const formatAmount = (count: number) => t(`progress.weekly.${figure}.amount`, { count });
  const selectedText = t(
    selectedWeek.weekStart === currentWeekStart ? 'progress.thisWeek' : 'progress.pastWeek',
    {
      amount: formatAmount(selectedWeek.value),
      date: formatDate(selectedWeek.weekStart, 'short'),
    },
  );

  return (
    <ChartCard
      title={title}
      latest={average === undefined ? '' : t('progress.average', { average })}
      summary={selectedText}
    >
      <Chart
        kind="bar"
        accent={ACCENTS[figure]}
        values={weeks.map(({ value }) => value)}
        selectedIndex={weeks.indexOf(selectedWeek)}
        selectedText={selectedText}
        onSelect={(index) => setPickedWeekStart(weeks[index]?.weekStart)}
        startLabel={weeks.length > 1 ? formatDate(firstWeek.weekStart, 'short') : t('program.thisWeek')}
        endLabel={t('program.thisWeek')}
        description={`${title}: ${weeks.map(({ value }) => value).join(', ')}`}
      />
    </ChartCard>
  );
}
