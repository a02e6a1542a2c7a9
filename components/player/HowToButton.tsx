import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { MoveSheet } from '@/components/workouts/MoveSheet';
import type { Exercise } from '@/domain/catalog/schema';
import { t } from '@/locales';

import { PlayerTool } from './PlayerTool';

export function HowToButton({ exercise, onOpen }: { exercise: Exercise; onOpen: () => void }) {
  const [isOpen, setIsOpen] = useState(false);

  function openHowTo(): void {
    onOpen();
    setIsOpen(true);
  }

  return (
    <>
      <PlayerTool icon={CircleQuestionMark} label={t('workouts.howTo')} onPress={openHowTo} />
      {isOpen && <MoveSheet exercise={exercise} onClose={() => setIsOpen(false)} />}
    </>
  );
}
