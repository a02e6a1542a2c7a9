import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { getRemainingSeconds, type PlayerSession } from '@/domain/player/session';
import type { Segment } from '@/domain/player/timeline';
import { t } from '@/locales';
import { formatClock } from '@/locales/format';

export function VideoOverlay({ session, segment }: { session: PlayerSession; segment: Segment }) {
  const { kind, exercise } = segment;
  const color = kind === 'work' ? 'primary' : 'calm';
  return (
    <View className="absolute inset-x-2 top-2 flex-row items-start justify-between">
      <View className="max-w-[36%] rounded-xl bg-frosted px-2.5 py-1.5">
        <Text variant="tag" maxFontSizeMultiplier={1.2}>
          {kind === 'work' ? exercise.name : t(`player.segment.${kind}`)}
        </Text>
      </View>
      <View className="rounded-xl bg-frosted px-2.5 py-1">
        <Text role="timer" variant="title" color={color} style={{ fontVariant: ['tabular-nums'] }}>
          {formatClock(getRemainingSeconds(session, segment))}
        </Text>
      </View>
    </View>
  );
}
