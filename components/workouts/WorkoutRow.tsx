import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '@/components/ui/layout/List';
import { LARGE_FONT_SCALE } from '@/constants/layout';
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
  const posterWidth = useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 48 : 80;
  return (
    <ListRow
      leading={<WorkoutPoster workout={workout} width={posterWidth} />}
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
