import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { useUnsentMessages } from '@/hooks/community/useUnsentMessages';
import { useAsyncTask } from '@/hooks/data/useAsyncTask';
import { t } from '@/locales';
import { signOut } from '@/stores/auth.store';
import { countUnsentActions, useMemberStore } from '@/stores/member.store';

/** Both counts can reach 0 while the sheet is open. */
function describeUnsentData(actionCount: number, messageCount: number): { title: string; message: string } {
  const actionText = t('settings.unsentMessage', { count: actionCount });
  const messageText = t('settings.unsentChatMessage', { count: messageCount });
  if (messageCount === 0)
    return { title: t(actionCount > 0 ? 'settings.unsentTitle' : 'settings.signOut'), message: actionText };
  if (actionCount === 0)
    return { title: t('settings.unsentChatTitle', { count: messageCount }), message: messageText };
  return { title: t('settings.unsentTitle'), message: `${actionText}\n\n${messageText}` };
}

export function SignOutButton() {
  const task = useAsyncTask(signOut);
  const actionCount = useMemberStore(countUnsentActions);
  const messageCount = useUnsentMessages().length;
  const hasUnsentData = actionCount + messageCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ErrorNotice message={task.errorMessage} />
      <Button
        label={t('settings.signOut')}
        icon={LogOut}
        variant="neutral"
        isLoading={task.isRunning}
        onPress={hasUnsentData ? () => setIsConfirming(true) : task.run}
      />
      {isConfirming && (
        <ConfirmSheet
          {...describeUnsentData(actionCount, messageCount)}
          confirmLabel={t(hasUnsentData ? 'settings.signOutAnyway' : 'settings.signOut')}
          cancelLabel={t('settings.staySignedIn')}
          onConfirm={task.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
