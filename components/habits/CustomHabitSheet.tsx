import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { HabitSettings } from '@/domain/habits/settings';
import { useMember } from '@/hooks/member/useMember';

import { HabitFormSheet } from './HabitFormSheet';

interface CustomHabitSheetProps {
  onAdopted: (habitId: string) => void;
  onClose: () => void;
}

export function CustomHabitSheet({ onAdopted, onClose }: CustomHabitSheetProps) {
  const dispatch = useMember((state) => state.dispatch);
  const [habitId] = useState(randomUUID);

  async function adoptHabit({ title, ...settings }: HabitSettings): Promise<void> {
    if (!(await dispatch({ type: 'adoptHabit', habitId, customTitle: title, settings }))) return;
    onClose();
    onAdopted(habitId);
  }

  return <HabitFormSheet habitId={habitId} onSubmit={adoptHabit} onClose={onClose} />;
}
