import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

interface HabitRemovalButtonsProps {
  habitId: string;
  title: string;
  isActive: boolean;
}

export function HabitRemovalButtons({ habitId, title, isActive }: HabitRemovalButtonsProps) {
  const dispatch = useMember((state) => state.dispatch);
  const [pendingRemoval, setPendingRemoval] = useState<'drop' | 'delete'>();

  function dropHabit(): void {
    void dispatch({ type: 'dropHabit', habitId });
  }

  function deleteHabit(): void {
    // Navigates first, since the screen of a deleted habit renders NotFoundScreen.
    router.dismissTo('/habits');
    void dispatch({ type: 'deleteHabit', habitId });
  }

  return (
    <>
      {isActive && (
        <Button variant="neutral" label={t('habits.drop')} onPress={() => setPendingRemoval('drop')} />
      )}
      <Button variant="plain" label={t('habits.delete')} onPress={() => setPendingRemoval('delete')} />
      {pendingRemoval && (
        <ConfirmSheet
          title={t(`habits.${pendingRemoval}Title`, { title })}
          message={t(`habits.${pendingRemoval}Message`)}
          confirmLabel={t(`habits.${pendingRemoval}Confirm`)}
          onConfirm={pendingRemoval === 'drop' ? dropHabit : deleteHabit}
          onClose={() => setPendingRemoval(undefined)}
        />
      )}
    </>
  );
}
