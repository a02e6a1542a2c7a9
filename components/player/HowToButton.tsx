import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { MoveSheet } from '@/components/workouts/MoveSheet';
import type { Exercise } from '@/domain/catalog/schema';
import { useSessionControls } from '@/hooks/useWorkoutSession';
import { t } from '@/locales';

export function HowToButton({ exercise }: { exercise: Exercise }) {
  const controls = useSessionControls();
  const [isOpen, setIsOpen] = useState(false);

  function openHowTo(): void {
    controls.setStatus('paused');
    setIsOpen(true);
  }

  return (
    <>
      <Button
        variant="plain"
        size="compact"
        icon={CircleQuestionMark}
        label={t('workouts.howTo')}
        onPress={openHowTo}
      />
      {isOpen && <MoveSheet exercise={exercise} onClose={() => setIsOpen(false)} />}
    </>
  );
}
