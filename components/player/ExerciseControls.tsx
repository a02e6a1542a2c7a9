import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { IconButton } from '@/components/ui/IconButton';
import { useSessionControls } from '@/hooks/useWorkoutSession';
import { t } from '@/locales';

import { TransportControls } from './TransportControls';

interface ExerciseControlsProps {
  isPlaying: boolean;
  onPrevious?: () => void;
  onNext?: () => void;
}

export function ExerciseControls({ isPlaying, onPrevious, onNext }: ExerciseControlsProps) {
  const controls = useSessionControls();
  return (
    <TransportControls
      isPlaying={isPlaying}
      onTogglePlay={() => controls.setStatus(isPlaying ? 'paused' : 'playing')}
      leading={
        onPrevious && (
          <IconButton
            variant="surface"
            isFilled
            icon={SkipBack}
            label={t('player.previous')}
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
            label={t('player.next')}
            isRepeatable
            onPress={onNext}
          />
        )
      }
    />
  );
}
