import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/layout/List';
import type { Workout } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';

import { WorkoutLimitWarning } from './LimitWarning';
import { ExtraRoundsTag } from './PlanTags';
import { SafetyWarning } from './SafetyWarning';
import { WorkoutPoster } from './WorkoutPoster';
import { describeWorkout } from './workoutText';

interface WorkoutRowProps {
  workout: Workout;
  /** The date that it is planned for, which decides its warning. Defaults to today. */
  date?: DateKey;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function WorkoutRow({
  workout,
  date,
  subtitle = describeWorkout(workout),
  children,
  ...rowProps
}: WorkoutRowProps) {
  return (
    <ListRow
      leading={<WorkoutPoster workout={workout} width={80} />}
      title={workout.title}
      subtitle={subtitle}
      {...rowProps}
    >
      <SafetyWarning isCompact workout={workout} date={date} />
      <WorkoutLimitWarning isCompact workout={workout} />
      <ExtraRoundsTag workout={workout} />
      {children}
    </ListRow>
  );
}
