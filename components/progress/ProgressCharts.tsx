import ChartColumn from 'lucide-react-native/icons/chart-column';

import { Chart } from '@/components/ui/charts/Chart';
import { EmptyState } from '@/components/ui/feedback/States';
import { Card } from '@/components/ui/layout/Card';
import { listRecentWeeks } from '@/domain/progress/entries';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { ChartCard } from './ChartCard';
import { MeasureChart } from './MeasureChart';

const WEEKLY_CHARTS = [
  { figure: 'workoutCount', title: t('progress.workoutsPerWeek'), accent: 'primary' },
  { figure: 'minutes', title: t('progress.minutesPerWeek'), accent: 'calm' },
] as const;

export function ProgressCharts({ emptyTitle }: { emptyTitle: string }) {
  const today = useMember((state) => state.today);
  const hasWorkouts = useMember(({ summary }) =>
    summary.history.some((digest) => digest.workoutCount + digest.workoutMinutes > 0),
  );
  const weeks = useMember(({ summary }) =>
    listRecentWeeks(summary, today).map(({ weekStart, workoutCount, minutes }) => ({
      weekStart,
      workoutCount,
      minutes,
    })),
  );

  return (
    <>
      {!hasWorkouts && (
        <Card>
          <EmptyState icon={ChartColumn} title={emptyTitle} />
        </Card>
      )}
      {hasWorkouts &&
        WEEKLY_CHARTS.map(({ figure, title, accent }) => (
          <ChartCard
            key={figure}
            title={title}
            latest={t('progress.thisWeek', { value: weeks.at(-1)?.[figure] })}
          >
            <Chart
              kind="bar"
              accent={accent}
              points={weeks.map((week, position) => ({ position, value: week[figure] }))}
              startLabel={formatDate(weeks[0]?.weekStart ?? today, 'short')}
              endLabel={t('program.thisWeek')}
              description={`${title}: ${weeks.map((week) => week[figure]).join(', ')}`}
            />
          </ChartCard>
        ))}
      <MeasureChart />
    </>
  );
}
