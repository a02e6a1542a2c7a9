import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chart } from '@/components/ui/Chart';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/member/types';
import { listMeasureTrend, listProgressEntries, listRecentWeeks } from '@/domain/progress/entries';
import { DIMENSIONS, MEASURES, type Units } from '@/domain/progress/measures';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { TrendChart } from './TrendChart';

const WEEKLY_CHARTS = [
  { figure: 'workoutCount', title: t('progress.workoutsPerWeek'), accent: 'primary' },
  { figure: 'minutes', title: t('progress.minutesPerWeek'), accent: 'calm' },
] as const;

function ChartCard({ title, latest, children }: { title: string; latest: string; children: ReactNode }) {
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        <Text variant="label" color="muted">
          {latest}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const MeasureCharts = memo(function MeasureCharts({
  progress,
  units,
}: {
  progress: Member['progress'];
  units: Units;
}) {
  const entries = listProgressEntries(progress);
  return MEASURES.map((measure) => {
    const points = listMeasureTrend(entries, measure, units);
    const latestPoint = points.at(-1);
    const title = t(`progress.measures.${measure}`);
    return (
      latestPoint && (
        <ChartCard
          key={measure}
          title={title}
          latest={`${latestPoint.value} ${DIMENSIONS[measure][units].symbol}`}
        >
          <TrendChart title={title} accent="done" points={points} />
        </ChartCard>
      )
    );
  });
});

export function ProgressCharts({ emptyTitle }: { emptyTitle: string }) {
  const { member, summary, profile, today } = useMember();
  const hasWorkouts = summary.history.some((digest) => digest.workoutCount > 0);
  const weeks = listRecentWeeks(summary, today);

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
      <MeasureCharts progress={member.progress} units={profile.units} />
    </>
  );
}
