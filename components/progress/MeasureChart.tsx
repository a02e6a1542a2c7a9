import { useState } from 'react';

import { Segmented } from '@/components/ui/controls/Segmented';
import { listMeasureTrend, listProgressEntries } from '@/domain/progress/entries';
import { DIMENSIONS, MEASURES, type Measure } from '@/domain/progress/measures';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { ChartCard } from './ChartCard';
import { TrendChart } from './TrendChart';

/** Charts the one that she picks of the body measures that she has recorded. */
export function MeasureChart() {
  const progress = useMember(({ member }) => member.progress);
  const units = useMember(({ profile }) => profile.units);
  const [pickedMeasure, setPickedMeasure] = useState<Measure>();
  const entries = listProgressEntries(progress);
  const measures = MEASURES.filter((option) => entries.some((entry) => entry[option] !== null));
  const measure = measures.find((option) => option === pickedMeasure) ?? measures[0];
  if (!measure) return null;

  const points = listMeasureTrend(entries, measure, units);
  const title = t(`progress.measures.${measure}`);
  return (
    <ChartCard title={title} latest={`${points.at(-1)?.value} ${DIMENSIONS[measure][units].symbol}`}>
      <TrendChart title={title} accent="done" points={points} />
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
