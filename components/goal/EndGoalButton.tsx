import { useState } from 'react';

import { Button, type ButtonAppearance } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function EndGoalButton({ onEnded, ...appearance }: ButtonAppearance & { onEnded?: () => void }) {
  const dispatch = useMember((state) => state.dispatch);
  const [isConfirming, setIsConfirming] = useState(false);

  async function endGoal(): Promise<void> {
    if (await dispatch({ type: 'endGoal' })) onEnded?.();
  }

  return (
    <>
      <Button variant="plain" {...appearance} label={t('goal.end')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('goal.endTitle')}
          message={t('goal.endMessage')}
          confirmLabel={t('goal.endConfirm')}
          onConfirm={endGoal}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
