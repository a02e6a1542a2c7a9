import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';

import { LiftGoalChart } from '@/components/goal/LiftGoalChart';
import { EmptyState } from '@/components/ui/feedback/States';
import { Card } from '@/components/ui/layout/Card';
import { addDays } from '@/domain/dates';
import { isMeasureKind } from '@/domain/goal/schema';
import { findUnsuspendedGoal } from '@/domain/goal/suspension';
import { getLifeStage } from '@/domain/pregnancy/stage';
import { MEASURES } from '@/domain/progress/measures';
import { hasReadingBefore } from '@/domain/progress/readings';
import { useMember } from '@/hooks/member/useMember';

import { MeasureChart } from './MeasureChart';
import { WeeklyChart } from './WeeklyChart';

interface ProgressChartsProps {
  emptyTitle: string;
  /** Drawn between the leading chart and the others. */
  children?: ReactNode;
}

/** The chart of her goal leads. With no goal, her measures do, except in and after a pregnancy. */
export function ProgressCharts({ emptyTitle, children }: ProgressChartsProps) {
  const goal = useMember(({ summary, today }) => findUnsuspendedGoal(summary, today));
  const hasLifeStage = useMember(({ summary, today }) => getLifeStage(summary, today) !== null);
  const measures = useMember(({ member, today }) =>
    MEASURES.filter((measure) => hasReadingBefore(member.progress, measure, addDays(today, 1))),
  );
  const hasWorkouts = useMember(({ summary }) =>
    summary.history.some((digest) => digest.workoutCount + digest.workoutMinutes > 0),
  );
  const isLiftFirst = goal?.kind === 'lift';
  const isMeasureFirst = measures.length > 0 && (goal ? isMeasureKind(goal.kind) : !hasLifeStage);
  const isWorkoutFirst = !isLiftFirst && !isMeasureFirst;
  const measureChart = <MeasureChart key={goal?.kind} measures={measures} goal={goal} />;
  const workoutChart = hasWorkouts && <WeeklyChart figure="workoutCount" />;

  return (
    <>
      {isLiftFirst && <LiftGoalChart goal={goal} />}
      {isMeasureFirst && measureChart}
      {isWorkoutFirst && workoutChart}
      {children}
      {!isWorkoutFirst && workoutChart}
      {hasWorkouts ? (
        <WeeklyChart figure="minutes" />
      ) : (
        <Card>
          <EmptyState icon={ChartColumn} title={emptyTitle} />
        </Card>
      )}
      {!isMeasureFirst && measureChart}
    </>
  );
}
