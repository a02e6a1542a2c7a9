import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { MoveSheet } from '@/components/workouts/MoveSheet';
import type { Exercise } from '@/domain/catalog/schema';
import { t } from '@/locales';

export function HowToButton({ exercise, onOpen }: { exercise: Exercise; onOpen: () => void }) {
  const [isOpen, setIsOpen] = useState(false);

  function openHowTo(): void {
    onOpen();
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
