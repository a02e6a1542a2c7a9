import { Text } from '@/components/ui/display/Text';
import type { ColorToken } from '@/constants/colors';

export function PlayerClock({ text, color }: { text: string; color: ColorToken }) {
  return (
    <Text
      role="timer"
      variant="clock"
      color={color}
      className="text-center"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {text}
    </Text>
  );
}
