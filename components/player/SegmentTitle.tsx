import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { MoveLimitWarning } from '@/components/workouts/LimitWarning';
import type { PlayerSession } from '@/domain/player/session';
import type { Segment } from '@/domain/player/timeline';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { describeSegment } from './segmentText';

export interface SegmentTitleProps {
  session: PlayerSession;
  segment: Segment;
}

export function SegmentTitle({ session, segment }: SegmentTitleProps) {
  const units = useMember(({ profile }) => profile.units);
  const { kind, exercise } = segment;
  const isWork = kind === 'work';
  return (
    <View className="gap-0.5">
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        color={isWork ? 'text' : 'background'}
        className="text-center"
      >
        {isWork ? exercise.name : t(`player.segment.${kind}`)}
      </Text>
      <Text variant="strong" color={isWork ? 'muted' : 'background'} className="text-center">
        {describeSegment(session, segment, units)}
      </Text>
      <MoveLimitWarning moveId={exercise.moveId} isCentred />
    </View>
  );
}
