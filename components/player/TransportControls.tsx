import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { t } from '@/locales';

interface PlayPauseButtonProps {
  isPlaying: boolean;
  isDisabled?: boolean;
  onTogglePlay: () => void;
}

export function PlayPauseButton({ isPlaying, isDisabled, onTogglePlay }: PlayPauseButtonProps) {
  return (
    <IconButton
      variant="hero"
      isFilled
      isDisabled={isDisabled}
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
      isRepeatable
      onPress={onTogglePlay}
    />
  );
}

interface TransportControlsProps extends PlayPauseButtonProps {
  leading: ReactNode;
  trailing: ReactNode;
}

export function TransportControls({ leading, trailing, ...buttonProps }: TransportControlsProps) {
  return (
    <View className="flex-row items-center justify-center gap-8">
      {leading}
      <PlayPauseButton {...buttonProps} />
      {trailing}
    </View>
  );
}
