import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import type { PlayerSession } from '@/domain/player/session';
import { useMember } from '@/hooks/member/useMember';

import { PlayerClock } from './PlayerClock';
import { getCurrentCue } from './segmentText';
import { SegmentTitle } from './SegmentTitle';
import type { ShownSegment } from './useShownSegment';

interface WorkPanelProps {
  session: PlayerSession;
  segment: ShownSegment;
  clockText: string;
}

/** The clock, name and cue of a running exercise, in both players. */
export function WorkPanel({ session, segment, clockText }: WorkPanelProps) {
  const move = useMember(({ catalog }) => catalog.moves.find(segment.exercise.moveId));
  return (
    <View className="gap-1">
      <PlayerClock text={clockText} color={session.status === 'playing' ? 'primary' : 'muted'} />
      <SegmentTitle session={session} segment={segment} />
      <Text color="muted" className="min-h-12 text-center">
        {segment.easierText ?? getCurrentCue(session, segment, move)}
      </Text>
    </View>
  );
}
