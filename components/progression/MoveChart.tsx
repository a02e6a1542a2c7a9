import { useState } from 'react';

import { ChartCard } from '@/components/progress/ChartCard';
import { TrendChart } from '@/components/progress/TrendChart';
import { Segmented } from '@/components/ui/controls/Segmented';
import { DIMENSIONS } from '@/domain/progress/measures';
import { listMoveTrend, type ChartMetric, type MoveRecords } from '@/domain/progression/records';
import type { MoveSession } from '@/domain/sets/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { formatAmount, getLoadContext } from './progressionText';

export function MoveChart({ records, sessions }: { records: MoveRecords; sessions: MoveSession[] }) {
  const { move, measure, bestSet } = records;
  const units = useMember(({ profile }) => profile.units);
  const mainMetric = bestSet.weightKg === null ? 'bestAmount' : 'weight';
  const [metric, setMetric] = useState<ChartMetric>(mainMetric);
  const getMetricLabel = (option: ChartMetric) =>
    t(`progression.metrics.${option}`, getLoadContext(move.progression));

  const points = listMoveTrend(sessions, metric, move, units);
  const latestValue = points.at(-1)?.value ?? 0;
  const latestText =
    metric === 'weight'
      ? `${latestValue} ${DIMENSIONS.weightKg[units].symbol}`
      : formatAmount(latestValue, measure);
  return (
    <ChartCard title={getMetricLabel(metric)} latest={latestText}>
      <TrendChart title={getMetricLabel(metric)} accent="done" points={points} />
      <Segmented<ChartMetric>
        label={t('progression.chartedMetric')}
        options={[mainMetric, 'totalAmount']}
        value={metric}
        getLabel={getMetricLabel}
        onChange={setMetric}
      />
    </ChartCard>
  );
}
