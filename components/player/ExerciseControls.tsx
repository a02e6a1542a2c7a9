import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { IconButton } from '@/components/ui/controls/IconButton';
import type { Workout } from '@/domain/catalog/schema';
import { t } from '@/locales';

import { TransportControls } from './TransportControls';

interface ExerciseControlsProps {
  workout: Workout;
  isPlaying: boolean;
  onStatusChange: (status: 'playing' | 'paused') => void;
  onPrevious?: () => void;
  onNext?: () => void;
}

export function ExerciseControls({
  workout,
  isPlaying,
  onStatusChange,
  onPrevious,
  onNext,
}: ExerciseControlsProps) {
  return (
    <TransportControls
      isPlaying={isPlaying}
      onTogglePlay={() => onStatusChange(isPlaying ? 'paused' : 'playing')}
      leading={
        onPrevious && (
          <IconButton
            variant="surface"
            isFilled
            icon={SkipBack}
            label={t(workout.isMasterClass ? 'masterClass.previous' : 'player.previous')}
            isRepeatable
            onPress={onPrevious}
          />
        )
      }
      trailing={
        onNext && (
          <IconButton
            variant="surface"
            isFilled
            icon={SkipForward}
            label={t(workout.isMasterClass ? 'masterClass.next' : 'player.next')}
            isRepeatable
            onPress={onNext}
          />
        )
      }
    />
  );
}
