import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/layout/List';
import type { Workout } from '@/domain/catalog/schema';

import { Illustration } from './Illustration';
import { SafetyWarning } from './SafetyWarning';
import { describeWorkout } from './workoutText';

interface WorkoutRowProps {
  workout: Workout;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

export function WorkoutRow({
  workout,
  subtitle = describeWorkout(workout),
  children,
  ...rowProps
}: WorkoutRowProps) {
  return (
    <ListRow
      leading={<Illustration mediaId={workout.posterId} width={80} />}
      title={workout.title}
      subtitle={subtitle}
      {...rowProps}
    >
      <SafetyWarning isCompact workout={workout} />
      {children}
    </ListRow>
  );
}
