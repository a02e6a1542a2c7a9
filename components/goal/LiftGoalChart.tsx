import { ChartCard } from '@/components/progress/ChartCard';
import { TrendChart } from '@/components/progress/TrendChart';
import { formatWeight } from '@/components/sets/setText';
import { listSubjectReadings, prependStartPoint } from '@/domain/goal/readings';
import type { LongTermGoal } from '@/domain/goal/types';
import { toDisplayWeight } from '@/domain/sets/weight';
import { useMember } from '@/hooks/member/useMember';

import { getSubjectName } from './goalText';

/** The heaviest weight of each session since the start of a lift goal. Renders nothing before the first. */
export function LiftGoalChart({ goal }: { goal: LongTermGoal }) {
  const units = useMember(({ profile }) => profile.units);
  const title = useMember(({ catalog }) => getSubjectName(goal, catalog));
  const readings = useMember(({ member, today }) =>
    listSubjectReadings(member, goal, goal.start.date, today),
  );
  const latest = readings.at(-1);
  if (!latest) return null;

  const points = prependStartPoint(goal, readings).map(({ epochDay, value }) => ({
    epochDay,
    value: toDisplayWeight(value, units),
  }));
  return (
    <ChartCard title={title} latest={formatWeight(latest.value, units)}>
      <TrendChart
        isSmoothed
        title={title}
        accent="done"
        points={points}
        targetValue={toDisplayWeight(goal.targetValue, units)}
      />
    </ChartCard>
  );
}
