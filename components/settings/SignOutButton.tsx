import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { useAsyncTask } from '@/hooks/data/useAsyncTask';
import { t } from '@/locales';
import { signOut } from '@/stores/auth.store';
import { countUnsentActions, useMemberStore } from '@/stores/member.store';

export function SignOutButton() {
  const task = useAsyncTask(signOut);
  const unsentCount = useMemberStore(countUnsentActions);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ErrorNotice message={task.errorMessage} />
      <Button
        label={t('settings.signOut')}
        icon={LogOut}
        variant="neutral"
        isLoading={task.isRunning}
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : task.run}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(unsentCount > 0 ? 'settings.unsentTitle' : 'settings.signOut')}
          message={t('settings.unsentMessage', { count: unsentCount })}
          confirmLabel={t(unsentCount > 0 ? 'settings.signOutAnyway' : 'settings.signOut')}
          cancelLabel={t('settings.staySignedIn')}
          onConfirm={task.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
