import { Chart } from '@/components/ui/charts/Chart';
import { Text } from '@/components/ui/display/Text';
import type { Accent } from '@/constants/colors';
import { fromEpochDay } from '@/domain/dates';
import { downsampleTrend, getSmoothedValue, type TrendPoint } from '@/domain/trend';
import { t } from '@/locales';
import { formatDate, joinDetails } from '@/locales/format';

/** About one point to every seven pixels of a phone's plot. */
const MAX_CHART_POINTS = 40;

interface TrendChartProps {
  title: string;
  points: TrendPoint[];
  accent: Accent;
  /** Draws the line through the smoothed trend of `points`. */
  isSmoothed?: boolean;
  targetValue?: number;
}

export function TrendChart({ title, points, accent, isSmoothed, targetValue }: TrendChartProps) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const legend = joinDetails(
    isSmoothed && points.length > 1 && t('progress.legend.trend'),
    targetValue !== undefined && t('progress.legend.goal'),
  );
  return (
    <>
      <Chart
        kind="line"
        accent={accent}
        points={downsampleTrend(points, MAX_CHART_POINTS).map(({ epochDay, value }) => ({
          position: epochDay,
          value,
          lineValue: isSmoothed ? Number(getSmoothedValue(points, epochDay).toFixed(2)) : value,
        }))}
        targetValue={targetValue}
        startLabel={formatDate(fromEpochDay(first.epochDay), 'withYear')}
        endLabel={formatDate(fromEpochDay(last.epochDay), 'withYear')}
        description={t('common.trendDescription', { title, first: first.value, last: last.value })}
      />
      {legend !== '' && (
        <Text variant="caption" color="muted" className="text-center">
          {legend}
        </Text>
      )}
    </>
  );
}
