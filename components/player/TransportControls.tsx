import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { t } from '@/locales';

interface TransportControlsProps {
  isPlaying: boolean;
  isDisabled?: boolean;
  onTogglePlay: () => void;
  leading: ReactNode;
  trailing: ReactNode;
}

export function TransportControls({
  isPlaying,
  isDisabled,
  onTogglePlay,
  leading,
  trailing,
}: TransportControlsProps) {
  return (
    <View className="flex-row items-center justify-center gap-8">
      {leading}
      <IconButton
        variant="hero"
        isFilled
        isDisabled={isDisabled}
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'player.pause' : 'player.play')}
        onPress={onTogglePlay}
      />
      {trailing}
    </View>
  );
}
