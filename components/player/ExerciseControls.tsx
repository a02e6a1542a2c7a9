import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import type { Workout } from '@/domain/catalog/schema';
import { t } from '@/locales';

import { PlayPauseButton } from './TransportControls';

interface ExerciseControlsProps {
  workout: Workout;
  isPlaying: boolean;
  /** Takes the place of the play and pause button. */
  mainControl?: ReactNode;
  onStatusChange: (status: 'playing' | 'paused') => void;
  onPrevious?: () => void;
  onNext?: () => void;
}

export function ExerciseControls({
  workout,
  isPlaying,
  mainControl,
  onStatusChange,
  onPrevious,
  onNext,
}: ExerciseControlsProps) {
  return (
    <View className="flex-row items-center gap-3">
      {onPrevious && (
        <IconButton
          variant="surface"
          isFilled
          icon={SkipBack}
          label={t(workout.isMasterClass ? 'masterClass.previous' : 'player.previous')}
          isRepeatable
          onPress={onPrevious}
        />
      )}
      <View className="flex-1 items-center">
        {mainControl || (
          <PlayPauseButton
            isPlaying={isPlaying}
            onTogglePlay={() => onStatusChange(isPlaying ? 'paused' : 'playing')}
          />
        )}
      </View>
      {onNext && (
        <IconButton
          variant="surface"
          isFilled
          icon={SkipForward}
          label={t(workout.isMasterClass ? 'masterClass.next' : 'player.next')}
          isRepeatable
          onPress={onNext}
        />
      )}
    </View>
  );
}
