import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Text } from '@/components/ui/display/Text';
import { CARD_CLASSES } from '@/components/ui/layout/Card';
import { WorkoutLimitWarning } from '@/components/workouts/LimitWarning';
import { SafetyWarning } from '@/components/workouts/SafetyWarning';
import { StyledPoster } from '@/components/workouts/StyledPoster';
import { WatchedTag } from '@/components/workouts/WatchedTag';
import { isGymOnly } from '@/domain/catalog/places';
import type { Workout } from '@/domain/catalog/schema';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

export const WorkoutTile = memo(function WorkoutTile({ workout }: { workout: Workout }) {
  const kind = t(workout.isMasterClass ? 'library.masterClass' : `terms.style.${workout.style}`);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/workouts/${workout.id}`)}
      className={clsx(CARD_CLASSES, 'mx-1.5 mb-3 grow active:opacity-70')}
    >
      <StyledPoster workout={workout} />
      <View className="gap-0.5 p-3">
        <Text variant="label">{workout.title}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(formatMinutes(workout.minutes), kind)}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            t(`terms.level.${workout.level}`),
            isGymOnly(workout.places) ? t('terms.place.gym') : t(`terms.format.${workout.format}`),
          )}
        </Text>
        <SafetyWarning isCompact workout={workout} />
        <WorkoutLimitWarning isCompact workout={workout} />
        {workout.isMasterClass && <WatchedTag masterClassId={workout.id} />}
      </View>
    </Pressable>
  );
});
