import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Text } from '@/components/ui/display/Text';
import { WorkoutLimitWarning } from '@/components/workouts/LimitWarning';
import { ExtraRoundsTag, WorkoutRoleTag } from '@/components/workouts/PlanTags';
import { SafetyWarning } from '@/components/workouts/SafetyWarning';
import { WorkoutBanner } from '@/components/workouts/WorkoutBanner';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeWorkoutNeeds } from '@/components/workouts/workoutText';
import type { Workout } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';
import type { WorkoutRole } from '@/domain/schedule/workoutItemId';
import { t } from '@/locales';

/** The short banner keeps the Start button above the tab bar, below a notice or in a short safe area. */
const BANNER_HEIGHTS = { tall: 192, short: 132 };
const MIN_SAFE_HEIGHT_FOR_TALL_BANNER = 720;

interface WorkoutCardHeaderProps {
  date: DateKey;
  workout: Workout;
  workoutRole: WorkoutRole;
  isBelowNotice: boolean;
  tick: ReactNode;
  onPress: () => void;
}

/** The picture, title and checkbox of an open workout. An additional one gets a row instead of a banner. */
export function WorkoutCardHeader({
  date,
  workout,
  workoutRole,
  isBelowNotice,
  tick,
  onPress,
}: WorkoutCardHeaderProps) {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const subtitle = describeWorkoutNeeds(workout);

  if (workoutRole === 'additional') {
    return (
      <WorkoutRow date={date} workout={workout} subtitle={subtitle} trailing={tick} onPress={onPress}>
        <WorkoutRoleTag workoutRole={workoutRole} />
      </WorkoutRow>
    );
  }

  const isTall =
    !isBelowNotice && height - insets.top - insets.bottom >= MIN_SAFE_HEIGHT_FOR_TALL_BANNER * fontScale;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('today.viewWorkout', { title: workout.title })}
        onPress={onPress}
        className="active:opacity-80"
      >
        <WorkoutBanner workout={workout} height={BANNER_HEIGHTS[isTall ? 'tall' : 'short']} />
      </Pressable>
      <View className="flex-row items-center gap-2 py-3 pl-4 pr-2">
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} variant="heading">
            {workout.title}
          </Text>
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
          <View className="flex-row flex-wrap gap-1">
            <WorkoutRoleTag workoutRole={workoutRole} />
            <SafetyWarning isCompact workout={workout} date={date} />
            <WorkoutLimitWarning isCompact workout={workout} />
            <ExtraRoundsTag workout={workout} />
          </View>
        </View>
        {tick}
      </View>
    </>
  );
}
