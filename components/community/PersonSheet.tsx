import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ReportMemberButton } from '@/components/moderation/ReportMemberButton';
import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { ConnectionActivity } from '@/components/together/ConnectionActivity';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { getPairId, type ConnectionOperation, type ConnectionStatus } from '@/domain/community/connections';
import { requiresAvailableMember } from '@/domain/community/relation';
import { useConnectionChange, type Contact } from '@/hooks/community/useCommunity';
import { useIsSuspended } from '@/hooks/community/useModeration';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

const OPERATIONS_BY_STATUS: Record<ConnectionStatus, ConnectionOperation[]> = {
  none: ['request', 'block'],
  sent: ['withdraw', 'block'],
  received: ['accept', 'decline', 'block'],
  connected: ['disconnect', 'block'],
  declined: ['block'],
  withdrawn: ['request', 'dismiss', 'block'],
  blocked: ['unblock'],
};

type ConfirmedOperation = 'block' | 'disconnect';

export function PersonSheet({ contact, onClose }: { contact: Contact; onClose: () => void }) {
  const userId = useAuthStore(selectUserId);
  const { id, displayName, status } = contact;
  const [unconfirmedOperation, setUnconfirmedOperation] = useState<ConfirmedOperation | null>(null);
  const task = useConnectionChange(
    id,
    (operation) => operation !== 'request' && operation !== 'accept' && onClose(),
  );
  const isSuspended = useIsSuspended();
  const operations = OPERATIONS_BY_STATUS[status].filter(
    (operation) => !(isSuspended && requiresAvailableMember(operation)),
  );

  function openThread(): void {
    onClose();
    router.push(`/messages/${getPairId(userId, id)}`);
  }

  function setConfirmation(operation: ConfirmedOperation | null): void {
    task.clearError();
    setUnconfirmedOperation(operation);
  }

  function requestOperation(operation: ConnectionOperation): void {
    if (operation === 'block' || operation === 'disconnect') setConfirmation(operation);
    else void task.run(operation);
  }

  // Unlike `ConfirmSheet`, this stays open until the server has answered, and shows a failure.
  if (unconfirmedOperation) {
    return (
      <Sheet title={t(`community.${unconfirmedOperation}Title`, { name: displayName })} onClose={onClose}>
        <Text color="muted">{t(`community.${unconfirmedOperation}Message`)}</Text>
        <ErrorNotice message={task.errorMessage} />
        <Button
          label={t(`community.operations.${unconfirmedOperation}`)}
          isLoading={task.isRunning}
          onPress={() => task.run(unconfirmedOperation)}
        />
        <Button
          label={t('common.cancel')}
          variant="neutral"
          isDisabled={task.isRunning}
          onPress={() => setConfirmation(null)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={displayName} onClose={onClose}>
      <View className="items-center gap-2">
        <PersonAvatar person={contact} size={80} />
        {status !== 'none' && (
          <Text variant="label" color="muted">
            {t(`community.status.${status}`)}
          </Text>
        )}
      </View>
      {status === 'connected' && !isSuspended && (
        <ConnectionActivity contact={contact} onNavigate={onClose} />
      )}
      <ErrorNotice message={task.errorMessage} />
      {status === 'connected' && <Button label={t('community.message')} onPress={openThread} />}
      <View className={status === 'connected' ? 'flex-row flex-wrap gap-2' : 'gap-3'}>
        {operations.map((operation) => (
          <Button
            key={operation}
            size={status === 'connected' ? 'compact' : 'regular'}
            className="grow"
            variant={operation === 'request' || operation === 'accept' ? 'filled' : 'neutral'}
            label={t(`community.operations.${operation}`)}
            isDisabled={task.isRunning}
            onPress={() => requestOperation(operation)}
          />
        ))}
      </View>
      <ReportMemberButton person={contact} />
    </Sheet>
  );
}
