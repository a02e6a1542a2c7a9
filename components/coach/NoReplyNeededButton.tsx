import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import type { Thread } from '@/domain/community/threads';
import { useMarkNoReplyNeeded } from '@/hooks/coach/useCoachThread';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

/** `sequence` is the last message on screen. */
export function NoReplyNeededButton({ thread, sequence }: { thread: Thread; sequence: number }) {
  const userId = useAuthStore(selectUserId);
  const task = useMarkNoReplyNeeded();
  // Captured at the press, since the sheet can hide a message that arrives while it is open.
  const [sequenceToConfirm, setSequenceToConfirm] = useState<number>();
  const revokesAccess = thread.isFlagged && !thread.readerIds.includes(userId);

  function handlePress(): void {
    if (revokesAccess) setSequenceToConfirm(sequence);
    else void task.run({ threadId: thread.id, sequence });
  }

  return (
    <View className="gap-2 pt-1">
      <ErrorNotice message={task.errorMessage} />
      <Button
        variant="neutral"
        size="compact"
        className="self-start"
        icon={Check}
        label={t('coach.noReplyNeeded.label')}
        isLoading={task.isRunning}
        onPress={handlePress}
      />
      {sequenceToConfirm !== undefined && (
        <ConfirmSheet
          title={t('coach.noReplyNeeded.confirmTitle')}
          message={t('coach.noReplyNeeded.confirmMessage')}
          confirmLabel={t('coach.noReplyNeeded.confirm')}
          onConfirm={() => task.run({ threadId: thread.id, sequence: sequenceToConfirm })}
          onClose={() => setSequenceToConfirm(undefined)}
        />
      )}
    </View>
  );
}
