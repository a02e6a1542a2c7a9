import { Chart } from '@/components/ui/charts/Chart';
import type { Accent } from '@/constants/colors';
import { fromEpochDay } from '@/domain/dates';
import { downsampleTrend, type TrendPoint } from '@/domain/trend';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

/** About one point to every seven pixels of a phone's plot. */
const MAX_CHART_POINTS = 40;

export function TrendChart({
  title,
  points,
  accent,
}: {
  title: string;
  points: TrendPoint[];
  accent: Accent;
}) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  return (
    <Chart
      kind="line"
      accent={accent}
      points={downsampleTrend(points, MAX_CHART_POINTS).map(({ epochDay, value }) => ({
        position: epochDay,
        value,
      }))}
      startLabel={formatDate(fromEpochDay(first.epochDay), 'withYear')}
      endLabel={formatDate(fromEpochDay(last.epochDay), 'withYear')}
      description={t('common.trendDescription', { title, first: first.value, last: last.value })}
    />
  );
}
