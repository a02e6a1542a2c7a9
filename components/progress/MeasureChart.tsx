import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Segmented } from '@/components/ui/controls/Segmented';
import { addDays } from '@/domain/dates';
import type { LongTermGoal } from '@/domain/goal/types';
import { MIN_PROGRESS_ENTRY_DATE } from '@/domain/limits';
import { toDisplayValue, type Measure } from '@/domain/progress/measures';
import { hasReadingBefore, listReadings } from '@/domain/progress/readings';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { ChartCard } from './ChartCard';
import { describeTrendChange, formatMeasure } from './progressText';
import { TrendChart } from './TrendChart';

const RECENT_DAYS = 365;

interface MeasureChartProps {
  /** The measures that she has logged. */
  measures: Measure[];
  goal: LongTermGoal | undefined;
}

/** Charts the one of `measures` that she picks, at first that of her goal. Entries over a year old load on request. */
export function MeasureChart({ measures, goal }: MeasureChartProps) {
  const progress = useMember(({ member }) => member.progress);
  const units = useMember(({ profile }) => profile.units);
  const recentDate = useMember(({ today }) => addDays(today, -RECENT_DAYS));
  const [pickedMeasure, setPickedMeasure] = useState<Measure>();
  const [isAllTime, setIsAllTime] = useState(false);
  const measure = measures.find((option) => option === (pickedMeasure ?? goal?.kind)) ?? measures[0];
  if (!measure) return null;

  const recentReadings = listReadings(progress, measure, recentDate);
  const hasRecentReadings = recentReadings.length > 0;
  const readings =
    hasRecentReadings && !isAllTime
      ? recentReadings
      : listReadings(progress, measure, MIN_PROGRESS_ENTRY_DATE);
  const latestValue = readings.at(-1)?.value;
  const toShownValue = (value: number) => toDisplayValue(value, measure, units);
  const title = t(`progress.measures.${measure}`);

  return (
    <ChartCard
      title={title}
      latest={latestValue === undefined ? '' : formatMeasure(latestValue, measure, units)}
      // The goal's card gives the change in its own measure.
      summary={goal?.kind === measure ? undefined : describeTrendChange(readings, measure, units)}
    >
      <TrendChart
        isSmoothed
        title={title}
        accent="done"
        points={readings.map(({ epochDay, value }) => ({ epochDay, value: toShownValue(value) }))}
        targetValue={goal?.kind === measure ? toShownValue(goal.targetValue) : undefined}
      />
      {hasRecentReadings && hasReadingBefore(progress, measure, recentDate) && (
        <Button
          variant="plain"
          size="compact"
          label={t(isAllTime ? 'progress.showRecent' : 'progress.showAllTime')}
          onPress={() => setIsAllTime(!isAllTime)}
        />
      )}
      {measures.length > 1 && (
        <Segmented
          label={t('progress.chartedMeasure')}
          options={measures}
          value={measure}
          getLabel={(option) => t(`progress.measures.${option}`)}
          onChange={setPickedMeasure}
        />
      )}
    </ChartCard>
  );
}
