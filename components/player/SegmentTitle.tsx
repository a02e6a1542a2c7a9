import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { describeRepsOrDuration, describeSide } from '@/components/workouts/workoutText';
import type { Segment } from '@/domain/player/timeline';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function SegmentTitle({ kind, exercise }: Pick<Segment, 'kind' | 'exercise'>) {
  const isWork = kind === 'work';
  return (
    <View className="gap-0.5">
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        color={isWork ? 'text' : 'calm'}
        className="text-center"
      >
        {isWork ? exercise.name : t(`player.segment.${kind}`)}
      </Text>
      <Text variant="strong" color="muted" className="text-center">
        {joinDetails(
          !isWork && `${t('player.upNext')}: ${exercise.name}`,
          describeSide(exercise),
          describeRepsOrDuration(exercise),
        )}
      </Text>
    </View>
  );
}
